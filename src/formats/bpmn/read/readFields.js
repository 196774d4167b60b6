import { EVENT_DEFINITION_NAME_KEYS } from '../../../diagram/notations/bpmn/eventDefinitions';
import { findChild } from '../../xml/xmlTree';
import { normalizeText, readBoolean, readText } from '../elements';
import { readDocumentation } from '../readDocumentation';
import {
  isMultiInstanceParticipant,
  OBJECT_FIELDS_BY_NAME,
  readEventDefinition,
  readLoopType,
} from '../elementTypes';
import { readColor } from './readColor';
import {
  findExtensions,
  readAttributeValues,
  readLocalizedText,
} from './readExtensions';
import { describeSkipped } from './describeSkipped';

function readLabelText({ elementsById, isOwnExport }, element) {
  const { name, categoryValueRef, dataObjectRef, dataStoreRef } =
    element.attributes;
  if (element.name === 'textAnnotation') {
    return readText(findChild(element, 'text'));
  }
  if (element.name === 'group') {
    return elementsById.get(categoryValueRef)?.attributes.value;
  }
  // Our own export omits the name only of an object without a label.
  const data = isOwnExport
    ? null
    : elementsById.get(dataObjectRef ?? dataStoreRef);
  return name ?? data?.attributes.name;
}

/** Returns the fields that objects and edges share. */
export function readCommonFields(source, element) {
  const labelText = readLabelText(source, element);
  const documentation = readDocumentation(element);
  if (
    !source.isOwnExport &&
    `${labelText}${documentation}`.includes('\ufffd')
  ) {
    source.skipped.push(
      describeSkipped(element, 'exchange.skipped.undecodableText'),
    );
  }
  return {
    label: readLocalizedText(
      source,
      labelText,
      findExtensions(element, 'laneway:label'),
    ),
    description: readLocalizedText(
      source,
      documentation,
      findExtensions(element, 'laneway:description'),
    ),
    color: readColor(source, element),
  };
}

function readActivityFields(source, element) {
  return {
    loopType: readLoopType(element),
    isForCompensation: readBoolean(element, 'isForCompensation'),
  };
}

function isDrawnExpanded({ drawing: { figuresById } }, element) {
  const content = element.children.filter(({ name }) =>
    OBJECT_FIELDS_BY_NAME.has(name),
  );
  const figure = figuresById.get(element.attributes.id);
  const isContentOnSamePlane = content.some(
    ({ attributes }) => figuresById.get(attributes.id)?.plane === figure?.plane,
  );
  return readBoolean(figure?.element, 'isExpanded', isContentOnSamePlane);
}

function readEventFields({ elementsById }, element) {
  const eventDefinition = readEventDefinition(element, elementsById);
  return {
    eventDefinition: Object.keys(EVENT_DEFINITION_NAME_KEYS).includes(
      eventDefinition,
    )
      ? eventDefinition
      : 'none',
  };
}

function readDataState(source, element) {
  return {
    state: normalizeText(findChild(element, 'dataState')?.attributes.name),
  };
}

const BUILT_IN_READERS = {
  bpmnPool: (source, element) => ({
    isBlackBox: !source.elementsById.has(element.attributes.processRef),
    isMultiInstance: isMultiInstanceParticipant(element),
  }),
  bpmnTask: readActivityFields,
  bpmnCallActivity: (source, element) => ({
    ...readActivityFields(source, element),
    callsGlobalTask: Boolean(
      source.elementsById
        .get(element.attributes.calledElement)
        ?.name.startsWith('global'),
    ),
  }),
  bpmnSubprocess: (source, element) => ({
    ...readActivityFields(source, element),
    ...(readBoolean(element, 'triggeredByEvent') && {
      subprocessType: 'event',
    }),
    isCollapsed: !isDrawnExpanded(source, element),
  }),
  bpmnStartEvent: (source, element) => ({
    ...readEventFields(source, element),
    isInterrupting: readBoolean(element, 'isInterrupting', true),
  }),
  bpmnBoundaryEvent: (source, element) => ({
    ...readEventFields(source, element),
    isInterrupting: readBoolean(element, 'cancelActivity', true),
  }),
  bpmnIntermediateEvent: readEventFields,
  bpmnEndEvent: readEventFields,
  bpmnDataObject: (source, element) => ({
    ...readDataState(source, element),
    isCollection: readBoolean(
      source.elementsById.get(element.attributes.dataObjectRef) ?? element,
      'isCollection',
    ),
  }),
  bpmnDataStore: readDataState,
};

export function readObjectFields(source, element) {
  const { objectType, builtIn } = OBJECT_FIELDS_BY_NAME.get(element.name);
  return {
    ...readCommonFields(source, element),
    objectType,
    builtIn: { ...BUILT_IN_READERS[objectType]?.(source, element), ...builtIn },
    attributes: readAttributeValues(source, element),
  };
}
