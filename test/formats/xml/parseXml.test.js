import { MAX_FILE_BYTES } from '../../../src/formats/limits';
import { getTextContent } from '../../../src/formats/xml/xmlTree';
import { parseXmlAtOnce } from './parseXmlAtOnce';

const encodeText = (text, encoding) =>
  new Uint8Array(Buffer.from(text, encoding));
const parseText = (text, options) => parseXmlAtOnce(encodeText(text), options);
const declareEncoding = encoding =>
  `<?xml version="1.0" encoding="${encoding}"?>`;
const matchImportError = (name, values = expect.anything()) =>
  expect.objectContaining({ messageKey: `exchange.errors.${name}`, values });

describe('text', () => {
  test.each([
    ['UTF-8 with a BOM', encodeText('\ufeff<a>Prüfung</a>')],
    [
      'UTF-16LE',
      encodeText(`\ufeff${declareEncoding('UTF-16')}<a>Prüfung</a>`, 'utf16le'),
    ],
    [
      'UTF-16BE',
      new Uint8Array(Buffer.from('\ufeff<a>Prüfung</a>', 'utf16le').swap16()),
    ],
    [
      'ISO-8859-1',
      encodeText(`${declareEncoding('ISO-8859-1')}<a>Prüfung</a>`, 'latin1'),
    ],
    [
      'a declaration after a blank line',
      encodeText(
        `\r\n${declareEncoding('ISO-8859-1')}<a>Prüfung</a>`,
        'latin1',
      ),
    ],
  ])('decodes %s', (description, bytes) => {
    expect(getTextContent(parseXmlAtOnce(bytes))).toBe('Prüfung');
  });

  test('decodes the euro sign of windows-1252', () => {
    const bytes = encodeText(
      `${declareEncoding('windows-1252')}<a>\x80</a>`,
      'latin1',
    );
    expect(getTextContent(parseXmlAtOnce(bytes))).toBe('€');
  });

  test('decodes character references once', () => {
    expect(parseText('<a b="&#10;&#x1F600;&amp;lt;"/>').attributes.b).toBe(
      '\n😀&lt;',
    );
  });

  test('leaves CDATA as written', () => {
    expect(
      getTextContent(parseText('<a>x <![CDATA[<b>&amp;<!ENTITY]]></a>')),
    ).toBe('x <b>&amp;<!ENTITY');
  });

  test('keeps numbers and booleans as strings', () => {
    expect(parseText('<a b="true">007</a>')).toMatchObject({
      attributes: { b: 'true' },
      children: ['007'],
    });
  });
});

describe('namespaces', () => {
  test('resolves a prefix to its innermost declaration', () => {
    const root = parseText(
      '<p:a xmlns:p="urn:outer"><p:b xmlns:p="urn:inner"/><p:c/></p:a>',
    );
    expect(root.children).toMatchObject([
      { localName: 'b', namespace: 'urn:inner' },
      { localName: 'c', namespace: 'urn:outer' },
    ]);
  });

  test('passes the default namespace to descendants', () => {
    expect(
      parseText('<a xmlns="urn:default"><b/></a>').children[0].namespace,
    ).toBe('urn:default');
  });
});

describe('refusals', () => {
  test.each([
    ['white space only', ' \n', 'empty'],
    ['a PDF', '%PDF-1.7', 'notXml'],
    ['a document cut between tags', '<a><b/>', 'truncated'],
    ['a document cut inside an attribute', '<a><b c="d', 'truncated'],
    ['two root elements', '<a/><b/>', 'malformed'],
    ['an undeclared prefix', '<p:a/>', 'undeclaredPrefix'],
    [
      'an unknown encoding',
      `${declareEncoding('EBCDIC')}<a/>`,
      'unknownEncoding',
    ],
    [
      'an entity declaration',
      '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>',
      'declaresEntities',
    ],
    [
      '101 levels of nesting',
      `${'<a>'.repeat(101)}${'</a>'.repeat(101)}`,
      'tooDeep',
    ],
  ])('refuses %s', (description, text, errorName) => {
    expect(() => parseText(text)).toThrow(matchImportError(errorName));
  });

  test('names the line of a mismatched tag', () => {
    expect(() => parseText('<a>\n<b>\n</c></a>')).toThrow(
      matchImportError('malformedAtLine', { line: 3 }),
    );
  });

  test('accepts 100 levels of nesting', () => {
    expect(parseText(`${'<a>'.repeat(100)}${'</a>'.repeat(100)}`).name).toBe(
      'a',
    );
  });

  test.each([
    ['empty elements', '<b/>'],
    ['empty elements with ">" in an attribute', '<b c="1 > 0" />'],
    ['empty elements before ">" in text', '<b/>1 > 0'],
    ['empty elements with ">" in an attribute and in text', '<b c=">"/>>'],
    ['elements with non-ASCII names', '<ü></ü>'],
    ['tags in comments', '<!-- <b> -->'],
    ['tags in comments that start with ">"', '<!--> <b> -->'],
    ['tags in CDATA sections', '<![CDATA[<b>]]>'],
    ['processing instructions', '<?b c?>'],
  ])('does not count %s as nesting', (description, markup) => {
    expect(parseText(`<a>${markup.repeat(200)}</a>`).name).toBe('a');
  });

  test('refuses a file over the size limit', () => {
    expect(() => parseXmlAtOnce(new Uint8Array(MAX_FILE_BYTES + 1))).toThrow(
      matchImportError('tooLarge', { limit: 25 }),
    );
  });

  test('refuses a binary file as not XML, although its bytes resemble nested tags', () => {
    expect(() => parseText(`\x89PNG\0${'<a>'.repeat(200)}`)).toThrow(
      matchImportError('notXml'),
    );
  });

  test('refuses 1,000,001 elements', () => {
    expect(() => parseText(`<a>${'<b/>'.repeat(1000000)}</a>`)).toThrow(
      matchImportError('tooManyElements', { limit: 1000000 }),
    );
  });

  test('does not count a longer name or a prefix as an object', () => {
    const text = `<a xmlns:b="urn:b">${'<bc/><b:c/>'.repeat(20001)}</a>`;
    expect(parseText(text, { objectTagNames: ['b'] }).name).toBe('a');
  });
});

describe.each([
  ['UTF-8', text => encodeText(text)],
  ['UTF-16LE', text => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['UTF-16BE', text => Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
])('limits in %s', (encoding, encodeDocument) => {
  const parseObjects = objectCount =>
    parseXmlAtOnce(
      encodeDocument(`<a xmlns:p="urn:p">${'<p:b/>'.repeat(objectCount)}</a>`),
      { objectTagNames: ['b'] },
    );

  test('accepts 20,000 objects', () => {
    expect(parseObjects(20000).children).toHaveLength(20000);
  });

  test('refuses 20,001 objects', () => {
    expect(() => parseObjects(20001)).toThrow(
      matchImportError('tooManyObjects'),
    );
  });

  test('does not take characters that contain the bytes of "<t>" for tags', () => {
    const text = '\u743c\u3e3e\u3c74\u3e3e'.repeat(200);
    expect(
      getTextContent(parseXmlAtOnce(encodeDocument(`<a>${text}</a>`))),
    ).toBe(text);
  });
});
