import { createEdgeChain } from './createEdgeChain';

export const bpmnConversationExample = {
  id: 'bpmnConversation',
  type: 'bpmnConversation',
  name: 'Business partners',
  layoutDirection: 'right',
  objects: [
    {
      id: 'customer',
      objectType: 'conversationParticipant',
      label: 'Customer',
    },
    { id: 'shop', objectType: 'conversationParticipant', label: 'Fernway' },
    {
      id: 'supplier',
      objectType: 'conversationParticipant',
      label: 'Supplier',
      builtIn: { isMultiInstance: true },
    },
    { id: 'carrier', objectType: 'conversationParticipant', label: 'Carrier' },
    {
      id: 'bank',
      objectType: 'conversationParticipant',
      label: 'Payment provider',
    },
    {
      id: 'ordering',
      objectType: 'conversation',
      label: 'Ordering',
      builtIn: { conversationType: 'sub' },
    },
    { id: 'advice', objectType: 'conversation', label: 'Product advice' },
    { id: 'returns', objectType: 'conversation', label: 'Returns' },
    { id: 'restocking', objectType: 'conversation', label: 'Restocking' },
    { id: 'shipping', objectType: 'conversation', label: 'Shipping' },
    {
      id: 'payment',
      objectType: 'conversation',
      label: 'Card payment',
      builtIn: { conversationType: 'call' },
    },
  ],
  edges: [
    ['customer', 'ordering', 'shop'],
    ['customer', 'advice', 'shop'],
    ['customer', 'returns', 'shop'],
    ['shop', 'restocking', 'supplier'],
    ['shop', 'shipping', 'carrier'],
    ['shop', 'payment', 'bank'],
  ].flatMap(objectIds => createEdgeChain('conversationLink', objectIds)),
};
