import { runStepsAtOnce } from '../../../src/diagram/runSteps';
import {
  createXmlElement,
  serializeXmlInSteps,
} from '../../../src/formats/xml/serializeXml';

const serializeXml = element => runStepsAtOnce(serializeXmlInSteps(element));

test.each([
  ['markup', '<b>&]]>', '<a>&lt;b&gt;&amp;]]&gt;</a>'],
  ['an emoji', '😀', '<a>😀</a>'],
  ['a control character', 'x\u0001', '<a>x\ufffd</a>'],
  ['lone surrogates', 'x\udc00\udc00', '<a>x\ufffd\ufffd</a>'],
])('writes text with %s as well-formed XML', (_, text, expected) => {
  expect(serializeXml(createXmlElement('a', {}, [text]))).toBe(expected);
});

test('keeps a line break in an attribute', () => {
  expect(serializeXml(createXmlElement('a', { name: 'x\ny' }))).toBe(
    '<a name="x&#10;y"/>',
  );
});

test('escapes the content of a large element once', () => {
  const row = createXmlElement('row', { name: `"a" & 'b'` }, ['<']);
  const table = createXmlElement('table', { name: '&' }, Array(3000).fill(row));
  const rowXml = '<row name="&quot;a&quot; &amp; &apos;b&apos;">&lt;</row>';

  expect(serializeXml(createXmlElement('a', {}, ['x', table, 'y']))).toBe(
    `<a>x<table name="&amp;">${rowXml.repeat(3000)}</table>y</a>`,
  );
});
