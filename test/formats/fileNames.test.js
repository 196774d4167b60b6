import { unzipSync } from 'fflate';
import { runStepsAtOnce } from '../../src/diagram/runSteps';
import { createFileName } from '../../src/formats/createFileName';
import { packFiles } from '../../src/formats/packFiles';

test.each([
  ['Order handling', 'Order handling.pdf'],
  ['Prüfung 注文 🚀', 'Prüfung 注文 🚀.pdf'],
  ['../a:b', 'a b.pdf'],
  ['<b>&"\'', "b & '.pdf"],
  ['Bell\u0007\nnext', 'Bell next.pdf'],
  ['.laneway.db', 'laneway.db.pdf'],
  ['photo\u202egpj', 'photo gpj.pdf'],
  ['half\ud83d', 'half.pdf'],
  ['CON', 'CON_.pdf'],
  [' .. ', 'Laneway.pdf'],
])('names the file of %j %j', (title, expectedName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedName);
});

test('shortens a name to 200 bytes between characters', () => {
  expect(createFileName(`a${'🚀'.repeat(99)}`, 'png')).toBe(
    `a${'🚀'.repeat(49)}.png`,
  );
});

test('keeps parts with equal titles apart in a zip', () => {
  const parts = [1, 2].map(byte => ({
    title: 'In/out',
    bytes: Uint8Array.of(byte),
  }));

  const { bytes } = runStepsAtOnce(
    packFiles(parts, {
      extension: 'png',
      archiveTitle: 'Shop',
    }),
  );

  expect(unzipSync(bytes)).toEqual({
    '1 In out.png': Uint8Array.of(1),
    '2 In out.png': Uint8Array.of(2),
  });
});
