import {
  readOutline,
  tryReadOutline,
} from '../../../src/formats/outline/readOutline';

function formatItems(items, indent = '') {
  return items.flatMap(({ label, children }) => [
    indent + label,
    ...formatItems(children, `${indent} `),
  ]);
}

const readLabels = text => formatItems(readOutline(text));

test.each([
  ['tabs', 'Plan\n\tBudget\n\t\tTravel\n\tTeam\nLaunch'],
  ['one space', 'Plan\n Budget\n  Travel\n Team\nLaunch'],
  [
    'uneven spaces',
    '  Plan\n       Budget\n          Travel\n     Team\nLaunch',
  ],
  ['tabs mixed with spaces', 'Plan\n\tBudget\n      Travel\n    Team\nLaunch'],
  [
    'non-breaking spaces',
    '-\u00a0Plan\n\u00a0\u00a0- Budget\n\u00a0 \u00a0 - Travel\n  - Team\n- Launch\u00a0',
  ],
  [
    'a BOM, CRLF and blank lines',
    '\ufeffPlan\r\n\r\n\tBudget\r\n \r\n\t\tTravel\r\n\tTeam\r\nLaunch\r\n',
  ],
  [
    'Markdown bullets',
    '* **Plan**\n  + Budget\n    - Travel\n  + Team\n---\n* Launch\n* ',
  ],
  ['Markdown headings', '# Plan\n## Budget\n- Travel\n## Team\n# Launch'],
  [
    'Markdown checkboxes',
    '- [ ] Plan\n  - [x] Budget\n    - [X] Travel\n  - [ ] Team\n- [ ] Launch',
  ],
  [
    'checkbox characters',
    '☐ Plan\n  ☑ Budget\n    ✓ Travel\n  ☐ Team\n✅ Launch',
  ],
  [
    'Apple Notes bullets',
    '\t•\tPlan\n\t◦\tBudget\n\t▪\tTravel\n\t◦\tTeam\u2028\t•\tLaunch',
  ],
  [
    'Word bullets',
    '\uf0b7\tPlan\no\tBudget\n\uf0a7\tTravel\no\tTeam\n\uf0b7\tLaunch',
  ],
  ['Word numbering', '1.\tPlan\na.\tBudget\ni.\tTravel\nb.\tTeam\n2.\tLaunch'],
  [
    'Outlook bullets',
    '·         Plan\n\no   Budget\n\n§  Travel\n\no   Team\n\n·         Launch',
  ],
  ['parentheses', '1) Plan\na) Budget\n(i) Travel\nb) Team\n2) Launch'],
  ['section numbers', '1 Plan\n1.1 Budget\n1.1.1 Travel\n1.2 Team\n2 Launch'],
  [
    'section numbers with dots',
    '1. Plan\n1.1. Budget\n1.1.1. Travel\n1.2. Team\n2. Launch',
  ],
  ['markers without a space', '1.Plan\n -Budget\n  •Travel\n -Team\n2.Launch'],
  [
    'mail quote marks',
    '> > 1. Plan\n> >    - Budget\n>>       - Travel\n>\n> >    - Team\n> > 2. Launch',
  ],
])('reads a list with %s', (_, text) => {
  expect(readLabels(text)).toEqual([
    'Plan',
    ' Budget',
    '  Travel',
    ' Team',
    'Launch',
  ]);
});

test.each([
  '3 offers needed',
  '-5 °C',
  '+49 30 1234',
  '1.5 hours of rest',
  '12.03.2027 kickoff',
  '10:30 call',
  '2027. A good year',
  '> 100 EUR',
  'A. Miller',
  'z. B. Porto',
  'o cliente paga',
  '§ 5 applies',
  '#1 priority',
  '*.pdf files',
  'Family 👨‍👩‍👧',
])('keeps “%s” intact, with and without a bullet', text => {
  expect(readLabels(text)).toEqual([text]);
  expect(readLabels(`- ${text}`)).toEqual([text]);
});

test('keeps a quantity that happens to continue the numbering', () => {
  expect(readLabels('1. Ask\n2. Wait\n3 offers needed')).toEqual([
    'Ask',
    'Wait',
    '3 offers needed',
  ]);
});

test('continues a numbered list after a remark', () => {
  expect(readLabels('1. Ask\nSee annex\n2. Wait')).toEqual([
    'Ask',
    'See annex',
    'Wait',
  ]);
});

test('reads an excerpt of section numbers', () => {
  expect(readLabels('1.2.3 Pack\n1.2.4 Ship')).toEqual(['Pack', 'Ship']);
});

test('reads right-aligned numbers as one level', () => {
  expect(readLabels('Plan\n   9. Pack\n  10. Ship')).toEqual([
    'Plan',
    ' Pack',
    ' Ship',
  ]);
});

test.each([
  ['textTooLong', 'x'.repeat(100001), { limit: 100000 }],
  ['tooManyLines', 'Step\n'.repeat(501), { limit: 500 }],
  ['lineTooLong', `Plan\n\n${'x'.repeat(501)}`, { limit: 500, line: 3 }],
  [
    'tooDeep',
    Array.from({ length: 14 }, (_, depth) => `${' '.repeat(depth)}Step`).join(
      '\n',
    ),
    { limit: 12, line: 14 },
  ],
])('refuses with %s and names the limit', (name, text, values) => {
  expect(tryReadOutline(text).error).toMatchObject({
    messageKey: `wizard.errors.${name}`,
    values,
  });
});
