// Reads the zip that a backup or project becomes when it exceeds the limits of one file.
import { unzipSync } from 'fflate';
import { ImportError } from '../ImportError';
import { assertFileSize, MAX_UNZIPPED_MEGABYTES } from '../limits';
import { mapInSteps } from '../steps';
import { parseXmlInSteps } from '../xml/parseXml';
import {
  importRecords,
  LANEWAY_OBJECT_NAMES,
  parseRecords,
} from './importLaneway';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// Excludes the hidden "._" entries that macOS adds.
const PART_NAME_PATTERN = /(^|\/)[^./][^/]*\.laneway$/;

export function isArchive(bytes) {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function unzipEntries(bytes, filter) {
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw new ImportError('exchange.errors.truncated', error.message);
  }
}

/** Returns the sorted names of the Laneway files, and checks their total size, without inflating them. */
function listPartNames(bytes) {
  const names = new Set();
  let byteCount = 0;
  unzipEntries(bytes, ({ name, originalSize }) => {
    if (PART_NAME_PATTERN.test(name)) {
      names.add(name);
      byteCount += originalSize;
    }
    return false;
  });
  assertFileSize(byteCount, MAX_UNZIPPED_MEGABYTES);
  return [...names].sort();
}

/** A part may exceed the size of a plain file, since export cannot split a single object. */
function* readPart(bytes, name) {
  const partBytes = unzipEntries(bytes, entry => entry.name === name)[name];
  yield;
  const root = yield* parseXmlInSteps(partBytes, {
    objectTagNames: LANEWAY_OBJECT_NAMES,
    maxMegabytes: MAX_UNZIPPED_MEGABYTES,
  });
  return yield* parseRecords(root);
}

/** The first diagram of a continuation continues the last one of `project` when it has the same id. */
function continueProject(project, continuation) {
  const last = project.diagram[project.diagram.length - 1];
  const [first, ...others] = continuation.diagram;
  if (last && last.id === first?.id) {
    last.object = last.object.concat(first.object);
    last.edge = last.edge.concat(first.edge);
    project.diagram = project.diagram.concat(others);
  } else {
    project.diagram = project.diagram.concat(continuation.diagram);
  }
}

/** Each part has the whole folder tree, and may continue the last project of the part before it. */
function joinParts(parts) {
  const projects = [];
  for (const project of parts.flatMap(part => part.project)) {
    const previous = projects[projects.length - 1];
    if (project.isContinuation && previous) {
      continueProject(previous, project);
    } else {
      projects.push(project);
    }
  }
  return { folder: parts[0].folder, project: projects };
}

export function* importArchive(bytes) {
  assertFileSize(bytes.length);
  const names = listPartNames(bytes);
  if (names.length === 0) {
    throw new ImportError(
      'exchange.errors.notXml',
      'archive has no .laneway entry',
    );
  }
  const parts = yield* mapInSteps(names, name => readPart(bytes, name));
  return yield* importRecords(joinParts(parts));
}
