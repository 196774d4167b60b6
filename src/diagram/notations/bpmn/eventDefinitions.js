// Which event definitions BPMN 2.0 allows at each position in a process.
import { isEventSubprocess } from './predicates';

export const EVENT_DEFINITION_NAME_KEYS = {
  none: 'bpmn.eventDefinitions.none',
  message: 'bpmn.eventDefinitions.message',
  timer: 'bpmn.eventDefinitions.timer',
  conditional: 'bpmn.eventDefinitions.conditional',
  signal: 'bpmn.eventDefinitions.signal',
  error: 'bpmn.eventDefinitions.error',
  escalation: 'bpmn.eventDefinitions.escalation',
  compensate: 'bpmn.eventDefinitions.compensate',
  cancel: 'bpmn.eventDefinitions.cancel',
  link: 'bpmn.eventDefinitions.link',
  terminate: 'bpmn.eventDefinitions.terminate',
  multiple: 'bpmn.eventDefinitions.multiple',
  parallelMultiple: 'bpmn.eventDefinitions.parallelMultiple',
};

const TRIGGERS = [
  'message',
  'timer',
  'conditional',
  'signal',
  'multiple',
  'parallelMultiple',
];
const RESULTS = [
  'none',
  'message',
  'signal',
  'escalation',
  'compensate',
  'multiple',
];
const NON_INTERRUPTING = [...TRIGGERS, 'escalation'];
const INTERRUPTING = [...NON_INTERRUPTING, 'error', 'compensate'];
const CATCHING = [...TRIGGERS, 'link'];
const THROWING = [...RESULTS, 'link'];

const DEFINITIONS_BY_TYPE = {
  bpmnStartEvent: ['none', ...TRIGGERS],
  bpmnIntermediateEvent: [...CATCHING, ...THROWING],
  bpmnBoundaryEvent: [...INTERRUPTING, 'cancel'],
  bpmnEndEvent: [...RESULTS, 'error', 'cancel', 'terminate'],
  choreographyStartEvent: [
    'none',
    'timer',
    'conditional',
    'signal',
    'multiple',
  ],
  choreographyIntermediateEvent: [
    'none',
    'timer',
    'conditional',
    'signal',
    'multiple',
  ],
  choreographyEndEvent: ['none', 'terminate'],
};

export function getEventDefinition({ builtIn }) {
  return builtIn.eventDefinition ?? 'none';
}

export function startsEventSubprocess(event, model) {
  return (
    event.objectType === 'bpmnStartEvent' &&
    isEventSubprocess(model.objects[event.parentId])
  );
}

export function listAllowedDefinitions(event, model) {
  return startsEventSubprocess(event, model)
    ? INTERRUPTING
    : DEFINITIONS_BY_TYPE[event.objectType];
}

/** True when the user chooses between catching and throwing. Otherwise the definition decides. */
export function canCatchAndThrow(event) {
  const definition = getEventDefinition(event);
  return CATCHING.includes(definition) && THROWING.includes(definition);
}

export function isThrowingEvent(object) {
  if (object.objectType !== 'bpmnIntermediateEvent') {
    return ['bpmnEndEvent', 'choreographyEndEvent'].includes(object.objectType);
  }
  return canCatchAndThrow(object)
    ? Boolean(object.builtIn.isThrowing)
    : THROWING.includes(getEventDefinition(object));
}

export function canBeNonInterrupting(event) {
  return (
    ['bpmnStartEvent', 'bpmnBoundaryEvent'].includes(event.objectType) &&
    NON_INTERRUPTING.includes(getEventDefinition(event))
  );
}

export function isNonInterrupting(event) {
  return event.builtIn.isInterrupting === false && canBeNonInterrupting(event);
}

export function isCompensationBoundary(object) {
  return (
    object.objectType === 'bpmnBoundaryEvent' &&
    getEventDefinition(object) === 'compensate'
  );
}
