import { createEdgeChain } from './createEdgeChain';

export const flowChartExample = {
  id: 'flowChart',
  type: 'flowChart',
  name: 'Returns',
  layoutDirection: 'down',
  objects: [
    { id: 'warehouse', objectType: 'flowLane', label: 'Warehouse' },
    { id: 'service', objectType: 'flowLane', label: 'Customer service' },
    {
      id: 'arrival',
      objectType: 'flowStart',
      label: 'Parcel arrives',
      parentId: 'warehouse',
    },
    {
      id: 'scan',
      objectType: 'flowManualInput',
      label: 'Enter the return number',
      parentId: 'warehouse',
    },
    {
      id: 'inspect',
      objectType: 'flowManualOperation',
      label: 'Inspect the returned item',
      parentId: 'warehouse',
      description:
        'Check the item, its parts and its packaging. Photograph any damage.',
    },
    {
      id: 'unused',
      objectType: 'flowDecision',
      label: 'Unused?',
      parentId: 'warehouse',
    },
    {
      id: 'restock',
      objectType: 'flowStep',
      label: 'Put back in stock',
      parentId: 'warehouse',
      attributes: { duration: 5 },
    },
    {
      id: 'inventory',
      objectType: 'flowDatabase',
      label: 'Update inventory',
      parentId: 'warehouse',
    },
    {
      id: 'report',
      objectType: 'flowDocument',
      label: 'Damage report',
      parentId: 'warehouse',
    },
    {
      id: 'offer',
      objectType: 'flowStep',
      label: 'Offer a partial refund',
      parentId: 'service',
      description:
        'Send the photos with the offer. Offers above €100 need a team lead’s approval.',
      attributes: { duration: 10 },
    },
    {
      id: 'wait',
      objectType: 'flowDelay',
      label: 'Wait for the answer',
      parentId: 'service',
    },
    {
      id: 'accepted',
      objectType: 'flowDecision',
      label: 'Accepted?',
      parentId: 'service',
    },
    {
      id: 'sendBack',
      objectType: 'flowStep',
      label: 'Send the item back',
      parentId: 'service',
      attributes: { duration: 8 },
    },
    {
      id: 'declined',
      objectType: 'flowEnd',
      label: 'Return declined',
      parentId: 'service',
    },
    {
      id: 'refund',
      objectType: 'flowPredefinedProcess',
      label: 'Refund the customer',
      parentId: 'service',
    },
    {
      id: 'done',
      objectType: 'flowEnd',
      label: 'Return closed',
      parentId: 'service',
    },
  ],
  edges: [
    ...createEdgeChain('flow', ['arrival', 'scan', 'inspect', 'unused']),
    ...createEdgeChain(
      'flow',
      ['unused', 'restock', 'inventory', 'refund', 'done'],
      'Yes',
    ),
    ...createEdgeChain(
      'flow',
      ['unused', 'report', 'offer', 'wait', 'accepted'],
      'No',
    ),
    ...createEdgeChain('flow', ['accepted', 'refund'], 'Yes'),
    ...createEdgeChain('flow', ['accepted', 'sendBack', 'declined'], 'No'),
  ],
};
