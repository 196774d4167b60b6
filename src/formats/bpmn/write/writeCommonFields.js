import { getText } from '../../../diagram/model/localizedText';
import { createXmlElement } from '../../xml/serializeXml';
import { findChild } from '../../xml/xmlTree';
import { removeChildren } from '../elements';
import { isDescriptionEdited } from './isDescriptionEdited';
import { addExtensions, buildEntityExtensions } from './writeExtensions';

// BPMN gives these edges no name, so their label is an extension in every language.
const NAMELESS_PATTERN = /association$/i;

/** Writes the label, description, color and custom attributes of an object or edge. */
export function writeCommonFields(target, entity) {
  const { languageOrder } = target;
  const [language] = languageOrder;
  const element = target.getElement(entity.id);
  element.attributes.name = getText(entity.label, languageOrder) || null;
  if (NAMELESS_PATTERN.test(element.name) && entity.label[language]) {
    addExtensions(element, [
      createXmlElement('laneway:label', { language }, [entity.label[language]]),
    ]);
  }

  const description = getText(entity.description, languageOrder);
  if (isDescriptionEdited(description, element)) {
    const attributes = {
      ...findChild(element, 'documentation')?.attributes,
      textFormat: 'text/plain',
    };
    removeChildren(element, child => child.name === 'documentation');
    if (description) {
      element.children.push(
        createXmlElement('documentation', attributes, [description]),
      );
    }
  }
  addExtensions(element, buildEntityExtensions(target, entity));
}
