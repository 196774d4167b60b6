import { memoizeByName } from './memoizeByName';

export const XML_NAMESPACE = 'http://www.w3.org/XML/1998/namespace';

// The NCName production of "Namespaces in XML", within the Basic Multilingual Plane.
const START_CHARACTERS =
  'A-Z_a-z\\xc0-\\xd6\\xd8-\\xf6\\xf8-\\u02ff\\u0370-\\u037d\\u037f-\\u1fff\\u2070-\\u218f\\u2c00-\\u2fef\\u3001-\\ud7ff';
const NAME_CHARACTERS = `\\u0300-\\u036f${START_CHARACTERS}\\d\\xb7.-`;
const LOCAL_NAME = `[${START_CHARACTERS}][${NAME_CHARACTERS}]*`;
const QUALIFIED_NAME_PATTERN = new RegExp(`^${LOCAL_NAME}(?::${LOCAL_NAME})?$`);

export const isQualifiedName = memoizeByName(name =>
  QUALIFIED_NAME_PATTERN.test(name),
);

/** Returns { prefix, localName }. `prefix` is '' when `name` has none. */
export const splitName = memoizeByName(name => {
  const colonIndex = name.indexOf(':');
  return {
    prefix: name.slice(0, Math.max(colonIndex, 0)),
    localName: name.slice(colonIndex + 1),
  };
});
