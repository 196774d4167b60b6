import { decodeHTML } from 'entities';
import { escapeXmlText } from '../xml/escapeXml';
import { splitName } from '../xml/xmlNames';
import { findChildren, isElement } from '../xml/xmlTree';
import { readText } from './elements';

// Bizagi and Trisotech write HTML without declaring it in `textFormat`.
const HTML_PATTERN = /^<(?:html|p|div|span|ul|ol|h\d)[\s>]/i;

function convertHtmlToText(html) {
  const text = html
    .replace(/<!--[^]*?(?:-->|$)/g, '')
    .replace(/<(title|style|script)[\s>][^]*?(?:<\/\1\s*>|$)/gi, '')
    .replace(/\s+|&nbsp;/g, ' ')
    .replace(/<br\b[^<>]*>|<\/(?:p|div|li|tr|h\d)> ?/gi, '\n')
    .replace(/<\/t[dh]> ?(?=<t[dh])/gi, ' ')
    .replace(/<[/!?a-z][^<>]*>/gi, '');
  return decodeHTML(text).trim();
}

/** Returns the markup of `node` without attributes and prefixes, which the text does not need. */
function formatAsHtml(node) {
  if (!isElement(node)) {
    return escapeXmlText(node);
  }
  const { localName } = splitName(node.name);
  return `<${localName}>${node.children.map(formatAsHtml).join('')}</${localName}>`;
}

function readPlainText(documentation) {
  const { attributes, children } = documentation;
  const isDeclaredHtml = attributes.textFormat === 'text/html';
  // The HTML is either escaped text or, as XHTML, child elements.
  const markup = children.some(isElement)
    ? children.map(formatAsHtml).join('').trim()
    : readText(documentation);
  return isDeclaredHtml || (!attributes.textFormat && HTML_PATTERN.test(markup))
    ? convertHtmlToText(markup)
    : readText(documentation);
}

/** Returns all <documentation> of `element` as one plain text. `convertToText` reads each of them. */
export function readDocumentation(element, convertToText = readPlainText) {
  return findChildren(element, 'documentation')
    .map(convertToText)
    .filter(Boolean)
    .join('\n\n');
}
