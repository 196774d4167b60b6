import { runStepsAtOnce } from '../diagram/runSteps';
import { OBJECT_ELEMENT_NAMES } from './bpmn/elementTypes';
import { importBpmn, isBpmnRoot } from './bpmn/importBpmn';
import { ImportError } from './ImportError';
import { importArchive, isArchive } from './laneway/importArchive';
import {
  importLaneway,
  isLanewayRoot,
  LANEWAY_OBJECT_NAMES,
} from './laneway/importLaneway';
import { parseXmlInSteps } from './xml/parseXml';

const READERS = [
  {
    isRoot: isBpmnRoot,
    objectTagNames: OBJECT_ELEMENT_NAMES,
    readRoot: importBpmn,
  },
  {
    isRoot: isLanewayRoot,
    objectTagNames: LANEWAY_OBJECT_NAMES,
    readRoot: importLaneway,
  },
];

/**
 * Reads a file of any supported format, recognized by its content, or throws ImportError.
 * Returns { folders, bundles, skipped } with new ids; `skipped` is [{ name, elementType, reasonKey }].
 * The result of a Laneway file also has `format: 'laneway'`.
 * `fileName` names a project, and `language` applies to text, where the file does not say.
 */
export function* importFileInSteps(bytes, { fileName, language }) {
  if (isArchive(bytes)) {
    return yield* importArchive(bytes);
  }
  const root = yield* parseXmlInSteps(bytes, {
    objectTagNames: READERS.flatMap(reader => reader.objectTagNames),
  });
  const reader = READERS.find(({ isRoot }) => isRoot(root));
  if (!reader) {
    throw new ImportError(
      'exchange.errors.unknownFormat',
      `unsupported root element {${root.namespace}}${root.localName}`,
    );
  }
  return yield* reader.readRoot(root, { fileName, language });
}

export function importFile(bytes, options) {
  return runStepsAtOnce(importFileInSteps(bytes, options));
}
