// Object types, edge types and palette items that the three BPMN notations have in common.
import { isCompensationBoundary } from './eventDefinitions';
import {
  createChoiceField,
  createTextField,
  eventDefinitionField,
  GATEWAY_NAME_KEYS,
} from './fields';
import { isActivity } from './predicates';
import { annotationShape } from './shapes/artifactShapes';
import {
  endEventShape,
  gatewayShape,
  intermediateEventShape,
  startEventShape,
} from './shapes/symbolShapes';

export const DOTTED_LINE = [0.5, 5];

export function getGatewayType({ builtIn }) {
  return builtIn.gatewayType ?? 'exclusive';
}

/** True for a gateway whose branches are chosen by conditions. */
function isDataBasedGateway(object) {
  return (
    ['bpmnGateway', 'choreographyGateway'].includes(object.objectType) &&
    !['parallel', 'eventBased'].includes(getGatewayType(object))
  );
}

function canHaveCondition(source) {
  return isActivity(source) || isDataBasedGateway(source);
}

/** Returns 'normal', 'conditional' or 'default'. Only an activity or a data-based gateway has a default flow. */
export function getFlowType(edge, model) {
  const { flowType = 'normal' } = edge.builtIn;
  return flowType === 'default' &&
    !canHaveCondition(model.objects[edge.sourceId])
    ? 'normal'
    : flowType;
}

export function needsBranchLabel(edge, gateway) {
  return isDataBasedGateway(gateway) && edge.builtIn.flowType !== 'default';
}

export const startEventType = {
  nameKey: 'bpmn.types.startEvent',
  role: 'start',
  shape: startEventShape,
  color: 'green',
  fields: [eventDefinitionField],
};

export const intermediateEventType = {
  nameKey: 'bpmn.types.intermediateEvent',
  shape: intermediateEventShape,
  color: 'blue',
  fields: [eventDefinitionField],
};

export const endEventType = {
  nameKey: 'bpmn.types.endEvent',
  role: 'end',
  shape: endEventShape,
  color: 'red',
  fields: [eventDefinitionField],
};

export const gatewayType = {
  nameKey: 'bpmn.types.gateway',
  getNameKey: object => GATEWAY_NAME_KEYS[getGatewayType(object)],
  role: 'decision',
  hasBranchLabels: isDataBasedGateway,
  shape: gatewayShape,
  color: 'gold',
  fields: [
    createChoiceField(
      'gatewayType',
      'bpmn.fields.gatewayType',
      GATEWAY_NAME_KEYS,
    ),
  ],
};

export const annotationType = {
  nameKey: 'bpmn.types.annotation',
  role: 'attachment',
  shape: annotationShape,
};

const SEQUENCE_STYLES = {
  normal: { targetMarker: 'filled' },
  conditional: { sourceMarker: 'hollowDiamond', targetMarker: 'filled' },
  default: { sourceMarker: 'slash', targetMarker: 'filled' },
};

export const sequenceFlowType = {
  nameKey: 'bpmn.edges.sequence',
  getStyle(edge, model) {
    const flowType = getFlowType(edge, model);
    // A gateway is itself the diamond, so its conditional flows have none.
    const isUnmarked =
      flowType === 'conditional' && !isActivity(model.objects[edge.sourceId]);
    return SEQUENCE_STYLES[isUnmarked ? 'normal' : flowType];
  },
  fields: [
    {
      ...createChoiceField('flowType', 'bpmn.fields.flowType', {
        normal: 'bpmn.flowTypes.normal',
        conditional: 'bpmn.flowTypes.conditional',
        default: 'bpmn.flowTypes.default',
      }),
      isVisible: (edge, model) =>
        canHaveCondition(model.objects[edge.sourceId]) ||
        edge.builtIn.flowType === 'conditional',
    },
    createTextField('condition', 'bpmn.fields.condition', {
      isVisible: edge => edge.builtIn.flowType === 'conditional',
    }),
  ],
};

const ASSOCIATION_STYLES = {
  none: { dash: DOTTED_LINE },
  one: { dash: DOTTED_LINE, targetMarker: 'open' },
  both: { dash: DOTTED_LINE, sourceMarker: 'open', targetMarker: 'open' },
};

function isCompensationAssociation(edge, model) {
  const source = model.objects[edge.sourceId];
  return (
    Boolean(source) &&
    isCompensationBoundary(source) &&
    isActivity(model.objects[edge.targetId])
  );
}

/** Returns 'none', 'one' or 'both'. A compensation association always points at its activity. */
export function getAssociationDirection(edge, model) {
  return isCompensationAssociation(edge, model)
    ? 'one'
    : (edge.builtIn.direction ?? 'none');
}

export const associationType = {
  nameKey: 'bpmn.edges.association',
  role: 'attachment',
  getStyle: (edge, model) =>
    ASSOCIATION_STYLES[getAssociationDirection(edge, model)],
  fields: [
    {
      ...createChoiceField('direction', 'bpmn.fields.direction', {
        none: 'bpmn.directions.none',
        one: 'bpmn.directions.forward',
        both: 'bpmn.directions.both',
      }),
      isVisible: (edge, model) => !isCompensationAssociation(edge, model),
    },
  ],
};

/** Returns a palette item for each entry of `nameKeys`, which maps a value of `builtIn[key]` to its name. */
export function listVariantItems(objectType, key, nameKeys) {
  return Object.entries(nameKeys).map(([value, nameKey]) => ({
    id: `${objectType}.${value}`,
    nameKey,
    fields: { objectType, builtIn: { [key]: value } },
  }));
}

/** Returns the palette item of an object type under a name that is short enough for the dock. */
export function createDockItem(objectType, nameKey) {
  return { id: objectType, nameKey, fields: { objectType } };
}

/** Returns one palette item for each kind of gateway. The dock calls the exclusive one "Gateway". */
export function listGatewayItems(objectType) {
  const { exclusive, ...otherNameKeys } = GATEWAY_NAME_KEYS;
  return [
    {
      id: objectType,
      nameKey: exclusive,
      shortNameKey: gatewayType.nameKey,
      fields: { objectType },
    },
    ...listVariantItems(objectType, 'gatewayType', otherNameKeys),
  ];
}
