import { fireEvent, screen } from '@testing-library/react-native';
import {
  findHeading,
  pressControl,
  queryButton,
} from '../../helpers/renderApp';
import { openEditor } from './editorTestKit';
import { TABLET_SIZE } from './presentationTestKit';

const LONG_TITLE = 'Reklamationsbearbeitung im Lager';

test('keeps its buttons beside a short title', async () => {
  await openEditor({ name: 'Order handling' });

  expect(queryButton('Export')).toBeOnTheScreen();
});

test('moves Export into the menu for a long title', async () => {
  await openEditor({ name: LONG_TITLE });
  expect(queryButton('Export')).toBeNull();

  await pressControl('More');

  expect(queryButton('Export')).toBeOnTheScreen();
});

test('keeps Undo and Redo beside a title of any length', async () => {
  await openEditor({ name: 'W'.repeat(100) });

  expect(queryButton('Undo')).toBeOnTheScreen();
  expect(queryButton('Redo')).toBeOnTheScreen();
});

test.each([
  ['Returns', 1],
  ['Customer complaints', 2],
  ['Reklamationsbearbeitung', 1],
])('gives "%s" %i lines in 114 points', async (name, expectedLineCount) => {
  await openEditor({ name });
  const heading = await findHeading(name);

  fireEvent(screen.getByTestId('header-title'), 'layout', {
    nativeEvent: { layout: { width: 114 } },
  });

  expect(heading).toHaveProp('numberOfLines', expectedLineCount);
});

test.each([
  ['a tablet', TABLET_SIZE, 1],
  ['a phone', undefined, 0],
])(
  'opens its menu as a popover only on a tablet: %s',
  async (device, windowSize, expectedCount) => {
    await openEditor({}, { windowSize });

    await pressControl('More');

    expect(screen.queryAllByTestId('popover')).toHaveLength(expectedCount);
  },
);
