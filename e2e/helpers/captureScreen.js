import { test } from './fixtures';

const WINDOW_SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 834, height: 1194 },
  tabletLandscape: { width: 1194, height: 834 },
};

// Between them, the two languages cover each size in both themes.
const COLOR_SCHEMES = {
  en: {
    small: 'dark',
    phone: 'light',
    phoneLandscape: 'light',
    tablet: 'dark',
    tabletLandscape: 'light',
  },
  de: {
    small: 'light',
    phone: 'dark',
    phoneLandscape: 'dark',
    tablet: 'light',
    tabletLandscape: 'dark',
  },
};
const ANIMATION_TIMEOUT_MS = 400;

/** Waits for animations to end, and resolves the page as a PNG. With `path` it also writes the file. */
export async function takeScreenshot(page, path) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  return page.screenshot({ path });
}

/** Writes screenshots/NAME/LANGUAGE-SIZE.png for each size. `prepareSize` runs after each resize. */
export async function captureScreen(page, name, prepareSize) {
  const language = test.info().project.use.locale.slice(0, 2);
  const initialSize = page.viewportSize();
  for (const [sizeName, size] of Object.entries(WINDOW_SIZES)) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme: COLOR_SCHEMES[language][sizeName] });
    await prepareSize?.();
    await takeScreenshot(
      page,
      `screenshots/${name}/${language}-${sizeName}.png`,
    );
  }
  await page.setViewportSize(initialSize);
}
