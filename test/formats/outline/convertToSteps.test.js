import { convertToSteps } from '../../../src/formats/outline/convertToSteps';
import { readOutline } from '../../../src/formats/outline/readOutline';
import { formatSteps, WORDS } from '../../diagram/wizard/wizardTestKit';

const readSteps = text => convertToSteps(readOutline(text), WORDS);
const readRows = text => formatSteps(readSteps(text));

test.each([
  ['on their own lines', 'Paid?\n Yes\n  Pack\n  Ship\n No:\n  Remind\nFile'],
  ['before a colon', 'Paid?\n Yes: Pack\n  Ship\n No: Remind\nFile'],
  ['level with their steps', 'Paid?\n Yes: Pack\n Ship\n No\n Remind\nFile'],
  [
    'before an arrow or a dash',
    'Paid?\n Yes -> Pack\n  Ship\n No – Remind\nFile',
  ],
  ['after "If"', 'Paid?\n If Yes, Pack\n  Ship\n If No, Remind\nFile'],
  ['without indentation', 'Paid?\nYes: Pack\n Ship\nNo: Remind\nFile'],
])('reads answers %s', (_, text) => {
  expect(readRows(text)).toEqual([
    'Paid?',
    ' [Yes]',
    ' Pack',
    ' Ship',
    ' [No]',
    ' Remind',
    'File',
  ]);
});

test('gives a question without answers Yes and No', () => {
  expect(readRows('Paid?')).toEqual(['Paid?', ' [Yes]', ' [No]']);
});

test('adds the missing answer', () => {
  expect(readRows('Paid?\n no: Remind')).toEqual([
    'Paid?',
    ' [no]',
    ' Remind',
    ' [Yes]',
  ]);
});

test('reads a single line below a question as the step for Yes', () => {
  expect(readRows('Damaged?\n Send back')).toEqual([
    'Damaged?',
    ' [Yes]',
    ' Send back',
    ' [No]',
  ]);
});

test('reads several lines below a question as its answers', () => {
  expect(readRows('Payment?\n Card\n  Charge\n Cash\n By 10:30')).toEqual([
    'Payment?',
    ' [Card]',
    ' Charge',
    ' [Cash]',
    ' [By 10:30]',
  ]);
});

test('reads a question after an answer as a nested decision', () => {
  expect(readRows('Paid?\n Yes: Large?\n  No: Post')).toEqual([
    'Paid?',
    ' [Yes]',
    ' Large?',
    '  [No]',
    '  Post',
    '  [Yes]',
    ' [No]',
  ]);
});

test('reads lines below a task as the steps after it', () => {
  expect(readRows('Prepare\n Pack\nShip')).toEqual(['Prepare', 'Pack', 'Ship']);
});

test('tells tasks, decisions and ends apart', () => {
  expect(readSteps('Pack\n在庫あり？\nend').map(({ kind }) => kind)).toEqual([
    'task',
    'decision',
    'end',
  ]);
});

test('reads an answer after the German word for "if"', () => {
  const outline = readOutline('Bezahlt?\nWenn Ja, Packen\nWenn Nein, Mahnen');

  const steps = convertToSteps(outline, {
    ...WORDS,
    knownAnswers: ['Ja', 'Nein'],
  });

  expect(formatSteps(steps)).toEqual([
    'Bezahlt?',
    ' [Ja]',
    ' Packen',
    ' [Nein]',
    ' Mahnen',
  ]);
});
