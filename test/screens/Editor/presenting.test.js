import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform, StatusBar } from 'react-native';
import { navigationRef } from '../../../src/navigation/AppNavigator';
import { createStepChain } from '../../helpers/bundles';
import {
  doubleTapElement,
  getZoomPercent,
  isElementCentered,
  isElementVisible,
  listCanvasLabels,
  tapBackground,
  tapElement,
} from '../../helpers/canvas';
import {
  flushPromises,
  openScreen,
  pressControl,
  queryButton,
} from '../../helpers/renderApp';
import {
  enterLines,
  enterText,
  openEditor,
  THREE_STEPS,
} from './editorTestKit';
import {
  chooseFromMenu,
  isPresenting,
  openPresentation,
  TABLET_SIZE,
} from './presentationTestKit';

const LONG_FLOW = createStepChain([...'ABCDEFGHIJ']);
const PRESENTING_STATE = { isKeptAwake: true, isStatusBarHidden: true };
const NORMAL_STATE = { isKeptAwake: false, isStatusBarHidden: false };

function getDeviceState({ display }) {
  return {
    isKeptAwake: display.isKeptAwake(),
    isStatusBarHidden: screen
      .UNSAFE_getAllByType(StatusBar)
      .some(({ props }) => props.hidden),
  };
}

afterEach(() => jest.restoreAllMocks());

test('hides the header and the dock', async () => {
  await openPresentation(THREE_STEPS);
  expect(queryButton('More')).toBeNull();
  expect(queryButton('Add Step')).toBeNull();
});

test('starts from the header on a tablet, and enlarges the diagram', async () => {
  await openEditor(THREE_STEPS, { windowSize: TABLET_SIZE });
  await pressControl('Present');
  expect(getZoomPercent()).toBeGreaterThan(100);
});

test.each([
  ['Exit is pressed', () => pressControl('Exit presentation')],
  ['the editor closes', () => act(async () => navigationRef.goBack())],
  ['another screen opens', () => openScreen('Settings')],
])(
  'keeps the screen awake and the status bar hidden until %s',
  async (_, leavePresentation) => {
    const { services } = await openPresentation(THREE_STEPS);
    expect(getDeviceState(services)).toEqual(PRESENTING_STATE);
    await leavePresentation();
    expect(getDeviceState(services)).toEqual(NORMAL_STATE);
  },
);

test('the back button of Android leaves the mode, not the screen', async () => {
  await openEditor(THREE_STEPS);
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await chooseFromMenu('Present');
  const [, handleBack] = addListener.mock.lastCall;
  act(() => expect(handleBack()).toBe(true));
  await flushPromises();
  expect(queryButton('Add Step')).not.toBeNull();
});

describe('a double tap', () => {
  test('zooms to an object', async () => {
    await openPresentation(LONG_FLOW);
    await doubleTapElement('B');
    expect([getZoomPercent(), isElementCentered('B')]).toEqual([200, true]);
  });

  test('zooms back out when it is repeated', async () => {
    await openPresentation(LONG_FLOW);
    const fitPercent = getZoomPercent();
    await doubleTapElement('B');
    await doubleTapElement('B');
    expect(getZoomPercent()).toBe(fitPercent);
  });

  test('zooms into a lane that is as long as the diagram', async () => {
    const objects = [
      { id: 'lane', objectType: 'flowLane', label: 'Sales' },
      ...LONG_FLOW.objects.map(object => ({ ...object, parentId: 'lane' })),
    ];
    await openPresentation({ ...LONG_FLOW, objects });
    const fitPercent = getZoomPercent();
    await doubleTapElement('Sales');
    expect(getZoomPercent()).toBeGreaterThan(fitPercent * 1.5);
  });
});

describe('a live edit', () => {
  async function renameStep() {
    const context = await openPresentation(THREE_STEPS);
    await tapElement('Inspect');
    await pressControl('Rename');
    await enterText('Check');
    await pressControl('Done');
    return context;
  }

  test('is saved, and the presentation goes on', async () => {
    const { readObject } = await renameStep();
    expect(await readObject('Check')).toMatchObject({ id: 'Inspect' });
    expect(isPresenting()).toBe(true);
  });

  test('can be undone', async () => {
    await renameStep();
    await pressControl('Undo');
    expect(listCanvasLabels()).toEqual(['Receive', 'Inspect', 'Refund']);
  });

  test('keeps a small diagram whole while it grows', async () => {
    await openPresentation(THREE_STEPS);
    await tapElement('Refund');
    await pressControl('Add next');
    await enterLines('Notify', 'Archive');
    expect(['Receive', 'Archive'].map(isElementVisible)).toEqual([true, true]);
  });

  test('zooms into a large diagram until nothing is selected', async () => {
    await openPresentation(createStepChain([...'ABCDEFGHIJKLMNOP']));
    await tapElement('P');
    await pressControl('Add next');
    await enterLines('Archive', '');
    expect(getZoomPercent()).toBe(100);
    await tapBackground();
    expect(['A', 'Archive'].map(isElementVisible)).toEqual([true, true]);
  });
});

describe('a linked diagram', () => {
  async function followLink() {
    const objects = [
      {
        objectType: 'flowStep',
        label: 'Handle return',
        linkedDiagramId: 'other',
      },
    ];
    const context = await openPresentation(
      { objects },
      { otherDiagrams: [{ ...THREE_STEPS, id: 'other' }] },
    );
    await tapElement('Handle return');
    await pressControl('Open');
    return context;
  }

  test('opens in the presentation', async () => {
    await followLink();
    expect(listCanvasLabels()).toEqual(['Receive', 'Inspect', 'Refund']);
    expect(isPresenting()).toBe(true);
  });

  test('goes back to a diagram that still presents', async () => {
    const { services } = await followLink();
    await pressControl('Back to the previous diagram');
    expect(listCanvasLabels()).toEqual(['Handle return']);
    expect(getDeviceState(services)).toEqual(PRESENTING_STATE);
  });

  test('ends the presentation of the previous diagram too', async () => {
    await followLink();
    await pressControl('Exit presentation');
    await pressControl('Back');
    expect(isPresenting()).toBe(false);
  });
});
