import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { createAttributeBundle } from '../../helpers/attributeBundle';
import {
  focusInput,
  openInspector,
  pickDate,
  queryControl,
} from '../../helpers/inspector';
import { flushPromises, pressControl, typeText } from '../../helpers/renderApp';

let readElement;

async function inspectStep(bundleOptions) {
  ({ readElement } = await openInspector(
    createAttributeBundle(bundleOptions),
    'Repair',
  ));
}

async function saveAttributes() {
  await pressControl('Save');
  return (await readElement()).attributes;
}

test('stores a value of each data type', async () => {
  await inspectStep();
  await typeText('Owner', ' Anna ');
  await typeText('Duration (min)', '2,5');
  await pressControl('Next review');
  await pickDate('2027-03-01');
  await pressControl('Audit relevant', 'switch');
  await pressControl('Risk');
  await pressControl('High');

  expect(await saveAttributes()).toEqual({
    owner: 'Anna',
    duration: 2.5,
    review: '2027-03-01',
    audit: true,
    risk: 'High',
  });
});

test('removes the key of a cleared value', async () => {
  await inspectStep({
    values: {
      Repair: { owner: 'Anna', duration: 5, review: '2027-03-01', risk: 'Low' },
    },
  });
  await typeText('Owner', ' ');
  await typeText('Duration (min)', '');
  await pressControl('Clear Risk');
  await pressControl(/^Next review/);
  await pressControl('Clear');

  expect(await saveAttributes()).toEqual({});
});

test('accepts 0 and No for required attributes', async () => {
  await inspectStep({ requiredIds: ['duration', 'audit'] });
  await typeText('Duration (min)', '0');
  await pressControl('Audit relevant: No');

  expect(await saveAttributes()).toEqual({ duration: 0, audit: false });
});

test('names every missing required attribute', async () => {
  await inspectStep({ requiredIds: ['review', 'audit', 'risk'] });
  await pressControl('Save');

  expect(
    screen.getAllByRole('alert').map(({ props }) => props.children),
  ).toEqual([
    'Next review is required',
    'Audit relevant is required',
    'Risk is required',
  ]);
});

test('scrolls to the missing required attribute', async () => {
  await inspectStep({ requiredIds: ['risk'] });
  View.prototype.measureLayout.mockImplementationOnce((container, onMeasured) =>
    onMeasured(0, 500),
  );
  await pressControl('Save');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 488 });
});

test('blocks an ambiguous number with a message', async () => {
  await inspectStep();
  await typeText('Duration (min)', '1,500');

  expect(await saveAttributes()).toEqual({});
  expect(screen.getByRole('alert')).toHaveTextContent(/Thousands or decimals/);
});

test('Today sets the current day', async () => {
  await inspectStep();
  await pressControl('Next review');
  await pressControl('Today');

  expect(await saveAttributes()).toEqual({
    review: new Date().toLocaleDateString('sv'),
  });
});

test('keeps the date when its picker is dismissed', async () => {
  await inspectStep({ values: { Repair: { review: '2027-03-01' } } });
  await pressControl(/^Next review/);
  fireEvent(screen.getByTestId('date-picker'), 'blur');
  await flushPromises();

  expect(queryControl(/^Next review: .*2027/)).toBeOnTheScreen();
});

test('suggests matching values from other diagrams', async () => {
  const objects = ['Łucja', 'Tom'].map(owner => ({
    id: owner,
    objectType: 'flowStep',
    attributes: { owner },
  }));
  await inspectStep({ diagrams: [{ id: 'other', objects }] });
  await focusInput('Owner');
  await typeText('Owner', 'luc');
  expect(queryControl('Use “Tom”')).toBeNull();
  await pressControl('Use “Łucja”');

  expect(await saveAttributes()).toEqual({ owner: 'Łucja' });
});
