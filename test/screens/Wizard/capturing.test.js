import { fireEvent, screen } from '@testing-library/react-native';
import { runInAsyncAct } from '../../helpers/actScope';
import {
  flushPromises,
  pressControl,
  queryButton,
  typeText,
} from '../../helpers/renderApp';
import { enterSteps, getInput, openWizard } from './wizardScreenKit';

jest.useFakeTimers();

test('keeps keystrokes that arrive before the input was cleared', async () => {
  const { finishAndReadFlows } = await openWizard();
  const { onChangeText, onSubmitEditing } = getInput().props;
  await runInAsyncAct(() => {
    onChangeText('Pack');
    onSubmitEditing();
    onChangeText('PackG');
    onChangeText('PackGo');
    onSubmitEditing();
  });
  expect(await finishAndReadFlows()).toEqual([
    'Start > Pack',
    'Pack > Go',
    'Go > End',
  ]);
});

test('Finish includes the text that is still in the input', async () => {
  const { finishAndReadFlows } = await openWizard();
  await typeText('Step', 'Pack');
  expect(await finishAndReadFlows()).toEqual(['Start > Pack', 'Pack > End']);
});

test('a double tap on Finish inserts once', async () => {
  const { readObjects } = await openWizard();
  await enterSteps('Pack');
  const button = queryButton('Finish');
  fireEvent.press(button);
  fireEvent.press(button);
  await flushPromises();
  expect(await readObjects()).toHaveLength(3);
});

test.each([
  ['Finish', '', 'Add at least one step'],
  ['Add step', ' ', 'Type what happens in this step'],
  ['Add step', 'x'.repeat(501), 'Use at most 500 characters'],
])(
  '%s explains invalid input and keeps it (%#)',
  async (name, text, message) => {
    await openWizard();
    await typeText('Step', text);
    await pressControl(name);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getInput().props.value).toBe(text);
  },
);

test('a chosen kind overrides the question mark', async () => {
  await openWizard();
  await pressControl('Task');
  await enterSteps('Ask: why?');
  expect(queryButton('Ask: why?, Task')).toBeOnTheScreen();
});

test('an End moves on to the next branch', async () => {
  await openWizard();
  await enterSteps('Paid?');
  await pressControl('End');
  await enterSteps('');
  expect(queryButton('Branch “No”')).toBeSelected();
});

test('a decision takes renamed and further branches', async () => {
  const { finishAndReadFlows } = await openWizard();
  await enterSteps('Payment?');
  await pressControl('Branch “Yes”');
  await enterSteps('Card', 'Charge');
  await pressControl('Branch');
  await enterSteps('Cash');
  await pressControl('Join');
  await enterSteps('Ship');
  expect(await finishAndReadFlows()).toEqual([
    'Start > Payment?',
    'Payment? > Charge: Card',
    'Charge > Ship',
    'Payment? > Ship: No',
    'Payment? > Ship: Cash',
    'Ship > End',
  ]);
});

test('a branch goes back to the tapped step', async () => {
  const { finishAndReadFlows } = await openWizard();
  await enterSteps('Check', 'Complete?', '');
  await pressControl('Go back to…');
  await pressControl('Check, Task');
  expect(await finishAndReadFlows()).toContain('Complete? > Check: No');
});

test.each([
  ['flowChart', false],
  ['epc', true],
])('"At the same time" in %s is offered: %s', async (type, isOffered) => {
  await openWizard({ type });
  expect(queryButton('At the same time') !== null).toBe(isOffered);
});

test('Who offers existing lanes and sticks until changed', async () => {
  await openWizard({
    objects: [{ id: 'lane', objectType: 'flowLane', label: 'Sales' }],
  });
  await pressControl('Sales');
  await enterSteps('Offer', 'Sell');
  await pressControl('Add who does this step');
  await enterSteps('Finance', 'Bill');
  expect(queryButton('Sell, Task, Sales')).toBeOnTheScreen();
  expect(queryButton('Bill, Task, Finance')).toBeOnTheScreen();
});

test('a low window lists the lanes after a tap on Who', async () => {
  await openWizard(
    { objects: [{ id: 'lane', objectType: 'flowLane', label: 'Sales' }] },
    { windowSize: { width: 375, height: 667 } },
  );
  expect(queryButton('Sales')).toBeNull();
  await pressControl('Add who does this step');
  await pressControl('Sales');
  expect(queryButton('Who: Sales')).toBeOnTheScreen();
});

test('a choreography takes a sender and a receiver', async () => {
  const { readObject } = await openWizard({ type: 'bpmnChoreography' });
  await pressControl('From: Participant A');
  await enterSteps('Buyer');
  await pressControl('To: Participant B');
  await enterSteps('Shop', 'Order');
  await pressControl('Swap sender and receiver');
  await enterSteps('Confirm');
  await pressControl('Finish');
  expect((await readObject('Confirm')).builtIn).toEqual({
    initiator: 'Shop',
    recipient: 'Buyer',
  });
});

test('editing a step keeps the text that was being typed', async () => {
  await openWizard();
  await enterSteps('Pakc');
  await typeText('Step', 'Shi');
  await pressControl('Pakc, Task');
  await pressControl('Event');
  await enterSteps('Packed');
  expect(queryButton('Packed, Event')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('Shi');
});

test('deleting a decision first counts the steps in its branches', async () => {
  const { finishAndReadFlows } = await openWizard();
  await enterSteps('Check', 'Paid?', 'Pack', 'Ship');
  await pressControl('Paid?, Decision');
  await pressControl('Delete');
  expect(
    screen.getByText('2 steps that belong to it will be deleted too.'),
  ).toBeOnTheScreen();
  await pressControl('Delete');
  expect(await finishAndReadFlows()).toEqual(['Start > Check', 'Check > End']);
});

test('an accessibility action reorders a step', async () => {
  const { finishAndReadFlows } = await openWizard();
  await enterSteps('Ship', 'Pack');
  fireEvent(queryButton('Move “Pack”'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  expect(await finishAndReadFlows()).toContain('Pack > Ship');
});

test('steps that cannot follow the selection can become a new flow', async () => {
  const gateway = {
    id: 'gateway',
    objectType: 'bpmnGateway',
    builtIn: { gatewayType: 'eventBased' },
  };
  const { readObject } = await openWizard(
    { type: 'bpmnCollaboration', objects: [gateway] },
    { focusObjectId: 'gateway' },
  );
  await enterSteps('Pack');
  await pressControl('Finish');
  await pressControl('Add as new flow');
  expect(await readObject('Pack')).toMatchObject({ objectType: 'bpmnTask' });
});
