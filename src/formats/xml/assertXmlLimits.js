import { ImportError } from '../ImportError';
import { assertNestingDepth, assertObjectCount } from '../limits';

const SECTIONS = [
  { opener: '<!--', terminator: '-->' },
  { opener: '<![CDATA[', terminator: ']]>' },
];
const START_TAG_PATTERN = /<([\w.:-]+)/y;

/** Returns the index at which markup may continue after the `<!` at `index`. */
function skipDeclaration(text, index) {
  if (text.startsWith('<!ENTITY', index)) {
    throw new ImportError(
      'exchange.errors.declaresEntities',
      `entity declaration at index ${index}`,
    );
  }
  const section = SECTIONS.find(({ opener }) => text.startsWith(opener, index));
  return section ? findIndex(text, section.terminator, index) : index + 1;
}

/** Like indexOf, but returns the length of `text` when `substring` is absent. */
function findIndex(text, substring, startIndex) {
  const index = text.indexOf(substring, startIndex);
  return index < 0 ? text.length : index;
}

/**
 * Refuses `text` that declares entities or exceeds a limit, in a fraction of the time and memory
 * that parsing it would take. `objectTagNames` is the Set of local names that count as objects.
 * It searches with indexOf, which on Hermes is many times faster than a regular expression.
 */
export function assertXmlLimits(text, objectTagNames) {
  let depth = 0;
  let objectCount = 0;
  let index = findIndex(text, '<', 0);
  let emptyTagEndIndex = -1;
  while (index < text.length) {
    const marker = text[index + 1];
    const nextIndex = findIndex(
      text,
      '<',
      marker === '!' ? skipDeclaration(text, index) : index + 1,
    );
    START_TAG_PATTERN.lastIndex = index;
    const name = marker === '/' ? null : START_TAG_PATTERN.exec(text)?.[1];
    if (name) {
      assertNestingDepth(++depth);
      if (objectTagNames.has(name.slice(name.indexOf(':') + 1))) {
        assertObjectCount(++objectCount);
      }
    }
    if (emptyTagEndIndex < index) {
      emptyTagEndIndex = findIndex(text, '/>', index);
    }
    if (marker === '/' || (name && emptyTagEndIndex < nextIndex)) {
      depth--;
    }
    index = nextIndex;
  }
}
