import { ImportError } from '../ImportError';
import { assertNestingDepth, assertObjectCount } from '../limits';

const SECTION_TERMINATORS = { '<!--': '-->', '<![CDATA[': ']]>' };

/**
 * Refuses `text` that declares entities or exceeds a limit, in a fraction of the time and memory
 * that parsing it would take. `objectTagNames` is the Set of local names that count as objects.
 */
export function assertXmlLimits(text, objectTagNames) {
  const tokenPattern =
    /<!--|<!\[CDATA\[|<!ENTITY|<\/|\/>|<(?:[\w.-]+:)?([\w.-]+)/g;
  let depth = 0;
  let objectCount = 0;
  let match;
  while ((match = tokenPattern.exec(text))) {
    const [token, localName] = match;
    if (localName) {
      assertNestingDepth(++depth);
      if (objectTagNames.has(localName)) {
        assertObjectCount(++objectCount);
      }
    } else if (token === '<!ENTITY') {
      throw new ImportError(
        'exchange.errors.declaresEntities',
        `entity declaration at index ${match.index}`,
      );
    } else if (SECTION_TERMINATORS[token]) {
      const endIndex = text.indexOf(SECTION_TERMINATORS[token], match.index);
      tokenPattern.lastIndex = endIndex < 0 ? text.length : endIndex;
    } else {
      depth--;
    }
  }
}
