import { screen } from '@testing-library/react-native';
import { listEdges } from '../../../src/diagram/model/queries';
import {
  areConnected,
  getEdgeLabel,
  getSelectedLabel,
  isElementDimmed,
  listConnections,
  tapElement,
} from '../../helpers/canvas';
import { pressControl } from '../../helpers/renderApp';
import { openEditor, pressReturn } from './editorTestKit';

const LOOSE_OBJECTS = {
  objects: [
    { id: 'Begin', objectType: 'flowStart', label: 'Begin' },
    { id: 'Pack', objectType: 'flowStep', label: 'Pack' },
    { id: 'Paid?', objectType: 'flowDecision', label: 'Paid?' },
  ],
};

async function startConnecting(sourceId, diagram = LOOSE_OBJECTS) {
  const context = await openEditor(diagram);
  await tapElement(sourceId);
  await pressControl('Connect');
  return context;
}

test('asks for the target and dims the invalid ones', async () => {
  await startConnecting('Pack');
  expect(screen.getByText('Tap the target')).toBeOnTheScreen();
  expect(['Begin', 'Paid?'].map(isElementDimmed)).toEqual([true, false]);
});

test('connects to the tapped object', async () => {
  await startConnecting('Pack');
  await tapElement('Paid?');
  expect(listConnections()).toEqual([['Pack', 'Paid?']]);
});

test('says why a target is refused and stays in the mode', async () => {
  await startConnecting('Pack');
  await tapElement('Begin');
  expect(screen.getByRole('alert')).toHaveTextContent(/begins at a start/);
  expect(screen.getByText('Tap the target')).toBeOnTheScreen();
});

test('selects again after Cancel', async () => {
  await startConnecting('Pack');
  await pressControl('Cancel');
  await tapElement('Paid?');
  expect([getSelectedLabel(), areConnected('Pack', 'Paid?')]).toEqual([
    'Paid?',
    false,
  ]);
});

test('suggests a label for a new branch', async () => {
  await startConnecting('Paid?');
  await tapElement('Pack');
  await pressReturn();
  expect(getEdgeLabel('Paid?', 'Pack')).toBe('Yes');
});

test('asks for the type when several fit', async () => {
  const { readModel } = await startConnecting('Card', {
    type: 'umlClass',
    objects: ['Card', 'Payment'].map(label => ({
      id: label,
      objectType: 'umlClass',
      label,
    })),
  });
  await tapElement('Payment');
  await pressControl('Inheritance');
  expect(listEdges(await readModel())).toMatchObject([
    { edgeType: 'inheritance' },
  ]);
});

test('says so when there is no possible target', async () => {
  await startConnecting('Pack', { objects: [LOOSE_OBJECTS.objects[1]] });
  expect(screen.getByRole('alert')).toHaveTextContent(
    /Add another object first/,
  );
});
