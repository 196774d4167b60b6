import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { unzipSync } from 'fflate';
import { createExampleBundle } from '../../src/diagram/examples/createExampleBundle';
import { listEdges } from '../../src/diagram/model/queries';
import { listVisibleObjects } from '../../src/diagram/scene/listVisibleObjects';
import { createStepChain, createTestBundle } from '../../test/helpers/bundles';
import { createMarkupBundle } from '../../test/helpers/markupBundle';
import { openApp, openScreen } from '../helpers/app';
import { downloadExport, printLastJob } from '../helpers/exportFiles';
import { expect, test } from '../helpers/fixtures';

// Wrapping changes white space, and whether emoji print depends on the machine's fonts.
const keepVisibleAscii = text => text.replace(/[^!-~]/g, '');

function listMissingLabels(model, text) {
  const printedText = keepVisibleAscii(text);
  return [
    model.diagram.name,
    ...[...listVisibleObjects(model), ...listEdges(model)].map(
      ({ label }) => label,
    ),
  ]
    .map(({ en = '' }) => en)
    .filter(label => !printedText.includes(keepVisibleAscii(label)));
}

async function openExport(page, bundle, model) {
  await openApp(page, { bundles: [bundle] });
  await openScreen(page, 'Export', {
    projectId: bundle.project.id,
    diagramId: model?.diagram.id,
  });
}

async function expectOnePage(page, model, pageSize) {
  const fileName = `${model.diagram.type} ${pageSize}.pdf`;
  await downloadExport(page, pageSize);
  const { pageCount, text } = await printLastJob(page, fileName);
  expect
    .soft(
      { pageCount, missingLabels: listMissingLabels(model, text) },
      fileName,
    )
    .toEqual({ pageCount: 1, missingLabels: [] });
}

/** Twenty branches of 25 steps that leave one start. */
function createLargeBundle() {
  const chains = Array.from({ length: 20 }, (_, branchIndex) =>
    createStepChain([
      'Start',
      ...[...Array(25).keys()].map(
        stepIndex => `Task ${branchIndex}.${stepIndex} done`,
      ),
    ]),
  );
  return createTestBundle({
    diagrams: [
      {
        objects: chains.flatMap(({ objects }) => objects),
        edges: chains.flatMap(({ edges }) => edges),
      },
    ],
  });
}

test('each example prints on one page with every label', async ({ page }) => {
  test.slow();
  const bundle = createExampleBundle();
  await openApp(page, { bundles: [bundle] });
  for (const model of bundle.models) {
    await openScreen(page, 'Export', {
      projectId: bundle.project.id,
      diagramId: model.diagram.id,
    });
    await expectOnePage(page, model, 'Fit diagram');
  }
});

for (const [title, createBundle] of Object.entries({
  '500 objects': createLargeBundle,
  'markup in its text': createMarkupBundle,
  'names of 100 characters': () =>
    createTestBundle({
      name: 'M'.repeat(100),
      diagrams: [{ name: 'W'.repeat(100), ...createStepChain(['Pay']) }],
    }),
})) {
  test(`a diagram with ${title} prints on one page of each size`, async ({
    page,
  }) => {
    const bundle = createBundle();
    await openExport(page, bundle, bundle.models[0]);
    for (const pageSize of ['Fit diagram', 'A4', 'Letter']) {
      await expectOnePage(page, bundle.models[0], pageSize);
    }
  });
}

test('the handbook shows each diagram whole on the page of its title', async ({
  page,
}) => {
  const bundle = createExampleBundle();
  await openExport(page, bundle);

  await downloadExport(page, 'A4');

  const pageTexts = (await printLastJob(page, 'handbook.pdf')).text.split('\f');
  const splitModels = bundle.models.filter(model =>
    pageTexts.every(text => listMissingLabels(model, text).length > 0),
  );
  expect(splitModels.map(({ diagram }) => diagram.type)).toEqual([]);
});

for (const format of ['PNG', 'JPG', 'SVG']) {
  test(`a ${format} opens as a picture on white`, async ({ page }) => {
    const bundle = createExampleBundle();
    await page.emulateMedia({ colorScheme: 'dark' });
    await openExport(page, bundle, bundle.models[1]);

    const base64 = readFileSync(await downloadExport(page, format), 'base64');

    const pixels = await page.evaluate(async data => {
      const image = new Image();
      image.src = `data:${window.previewServices.share.sharedFiles[0].mimeType};base64,${data}`;
      await image.decode();
      const context = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      );
      context.drawImage(image, 0, 0);
      const channels = context.getImageData(
        0,
        0,
        image.width,
        image.height,
      ).data;
      return {
        corner: [...channels.slice(0, 4)],
        hasDarkPixel: channels.some(channel => channel < 64),
      };
    }, base64);
    expect(pixels).toEqual({
      corner: [255, 255, 255, 255],
      hasDarkPixel: true,
    });
  });
}

test('the SVGs of a project arrive as one zip', async ({ page }) => {
  await openExport(page, createExampleBundle());

  const path = await downloadExport(page, 'SVG');

  expect(Object.keys(unzipSync(readFileSync(path)))).toHaveLength(15);
});

test('the XHTML opens with a section for each diagram', async ({ page }) => {
  const bundle = createExampleBundle();
  await openExport(page, bundle);

  await page.goto(
    pathToFileURL(await downloadExport(page, 'XHTML table')).href,
  );

  await expect(page.locator('h2')).toHaveText(
    bundle.models.map(({ diagram }) => diagram.name.en),
  );
});
