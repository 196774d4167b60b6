import { createDraft } from '../model/draft';

/** Thrown by an operation that the notation forbids. The draft is then dropped, so nothing changes. */
export class RefusalError extends Error {
  constructor(messageKey) {
    super(`Operation refused with messageKey ${messageKey}`);
    this.name = 'RefusalError';
    this.messageKey = messageKey;
  }
}

/** `refusalKey` is the result of a validate function. */
export function assertAllowed(refusalKey) {
  if (refusalKey) {
    throw new RefusalError(refusalKey);
  }
}

/** Returns { result, refusalKey } of `action()`; one of them is null. Other errors propagate. */
export function catchRefusal(action) {
  try {
    return { result: action(), refusalKey: null };
  } catch (error) {
    if (error instanceof RefusalError) {
      return { result: null, refusalKey: error.messageKey };
    }
    throw error;
  }
}

/** Returns the key of the reason why `operation(draft)` is refused on `model`, or null. */
export function findRefusal(model, operation) {
  return catchRefusal(() => operation(createDraft(model))).refusalKey;
}
