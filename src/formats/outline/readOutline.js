import { MAX_LABEL_LENGTH, MAX_STEP_COUNT } from '../../diagram/wizard/steps';
import { ImportError } from '../ImportError';
import { collectOrdinals, extractLabel, findMarker } from './findMarker';
import { readLines } from './readLines';

const MAX_TEXT_LENGTH = 100000;
const MAX_DEPTH = 12;
const HEADING_LEVEL_COUNT = 6;
const LATER_NUMBER_PATTERN = /^\(?([2-9]|[1-9]\d+)\D*$/;

function assertWithinLimit(value, limit, messageKey, line) {
  if (value > limit) {
    throw new ImportError(
      messageKey,
      `Outline refused with ${messageKey}: ${value} exceeds the limit ${limit}`,
      { limit, line },
    );
  }
}

function parseLine({ lineNumber, indent, content }, ordinals) {
  const marker = findMarker(content, ordinals);
  return {
    lineNumber,
    // A negative indent puts everything up to the next heading of its level below a heading.
    indent: marker?.headingLevel
      ? marker.headingLevel - HEADING_LEVEL_COUNT - 1
      : indent,
    style: marker?.style ?? null,
    canStartList: marker !== null && !LATER_NUMBER_PATTERN.test(marker.text),
    markerEnd: indent + (marker?.text.length ?? 0),
    item: { label: extractLabel(content, marker), children: [] },
  };
}

/** `openLines` holds the previous line and its ancestors, outermost first. */
function getDepth(openLines, line) {
  // Right-aligned numbers, such as " 9." and "10.", differ in indent but end in the same column.
  const siblingDepth = openLines.findIndex(
    ({ style, indent, markerEnd }) =>
      style === line.style &&
      (indent === line.indent || markerEnd === line.markerEnd),
  );
  if (siblingDepth >= 0) {
    return siblingDepth;
  }
  // Word drops the indentation, so that only a new marker style shows a deeper level.
  return openLines.filter(
    ({ indent }) =>
      indent < line.indent || (indent === line.indent && line.canStartList),
  ).length;
}

/** Reads a pasted list into [{ label, children }]. Throws an ImportError for a text past a limit. */
export function readOutline(text) {
  assertWithinLimit(text.length, MAX_TEXT_LENGTH, 'wizard.errors.textTooLong');
  const rawLines = readLines(text);
  assertWithinLimit(
    rawLines.length,
    MAX_STEP_COUNT,
    'wizard.errors.tooManyLines',
  );
  const ordinals = collectOrdinals(rawLines.map(({ content }) => content));
  const lines = rawLines
    .map(line => parseLine(line, ordinals))
    .filter(({ item }) => item.label);
  const items = [];
  let openLines = [];
  for (const line of lines) {
    const ancestors = openLines.slice(0, getDepth(openLines, line));
    assertWithinLimit(
      line.item.label.length,
      MAX_LABEL_LENGTH,
      'wizard.errors.lineTooLong',
      line.lineNumber,
    );
    assertWithinLimit(
      ancestors.length,
      MAX_DEPTH,
      'wizard.errors.tooDeep',
      line.lineNumber,
    );
    (ancestors.at(-1)?.item.children ?? items).push(line.item);
    openLines = [...ancestors, line];
  }
  return items;
}

/** Returns { items, error }, where `error` is the ImportError of readOutline or null. */
export function tryReadOutline(text) {
  try {
    return { items: readOutline(text), error: null };
  } catch (error) {
    if (error instanceof ImportError) {
      return { items: [], error };
    }
    throw error;
  }
}
