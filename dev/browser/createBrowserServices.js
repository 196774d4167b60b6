import { createFakeServices } from '../fakes/createFakeServices';
import { applyQueryControls } from './applyQueryControls';
import { BrowserDatePicker } from './BrowserDatePicker';
import { chooseFile, downloadFile } from './fileTransfer';
import { rasterizeSvg } from './rasterizeSvg';

function applyBrowserState({ locale, network }) {
  const decimalPart = new Intl.NumberFormat(navigator.language)
    .formatToParts(0.5)
    .find(part => part.type === 'decimal');
  locale.setLanguageTags([...navigator.languages]);
  locale.setDecimalSeparator(decimalPart.value);
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
}

/** The fakes, with real input and output wherever a browser has them. */
export function createBrowserServices() {
  const fakes = createFakeServices();
  const { documentPicker, fileSystem, printer, share, viewCapture } = fakes;
  applyBrowserState(fakes);
  applyQueryControls(fakes, window.location.search);

  const withDownload = sendFile => async file => {
    const result = await sendFile(file);
    if (result !== false) {
      const bytes = await fileSystem.readFile(file.path);
      downloadFile(result?.name ?? file.name, bytes);
    }
    return result;
  };

  const services = {
    ...fakes,
    clipboard: {
      readText: () => navigator.clipboard.readText().catch(() => ''),
    },
    DatePicker: BrowserDatePicker,
    documentPicker: {
      ...documentPicker,
      async pickFile() {
        documentPicker.setNextFile(await chooseFile());
        return documentPicker.pickFile();
      },
      saveFile: withDownload(documentPicker.saveFile),
    },
    fileSystem: {
      ...fileSystem,
      saveToSharedFiles: withDownload(fileSystem.saveToSharedFiles),
    },
    printer: {
      ...printer,
      printToPdf({ html, width, height }) {
        const pageStyle = `<style>@page{size:${width}pt ${height}pt}</style>`;
        return printer.printToPdf({ html: html + pageStyle, width, height });
      },
    },
    share: {
      ...share,
      mailFile: withDownload(share.mailFile),
      shareFile: withDownload(share.shareFile),
    },
    viewCapture: {
      ...viewCapture,
      async captureView(viewRef, { format }) {
        const path = await viewCapture.captureView(viewRef, { format });
        const svg = viewRef.current.querySelector('svg');
        fileSystem.addFile(path, await rasterizeSvg(svg, format));
        return path;
      },
    },
  };

  // Gives the console and browser tests access to the controls of the fakes.
  window.previewServices = services;
  return services;
}
