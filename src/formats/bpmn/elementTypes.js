// How BPMN element names correspond to object types, edge types and built-in fields.
import { groupItems } from '../../diagram/collections';
import { findChild, listChildElements } from '../xml/xmlTree';
import { readBoolean, readText } from './elements';

/** Each row is [element name, objectType, the built-in values that the name implies]. A type's plain name comes first. */
const OBJECT_ROWS = [
  ['participant', 'bpmnPool'],
  ['lane', 'bpmnLane'],
  ['task', 'bpmnTask'],
  ['userTask', 'bpmnTask', { taskType: 'user' }],
  ['manualTask', 'bpmnTask', { taskType: 'manual' }],
  ['serviceTask', 'bpmnTask', { taskType: 'service' }],
  ['scriptTask', 'bpmnTask', { taskType: 'script' }],
  ['businessRuleTask', 'bpmnTask', { taskType: 'businessRule' }],
  ['sendTask', 'bpmnTask', { taskType: 'send' }],
  ['receiveTask', 'bpmnTask', { taskType: 'receive' }],
  ['subProcess', 'bpmnSubprocess'],
  ['transaction', 'bpmnSubprocess', { subprocessType: 'transaction' }],
  ['adHocSubProcess', 'bpmnSubprocess', { subprocessType: 'adHoc' }],
  ['callActivity', 'bpmnCallActivity'],
  ['startEvent', 'bpmnStartEvent'],
  ['intermediateCatchEvent', 'bpmnIntermediateEvent'],
  ['intermediateThrowEvent', 'bpmnIntermediateEvent', { isThrowing: true }],
  ['boundaryEvent', 'bpmnBoundaryEvent'],
  ['endEvent', 'bpmnEndEvent'],
  ['exclusiveGateway', 'bpmnGateway'],
  ['parallelGateway', 'bpmnGateway', { gatewayType: 'parallel' }],
  ['inclusiveGateway', 'bpmnGateway', { gatewayType: 'inclusive' }],
  ['eventBasedGateway', 'bpmnGateway', { gatewayType: 'eventBased' }],
  ['complexGateway', 'bpmnGateway', { gatewayType: 'complex' }],
  ['dataObjectReference', 'bpmnDataObject'],
  ['dataInput', 'bpmnDataObject', { dataKind: 'input' }],
  ['dataOutput', 'bpmnDataObject', { dataKind: 'output' }],
  ['dataStoreReference', 'bpmnDataStore'],
  ['textAnnotation', 'bpmnAnnotation'],
  ['group', 'bpmnGroup'],
];

export const OBJECT_FIELDS_BY_NAME = new Map(
  OBJECT_ROWS.map(([name, objectType, builtIn = {}]) => [
    name,
    { objectType, builtIn },
  ]),
);

export const EDGE_TYPES_BY_NAME = new Map([
  ['sequenceFlow', 'sequence'],
  ['messageFlow', 'message'],
  ['association', 'association'],
  ['dataInputAssociation', 'dataAssociation'],
  ['dataOutputAssociation', 'dataAssociation'],
]);

export const END_ATTRIBUTES = ['sourceRef', 'targetRef'];

export const ASSOCIATION_DIRECTIONS = {
  none: 'None',
  one: 'One',
  both: 'Both',
};

/** Objects where a process declares them; undrawn parameters elsewhere. */
export const PARAMETER_NAMES = ['dataInput', 'dataOutput'];

/** The elements that become an object wherever they occur. */
export const OBJECT_ELEMENT_NAMES = OBJECT_ROWS.map(([name]) => name).filter(
  name => !PARAMETER_NAMES.includes(name),
);

const VARIANTS_BY_OBJECT_TYPE = groupItems(
  OBJECT_ROWS.map(([name, objectType, builtIn = {}]) => ({
    name,
    objectType,
    builtIn,
    keys: Object.keys(builtIn),
  })),
  variant => variant.objectType,
);

export function listElementNames(objectType) {
  return (VARIANTS_BY_OBJECT_TYPE.get(objectType) ?? []).map(
    ({ name }) => name,
  );
}

/** Returns the name of the variant that `builtIn` selects, or else the type's plain element name. */
export function getElementName({ objectType, builtIn }) {
  const variants = VARIANTS_BY_OBJECT_TYPE.get(objectType);
  const isSelected = variant =>
    variant.keys.length > 0 &&
    variant.keys.every(key => builtIn[key] === variant.builtIn[key]);
  return (variants.find(isSelected) ?? variants[0]).name;
}

export function isEventDefinition({ name }) {
  return name.endsWith('EventDefinition') || name === 'eventDefinitionRef';
}

/** Returns the value of `builtIn.eventDefinition` that the event `element` stands for. */
export function readEventDefinition(element, elementsById) {
  const definitions = listChildElements(element)
    .map(child =>
      child.name === 'eventDefinitionRef'
        ? elementsById.get(readText(child))
        : child,
    )
    .filter(child => child && isEventDefinition(child));
  if (definitions.length > 1) {
    return readBoolean(element, 'parallelMultiple')
      ? 'parallelMultiple'
      : 'multiple';
  }
  return definitions[0]?.name.replace('EventDefinition', '') ?? 'none';
}

/** Returns the value of `builtIn.loopType` that the activity `element` stands for. */
export function readLoopType(element) {
  const multiInstance = findChild(element, 'multiInstanceLoopCharacteristics');
  if (multiInstance) {
    return readBoolean(multiInstance, 'isSequential')
      ? 'sequential'
      : 'parallel';
  }
  return findChild(element, 'standardLoopCharacteristics')
    ? 'standard'
    : 'none';
}

/** Modelers that only draw the marker, such as bpmn-js, write the element without a `maximum`. */
export function isMultiInstanceParticipant(element) {
  const multiplicity = findChild(element, 'participantMultiplicity');
  return Boolean(multiplicity) && multiplicity.attributes.maximum !== '1';
}
