// Opens every diagram of each BPMN file in bpmn-js, in Chromium, and reports its import warnings.
/* global window */
const { chromium } = require('@playwright/test');
const { checkBpmnFiles } = require('./checkBpmnFiles');
const { findChromium } = require('./findChromium');

const VIEWER_PATH =
  require.resolve('bpmn-js/dist/bpmn-viewer.production.min.js');

/** Runs in the page. */
async function listImportWarnings(xml) {
  const viewer = new window.BpmnJS({ container: 'body' });
  try {
    const { warnings } = await viewer.importXML(xml);
    for (const diagram of viewer.getDefinitions().diagrams.slice(1)) {
      warnings.push(...(await viewer.open(diagram)).warnings);
    }
    return warnings.map(warning => warning.message);
  } catch (error) {
    return [error.message];
  } finally {
    viewer.destroy();
  }
}

async function listViewerWarnings(files) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await page.addScriptTag({ path: VIEWER_PATH });
    const problems = [];
    for (const { name, xml } of files) {
      const warnings = await page.evaluate(listImportWarnings, xml);
      problems.push(...warnings.map(warning => `${name}: ${warning}`));
    }
    return problems;
  } finally {
    await browser.close();
  }
}

checkBpmnFiles(listViewerWarnings);
