import { splitName } from '../../xml/xmlNames';
import { findChild } from '../../xml/xmlTree';
import { readText } from '../elements';

/** Returns a row of the import summary. */
export function describeSkipped(element, reasonKey) {
  const { name, id } = element.attributes;
  return {
    name: name?.trim() || readText(findChild(element, 'text')) || id || '',
    elementType: splitName(element.name).localName,
    reasonKey,
  };
}
