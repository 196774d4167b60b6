// Attribute values as the OMG schema spells them. Tools also write "", "True" or "diverging".
const BOOLEAN_NAME_PATTERN =
  /^(?:is[A-Z]\w+|cancelActivity|cancelRemainingInstances|instantiate|mustUnderstand|parallelMultiple|testBefore|triggeredByEvent|waitForCompletion)$/;
const INTEGER_NAME_PATTERN =
  /^(?:startQuantity|completionQuantity|capacity|minimum|maximum|loopMaximum)$/;
const REFERENCE_NAME_PATTERN = /^(?:\w+Ref|calledElement)$/;

const BOOLEAN_VALUES = ['true', 'false', '1', '0'];
const ENUMERATIONS = new Map(
  Object.entries({
    associationDirection: ['None', 'One', 'Both'],
    behavior: ['None', 'One', 'All', 'Complex'],
    direction: ['None', 'Forward', 'Backward', 'Both'],
    eventGatewayType: ['Exclusive', 'Parallel'],
    gatewayDirection: ['Unspecified', 'Converging', 'Diverging', 'Mixed'],
    itemKind: ['Information', 'Physical'],
    ordering: ['Parallel', 'Sequential'],
    processType: ['None', 'Public', 'Private'],
  }),
);

/** Returns the valid spelling of `value`, or undefined if the attribute `name` has no such value. */
function normalizeValue(name, value) {
  const text = value.trim();
  const options = BOOLEAN_NAME_PATTERN.test(name)
    ? BOOLEAN_VALUES
    : ENUMERATIONS.get(name);
  if (options) {
    return options.find(option => option.toLowerCase() === text.toLowerCase());
  }
  if (INTEGER_NAME_PATTERN.test(name)) {
    return text.match(/^([+-]?\d+)(?:\.0*)?$/)?.[1];
  }
  return REFERENCE_NAME_PATTERN.test(name) && !text ? undefined : value;
}

/** Respells or removes each invalid value. Returns the names of the removed attributes that were not empty. */
export function repairAttributes({ attributes }) {
  const removedNames = [];
  for (const [name, value] of Object.entries(attributes)) {
    const validValue = normalizeValue(name, value);
    if (validValue === undefined) {
      delete attributes[name];
      if (value.trim()) {
        removedNames.push(name);
      }
    } else {
      attributes[name] = validValue;
    }
  }
  return removedNames;
}
