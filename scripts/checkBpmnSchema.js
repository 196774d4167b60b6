// Validates BPMN files against the OMG schemas that bpmn-moddle ships.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { memoryPages, validateXML } = require('xmllint-wasm');
const { checkBpmnFiles } = require('./checkBpmnFiles');

const SCHEMA_DIRECTORY = path.join(
  __dirname,
  '../node_modules/bpmn-moddle/resources/bpmn/xsd',
);

function readSchema(fileName) {
  return {
    fileName,
    contents: readFileSync(path.join(SCHEMA_DIRECTORY, fileName), 'utf8'),
  };
}

/** Resolves to one string for each schema violation in `files`, which is [{ name, xml }]. */
async function listSchemaErrors(files) {
  const { valid, errors } = await validateXML({
    xml: files.map(({ xml }, index) => ({
      fileName: `${index}.xml`,
      contents: xml,
    })),
    schema: readSchema('BPMN20.xsd'),
    preload: ['Semantic.xsd', 'BPMNDI.xsd', 'DC.xsd', 'DI.xsd'].map(readSchema),
    maxMemoryPages: memoryPages.GiB,
  });
  return (valid ? [] : errors)
    .map(({ rawMessage }) => rawMessage)
    .filter(message => !message.endsWith(' validates'))
    .map(message =>
      message.replace(/^(\d+)\.xml/, (match, index) => files[index].name),
    );
}

if (require.main === module) {
  checkBpmnFiles(listSchemaErrors);
}

module.exports = { listSchemaErrors };
