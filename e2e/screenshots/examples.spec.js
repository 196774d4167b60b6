import { EXAMPLES } from '../../src/diagram/examples';
import { getCanvas } from '../helpers/canvas';
import { captureScreen } from '../helpers/captureScreen';
import { openExample } from '../helpers/editor';
import { test } from '../helpers/fixtures';

for (const { type } of EXAMPLES) {
  test(`example of ${type}`, async ({ page }) => {
    await openExample(page, type);
    await captureScreen(page, `example-${type}`, () =>
      getCanvas(page).getByTestId('canvas-zoom').tap(),
    );
  });
}
