import { buildExportFile } from '../../src/features/exports/buildExportFile';
import { i18n } from '../../src/i18n';
import { createTestBundle } from '../helpers/bundles';

function createJob(format) {
  const objects = Array.from({ length: 2000 }, (_, index) => ({
    id: `task${index}`,
    objectType: 'bpmnTask',
    label: `Task ${index}`,
  }));
  const bundle = createTestBundle({
    diagrams: [{ type: 'bpmnCollaboration', objects }],
  });
  return {
    bundle,
    models: bundle.models,
    format: { value: format },
    scope: 'project',
    title: 'Shop',
    languageOrder: ['en'],
    locale: 'en',
    t: i18n.t,
    date: new Date(),
  };
}

test.each(['bpmn', 'laneway', 'svg', 'xhtml'])(
  'stops an export as %s that is cancelled after it began',
  async format => {
    const controller = new AbortController();
    const tools = { onProgress() {}, signal: controller.signal };

    const filePromise = buildExportFile(createJob(format), tools);
    setTimeout(() => controller.abort(), 0);

    await expect(filePromise).rejects.toThrow('aborted');
  },
);
