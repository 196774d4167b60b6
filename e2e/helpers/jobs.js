// Steps that the job journeys share. They use visible controls only.
import { getControl, loadApp, tapControl } from './app';
import { getOutlineRow } from './editor';
import { expect, test } from './fixtures';

/** Opens a fresh install, and counts each touch and Return in `window.tapCount`. */
export async function startJob(page) {
  test.slow();
  await loadApp(page);
  await page.evaluate(() => {
    const countReturn = ({ key }) => key === 'Enter' && window.tapCount++;
    window.tapCount = 0;
    window.addEventListener('touchstart', () => window.tapCount++, true);
    window.addEventListener('keydown', countReturn, true);
  });
}

/** Annotates the test. The count includes each tap that Playwright repeats on a moving target. */
export async function reportTapCount(page) {
  const tapCount = await page.evaluate(() => window.tapCount);
  test
    .info()
    .annotations.push({ type: 'tapCount', description: `${tapCount}` });
}

/** Waits until the input `name` has the focus, and types `text`. A line break presses Return. */
export async function typeInto(page, name, text) {
  await expect(getControl(page, name, 'textbox')).toBeFocused();
  for (const part of text.match(/\n|.+/g)) {
    await (part === '\n'
      ? page.keyboard.press('Enter')
      : page.keyboard.insertText(part));
  }
}

export function expectTitle(page, title) {
  return expect(getControl(page, title, 'heading').first()).toBeVisible();
}

export async function returnTo(page, title) {
  await tapControl(page, /^Back/);
  await expectTitle(page, title);
}

/** Ends in the type picker. */
export async function createProject(page, name) {
  await tapControl(page, 'New Project');
  await typeInto(page, 'Name', `${name}\n`);
  await expectTitle(page, 'New diagram');
}

/** Types over the type picker's suggested name, once the tap has selected it. */
export async function nameDiagram(page, name) {
  const input = getControl(page, 'Diagram name', 'textbox');
  await input.tap();
  await expect(input).toHaveJSProperty('selectionStart', 0);
  await typeInto(page, 'Diagram name', `${name}\n`);
}

/** Scrolls the outline by `scrollOffset` at a time until it has a row named `title`, and taps that. */
export async function tapOutlineRow(page, title, scrollOffset = 300) {
  const row = getOutlineRow(page, title);
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    if (!(await row.isVisible())) {
      await page.mouse.wheel(0, scrollOffset);
    }
    await expect(row).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 30000 });
  await row.tap();
}
