/**
 * @param {'auth'|'diskFull'|'network'|'permissionDenied'} code
 * @param {string} message
 */
export function createServiceError(code, message) {
  return Object.assign(new Error(message), { code });
}
