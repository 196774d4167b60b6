import { findPaletteItem } from '../notations/createPalette';
import { NODE_TEMPLATES } from '../notations/structure/nodeTemplates';

const { nodeItems, edgeItems } = NODE_TEMPLATES.find(
  ({ id }) => id === 'network',
);

function createNode(itemId, id, label) {
  return { ...findPaletteItem(nodeItems, itemId).fields, id, label };
}

function createLink(itemId, sourceId, targetId, label) {
  const { fields } = findPaletteItem(edgeItems, itemId);
  return {
    ...fields,
    id: `${sourceId}-${targetId}`,
    sourceId,
    targetId,
    label,
  };
}

export const nodesEdgesExample = {
  id: 'nodesEdges',
  type: 'nodesEdges',
  name: 'Shop network',
  layoutDirection: 'down',
  builtIn: { templateId: 'network' },
  objects: [
    createNode('internet', 'internet', 'Internet'),
    createNode('firewall', 'firewall', 'Firewall'),
    createNode('router', 'balancer', 'Load balancer'),
    createNode('router', 'router', 'Office router'),
    createNode('server', 'firstShop', 'Shop server 1'),
    createNode('server', 'secondShop', 'Shop server 2'),
    createNode('server', 'inventory', 'Inventory server'),
    createNode('device', 'scanners', 'Hand scanners'),
    createNode('device', 'laptops', 'Office laptops'),
    createNode('database', 'orders', 'Orders'),
    createNode('database', 'stock', 'Stock'),
  ],
  edges: [
    createLink('cable', 'internet', 'firewall'),
    createLink('cable', 'firewall', 'balancer'),
    createLink('cable', 'firewall', 'router'),
    createLink('cable', 'balancer', 'firstShop'),
    createLink('cable', 'balancer', 'secondShop'),
    createLink('cable', 'router', 'inventory'),
    createLink('wireless', 'router', 'scanners', 'Wi-Fi'),
    createLink('wireless', 'router', 'laptops', 'Wi-Fi'),
    createLink('dataFlow', 'firstShop', 'orders'),
    createLink('dataFlow', 'secondShop', 'orders'),
    createLink('dataFlow', 'inventory', 'stock'),
  ],
};
