// The attributes and child elements that the OMG schema allows on the elements that Laneway rewrites.
// Child names are in schema order; the members of a substitution group may be mixed freely.
import { isElement } from '../xml/xmlTree';
import { isBpmnElement } from './elements';
import { listElementNames } from './elementTypes';

const EVENT_DEFINITIONS = [
  'cancel',
  'compensate',
  'conditional',
  'error',
  'escalation',
  'link',
  'message',
  'signal',
  'terminate',
  'timer',
].map(trigger => `${trigger}EventDefinition`);

const splitNames = names => names.split(/\s+/).filter(Boolean);

const SUBSTITUTION_GROUPS = {
  eventDefinition: EVENT_DEFINITIONS,
  artifact: splitNames('association group textAnnotation'),
  resourceRole: splitNames(
    'resourceRole performer humanPerformer potentialOwner',
  ),
  loopCharacteristics: splitNames(
    'standardLoopCharacteristics multiInstanceLoopCharacteristics',
  ),
  flowElement: [
    ...splitNames(`bpmnTask bpmnSubprocess bpmnCallActivity bpmnGateway
      bpmnStartEvent bpmnIntermediateEvent bpmnBoundaryEvent bpmnEndEvent`).flatMap(
      listElementNames,
    ),
    ...splitNames(
      'sequenceFlow dataObject dataObjectReference dataStoreReference',
    ),
  ],
  rootElement: [
    ...EVENT_DEFINITIONS,
    ...splitNames(`category collaboration correlationProperty dataStore endPoint error escalation
      globalBusinessRuleTask globalManualTask globalScriptTask globalTask globalUserTask
      interface itemDefinition message partnerEntity partnerRole process resource signal`),
  ],
};

function extendModel(base, attributeNames, childNames = '') {
  const childGroups = [
    ...base.childGroups,
    ...splitNames(childNames).map(name => SUBSTITUTION_GROUPS[name] ?? [name]),
  ];
  return {
    attributeNames: [...base.attributeNames, ...splitNames(attributeNames)],
    childGroups,
    childRanks: new Map(
      childGroups.flatMap((names, rank) => names.map(name => [name, rank])),
    ),
  };
}

const empty = { attributeNames: [], childGroups: [] };
const base = extendModel(empty, 'id', 'documentation extensionElements');
const flowElement = extendModel(
  base,
  'name',
  'auditing monitoring categoryValueRef',
);
const flowNode = extendModel(flowElement, '', 'incoming outgoing');
const activity = extendModel(
  flowNode,
  'isForCompensation startQuantity completionQuantity default',
  'ioSpecification property dataInputAssociation dataOutputAssociation resourceRole loopCharacteristics',
);
const subProcess = extendModel(
  activity,
  'triggeredByEvent',
  'laneSet flowElement artifact',
);
const catchEvent = extendModel(
  flowNode,
  'parallelMultiple',
  'property dataOutput dataOutputAssociation outputSet eventDefinition eventDefinitionRef',
);
const throwEvent = extendModel(
  flowNode,
  '',
  'property dataInput dataInputAssociation inputSet eventDefinition eventDefinitionRef',
);
const gateway = extendModel(flowNode, 'gatewayDirection');
const parameter = extendModel(
  base,
  'name itemSubjectRef isCollection',
  'dataState',
);
const dataAssociation = extendModel(
  base,
  '',
  'sourceRef targetRef transformation assignment',
);
const laneSet = extendModel(base, 'name', 'lane');

const CONTENT_MODELS = new Map(
  Object.entries({
    definitions: extendModel(
      empty,
      'xmlns id name targetNamespace expressionLanguage typeLanguage exporter exporterVersion',
      'import extension rootElement bpmndi:BPMNDiagram relationship',
    ),
    collaboration: extendModel(
      base,
      'name isClosed',
      'participant messageFlow artifact participantAssociation messageFlowAssociation correlationKey',
    ),
    process: extendModel(
      base,
      'name processType isClosed isExecutable definitionalCollaborationRef',
      `supportedInterfaceRef ioSpecification ioBinding auditing monitoring property laneSet
      flowElement artifact resourceRole correlationSubscription supports`,
    ),
    participant: extendModel(
      base,
      'name processRef',
      'interfaceRef endPointRef participantMultiplicity',
    ),
    laneSet,
    childLaneSet: laneSet,
    lane: extendModel(
      base,
      'name partitionElementRef',
      'partitionElement flowNodeRef childLaneSet',
    ),
    task: activity,
    manualTask: activity,
    userTask: extendModel(activity, 'implementation', 'rendering'),
    serviceTask: extendModel(activity, 'implementation operationRef'),
    scriptTask: extendModel(activity, 'scriptFormat', 'script'),
    businessRuleTask: extendModel(activity, 'implementation'),
    sendTask: extendModel(activity, 'implementation messageRef operationRef'),
    receiveTask: extendModel(
      activity,
      'implementation instantiate messageRef operationRef',
    ),
    callActivity: extendModel(activity, 'calledElement'),
    subProcess,
    transaction: extendModel(subProcess, 'method'),
    adHocSubProcess: extendModel(
      subProcess,
      'cancelRemainingInstances ordering',
      'completionCondition',
    ),
    startEvent: extendModel(catchEvent, 'isInterrupting'),
    intermediateCatchEvent: catchEvent,
    boundaryEvent: extendModel(catchEvent, 'cancelActivity attachedToRef'),
    intermediateThrowEvent: throwEvent,
    endEvent: throwEvent,
    exclusiveGateway: extendModel(gateway, 'default'),
    inclusiveGateway: extendModel(gateway, 'default'),
    complexGateway: extendModel(gateway, 'default', 'activationCondition'),
    parallelGateway: gateway,
    eventBasedGateway: extendModel(gateway, 'instantiate eventGatewayType'),
    dataObjectReference: extendModel(
      flowElement,
      'itemSubjectRef dataObjectRef',
      'dataState',
    ),
    dataStoreReference: extendModel(
      flowElement,
      'itemSubjectRef dataStoreRef',
      'dataState',
    ),
    ioSpecification: extendModel(
      base,
      '',
      'dataInput dataOutput inputSet outputSet',
    ),
    dataInput: parameter,
    dataOutput: parameter,
    textAnnotation: extendModel(base, 'textFormat', 'text'),
    group: extendModel(base, 'categoryValueRef'),
    sequenceFlow: extendModel(
      flowElement,
      'sourceRef targetRef isImmediate',
      'conditionExpression',
    ),
    messageFlow: extendModel(base, 'name sourceRef targetRef messageRef'),
    association: extendModel(base, 'sourceRef targetRef associationDirection'),
    dataInputAssociation: dataAssociation,
    dataOutputAssociation: dataAssociation,
  }),
);

export function isAllowedChild(parentName, childName) {
  return CONTENT_MODELS.get(parentName)?.childRanks.has(childName) ?? false;
}

const NOTHING_REMOVED = { children: [], attributeNames: [] };

function removeUnknownAttributes({ attributes }, model) {
  const names = Object.keys(attributes).filter(
    name => !model.attributeNames.includes(name) && !name.includes(':'),
  );
  names.forEach(name => delete attributes[name]);
  return names;
}

/** Groups by rank, which on Hermes is several times faster than sorting. Returns the removed elements. */
function arrangeChildren(element, { childRanks }) {
  const childrenByRank = [];
  const removedChildren = [];
  element.children.forEach(child => {
    const rank = isBpmnElement(child) ? childRanks.get(child.name) : undefined;
    if (rank !== undefined) {
      childrenByRank[rank] ??= [];
      childrenByRank[rank].push(child);
    } else if (isElement(child)) {
      removedChildren.push(child);
    }
  });
  element.children = childrenByRank.flat();
  return removedChildren;
}

/**
 * Sorts the children of `element` into schema order and removes what its name does not allow.
 * Returns what it removed: { children, attributeNames }. Other elements are left as they are.
 */
export function conformElement(element) {
  const model = CONTENT_MODELS.get(element.name);
  return model
    ? {
        attributeNames: removeUnknownAttributes(element, model),
        children: arrangeChildren(element, model),
      }
    : NOTHING_REMOVED;
}
