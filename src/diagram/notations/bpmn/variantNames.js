// The name of each variant in a collaboration, by the value of the built-in field that selects it.

export const TASK_NAME_KEYS = {
  user: 'bpmn.tasks.user',
  manual: 'bpmn.tasks.manual',
  service: 'bpmn.tasks.service',
  script: 'bpmn.tasks.script',
  businessRule: 'bpmn.tasks.businessRule',
  send: 'bpmn.tasks.send',
  receive: 'bpmn.tasks.receive',
};

export const SUBPROCESS_NAME_KEYS = {
  event: 'bpmn.subprocesses.event',
  transaction: 'bpmn.subprocesses.transaction',
  adHoc: 'bpmn.subprocesses.adHoc',
};

export const DATA_NAME_KEYS = {
  input: 'bpmn.data.input',
  output: 'bpmn.data.output',
};

export const START_EVENT_NAME_KEYS = {
  message: 'bpmn.startEvents.message',
  timer: 'bpmn.startEvents.timer',
  conditional: 'bpmn.startEvents.conditional',
  signal: 'bpmn.startEvents.signal',
  error: 'bpmn.startEvents.error',
  escalation: 'bpmn.startEvents.escalation',
  compensate: 'bpmn.startEvents.compensate',
  multiple: 'bpmn.startEvents.multiple',
  parallelMultiple: 'bpmn.startEvents.parallelMultiple',
};

export const CATCH_EVENT_NAME_KEYS = {
  message: 'bpmn.catchEvents.message',
  timer: 'bpmn.catchEvents.timer',
  conditional: 'bpmn.catchEvents.conditional',
  signal: 'bpmn.catchEvents.signal',
  link: 'bpmn.catchEvents.link',
  multiple: 'bpmn.catchEvents.multiple',
  parallelMultiple: 'bpmn.catchEvents.parallelMultiple',
};

export const THROW_EVENT_NAME_KEYS = {
  message: 'bpmn.throwEvents.message',
  signal: 'bpmn.throwEvents.signal',
  escalation: 'bpmn.throwEvents.escalation',
  compensate: 'bpmn.throwEvents.compensate',
  link: 'bpmn.throwEvents.link',
  multiple: 'bpmn.throwEvents.multiple',
};

export const BOUNDARY_EVENT_NAME_KEYS = {
  message: 'bpmn.boundaryEvents.message',
  timer: 'bpmn.boundaryEvents.timer',
  conditional: 'bpmn.boundaryEvents.conditional',
  signal: 'bpmn.boundaryEvents.signal',
  error: 'bpmn.boundaryEvents.error',
  escalation: 'bpmn.boundaryEvents.escalation',
  compensate: 'bpmn.boundaryEvents.compensate',
  cancel: 'bpmn.boundaryEvents.cancel',
  multiple: 'bpmn.boundaryEvents.multiple',
  parallelMultiple: 'bpmn.boundaryEvents.parallelMultiple',
};

export const END_EVENT_NAME_KEYS = {
  message: 'bpmn.endEvents.message',
  signal: 'bpmn.endEvents.signal',
  error: 'bpmn.endEvents.error',
  escalation: 'bpmn.endEvents.escalation',
  compensate: 'bpmn.endEvents.compensate',
  cancel: 'bpmn.endEvents.cancel',
  terminate: 'bpmn.endEvents.terminate',
  multiple: 'bpmn.endEvents.multiple',
};
