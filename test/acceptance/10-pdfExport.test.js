import { screen } from '@testing-library/react-native';
import {
  completeExport,
  openExport,
  readFileText,
} from '../helpers/exportScreen';

// e2e/journeys/export.spec.js prints the same HTML and counts its pages.
test('a PDF export hands the share sheet the whole diagram, sized for one page', async () => {
  const { services } = await openExport();

  await completeExport('PDF', 'Another app');

  const [file] = services.share.sharedFiles;
  const [{ html, width, height }] = services.printer.printJobs;
  const contentHeight = (width * html.match(/padding-top: ([\d.]+)%/)[1]) / 100;
  expect(file).toMatchObject({
    name: 'Returns.pdf',
    mimeType: 'application/pdf',
  });
  expect(readFileText(file)).toMatch(/<svg.*Receive parcel.*Refund.*<\/svg>/);
  expect(contentHeight).toBeLessThan(height);
  expect(
    screen.getByText('Handed to another app: Returns.pdf'),
  ).toBeOnTheScreen();
});
