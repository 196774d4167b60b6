import { ImportError } from '../../formats/ImportError';

/** Returns the translation key of the message for a failed action. */
export function getFailureKey(error) {
  // An import shows its own refusals, so this one comes from an export that could not be read back.
  if (error instanceof ImportError) {
    return 'common.diagramTooLarge';
  }
  return error.code === 'diskFull' ? 'common.diskFull' : 'common.actionFailed';
}
