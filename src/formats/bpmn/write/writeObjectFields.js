import {
  listAncestors,
  listIncomingEdges,
  listOutgoingEdges,
} from '../../../diagram/model/queries';
import { isEventSubprocess } from '../../../diagram/notations/bpmn/predicates';
import { createXmlElement } from '../../xml/serializeXml';
import { findChild } from '../../xml/xmlTree';
import {
  normalizeText,
  readBoolean,
  readText,
  removeChildren,
} from '../elements';
import { isMultiInstanceParticipant, readLoopType } from '../elementTypes';
import { findOrAppendChild, writeBoolean } from './editElements';
import { writeCommonFields } from './writeCommonFields';
import { writeEventFields } from './writeEventFields';

const LOOP_ELEMENT_NAMES = {
  standard: 'standardLoopCharacteristics',
  parallel: 'multiInstanceLoopCharacteristics',
  sequential: 'multiInstanceLoopCharacteristics',
};

function writeActivityFields(target, object, element) {
  const { loopType = 'none', isForCompensation } = object.builtIn;
  writeBoolean(element, 'isForCompensation', isForCompensation);
  writeBoolean(element, 'triggeredByEvent', isEventSubprocess(object));
  if (readLoopType(element) !== loopType) {
    const loopName = LOOP_ELEMENT_NAMES[loopType];
    removeChildren(
      element,
      ({ name }) => name.endsWith('LoopCharacteristics') && name !== loopName,
    );
    if (loopName) {
      writeBoolean(
        findOrAppendChild(target, element, loopName),
        'isSequential',
        loopType === 'sequential',
      );
    }
  }
}

/** Some engines refuse a gateway whose declared direction contradicts its flows. */
function writeGatewayFields({ model }, object, { attributes }) {
  const hasSeveral = edges =>
    edges.filter(edge => edge.edgeType === 'sequence').length > 1;
  const isConverging = hasSeveral(listIncomingEdges(model, object.id));
  const isDiverging = hasSeveral(listOutgoingEdges(model, object.id));
  if ((attributes.gatewayDirection ?? 'Unspecified') === 'Unspecified') {
    return;
  }
  if (isConverging) {
    attributes.gatewayDirection = isDiverging ? 'Mixed' : 'Converging';
  } else if (isDiverging) {
    attributes.gatewayDirection = 'Diverging';
  }
}

function writeDataState(target, { builtIn: { state = '' } }, element) {
  if (state) {
    findOrAppendChild(target, element, 'dataState').attributes.name = state;
  } else {
    removeChildren(element, child => child.name === 'dataState');
  }
}

/** A duplicated pool or subprocess has its own copy of each <dataObject>, under a new id. */
function findDataObject({ model, parts, elementsById }, object, sourceId) {
  const copyId = listAncestors(model, object.id)
    .map(({ id }) => parts.get(id).newIds.get(sourceId))
    .find(Boolean);
  return elementsById.get(copyId ?? sourceId);
}

function writeDataObjectFields(target, object, element) {
  const { isCollection = false } = object.builtIn;
  writeDataState(target, object, element);
  if (element.name !== 'dataObjectReference') {
    writeBoolean(element, 'isCollection', isCollection);
    return;
  }
  let dataObject = findDataObject(
    target,
    object,
    element.attributes.dataObjectRef,
  );
  if (
    dataObject?.name !== 'dataObject' ||
    readBoolean(dataObject, 'isCollection') !== isCollection
  ) {
    dataObject = target.createElement('dataObject', element);
    writeBoolean(dataObject, 'isCollection', isCollection);
    target.parts.get(object.id).newDataObject = dataObject;
  }
  element.attributes.dataObjectRef = dataObject.attributes.id;
}

function writePoolFields(
  target,
  { builtIn: { isMultiInstance = false } },
  element,
) {
  if (isMultiInstanceParticipant(element) !== isMultiInstance) {
    removeChildren(element, child => child.name === 'participantMultiplicity');
    if (isMultiInstance) {
      element.children.push(
        createXmlElement('participantMultiplicity', { maximum: '2' }),
      );
    }
  }
}

function writeAnnotationFields(target, object, element) {
  const text = element.attributes.name ?? '';
  if (readText(findChild(element, 'text')) !== text) {
    removeChildren(element, child => child.name === 'text');
    element.children.push(createXmlElement('text', {}, [text]));
  }
}

/** A group's label is a category value. Members refer to that value, so no two groups share one. */
function writeGroupFields(target, object, element) {
  const { name, categoryValueRef } = element.attributes;
  const importedValue = target.elementsById.get(categoryValueRef);
  if (
    importedValue?.name === 'categoryValue' &&
    normalizeText(importedValue.attributes.value) === (name ?? '')
  ) {
    target.elementsById.delete(categoryValueRef);
  } else {
    const value = target.createElement('categoryValue', element, {
      value: name,
    });
    target.sharedRoots.push(
      target.createElement('category', element, {}, [value]),
    );
    element.attributes.categoryValueRef = value.attributes.id;
  }
}

const FIELD_WRITERS = {
  bpmnTask: writeActivityFields,
  bpmnSubprocess: writeActivityFields,
  bpmnCallActivity: writeActivityFields,
  bpmnGateway: writeGatewayFields,
  bpmnStartEvent: writeEventFields,
  bpmnIntermediateEvent: writeEventFields,
  bpmnBoundaryEvent: writeEventFields,
  bpmnEndEvent: writeEventFields,
  bpmnDataObject: writeDataObjectFields,
  bpmnDataStore: writeDataState,
  bpmnPool: writePoolFields,
  bpmnAnnotation: writeAnnotationFields,
  bpmnGroup: writeGroupFields,
};

/** May set attributes that the element's name does not allow; conformElement removes them afterward. */
export function writeObjectFields(target, object) {
  writeCommonFields(target, object);
  FIELD_WRITERS[object.objectType]?.(
    target,
    object,
    target.getElement(object.id),
  );
}
