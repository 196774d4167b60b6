import {
  createXmlElement,
  serializeXml,
} from '../../../src/formats/xml/serializeXml';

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
