import { foldText } from '../../diagram/text/foldText';

const MAX_CONTEXT_LENGTH = 32;

/** Returns the length of the longest prefix of `characters` that folds to at most `foldedLength` characters. */
function findPrefixLength(characters, foldedLength) {
  let low = 0;
  let high = characters.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(characters.slice(0, middle).join('')).length <= foldedLength) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Returns { before, match, after } for the first match of `query`, with long context shortened; or null. */
export function splitAtMatch(text, query) {
  const foldedQuery = foldText(query).trim();
  const foldedStart = foldText(text).indexOf(foldedQuery);
  if (foldedStart < 0) {
    return null;
  }
  const characters = [...text.normalize('NFC').replace(/\s+/g, ' ')];
  const start = findPrefixLength(characters, foldedStart);
  const end =
    findPrefixLength(characters, foldedStart + foldedQuery.length - 1) + 1;
  const contextStart = Math.max(0, start - MAX_CONTEXT_LENGTH);
  const contextEnd = end + MAX_CONTEXT_LENGTH;
  return {
    before:
      (contextStart > 0 ? '…' : '') +
      characters.slice(contextStart, start).join(''),
    match: characters.slice(start, end).join(''),
    after:
      characters.slice(end, contextEnd).join('') +
      (contextEnd < characters.length ? '…' : ''),
  };
}
