import { tapControl } from './app';

/** Taps the button `controlName`, and answers the file picker that it opens. */
export async function chooseFile(page, controlName, { name, content }) {
  const chooserPromise = page.waitForEvent('filechooser');
  await tapControl(page, controlName);
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name,
    mimeType: 'application/xml',
    buffer: Buffer.from(content),
  });
}
