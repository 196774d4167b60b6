import { decodeReferences } from '../xml/decodeReferences';
import { findChildren } from '../xml/xmlTree';
import { readText } from './elements';

// Bizagi and Trisotech write HTML without declaring it in `textFormat`.
const HTML_PATTERN = /^<(?:html|p|div|span|ul|ol|h\d)[\s>]/i;

function convertHtmlToText(html) {
  const text = html
    .replace(/\s+|&nbsp;/g, ' ')
    .replace(/<br ?\/?>|<\/(?:p|div|li|tr|h\d)> ?/gi, '\n')
    .replace(/<[^<>]*>/g, '');
  return decodeReferences(text).trim();
}

function readPlainText(documentation) {
  const text = readText(documentation);
  const { textFormat } = documentation.attributes;
  const isHtml = textFormat
    ? textFormat === 'text/html'
    : HTML_PATTERN.test(text);
  return isHtml ? convertHtmlToText(text) : text;
}

/** Returns all <documentation> of `element` as one plain text. */
export function readDocumentation(element) {
  return findChildren(element, 'documentation')
    .map(readPlainText)
    .filter(Boolean)
    .join('\n\n');
}
