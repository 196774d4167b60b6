import { getFailureKey } from '../../src/features/storage/getFailureKey';
import { ImportError } from '../../src/formats/ImportError';

test('names the cause of an export that exceeds an import limit', () => {
  const error = new ImportError(
    'exchange.errors.tooLarge',
    'byteCount exceeds the limit',
  );

  expect(getFailureKey(error)).toBe('common.diagramTooLarge');
});
