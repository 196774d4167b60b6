import { getControl, tapControl } from '../helpers/app';
import { getSettledBox } from '../helpers/canvas';
import { openDiagram } from '../helpers/editor';
import { expect, test } from '../helpers/fixtures';

test.use({ viewport: { width: 1194, height: 834 } });

test("a tablet's menu opens at its button, and follows a rotation", async ({
  page,
}) => {
  const popover = page.getByTestId('popover');
  await openDiagram(page, {});
  const button = await getSettledBox(getControl(page, 'More'));
  await tapControl(page, 'More');

  await expect
    .poll(() => popover.boundingBox())
    .toMatchObject({ x: 882, y: button.y + button.height + 4 });

  await page.setViewportSize({ width: 834, height: 1194 });

  await expect.poll(() => popover.boundingBox()).toMatchObject({ x: 522 });
});
