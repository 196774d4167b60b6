// Runs the app's import, layout and export code on files. See docs/bpmn.md.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getLanguageOrder } from '../src/diagram/model/localizedText';
import { computeScene } from '../src/diagram/scene/computeScene';
import { exportBpmn } from '../src/formats/bpmn/exportBpmn';
import { ImportError } from '../src/formats/ImportError';
import { importFile } from '../src/formats/importFile';
import { exportLaneway } from '../src/formats/laneway/exportLaneway';
import { serializeSvg } from '../src/formats/svg/serializeSvg';
import { exportXhtml } from '../src/formats/xhtml/exportXhtml';
import { i18n } from '../src/i18n';

const LANGUAGE = 'en';
const t = i18n.getFixedT(LANGUAGE);

/** Each writer resolves to the contents of the files for one project. */
const WRITERS = {
  bpmn: async (bundle, options) => [await exportBpmn(bundle, options)],
  svg: ({ models }, { languageOrder }) =>
    Promise.all(
      models.map(async model =>
        serializeSvg(await computeScene(model, languageOrder)),
      ),
    ),
  xhtml: (bundle, options) => [exportXhtml(bundle, options)],
  laneway: bundle => [exportLaneway({ bundles: [bundle] })],
};

const USAGE = `Usage: npm run convert -- --format ${Object.keys(WRITERS).join('|')} --output-directory DIRECTORY FILE...`;

async function convertFile(filePath, { format, outputDirectory }) {
  const { base: fileName, name } = path.parse(filePath);
  const { bundles, skipped } = importFile(await readFile(filePath), {
    fileName,
    language: LANGUAGE,
  });
  for (const row of skipped) {
    console.warn(
      `${filePath}: skipped ${row.elementType} "${row.name}": ${t(row.reasonKey)}`,
    );
  }
  const contents = await Promise.all(
    bundles.map(bundle =>
      WRITERS[format](bundle, {
        languageOrder: getLanguageOrder(bundle.project),
        locale: LANGUAGE,
        t,
        date: new Date(),
      }),
    ),
  );
  const directory = path.join(outputDirectory, name);
  await mkdir(directory, { recursive: true });
  for (const [index, content] of contents.flat().entries()) {
    await writeFile(path.join(directory, `${index + 1}.${format}`), content);
  }
}

async function runCommand() {
  const { values, positionals: filePaths } = parseArgs({
    options: {
      format: { type: 'string' },
      'output-directory': { type: 'string' },
    },
    allowPositionals: true,
  });
  const { format, 'output-directory': outputDirectory } = values;
  if (
    !Object.hasOwn(WRITERS, format) ||
    !outputDirectory ||
    filePaths.length === 0
  ) {
    throw new Error(USAGE);
  }
  for (const filePath of filePaths) {
    try {
      await convertFile(filePath, { format, outputDirectory });
    } catch (error) {
      const message =
        error instanceof ImportError
          ? t(error.messageKey, error.values)
          : error.message;
      console.error(`${filePath}: ${message}`);
      process.exitCode = 1;
    }
  }
}

runCommand().catch(error => {
  console.error(error.message);
  process.exitCode = 2;
});
