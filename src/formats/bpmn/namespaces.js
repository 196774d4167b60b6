/** The default namespace of every tree in this directory: an unprefixed name is a BPMN element. */
export const MODEL_NAMESPACE = 'http://www.omg.org/spec/BPMN/20100524/MODEL';

/** Prefixes with a fixed meaning, whatever an imported file calls these namespaces. */
export const RESERVED_NAMESPACES = {
  bpmndi: 'http://www.omg.org/spec/BPMN/20100524/DI',
  dc: 'http://www.omg.org/spec/DD/20100524/DC',
  di: 'http://www.omg.org/spec/DD/20100524/DI',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
  color: 'http://www.omg.org/spec/BPMN/non-normative/color/1.0',
  laneway: 'urn:laneway:bpmn:1',
};

export const EXPORTER_NAME = 'Laneway';
