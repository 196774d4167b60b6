import { createExampleBundle } from '../../src/diagram/examples/createExampleBundle';
import {
  getControl,
  openApp,
  tapControl,
  waitForThumbnails,
} from '../helpers/app';
import { panCanvas, tapElement } from '../helpers/canvas';
import { takeScreenshot } from '../helpers/captureScreen';
import { openDiagram, openExample } from '../helpers/editor';
import { expect, test } from '../helpers/fixtures';

const ROW_STYLE = `
  div { display: inline-flex; gap: 24px }
  img { width: 390px; border: 1px solid #D5DAE0; border-radius: 24px }`;

async function captureProject(page) {
  const bundle = createExampleBundle();
  bundle.project.name = 'Online shop';
  await openApp(page, { bundles: [bundle] });
  await tapControl(page, bundle.project.name);
  await getControl(page, 'New Diagram').waitFor();
  await waitForThumbnails(page);
  return takeScreenshot(page);
}

/** Types a flow into the wizard. Resolves screenshots of the wizard, the editor and the inspector. */
async function captureModeling(page, t) {
  await openDiagram(page, { type: 'flowChart' });
  await page.getByRole('button', { name: 'Capture steps' }).last().tap();
  await page.getByRole('textbox').waitFor();
  await page.keyboard.type(
    'Inspect the returned item\nUnused?\nPut back in stock\n\nOffer a repair\nSend a quote',
  );
  const wizard = await takeScreenshot(page);
  await page.keyboard.press('Enter');
  await tapControl(page, t('wizard.finish'));
  await expect(page.getByRole('alert')).toBeHidden();
  await tapElement(page, 'Put back in stock');
  await panCanvas(page, { y: -50 });
  const editor = await takeScreenshot(page);
  await tapControl(page, t('editor.actions.details'));
  return [wizard, editor, await takeScreenshot(page)];
}

test.describe('phone', () => {
  test.use({ deviceScaleFactor: 2 });

  test('four screens side by side', async ({ browser, page, t }) => {
    const screenshots = [
      await captureProject(page),
      ...(await captureModeling(page, t)),
    ];
    const images = screenshots.map(
      png => `<img src="data:image/png;base64,${png.toString('base64')}">`,
    );
    const rowPage = await browser.newPage({ isMobile: false });
    await rowPage.setContent(
      `<style>${ROW_STYLE}</style><div>${images.join('')}</div>`,
    );
    await rowPage
      .locator('div')
      .screenshot({ path: 'docs/images/phones.png', omitBackground: true });
  });
});

test.describe('tablet', () => {
  test.use({ deviceScaleFactor: 1.5, viewport: { width: 1280, height: 880 } });

  test('BPMN example in the editor', async ({ page }) => {
    await openExample(page, 'bpmnCollaboration');
    await tapElement(page, 'Check order');
    await takeScreenshot(page, 'docs/images/tablet.png');
  });
});
