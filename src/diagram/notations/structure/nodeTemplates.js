// A template is a palette of styled nodes and edges. `successorId` names the node that Add next
// uses after this one, where that is not one of the same style.
import { getSwatchColor } from '../../shapes/paints';

function createNodeItem(
  id,
  nameKey,
  { shape, color, iconId = null, successorId = id },
) {
  return {
    id,
    nameKey,
    successorId,
    fields: { objectType: 'node', shape, color: getSwatchColor(color), iconId },
  };
}

function createEdgeItem(id, nameKey, { arrowHead, color, isDashed = false }) {
  return {
    id,
    nameKey,
    fields: {
      edgeType: 'edge',
      arrowHead,
      color: color ? getSwatchColor(color) : null,
      builtIn: { isDashed },
    },
  };
}

export const NODE_TEMPLATES = [
  {
    id: 'blank',
    nameKey: 'structures.blankTemplate',
    nodeItems: [
      createNodeItem('box', 'structures.shapes.rounded', {
        shape: 'rounded',
        color: 'teal',
      }),
      createNodeItem('circle', 'structures.shapes.circle', {
        shape: 'circle',
        color: 'blue',
      }),
      createNodeItem('diamond', 'structures.shapes.diamond', {
        shape: 'diamond',
        color: 'gold',
        successorId: 'box',
      }),
      createNodeItem('hexagon', 'structures.shapes.hexagon', {
        shape: 'hexagon',
        color: 'green',
      }),
    ],
    edgeItems: [
      createEdgeItem('arrow', 'structures.edges.filled', {
        arrowHead: 'filled',
      }),
      createEdgeItem('line', 'structures.edges.none', { arrowHead: 'none' }),
    ],
  },
  {
    id: 'network',
    nameKey: 'structures.network.name',
    nodeItems: [
      createNodeItem('internet', 'structures.network.internet', {
        shape: 'cloud',
        color: 'blue',
        iconId: 'web',
        successorId: 'firewall',
      }),
      createNodeItem('firewall', 'structures.network.firewall', {
        shape: 'octagon',
        color: 'red',
        iconId: 'shield',
        successorId: 'router',
      }),
      createNodeItem('router', 'structures.network.router', {
        shape: 'hexagon',
        color: 'gold',
        iconId: 'routerWireless',
        successorId: 'server',
      }),
      createNodeItem('server', 'structures.network.server', {
        shape: 'rounded',
        color: 'teal',
        iconId: 'server',
        successorId: 'database',
      }),
      createNodeItem('database', 'structures.network.database', {
        shape: 'cylinder',
        color: 'violet',
      }),
      createNodeItem('device', 'structures.network.device', {
        shape: 'rounded',
        color: 'white',
        iconId: 'devices',
      }),
    ],
    edgeItems: [
      createEdgeItem('cable', 'structures.network.cable', {
        arrowHead: 'none',
      }),
      createEdgeItem('wireless', 'structures.network.wireless', {
        arrowHead: 'none',
        color: 'blue',
        isDashed: true,
      }),
      createEdgeItem('dataFlow', 'structures.network.dataFlow', {
        arrowHead: 'filled',
        color: 'violet',
      }),
    ],
  },
  {
    id: 'conceptMap',
    nameKey: 'structures.conceptMap.name',
    nodeItems: [
      createNodeItem('mainConcept', 'structures.conceptMap.mainConcept', {
        shape: 'ellipse',
        color: 'violet',
        successorId: 'concept',
      }),
      createNodeItem('concept', 'structures.conceptMap.concept', {
        shape: 'stadium',
        color: 'blue',
      }),
      createNodeItem('example', 'structures.conceptMap.example', {
        shape: 'note',
        color: 'gold',
      }),
    ],
    edgeItems: [
      createEdgeItem('link', 'structures.conceptMap.link', {
        arrowHead: 'open',
      }),
      createEdgeItem('crossLink', 'structures.conceptMap.crossLink', {
        arrowHead: 'open',
        color: 'violet',
        isDashed: true,
      }),
    ],
  },
  {
    id: 'decisionTree',
    nameKey: 'structures.decisionTree.name',
    nodeItems: [
      createNodeItem('decision', 'structures.decisionTree.decision', {
        shape: 'rectangle',
        color: 'gold',
        successorId: 'goodOutcome',
      }),
      createNodeItem('chance', 'structures.decisionTree.chance', {
        shape: 'circle',
        color: 'blue',
        successorId: 'goodOutcome',
      }),
      createNodeItem('goodOutcome', 'structures.decisionTree.goodOutcome', {
        shape: 'stadium',
        color: 'green',
      }),
      createNodeItem('badOutcome', 'structures.decisionTree.badOutcome', {
        shape: 'stadium',
        color: 'red',
      }),
    ],
    edgeItems: [
      createEdgeItem('branch', 'structures.decisionTree.branch', {
        arrowHead: 'filled',
      }),
      createEdgeItem(
        'preferredBranch',
        'structures.decisionTree.preferredBranch',
        { arrowHead: 'filled', color: 'green' },
      ),
    ],
  },
  {
    id: 'stateMachine',
    nameKey: 'structures.stateMachine.name',
    nodeItems: [
      createNodeItem('initialState', 'structures.stateMachine.initialState', {
        shape: 'dot',
        color: 'teal',
        successorId: 'state',
      }),
      createNodeItem('state', 'structures.stateMachine.state', {
        shape: 'rounded',
        color: 'blue',
      }),
      createNodeItem('choice', 'structures.stateMachine.choice', {
        shape: 'diamond',
        color: 'gold',
        successorId: 'state',
      }),
      createNodeItem('finalState', 'structures.stateMachine.finalState', {
        shape: 'ringedDot',
        color: 'teal',
        successorId: 'state',
      }),
    ],
    edgeItems: [
      createEdgeItem('transition', 'structures.stateMachine.transition', {
        arrowHead: 'open',
      }),
    ],
  },
];
