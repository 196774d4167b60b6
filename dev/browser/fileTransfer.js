const OBJECT_URL_LIFETIME_MS = 60000;

/** Resolves `{ name, content }`, or null when the dialog is cancelled. */
export async function chooseFile() {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const [file] = input.files;
  if (!file) {
    return null;
  }
  return { name: file.name, content: new Uint8Array(await file.arrayBuffer()) };
}

export function downloadFile(name, bytes) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([bytes], { type: 'application/octet-stream' }),
  );
  // A page cannot write a PDF, so the file holds the HTML that a device prints.
  link.download = name.replace(/\.pdf$/, '.print-to-pdf.html');
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
