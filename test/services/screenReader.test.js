import { AccessibilityInfo } from 'react-native';
import { createScreenReader } from '../../src/services/screenReader';

async function subscribeListener({ isEnabledAtLaunch }) {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isEnabledAtLaunch);
  const screenReader = createScreenReader();
  await AccessibilityInfo.isScreenReaderEnabled();
  const listener = jest.fn();
  screenReader.subscribe(listener);
  return listener;
}

test('reports a screen reader that was on at launch', async () => {
  const listener = await subscribeListener({ isEnabledAtLaunch: true });
  expect(listener.mock.calls).toEqual([[true]]);
});

test('reports a screen reader that is turned on later', async () => {
  const listener = await subscribeListener({ isEnabledAtLaunch: false });
  const [eventName, emitChange] =
    AccessibilityInfo.addEventListener.mock.lastCall;
  emitChange(true);
  expect(eventName).toBe('screenReaderChanged');
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
