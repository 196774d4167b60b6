/** Returns the translation key of the message for an action that rejected with `error`. */
export function getFailureKey(error) {
  return error.code === 'diskFull' ? 'common.diskFull' : 'common.actionFailed';
}
