import { createEdgeChain } from './createEdgeChain';

function createActor(id, label) {
  return { id, objectType: 'umlActor', label };
}

function createUseCase(id, label) {
  return { id, objectType: 'umlUseCase', parentId: 'shop', label };
}

export const umlUseCaseExample = {
  id: 'umlUseCase',
  type: 'umlUseCase',
  name: 'Shop functions',
  layoutDirection: 'right',
  objects: [
    createActor('customer', 'Customer'),
    createActor('agent', 'Service agent'),
    { id: 'shop', objectType: 'umlSystem', label: 'Fernway online shop' },
    createUseCase('browse', 'Browse catalog'),
    createUseCase('order', 'Place order'),
    createUseCase('voucher', 'Redeem voucher'),
    createUseCase('pay', 'Pay'),
    createUseCase('track', 'Track parcel'),
    createUseCase('return', 'Return item'),
    createUseCase('refund', 'Refund payment'),
    createUseCase('answer', 'Answer question'),
    createActor('provider', 'Payment provider'),
  ],
  edges: [
    ...createEdgeChain('association', ['customer', 'browse']),
    ...createEdgeChain('association', ['customer', 'order']),
    ...createEdgeChain('association', ['customer', 'track']),
    ...createEdgeChain('association', ['customer', 'return']),
    ...createEdgeChain('association', ['agent', 'return']),
    ...createEdgeChain('association', ['agent', 'answer']),
    ...createEdgeChain('extend', ['voucher', 'order']),
    ...createEdgeChain('include', ['order', 'pay']),
    ...createEdgeChain('include', ['return', 'refund']),
    ...createEdgeChain('association', ['pay', 'provider']),
    ...createEdgeChain('association', ['refund', 'provider']),
  ],
};
