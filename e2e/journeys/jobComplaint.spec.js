import { getControl, tapControl } from '../helpers/app';
import { getElement } from '../helpers/canvas';
import { COMPLAINT_TRANSLATIONS } from '../helpers/complaintTranslations';
import { chooseFromMenu, getOutlineRow } from '../helpers/editor';
import { downloadExport, printLastJob } from '../helpers/exportFiles';
import { expect, test } from '../helpers/fixtures';
import {
  createProject,
  nameDiagram,
  reportTapCount,
  expectTitle,
  returnTo,
  startJob,
  tapOutlineRow,
  typeInto,
} from '../helpers/jobs';

const TASK_COUNT = 20;
const DIAGRAM_NAME = 'Complaint handling';

const typeSteps = (page, text) => typeInto(page, 'Step', text);

async function addLane(page, name) {
  await tapControl(page, 'Add who does this step');
  await typeInto(page, /^Who/, `${name}\n`);
}

async function captureProcedure(page) {
  await getControl(page, 'Capture steps').last().tap();
  await addLane(page, 'Service');
  await tapControl(page, 'Event');
  await typeSteps(
    page,
    'Complaint received\nRegister the complaint\nConfirm reciept\n',
  );
  await typeSteps(
    page,
    'Details missing?\nAsk for details\nAdd the details\n\n\n',
  );
  await typeSteps(page, 'Classify the complaint\nPrint the form\n');
  await addLane(page, 'Quality');
  await typeSteps(
    page,
    'Inspect the product\nUnjustified?\nExplain the refusal\n',
  );
  await tapControl(page, 'End');
  await typeSteps(
    page,
    'Complaint refused\nFind the cause\nPropose a remedy\n',
  );
  await typeSteps(
    page,
    'Review the remedy\nRework needed?\nNote the objections\n',
  );
  await tapControl(page, 'Go back to…');
  await tapControl(page, 'Propose a remedy, Task, Quality');
  await tapControl(page, 'Service');
  await typeSteps(page, 'Offer the remedy\nWait for the answer\n');
  await addLane(page, 'Finance');
  await typeSteps(page, 'Calculate the refund\nApprove the refund\n');
  await typeSteps(page, 'Pay the refund\nUpdate the records\n');
  await tapControl(page, 'Service');
  await typeSteps(page, 'Ask for feedback\nClose the case\n');
  await tapControl(page, 'End');
  await typeSteps(page, 'Complaint resolved\n');
  await tapControl(page, 'Finish');
  await expect(getElement(page, 'Register the complaint')).toBeInViewport();
}

async function correctMistakes(page) {
  await tapOutlineRow(page, 'Confirm reciept');
  await tapControl(page, 'Rename');
  await typeInto(page, 'Label', 'Confirm receipt');
  await tapOutlineRow(page, 'Print the form');
  await tapControl(page, 'Delete');
  await tapControl(page, 'Reconnect');
}

async function moveStepToLane(page) {
  await tapOutlineRow(page, 'Classify the complaint');
  await tapControl(page, 'Details');
  await tapControl(page, 'Move to…');
  await tapControl(page, 'Quality');
  await tapControl(page, 'Save');
  await expect(getOutlineRow(page, 'Classify the complaint')).toContainText(
    'Quality',
  );
}

async function addTimeout(page) {
  await tapOutlineRow(page, 'Wait for the answer');
  await tapControl(page, 'All elements');
  await tapControl(page, 'Search elements', 'textbox');
  await typeInto(page, 'Search elements', 'timeout');
  await tapControl(page, 'Timer boundary event');
  await typeInto(page, 'Label', '14 days\nSend a closing note\nNo answer');
  await tapControl(page, 'End');
  await tapControl(page, 'Done');
}

async function addCustomerPool(page) {
  await tapControl(page, 'Add Pool');
  await typeInto(page, 'Label', 'Customer');
  await tapControl(page, 'Done');
  await tapControl(page, 'Connect');
  await tapOutlineRow(page, 'Wait for the answer', -300);
}

async function addOwners(page) {
  await tapOutlineRow(page, 'Offer the remedy', -300);
  await tapControl(page, 'Details');
  await tapControl(page, 'New Attribute');
  await typeInto(page, 'Name', 'Owner');
  await tapControl(page, 'Save');
  await tapControl(page, 'Fill in');
  await tapControl(page, 'Owner of Register the complaint', 'textbox');
  await fillList(page, TASK_COUNT, () => 'Anna');
  await expect(
    page.getByText(`${TASK_COUNT} of ${TASK_COUNT} filled in`),
  ).toBeVisible();
  await returnTo(page, 'Attributes');
  await returnTo(page, DIAGRAM_NAME);
}

/** Types `getText(inputName)` and Return into `rowCount` inputs, from the focused one on. */
async function fillList(page, rowCount, getText) {
  const input = page.locator('input:focus');
  let name = '';
  for (let index = 0; index < rowCount; index++) {
    await expect(input).not.toHaveAttribute('aria-label', name);
    name = await input.getAttribute('aria-label');
    await typeInto(page, name, `${getText(name)}\n`);
  }
}

async function translateToGerman(page) {
  await tapControl(page, /^Diagram language/);
  await tapControl(page, 'Add a language');
  await tapControl(page, 'Deutsch');
  await tapControl(page, 'Translate: Deutsch');
  await tapControl(page, `Translation of ${DIAGRAM_NAME}`, 'textbox');
  await fillList(
    page,
    Object.keys(COMPLAINT_TRANSLATIONS).length,
    name => COMPLAINT_TRANSLATIONS[name.replace('Translation of ', '')],
  );
  await returnTo(page, 'Languages');
  await returnTo(page, COMPLAINT_TRANSLATIONS[DIAGRAM_NAME]);
}

test('on a phone, a complaint procedure is captured, corrected, translated and mailed', async ({
  page,
  t,
}) => {
  await startJob(page);
  await createProject(page, 'Complaints');
  await nameDiagram(page, DIAGRAM_NAME);
  await expectTitle(page, DIAGRAM_NAME);
  await captureProcedure(page);
  await chooseFromMenu(page, t, 'outline.title');
  await correctMistakes(page);
  await moveStepToLane(page);
  await addTimeout(page);
  await addCustomerPool(page);
  await addOwners(page);
  await translateToGerman(page);
  // The long German title has moved Export into the menu.
  await chooseFromMenu(page, t, 'editor.header.export');
  await downloadExport(page, 'Mail');

  const mailedNames = await page.evaluate(() =>
    window.previewServices.share.mailedFiles.map(({ name }) => name),
  );
  expect(mailedNames).toEqual(['Reklamationsbearbeitung.pdf']);
  const { pageCount, text } = await printLastJob(page, 'complaints.pdf');
  const removeSpaces = value => value.replace(/\s/g, '');
  const unprintedTexts = Object.values(COMPLAINT_TRANSLATIONS).filter(
    label => !removeSpaces(text).includes(removeSpaces(label)),
  );
  expect(pageCount).toBe(1);
  expect(unprintedTexts).toEqual([COMPLAINT_TRANSLATIONS.Owner]);
  await reportTapCount(page);
});
