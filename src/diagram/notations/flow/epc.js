import {
  documentShape,
  hexagonShape,
  roundedRectangleShape,
} from '../../shapes/basicShapes';
import { createPalette } from '../createPalette';
import { defineFlowNotation } from './defineFlowNotation';
import {
  getAlternatingType,
  listEpcWarnings,
  validateEpcConnection,
} from './epcRules';
import {
  connectorShape,
  DEFAULT_OPERATOR,
  informationObjectShape,
  itSystemShape,
  organizationalUnitShape,
  positionShape,
  processInterfaceShape,
} from './epcShapes';
import { drawEpcPicture } from './flowPictures';

const OPERATOR_OPTIONS = [
  { value: 'xor', nameKey: 'flows.epc.xor' },
  { value: 'and', nameKey: 'flows.epc.and' },
  { value: 'or', nameKey: 'flows.epc.or' },
];

function getConnectorFields(operator) {
  return { objectType: 'epcConnector', builtIn: { operator } };
}

function getOperatorNameKey({ builtIn: { operator = DEFAULT_OPERATOR } }) {
  return OPERATOR_OPTIONS.find(({ value }) => value === operator).nameKey;
}

const objectTypes = {
  epcEvent: {
    nameKey: 'flows.epc.event',
    shape: hexagonShape,
    color: 'violet',
  },
  epcFunction: {
    nameKey: 'flows.epc.function',
    shape: roundedRectangleShape,
    color: 'green',
  },
  epcConnector: {
    nameKey: 'flows.epc.connector',
    getNameKey: getOperatorNameKey,
    // Not `decision`, whose branches have labels: the event on each branch names the outcome.
    role: 'parallel',
    shape: connectorShape,
    fields: [
      {
        key: 'operator',
        nameKey: 'flows.epc.operator',
        type: 'choice',
        defaultValue: DEFAULT_OPERATOR,
        listOptions: () => OPERATOR_OPTIONS,
      },
    ],
  },
  epcProcessInterface: {
    nameKey: 'flows.epc.processInterface',
    shape: processInterfaceShape,
  },
  epcOrganizationalUnit: {
    nameKey: 'flows.epc.organizationalUnit',
    role: 'attachment',
    shape: organizationalUnitShape,
    color: 'gold',
  },
  epcPosition: {
    nameKey: 'flows.epc.position',
    role: 'attachment',
    shape: positionShape,
    color: 'gold',
  },
  epcDocument: {
    nameKey: 'flows.objects.document',
    role: 'attachment',
    shape: documentShape,
  },
  epcInformationObject: {
    nameKey: 'flows.epc.informationObject',
    role: 'attachment',
    shape: informationObjectShape,
    color: 'teal',
  },
  epcItSystem: {
    nameKey: 'flows.epc.itSystem',
    role: 'attachment',
    shape: itSystemShape,
    color: 'blue',
  },
};

const connectorItems = OPERATOR_OPTIONS.map(({ value, nameKey }) => ({
  id: `${value}Connector`,
  nameKey,
  fields: getConnectorFields(value),
}));

const palette = createPalette(objectTypes, {
  commonIds: [
    'epcFunction',
    'epcEvent',
    'xorConnector',
    'andConnector',
    'epcPosition',
    'epcDocument',
    'epcItSystem',
  ],
  groups: [
    {
      groupKey: 'flows.groups.flow',
      items: [
        'epcFunction',
        'epcEvent',
        ...connectorItems,
        'epcProcessInterface',
      ],
    },
    {
      groupKey: 'flows.epc.besideFunction',
      items: [
        'epcPosition',
        'epcDocument',
        'epcItSystem',
        'epcOrganizationalUnit',
        'epcInformationObject',
      ],
    },
  ],
});

export const epc = defineFlowNotation({
  type: 'epc',
  group: 'epc',
  icon: 'hexagon',
  nameKey: 'flows.epc.name',
  shortNameKey: 'flows.epc.shortName',
  purposeKey: 'flows.epc.purpose',
  drawPicture: drawEpcPicture,
  objectTypes,
  edgeTypes: {
    controlFlow: {
      nameKey: 'flows.edges.controlFlow',
      style: { targetMarker: 'filled' },
    },
    assignment: { nameKey: 'flows.epc.assignment', role: 'attachment' },
    informationFlow: {
      nameKey: 'flows.epc.informationFlow',
      role: 'attachment',
      style: { targetMarker: 'open' },
    },
  },
  palette,
  firstItemId: 'epcEvent',
  getSuccessorId: (model, object) => getAlternatingType(epc, model, object),
  validateConnection: (model, source, target, edgeType) =>
    validateEpcConnection(epc, model, source, target, edgeType),
  validateParent: (model, object, parent) =>
    parent ? 'flows.epc.refusals.nesting' : null,
  listWarnings: model => listEpcWarnings(epc, model),
  wizard: {
    start: { objectType: 'epcEvent' },
    task: { objectType: 'epcFunction' },
    event: { objectType: 'epcEvent' },
    decision: getConnectorFields('xor'),
    parallel: getConnectorFields('and'),
    end: { objectType: 'epcEvent' },
    lane: null,
    pool: null,
    merge: getConnectorFields('xor'),
    edgeType: 'controlFlow',
    isAlternating: true,
  },
});
