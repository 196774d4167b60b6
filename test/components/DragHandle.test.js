import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import {
  Gesture,
  GestureHandlerRootView,
  State,
} from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { DragHandle } from '../../src/components/fields/DragHandle';
import { i18n } from '../../src/i18n';

const TOUCH = { x: 0, y: 0, translationX: 0, translationY: 0 };

/** Returns the list's `onDragStart`, and the handlers through which the UI thread reports a touch. */
function renderList() {
  const panGesture = Gesture.Pan();
  const onDragStart = jest.fn();
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ReorderableList
          data={['Pick', 'Pack']}
          panGesture={panGesture}
          onDragStart={onDragStart}
          renderItem={({ item }) => <DragHandle label={item} />}
        />
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
  return { onDragStart, touchHandlers: panGesture.handlers };
}

/** Delivers the press to the JavaScript thread, and waits for its call to the UI thread. */
async function pressHandle(name) {
  fireEvent(screen.getByRole('button', { name }), 'pressIn');
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('starts a drag while the finger is down', async () => {
  const { onDragStart, touchHandlers } = renderList();
  touchHandlers.onBegin({ ...TOUCH, state: State.BEGAN });

  await pressHandle('Pack');

  expect(onDragStart).toHaveBeenCalledWith({ index: 1 });
});

test('starts no drag when the finger lifts before the press arrives', async () => {
  const { onDragStart, touchHandlers } = renderList();
  touchHandlers.onBegin({ ...TOUCH, state: State.BEGAN });
  touchHandlers.onFinalize({ ...TOUCH, state: State.FAILED });

  await pressHandle('Pack');

  expect(onDragStart).not.toHaveBeenCalled();
});
