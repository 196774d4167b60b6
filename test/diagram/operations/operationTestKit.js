import { editModel } from '../../../src/diagram/model/patches';
import { listChildren, listEdges } from '../../../src/diagram/model/queries';
import { getNotation } from '../../../src/diagram/notations/registry';
import { addNext } from '../../../src/diagram/operations/adding/addNext';
import { createFlowTestKit } from '../notations/flow/flowTestKit';

/**
 * `objects` maps each id to an object type or to fields. Each of `chains`, such as
 * 'a > b > c: Yes', adds edges of `edgeType`; the label goes on the first.
 */
export function buildDiagram(type, objects, chains = [], edgeType) {
  const notation = getNotation(type);
  const [firstEdgeType] = Object.keys(notation.edgeTypes);
  return createFlowTestKit(notation, edgeType ?? firstEdgeType).buildFlow(
    objects,
    chains,
  );
}

export function createChild(parentId, objectType, builtIn = {}) {
  return { parentId, objectType, builtIn };
}

/** Returns the model after `operation(draft, ...parameters)`. */
export function applyOperation(model, operation, ...parameters) {
  return editModel(model, draft => operation(draft, ...parameters)).model;
}

/** Returns the model after Add next, whose object has the id 'new'. */
export function addNewObject(model, elementId, objectType, builtIn = {}) {
  return applyOperation(model, addNext, elementId, {
    id: 'new',
    objectType,
    builtIn,
  });
}

/** Lists the edges in the format of `chains`. */
export function formatEdges(model) {
  return listEdges(model).map(({ sourceId, targetId, label }) =>
    [`${sourceId} > ${targetId}`, label.en].filter(Boolean).join(': '),
  );
}

export function listEdgeTypes(model) {
  return listEdges(model).map(({ edgeType }) => edgeType);
}

export function listChildIds(model, parentId) {
  return listChildren(model, parentId).map(({ id }) => id);
}

export const LINEAR_FLOW = buildDiagram(
  'flowChart',
  { a: 'flowStep', b: 'flowStep', c: 'flowStep', end: 'flowEnd' },
  ['a > b > c > end'],
);

export const BRANCHED_FLOW = buildDiagram(
  'flowChart',
  { question: 'flowDecision', a: 'flowStep', b: 'flowStep', end: 'flowEnd' },
  ['question > a > end: Yes', 'question > b: No'],
);

export const COLLABORATION = buildDiagram(
  'bpmnCollaboration',
  {
    shop: 'bpmnPool',
    sales: createChild('shop', 'bpmnLane'),
    finance: createChild('shop', 'bpmnLane'),
    customer: 'bpmnPool',
    a: createChild('sales', 'bpmnTask'),
    timer: createChild('sales', 'bpmnBoundaryEvent', {
      hostId: 'a',
      eventDefinition: 'timer',
    }),
    b: createChild('sales', 'bpmnTask'),
    gateway: createChild('finance', 'bpmnGateway'),
  },
  ['a > b > gateway'],
);

export const SUBPROCESS_FLOW = buildDiagram(
  'bpmnCollaboration',
  {
    a: 'bpmnTask',
    subprocess: 'bpmnSubprocess',
    x: createChild('subprocess', 'bpmnTask'),
    y: createChild('subprocess', 'bpmnTask'),
  },
  ['a > subprocess', 'x > y'],
);

export const MIND_MAP = buildDiagram('mindMap', {
  root: 'mindNode',
  a: createChild('root', 'mindNode', { isCollapsed: true }),
  b: createChild('root', 'mindNode'),
  leaf: createChild('a', 'mindNode'),
});

export const BUSINESS_MAP = buildDiagram('businessMap', {
  group: 'businessGroup',
  a: createChild('group', 'businessTile'),
  b: createChild('group', 'businessTile'),
  c: 'businessTile',
});

export const USE_CASES = buildDiagram(
  'umlUseCase',
  {
    actor: 'umlActor',
    system: 'umlSystem',
    order: createChild('system', 'umlUseCase'),
  },
  ['actor > order'],
);
