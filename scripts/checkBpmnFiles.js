// The command line that the BPMN checks share.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

function readBpmnFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter(name => name.endsWith('.bpmn'))
    .sort()
    .map(name => ({
      name,
      xml: readFileSync(path.join(directory, name), 'utf8'),
    }));
}

/**
 * Passes the .bpmn files under the DIRECTORY argument, as [{ name, xml }], to `listProblems`.
 * Prints the strings that it resolves to, and fails the process if there are any.
 */
async function checkBpmnFiles(listProblems) {
  const [, scriptPath, directory] = process.argv;
  const files = directory ? readBpmnFiles(directory) : [];
  if (files.length === 0) {
    console.error(
      `Usage: node scripts/${path.basename(scriptPath)} DIRECTORY\nDIRECTORY must contain a .bpmn file.`,
    );
    process.exitCode = 2;
    return;
  }
  const problems = await listProblems(files);
  problems.forEach(problem => console.error(problem));
  console.log(`${files.length} files, ${problems.length} problems`);
  process.exitCode = problems.length > 0 ? 1 : 0;
}

module.exports = { checkBpmnFiles };
