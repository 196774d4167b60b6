import { execFileSync } from 'node:child_process';
import { getControl, tapControl } from './app';
import { test } from './fixtures';

/** Selects `optionNames` on the Export screen, exports, and resolves the path of the download. */
export async function downloadExport(page, ...optionNames) {
  for (const name of optionNames) {
    await tapControl(page, name, 'radio');
  }
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 90000 }),
    getControl(page, /^Export (?!project)/).tap(),
  ]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

/** Prints the app's last print job in Chromium, at its page size. Resolves { pageCount, text }. */
export async function printLastJob(page, fileName) {
  const { html, width, height } = await page.evaluate(() =>
    window.previewServices.printer.printJobs.at(-1),
  );
  const path = test.info().outputPath(fileName);
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({
    path,
    width: `${width / 72}in`,
    height: `${height / 72}in`,
  });
  await printPage.close();
  const runTool = (...command) =>
    execFileSync(command[0], command.slice(1), { encoding: 'utf8' });
  return {
    pageCount: Number(runTool('pdfinfo', path).match(/^Pages:\s+(\d+)/m)[1]),
    text: runTool('pdftotext', '-raw', path, '-'),
  };
}
