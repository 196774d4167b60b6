/**
 * A file that is refused. `messageKey` and `values` give the cause in the user's words;
 * `message` is the technical description.
 */
export class ImportError extends Error {
  constructor(messageKey, message, values = {}) {
    super(message);
    this.name = 'ImportError';
    this.messageKey = messageKey;
    this.values = values;
  }
}
