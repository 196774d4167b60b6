// Warnings run these tests for every element. On Hermes, reading a property is faster than calling `includes`.
function createTypeTest(...objectTypes) {
  const matches = Object.fromEntries(
    objectTypes.map(objectType => [objectType, true]),
  );
  return object => matches[object.objectType] === true;
}

export const isPool = createTypeTest('bpmnPool');
export const isLane = createTypeTest('bpmnLane');
export const isSwimlane = createTypeTest('bpmnPool', 'bpmnLane');
export const isSubprocess = createTypeTest('bpmnSubprocess');
export const isActivity = createTypeTest(
  'bpmnTask',
  'bpmnSubprocess',
  'bpmnCallActivity',
);
export const isBoundaryEvent = createTypeTest('bpmnBoundaryEvent');
export const isEvent = createTypeTest(
  'bpmnStartEvent',
  'bpmnIntermediateEvent',
  'bpmnBoundaryEvent',
  'bpmnEndEvent',
);
export const isGateway = createTypeTest('bpmnGateway');
export const isData = createTypeTest('bpmnDataObject', 'bpmnDataStore');
export const isAnnotation = createTypeTest('bpmnAnnotation');
export const isGroup = createTypeTest('bpmnGroup');
export const isArtifact = createTypeTest('bpmnAnnotation', 'bpmnGroup');

export function isFlowNode(object) {
  return isActivity(object) || isEvent(object) || isGateway(object);
}

/** `object` may be undefined, as the parent of a top-level object is. */
export function isEventSubprocess(object) {
  return (
    object?.objectType === 'bpmnSubprocess' &&
    object.builtIn.subprocessType === 'event'
  );
}

/** A data input or output: a parameter of the whole process. */
export function isProcessParameter({ objectType, builtIn }) {
  return (
    objectType === 'bpmnDataObject' &&
    ['input', 'output'].includes(builtIn.dataKind)
  );
}
