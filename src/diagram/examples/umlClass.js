import { createEdgeChain } from './createEdgeChain';

function createClass(id, label, builtIn, parentId = null) {
  return { id, objectType: 'umlClass', parentId, label, builtIn };
}

function createAssociation(
  edgeType,
  [sourceId, sourceMultiplicity],
  [targetId, targetMultiplicity],
  label,
) {
  return {
    id: `${sourceId}-${targetId}`,
    edgeType,
    sourceId,
    targetId,
    label,
    builtIn: { sourceMultiplicity, targetMultiplicity },
  };
}

export const umlClassExample = {
  id: 'umlClass',
  type: 'umlClass',
  name: 'Order data',
  layoutDirection: 'down',
  objects: [
    createClass('customer', 'Customer', {
      attributes: ['- name: String', '- email: String'],
      operations: ['+ placeOrder(): Order'],
    }),
    createClass('address', 'Address', {
      attributes: ['- street: String', '- city: String'],
    }),
    createClass('order', 'Order', {
      attributes: ['- number: String', '- status: OrderStatus'],
      operations: ['+ getTotal(): Money', '+ cancel()'],
    }),
    {
      id: 'status',
      objectType: 'umlEnumeration',
      label: 'OrderStatus',
      builtIn: { literals: ['OPEN', 'PAID', 'SHIPPED'] },
    },
    createClass('line', 'OrderLine', { attributes: ['- quantity: Integer'] }),
    createClass('product', 'Product', {
      attributes: ['- name: String', '- price: Money'],
    }),
    { id: 'payments', objectType: 'umlPackage', label: 'Payments' },
    createClass(
      'payment',
      'Payment',
      {
        isAbstract: true,
        attributes: ['- amount: Money'],
        operations: ['+ collect()'],
      },
      'payments',
    ),
    {
      id: 'refundable',
      objectType: 'umlInterface',
      parentId: 'payments',
      label: 'Refundable',
      builtIn: { operations: ['+ refund()'] },
    },
    createClass(
      'invoice',
      'InvoicePayment',
      { attributes: ['- dueDate: Date'] },
      'payments',
    ),
    createClass(
      'card',
      'CardPayment',
      { attributes: ['- token: String'] },
      'payments',
    ),
  ],
  edges: [
    createAssociation('aggregation', ['customer', '1'], ['address', '1..*']),
    createAssociation(
      'association',
      ['customer', '1'],
      ['order', '0..*'],
      'places',
    ),
    ...createEdgeChain('dependency', ['order', 'status']),
    createAssociation('composition', ['order', '1'], ['line', '1..*']),
    createAssociation('association', ['line', '0..*'], ['product', '1']),
    createAssociation('association', ['order', '1'], ['payment', '0..1']),
    ...createEdgeChain('inheritance', ['invoice', 'payment']),
    ...createEdgeChain('inheritance', ['card', 'payment']),
    ...createEdgeChain('realization', ['card', 'refundable']),
  ],
};
