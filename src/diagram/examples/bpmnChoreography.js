import { createEdgeChain } from './createEdgeChain';

function createTask(
  id,
  label,
  [initiator, recipient],
  [initiatingMessage, replyMessage = ''],
) {
  return {
    id,
    objectType: 'choreographyTask',
    label,
    builtIn: { initiator, recipient, initiatingMessage, replyMessage },
  };
}

export const bpmnChoreographyExample = {
  id: 'bpmnChoreography',
  type: 'bpmnChoreography',
  name: 'Restocking',
  layoutDirection: 'right',
  objects: [
    {
      id: 'stockLow',
      objectType: 'choreographyStartEvent',
      label: 'Stock is low',
      builtIn: { eventDefinition: 'conditional' },
    },
    createTask(
      'quote',
      'Request a quote',
      ['Fernway', 'Supplier'],
      ['Inquiry', 'Quote'],
    ),
    {
      id: 'priceAccepted',
      objectType: 'choreographyGateway',
      label: 'Price accepted?',
    },
    createTask(
      'order',
      'Place the order',
      ['Fernway', 'Supplier'],
      ['Order', 'Receipt'],
    ),
    {
      id: 'transport',
      objectType: 'subChoreography',
      label: 'Arrange transport',
      builtIn: {
        initiator: 'Supplier',
        recipient: 'Carrier',
        isCollapsed: true,
      },
    },
    createTask(
      'deliver',
      'Deliver the goods',
      ['Carrier', 'Fernway'],
      ['Waybill', 'Signature'],
    ),
    { id: 'restocked', objectType: 'choreographyEndEvent', label: 'Restocked' },
    createTask(
      'decline',
      'Decline the quote',
      ['Fernway', 'Supplier'],
      ['Refusal'],
    ),
    { id: 'declined', objectType: 'choreographyEndEvent', label: 'No order' },
    {
      id: 'validity',
      objectType: 'choreographyAnnotation',
      label: 'Within 14 days',
    },
  ],
  edges: [
    ...createEdgeChain('sequence', ['stockLow', 'quote', 'priceAccepted']),
    ...createEdgeChain(
      'sequence',
      ['priceAccepted', 'order', 'transport', 'deliver', 'restocked'],
      'Yes',
    ),
    ...createEdgeChain(
      'sequence',
      ['priceAccepted', 'decline', 'declined'],
      'No',
    ),
    ...createEdgeChain('association', ['priceAccepted', 'validity']),
  ],
};
