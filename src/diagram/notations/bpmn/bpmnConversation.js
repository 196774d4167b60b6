import {
  listIncomingEdges,
  listObjects,
  listOutgoingEdges,
} from '../../model/queries';
import { createPalette, findPaletteItem } from '../createPalette';
import { defineNotation } from '../defineNotation';
import { hasEdge, validateFlowConnection } from '../flowRules';
import { createWarning } from '../flowWarnings';
import { createChoiceField, multiInstanceField } from './fields';
import { drawConversationPicture } from './pictures';
import { participantShape } from './shapes/poolShapes';
import { conversationShape } from './shapes/symbolShapes';
import {
  annotationType,
  associationType,
  listVariantItems,
} from './sharedTypes';

const VARIANT_NAME_KEYS = {
  sub: 'bpmn.types.subConversation',
  call: 'bpmn.types.callConversation',
};

const isParticipant = object => object.objectType === 'conversationParticipant';
const isConversation = object => object.objectType === 'conversation';

const objectTypes = {
  conversationParticipant: {
    nameKey: 'bpmn.types.participant',
    shape: participantShape,
    color: 'teal',
    fields: [multiInstanceField],
  },
  conversation: {
    nameKey: 'bpmn.types.conversation',
    getNameKey: ({ builtIn }) =>
      VARIANT_NAME_KEYS[builtIn.conversationType] ?? 'bpmn.types.conversation',
    shape: conversationShape,
    color: 'gold',
    fields: [
      createChoiceField('conversationType', 'bpmn.fields.conversationType', {
        plain: 'bpmn.types.conversation',
        ...VARIANT_NAME_KEYS,
      }),
    ],
  },
  conversationAnnotation: annotationType,
};

const palette = createPalette(objectTypes, {
  commonIds: [
    'conversationParticipant',
    'conversation',
    'conversationAnnotation',
  ],
  groups: [
    {
      groupKey: 'bpmn.groups.participants',
      items: ['conversationParticipant'],
    },
    {
      groupKey: 'bpmn.groups.conversations',
      items: [
        'conversation',
        ...listVariantItems(
          'conversation',
          'conversationType',
          VARIANT_NAME_KEYS,
        ),
      ],
    },
    { groupKey: 'bpmn.groups.artifacts', items: ['conversationAnnotation'] },
  ],
});

function validateConnection(model, source, target, edgeType) {
  if (edgeType === 'association') {
    return validateFlowConnection(
      bpmnConversation,
      model,
      source,
      target,
      edgeType,
    );
  }
  if (
    ![source, target].some(isParticipant) ||
    ![source, target].some(isConversation)
  ) {
    return 'bpmn.refusals.linkEnds';
  }
  const isLinked =
    hasEdge(model, source, target, edgeType) ||
    hasEdge(model, target, source, edgeType);
  return isLinked ? 'flows.refusals.alreadyConnected' : null;
}

function countParticipants(model, { id }) {
  const neighborIds = new Set([
    ...listIncomingEdges(model, id).map(edge => edge.sourceId),
    ...listOutgoingEdges(model, id).map(edge => edge.targetId),
  ]);
  return [...neighborIds].filter(neighborId =>
    isParticipant(model.objects[neighborId]),
  ).length;
}

export const bpmnConversation = defineNotation({
  type: 'bpmnConversation',
  group: 'bpmn',
  icon: 'forum',
  nameKey: 'bpmn.conversation.name',
  shortNameKey: 'bpmn.conversation.shortName',
  purposeKey: 'bpmn.conversation.purpose',
  drawPicture: drawConversationPicture,
  layoutKind: 'layered',
  defaultDirection: 'right',
  objectTypes,
  edgeTypes: {
    conversationLink: {
      nameKey: 'bpmn.edges.conversationLink',
      style: { isDouble: true },
    },
    association: associationType,
  },
  palette,
  getSuccessorItem: (model, object) =>
    findPaletteItem(
      palette,
      isParticipant(object) ? 'conversation' : 'conversationParticipant',
    ),
  validateConnection,
  listWarnings: model =>
    listObjects(model)
      .filter(
        object =>
          isConversation(object) && countParticipants(model, object) < 2,
      )
      .map(object => createWarning(object, 'bpmn.warnings.tooFewParticipants')),
});
