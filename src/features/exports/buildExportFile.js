// A `job` is the request of useExportChoices together with { locale, t, date }.
// `tools` is { fileSystem, printer, captureImage, onProgress, signal }.
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { getText } from '../../diagram/model/localizedText';
import { waitForTimeout } from '../../diagram/waitForTimeout';
import { exportBpmn } from '../../formats/bpmn/exportBpmn';
import { computeExportScene } from '../../formats/computeExportScene';
import { buildLanewayFile } from '../../formats/laneway/buildLanewayFile';
import { packFiles } from '../../formats/packFiles';
import { buildDiagramPage } from '../../formats/pdf/buildDiagramPage';
import { buildHandbook } from '../../formats/pdf/buildHandbook';
import { runUntilAborted } from '../../formats/steps';
import { serializeSvgInSteps } from '../../formats/svg/serializeSvg';
import { exportXhtmlInSteps } from '../../formats/xhtml/exportXhtml';

// The share of the page's height that each attempt fills, until the printer reports one page.
const PAGE_HEIGHT_RATIOS = [1, 0.92, 0.75];

/** Lays out the job's diagrams one at a time, and resolves what `mapDrawing({ model, scene, title })` gives for each. */
async function mapDrawings(
  { models, languageOrder },
  { onProgress, signal },
  mapDrawing,
) {
  const results = [];
  for (const [index, model] of models.entries()) {
    onProgress(index);
    // Lets the progress render and a tap on Cancel arrive.
    await waitForTimeout(0);
    const scene = await computeExportScene(model, languageOrder, signal);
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

/** `steps` return the print job. */
async function printDocument(steps, { printer, fileSystem, signal }) {
  const printJob = await runUntilAborted(steps, signal);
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

function createTextPart(title, text) {
  return { title, bytes: utf8fromStringLoose(text) };
}

function writeSvg(job, tools) {
  return mapDrawings(job, tools, async ({ scene, title }) =>
    createTextPart(
      title,
      await runUntilAborted(serializeSvgInSteps(scene), tools.signal),
    ),
  );
}

async function writeXhtml(job, { signal }) {
  const xhtml = await runUntilAborted(
    exportXhtmlInSteps(job.bundle, job),
    signal,
  );
  return [createTextPart(job.title, xhtml)];
}

async function writeBpmn(job, { signal }) {
  const xml = await exportBpmn(job.bundle, { ...job, signal });
  return [createTextPart(job.title, xml)];
}

/** Each writer resolves the [{ title, bytes }] of its format. */
const WRITERS = {
  pdf: writePdf,
  png: writeBitmaps,
  jpg: writeBitmaps,
  svg: writeSvg,
  xhtml: writeXhtml,
  bpmn: writeBpmn,
};

/** Resolves { name, mimeType, bytes }. Rejects once `tools.signal` is aborted. */
export async function buildExportFile(job, tools) {
  const { bundle, scope, models, title, format } = job;
  const extension = format.value;
  if (extension === 'laneway') {
    const bundles = [scope === 'diagram' ? { ...bundle, models } : bundle];
    return runUntilAborted(buildLanewayFile({ bundles }, title), tools.signal);
  }
  const parts = await WRITERS[extension](job, tools);
  return runUntilAborted(
    packFiles(parts, { extension, archiveTitle: title }),
    tools.signal,
  );
}
