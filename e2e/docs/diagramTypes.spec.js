import { createExampleBundle } from '../../src/diagram/examples/createExampleBundle';
import { computeScene } from '../../src/diagram/scene/computeScene';
import { serializeSvg } from '../../src/formats/svg/serializeSvg';
import { test } from '../helpers/fixtures';

const MAX_IMAGE_WIDTH = 1200;

test.use({ isMobile: false });

test('picture of each diagram type', async ({ page }) => {
  const { project, models } = createExampleBundle();
  for (const model of models) {
    const svg = serializeSvg(await computeScene(model, project.languages));
    await page.setContent(
      `<img style="max-width: ${MAX_IMAGE_WIDTH}px" src="data:image/svg+xml,${encodeURIComponent(svg)}">`,
    );
    await page
      .getByRole('img')
      .screenshot({ path: `docs/images/${model.diagram.type}.png` });
  }
});
