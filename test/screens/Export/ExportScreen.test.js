import { fireEvent, screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { processColor, StyleSheet } from 'react-native';
import { getCaptureViewSize } from '../../../src/features/exports/bitmapSize';
import { createTestBundle } from '../../helpers/bundles';
import {
  completeExport,
  createExportBundle,
  openExport,
  readFileText,
  startExport,
} from '../../helpers/exportScreen';
import {
  flushPromises,
  openScreen,
  pressControl,
  startApp,
} from '../../helpers/renderApp';

/** Makes the printer wait until the returned function is called. */
function blockPrinter({ printer }) {
  const { printToPdf } = printer;
  let unblockPrinter;
  const blocker = new Promise(resolve => {
    unblockPrinter = resolve;
  });
  printer.printToPdf = job => blocker.then(() => printToPdf(job));
  return unblockPrinter;
}

test.each([
  ['PNG', 'Returns.png', 'image/png'],
  ['JPG', 'Returns.jpg', 'image/jpeg'],
  ['SVG', 'Returns.svg', 'image/svg+xml'],
  ['XHTML table', 'Returns.xhtml', 'application/xhtml+xml'],
  ['Laneway file', 'Returns.laneway', 'application/xml'],
])('exports a diagram as %s', async (format, name, mimeType) => {
  const { services } = await openExport();

  await completeExport(format);

  expect(services.share.sharedFiles).toMatchObject([{ name, mimeType }]);
});

test.each(['XHTML table', 'Laneway file'])(
  'the %s of one diagram holds no other diagram',
  async format => {
    const { services } = await openExport();

    await completeExport(format);

    const text = readFileText(services.share.sharedFiles[0]);
    expect(text).toContain('Receive parcel');
    expect(text).not.toContain('Send invoice');
  },
);

test('does not offer BPMN for a flow chart', async () => {
  await openExport();

  expect(await screen.findByRole('radio', { name: 'SVG' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'BPMN 2.0' })).toBeNull();
});

test('puts the pictures of a project into one zip', async () => {
  const { services } = await openExport();

  await completeExport('Whole project', 'PNG');

  const [{ name, bytes }] = services.share.sharedFiles;
  expect(name).toBe('Order to cash.zip');
  expect(Object.keys(unzipSync(bytes))).toEqual([
    '1 Returns.png',
    '2 Billing.png',
  ]);
});

test('exports a project as a handbook by default', async () => {
  const { services } = await openExport({ diagramId: null });

  await completeExport();

  expect(readFileText(services.share.sharedFiles[0])).toMatch(
    /Process handbook.*Contents.*Refund.*Send invoice/s,
  );
});

test('exports the diagram that is chosen from the project', async () => {
  const { services } = await openExport({ diagramId: null });
  await pressControl('One diagram', 'radio');
  await pressControl('Choose a diagram');
  await pressControl('Billing');

  await completeExport();

  expect(services.share.sharedFiles).toMatchObject([{ name: 'Billing.pdf' }]);
});

test('exports in the chosen content language', async () => {
  const objects = [
    {
      id: 'step',
      objectType: 'flowStep',
      label: { en: 'Refund', de: 'Erstatten' },
    },
  ];
  const bundle = createExportBundle({
    languages: ['en', 'de'],
    diagrams: [{ objects }],
  });
  const { services } = await openExport({ bundle });
  fireEvent(
    await screen.findByLabelText('Content language'),
    'valueChange',
    'de',
  );

  await completeExport('SVG');

  expect(readFileText(services.share.sharedFiles[0])).toContain('>Erstatten<');
});

test('remembers the choices after a restart', async () => {
  const { services } = await openExport();
  await completeExport('Letter', 'Mail');
  screen.unmount();

  await startApp(services);
  await openScreen('Export', { projectId: 'project', diagramId: 'billing' });

  expect(await screen.findByRole('radio', { name: 'Letter' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Mail' })).toBeChecked();
});

test('replaces a remembered format that does not fit the diagram', async () => {
  await openExport({ settings: { exportChoices: { format: 'bpmn' } } });

  expect(await screen.findByRole('radio', { name: 'PDF' })).toBeChecked();
});

test('prints again, smaller, when the diagram spills onto a second page', async () => {
  const { services } = await openExport();
  services.printer.setNextPageCounts([2, 1]);

  await completeExport();

  const [firstJob, secondJob] = services.printer.printJobs;
  expect(secondJob.html).not.toBe(firstJob.html);
  expect(readFileText(services.share.sharedFiles[0])).toBe(secondJob.html);
});

test('captures a picture in light colors on white while the app is dark', async () => {
  const { services } = await openExport({ settings: { appearance: 'dark' } });
  const { captureView } = services.viewCapture;
  let capturedColors;
  services.viewCapture.captureView = (...parameters) => {
    const view = screen.getByTestId('capture-view', {
      includeHiddenElements: true,
    });
    capturedColors = {
      background: StyleSheet.flatten(view.props.style).backgroundColor,
      text: view.findAllByType('RNSVGText')[0].props.fill.payload,
    };
    return captureView(...parameters);
  };

  await completeExport('PNG');

  expect(capturedColors).toEqual({
    background: '#FFFFFF',
    text: processColor('#1A1A1A'),
  });
});

test.each([
  [
    'three pixels a unit',
    { width: 352, height: 152 },
    { width: 600, height: 300 },
  ],
  [
    'at most 4,096 pixels a side',
    { width: 19952, height: 9952 },
    { width: 2048, height: 1024 },
  ],
])('sizes a picture at %s', (title, scene, expectedSize) => {
  expect(getCaptureViewSize(scene, 2)).toEqual(expectedSize);
});

test('exports once on a double tap', async () => {
  const { services } = await openExport();
  fireEvent.press(await screen.findByRole('button', { name: 'Export PDF' }));
  fireEvent.press(screen.getByRole('button', { name: 'Export PDF' }));

  await screen.findByText('Handed to another app: Returns.pdf');

  expect(services.printer.printJobs).toHaveLength(1);
});

test.each(['Cancel', 'Close'])(
  'sends nothing after %s during an export',
  async buttonName => {
    const { services } = await openExport();
    const unblockPrinter = blockPrinter(services);
    await startExport();

    await pressControl(buttonName);
    unblockPrinter();
    await flushPromises();

    expect(await screen.findByText('Export cancelled')).toBeOnTheScreen();
    expect(services.share.sharedFiles).toEqual([]);
  },
);

test('leaves neither this export nor an earlier one in the cache', async () => {
  const { services } = await openExport();
  services.fileSystem.addFile('/cache/exports/earlier/file', 'stale');

  await completeExport();

  expect(
    ['/cache/exports', '/cache/print'].flatMap(services.fileSystem.listPaths),
  ).toEqual([]);
});

test('says that an empty diagram has nothing to export', async () => {
  await openExport({ bundle: createTestBundle({ diagrams: [{}] }) });

  expect(await screen.findByText('This diagram is empty')).toBeOnTheScreen();
});

test('says that an empty project has nothing to export', async () => {
  await openExport({ bundle: createTestBundle(), diagramId: null });

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});
