// A `job` is the request of useExportChoices together with { locale, t, date }.
// `tools` is { fileSystem, printer, captureImage, onProgress, signal }.
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { getText } from '../../diagram/model/localizedText';
import { createSceneUpdater } from '../../diagram/scene/createSceneUpdater';
import { exportBpmn } from '../../formats/bpmn/exportBpmn';
import { exportLanewayParts } from '../../formats/laneway/exportLanewayParts';
import { packFiles } from '../../formats/packFiles';
import { buildDiagramPage } from '../../formats/pdf/buildDiagramPage';
import { buildHandbook } from '../../formats/pdf/buildHandbook';
import { serializeSvg } from '../../formats/svg/serializeSvg';
import { exportXhtml } from '../../formats/xhtml/exportXhtml';
import { waitForTimeout } from '../../diagram/waitForTimeout';

// The share of the page's height that each attempt fills, until the printer reports one page.
const PAGE_HEIGHT_RATIOS = [1, 0.92, 0.75];

/** Lays out the job's diagrams one at a time, and resolves what `mapDrawing({ model, scene, title })` gives for each. */
async function mapDrawings(
  { models, languageOrder },
  { onProgress, signal },
  mapDrawing,
) {
  const { updateScene, abortUpdate } = createSceneUpdater();
  signal.addEventListener('abort', abortUpdate);
  const results = [];
  for (const [index, model] of models.entries()) {
    onProgress(index);
    // Lets the progress render and a tap on Cancel arrive.
    await waitForTimeout(0);
    const scene = !signal.aborted && (await updateScene(model, languageOrder));
    if (!scene) {
      throw new Error(`Export aborted at diagram index ${index}`);
    }
    const title = getText(model.diagram.name, languageOrder);
    results.push(await mapDrawing({ model, scene, title }));
  }
  return results;
}

async function readTemporaryFile(fileSystem, path) {
  try {
    return await fileSystem.readFile(path);
  } finally {
    await fileSystem.deleteFile(path);
  }
}

async function printDocument(printJob, { printer, fileSystem }) {
  const { path, pageCount } = await printer.printToPdf(printJob);
  return { bytes: await readTemporaryFile(fileSystem, path), pageCount };
}

async function printDiagram({ scene, title }, job, tools) {
  const page = { scene, title, projectName: job.bundle.project.name };
  let pdf;
  for (const heightRatio of PAGE_HEIGHT_RATIOS) {
    pdf = await printDocument(
      buildDiagramPage(page, { ...job, heightRatio }),
      tools,
    );
    if ((pdf.pageCount ?? 1) === 1) {
      break;
    }
  }
  return { title, bytes: pdf.bytes };
}

async function writePdf(job, tools) {
  const drawings = await mapDrawings(job, tools, drawing => drawing);
  if (job.scope === 'diagram') {
    return [await printDiagram(drawings[0], job, tools)];
  }
  const { bytes } = await printDocument(
    buildHandbook(job.bundle, drawings, job),
    tools,
  );
  return [{ title: job.title, bytes }];
}

function writeBitmaps(job, tools) {
  return mapDrawings(job, tools, async ({ scene, title }) => {
    const path = await tools.captureImage(scene, job.format.value);
    return { title, bytes: await readTemporaryFile(tools.fileSystem, path) };
  });
}

function writeLaneway({ bundle, scope, models, title }) {
  const bundles = [scope === 'diagram' ? { ...bundle, models } : bundle];
  return exportLanewayParts({ bundles }).map(bytes => ({ title, bytes }));
}

function createTextPart(title, text) {
  return { title, bytes: utf8fromStringLoose(text) };
}

/** Each writer gives the [{ title, bytes }] of its format. */
const WRITERS = {
  pdf: writePdf,
  png: writeBitmaps,
  jpg: writeBitmaps,
  svg: (job, tools) =>
    mapDrawings(job, tools, ({ scene, title }) =>
      createTextPart(title, serializeSvg(scene)),
    ),
  xhtml: job => [createTextPart(job.title, exportXhtml(job.bundle, job))],
  bpmn: async job => [
    createTextPart(job.title, await exportBpmn(job.bundle, job)),
  ],
  laneway: writeLaneway,
};

/** Resolves { name, mimeType, bytes }. */
export async function buildExportFile(job, tools) {
  const extension = job.format.value;
  // Lets the progress render before a writer blocks the JS thread.
  await waitForTimeout(0);
  const parts = await WRITERS[extension](job, tools);
  return packFiles(parts, { extension, archiveTitle: job.title });
}
