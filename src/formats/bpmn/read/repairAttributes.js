// Attribute values as the OMG schema spells them. Tools also write "", "True" or "diverging".
import { memoizeByName } from '../../xml/memoizeByName';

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

function findOption(options, value) {
  const text = value.trim().toLowerCase();
  return options.find(option => option.toLowerCase() === text);
}

/** Returns a function that gives the valid spelling of a value of the attribute `name`, or undefined if there is none. */
const getNormalizer = memoizeByName(name => {
  const options = BOOLEAN_NAME_PATTERN.test(name)
    ? BOOLEAN_VALUES
    : ENUMERATIONS.get(name);
  if (options) {
    return value => findOption(options, value);
  }
  if (INTEGER_NAME_PATTERN.test(name)) {
    return value => value.trim().match(/^([+-]?\d+)(?:\.0*)?$/)?.[1];
  }
  if (REFERENCE_NAME_PATTERN.test(name)) {
    return value => (value.trim() ? value : undefined);
  }
  return value => value;
});

/** Respells or removes each invalid value. Returns the names of the removed attributes that were not empty. */
export function repairAttributes({ attributes }) {
  const removedNames = [];
  for (const name in attributes) {
    const value = attributes[name];
    const validValue = getNormalizer(name)(value);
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
