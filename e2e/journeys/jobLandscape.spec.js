import { getControl, tapControl } from '../helpers/app';
import {
  getCanvas,
  getElement,
  longPressElement,
  tapElement,
} from '../helpers/canvas';
import { expect, test } from '../helpers/fixtures';
import {
  createProject,
  reportTapCount,
  expectTitle,
  returnTo,
  startJob,
  typeInto,
} from '../helpers/jobs';

const LANDSCAPE_NAME = 'Process landscape';
const LABELS_BY_GROUP = {
  'Management processes': 'Plan the year\nLead the team',
  'Core processes': 'Sell bikes\nDeliver bikes\nRepair bikes',
  'Support processes': 'Keep the books',
};
const STEPS_BY_PROCESS = {
  'Sell bikes': 'Advise\nInterested?\nWrite the order\n\nGive a leaflet\n',
  'Deliver bikes': 'Assemble\nAdjust\nHand over\n',
  'Repair bikes': 'Diagnose\nReplace parts\nInvoice\n',
};

test.use({ viewport: { width: 1194, height: 834 } });

async function createLandscape(page) {
  await tapControl(page, LANDSCAPE_NAME, 'radio');
  await tapControl(page, 'Create');
  for (const [group, labels] of Object.entries(LABELS_BY_GROUP)) {
    await tapElement(page, group);
    await tapControl(page, 'Add inside');
    await typeInto(page, 'Label', labels);
    await tapControl(page, 'Done');
  }
}

async function createLinkedDiagram(page, label, typeName) {
  await longPressElement(page, label);
  await tapControl(page, /^(New Diagram|Create)$/);
  await expectTitle(page, 'New diagram');
  if (typeName) {
    await tapControl(page, typeName, 'radio');
  }
  await tapControl(page, 'Create');
  await expectTitle(page, label);
}

async function createProcess(page, name, steps) {
  await createLinkedDiagram(page, name);
  await getControl(page, 'Capture steps').last().tap();
  await typeInto(page, 'Step', steps);
  await tapControl(page, 'Finish');
  await expectTitle(page, name);
  await returnTo(page, LANDSCAPE_NAME);
}

async function createOrgChart(page) {
  await createLinkedDiagram(page, 'Lead the team', 'Org chart');
  await tapControl(page, /^Begin with/);
  await typeInto(page, 'Label', 'Management\nSales\nWorkshop\nMechanic');
  await tapControl(page, 'Indent');
  await tapControl(page, 'Done');
  await returnTo(page, LANDSCAPE_NAME);
}

async function openLink(page, label) {
  await tapElement(page, label);
  await tapControl(page, 'Open');
  await expectTitle(page, label);
}

async function addAfter(page, anchorLabel, label) {
  await tapElement(page, anchorLabel);
  await tapControl(page, 'Add next');
  await typeInto(page, 'Label', label);
  await tapControl(page, 'Done');
}

test('on a tablet, a landscape with four linked diagrams is built, presented and changed live', async ({
  page,
}) => {
  await startJob(page);
  await createProject(page, 'Bike shop');
  await createLandscape(page);
  for (const [name, steps] of Object.entries(STEPS_BY_PROCESS)) {
    await createProcess(page, name, steps);
  }
  await createOrgChart(page);

  await tapControl(page, 'Present');
  await openLink(page, 'Sell bikes');
  await addAfter(page, 'Write the order', 'Take a deposit');
  await expect(getElement(page, 'Take a deposit')).toBeInViewport();
  await returnTo(page, LANDSCAPE_NAME);
  await openLink(page, 'Lead the team');
  await addAfter(page, 'Sales', 'Advisor');
  await expect(getCanvas(page).getByText('Advisor')).toBeInViewport();
  await expect(getElement(page, 'Mechanic')).toBeInViewport();
  await tapControl(page, 'Exit presentation');
  await reportTapCount(page);
});
