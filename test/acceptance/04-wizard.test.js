import { createStepChain } from '../helpers/bundles';
import { listConnections } from '../helpers/canvas';
import { pressControl } from '../helpers/renderApp';
import { enterSteps, openWizard } from '../screens/Wizard/wizardScreenKit';

jest.useFakeTimers();

async function runWizard() {
  const context = await openWizard(createStepChain(['Receive']), {
    focusObjectId: 'Receive',
  });
  await enterSteps('Inspect', 'Unused?', 'Restock');
  await pressControl('Branch “No”');
  await enterSteps('Repair');
  return { ...context, flows: await context.finishAndReadFlows() };
}

test('four steps with a decision add five objects and their edges after the selected one', async () => {
  const { flows, readObjects } = await runWizard();
  expect(await readObjects()).toHaveLength(6);
  expect(flows).toEqual([
    'Receive > Inspect',
    'Inspect > Unused?',
    'Unused? > Restock: Yes',
    'Unused? > Repair: No',
    'Restock > End',
    'Repair > End',
  ]);
});

test('the editor shows the new steps', async () => {
  await runWizard();
  expect(listConnections()).toContainEqual(['Unused?', 'Repair']);
});

test('one Undo removes them all', async () => {
  const { readObjects } = await runWizard();
  await pressControl('Undo');
  expect(await readObjects()).toMatchObject([{ id: 'Receive' }]);
});
