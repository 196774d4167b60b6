// Scans a document before it is decoded: on Hermes, decoding 25 MB alone takes about a second.
import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { ImportError } from '../ImportError';
import {
  assertElementCount,
  assertNestingDepth,
  assertObjectCount,
} from '../limits';

const listCharCodes = text => Array.from(text, char => char.charCodeAt(0));

const [SPACE, SLASH, COLON, LESS_THAN, GREATER_THAN, FIRST_LETTER] =
  listCharCodes(' /:<>A');
const ENTITY_OPENER = listCharCodes('<!ENTITY');
const SECTIONS = [
  { opener: listCharCodes('<!--'), terminator: listCharCodes('-->') },
  { opener: listCharCodes('<![CDATA['), terminator: listCharCodes(']]>') },
  { opener: listCharCodes('<?'), terminator: listCharCodes('?>') },
];

/** Returns a typed array in which each character of markup is one element with its ASCII code. */
function getCodeUnits(bytes) {
  const encoding = getBOMEncoding(bytes);
  if (encoding !== 'utf-16le' && encoding !== 'utf-16be') {
    return bytes;
  }
  const evenLength = bytes.length - (bytes.length % 2);
  const copy = new Uint8Array(bytes.subarray(0, evenLength));
  // Reversing the bytes and then the code units swaps the byte order.
  return encoding === 'utf-16be'
    ? new Uint16Array(copy.reverse().buffer).reverse()
    : new Uint16Array(copy.buffer);
}

/** Returns the root of a trie of `names`. A node's `children` are indexed by character code. */
function buildTrie(names) {
  const root = { children: [], isTerminal: false };
  for (const name of names) {
    let node = root;
    for (const code of listCharCodes(name)) {
      node.children[code] ??= { children: [], isTerminal: false };
      node = node.children[code];
    }
    node.isTerminal = true;
  }
  return root;
}

/** Returns whether `trie` holds the local name of the start tag from `index` to `endIndex`. */
function hasLocalName(trie, units, index, endIndex) {
  let node = trie;
  let isAfterPrefix = false;
  for (let unitIndex = index + 1; unitIndex < endIndex; unitIndex++) {
    const unit = units[unitIndex];
    if (unit === COLON) {
      node = trie;
      isAfterPrefix = true;
    } else if (unit <= SPACE || unit === SLASH) {
      break;
    } else if (node) {
      node = node.children[unit];
    } else if (isAfterPrefix) {
      break;
    }
  }
  return node?.isTerminal === true;
}

function hasSequenceAt(units, sequence, index) {
  return sequence.every((code, offset) => units[index + offset] === code);
}

/** Returns the index of the last unit of the comment, CDATA section or instruction at `index`, or -1 if it is unterminated. */
function skipSection(units, index) {
  if (hasSequenceAt(units, ENTITY_OPENER, index)) {
    throw new ImportError(
      'exchange.errors.declaresEntities',
      `entity declaration at index ${index}`,
    );
  }
  const section = SECTIONS.find(({ opener }) =>
    hasSequenceAt(units, opener, index),
  );
  if (!section) {
    return index;
  }
  const { opener, terminator } = section;
  // The terminator cannot overlap the opener, as it would in "<!-->".
  let endIndex = index + opener.length + terminator.length - 2;
  do {
    endIndex = units.indexOf(GREATER_THAN, endIndex + 1);
  } while (
    endIndex >= 0 &&
    !hasSequenceAt(units, terminator, endIndex + 1 - terminator.length)
  );
  return endIndex;
}

/** The `>` at `firstEndIndex` may lie in an attribute value, so each one before the next tag is checked. */
function isEmptyElement(units, firstEndIndex, nextTagIndex) {
  if (units[firstEndIndex - 1] === SLASH) {
    return true;
  }
  let endIndex = units.lastIndexOf(GREATER_THAN, nextTagIndex);
  while (endIndex > firstEndIndex && units[endIndex - 1] !== SLASH) {
    endIndex = units.lastIndexOf(GREATER_THAN, endIndex - 1);
  }
  return endIndex > firstEndIndex;
}

/**
 * Refuses a document that declares entities or exceeds a limit. Elements whose local name is in
 * `objectTagNames` count as objects. Reporting malformed markup is left to the validator.
 */
export function assertXmlLimits(bytes, objectTagNames) {
  const units = getCodeUnits(bytes);
  const objectTrie = buildTrie(objectTagNames);
  let depth = 0;
  let elementCount = 0;
  let objectCount = 0;
  let index = units.indexOf(LESS_THAN);
  while (index >= 0) {
    const marker = units[index + 1];
    if (marker === SLASH) {
      depth--;
      index = units.indexOf(LESS_THAN, index + 1);
      continue;
    }
    const isStartTag = marker >= FIRST_LETTER;
    const endIndex = isStartTag
      ? units.indexOf(GREATER_THAN, index)
      : skipSection(units, index);
    if (endIndex < 0) {
      return;
    }
    const nextIndex = units.indexOf(LESS_THAN, endIndex + 1);
    assertElementCount(++elementCount);
    if (isStartTag) {
      assertNestingDepth(depth + 1);
      if (hasLocalName(objectTrie, units, index, endIndex)) {
        assertObjectCount(++objectCount);
      }
      if (!isEmptyElement(units, endIndex, nextIndex)) {
        depth++;
      }
    }
    index = nextIndex;
  }
}
