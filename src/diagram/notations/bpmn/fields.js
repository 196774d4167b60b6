// Built-in fields that several BPMN object types and notations share.
import {
  EVENT_DEFINITION_NAME_KEYS,
  getEventDefinition,
  listAllowedDefinitions,
} from './eventDefinitions';

/** `nameKeys` maps each value to its name; the first is the default. */
export function createChoiceField(
  key,
  nameKey,
  nameKeys,
  isOffered = () => true,
) {
  const options = Object.entries(nameKeys).map(([value, optionKey]) => ({
    value,
    nameKey: optionKey,
  }));
  return {
    key,
    nameKey,
    type: 'choice',
    defaultValue: options[0].value,
    listOptions: (element, model) =>
      options.filter(({ value }) => isOffered(value, element, model)),
  };
}

export function createBooleanField(key, nameKey, overrides) {
  return { key, nameKey, type: 'boolean', defaultValue: false, ...overrides };
}

export function createTextField(key, nameKey, overrides) {
  return { key, nameKey, type: 'text', defaultValue: '', ...overrides };
}

export const GATEWAY_NAME_KEYS = {
  exclusive: 'bpmn.gateways.exclusive',
  parallel: 'bpmn.gateways.parallel',
  inclusive: 'bpmn.gateways.inclusive',
  eventBased: 'bpmn.gateways.eventBased',
  complex: 'bpmn.gateways.complex',
};

export const loopTypeField = createChoiceField(
  'loopType',
  'bpmn.fields.loopType',
  {
    none: 'bpmn.loopTypes.none',
    standard: 'bpmn.loopTypes.standard',
    parallel: 'bpmn.loopTypes.parallel',
    sequential: 'bpmn.loopTypes.sequential',
  },
);

export const eventDefinitionField = createChoiceField(
  'eventDefinition',
  'bpmn.fields.eventDefinition',
  EVENT_DEFINITION_NAME_KEYS,
  (value, event, model) =>
    value === getEventDefinition(event) ||
    listAllowedDefinitions(event, model).includes(value),
);

export const multiInstanceField = createBooleanField(
  'isMultiInstance',
  'bpmn.fields.isMultiInstance',
);
