import { bpmnChoreography } from './bpmnChoreography';
import { bpmnCollaboration } from './bpmnCollaboration';
import { bpmnConversation } from './bpmnConversation';

export const BPMN_NOTATIONS = [
  bpmnCollaboration,
  bpmnChoreography,
  bpmnConversation,
];
