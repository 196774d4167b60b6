import { decodeReferences } from '../../xml/decodeReferences';
import { readText } from '../elements';
import { readDocumentation } from '../readDocumentation';

const VERSION_1_HTML_PATTERN = /^<(?:html|p|div|span|ul|ol|h\d)[\s>]/i;

/** Returns the text that version 1.0.0 stored for `documentation`. Stored projects hold it, so it must not change. */
function readVersion1Text(documentation) {
  const text = readText(documentation);
  const { textFormat } = documentation.attributes;
  const isHtml = textFormat
    ? textFormat === 'text/html'
    : VERSION_1_HTML_PATTERN.test(text);
  if (!isHtml) {
    return text;
  }
  return decodeReferences(
    text
      .replace(/\s+|&nbsp;/g, ' ')
      .replace(/<br ?\/?>|<\/(?:p|div|li|tr|h\d)> ?/gi, '\n')
      .replace(/<[^<>]*>/g, ''),
  ).trim();
}

/** Returns whether `description` differs from the text that the import of `element` stored. */
export function isDescriptionEdited(description, element) {
  return (
    description !== readDocumentation(element) &&
    description !== readDocumentation(element, readVersion1Text)
  );
}
