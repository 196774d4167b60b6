import {
  getEventDefinition,
  isNonInterrupting,
} from '../../../diagram/notations/bpmn/eventDefinitions';
import { createXmlElement } from '../../xml/serializeXml';
import { removeChildren } from '../elements';
import { isEventDefinition, readEventDefinition } from '../elementTypes';
import { writeBoolean } from './editElements';

function createDefinition(target, event, trigger) {
  const { name, id } = event.attributes;
  return target.createElement(
    `${trigger}EventDefinition`,
    event,
    trigger === 'link' ? { name: name ?? id } : {},
    trigger === 'conditional'
      ? [createXmlElement('condition', { 'xsi:type': 'tFormalExpression' })]
      : [],
  );
}

/** BPMN has no element for a multiple event: it is any event with two or more definitions. */
function listTriggers(definition) {
  if (definition === 'multiple' || definition === 'parallelMultiple') {
    return ['message', 'signal'];
  }
  return definition === 'none' ? [] : [definition];
}

/** Keeps the imported definitions, with their timer and message details, until the event's type changes. */
export function writeEventFields(target, object, element) {
  const definition = getEventDefinition(object);
  const isUnchanged =
    readEventDefinition(element, target.elementsById) === definition;
  if (!isUnchanged) {
    removeChildren(element, isEventDefinition);
    element.children.push(
      ...listTriggers(definition).map(trigger =>
        createDefinition(target, element, trigger),
      ),
    );
    writeBoolean(
      element,
      'parallelMultiple',
      definition === 'parallelMultiple',
    );
  }
  if (
    !isUnchanged ||
    object.builtIn.isInterrupting !== false ||
    isNonInterrupting(object)
  ) {
    const attributeName =
      element.name === 'startEvent' ? 'isInterrupting' : 'cancelActivity';
    writeBoolean(element, attributeName, !isNonInterrupting(object), true);
  }
}
