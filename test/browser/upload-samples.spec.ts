import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from './support/fixtures';
import { createFile, inspectImage } from './support/sample-files';

const UPLOAD_SAMPLES = process.env.UPLOAD_SAMPLES;
const LARGE_UPLOAD_SAMPLES = process.env.LARGE_UPLOAD_SAMPLES;
const REFUSAL_TEXTS = {
  'refuse:type': 'It is not a PDF, JPEG',
  'refuse:empty': 'The file is empty',
  'refuse:size': 'the limit is 10 MB',
};
/** Out of 255. Two HEIC decoders differ by up to 4; an inverted or blackened image by far more. */
const MAX_MEAN_PIXEL_DIFFERENCE = 5;

function readManifest(): Record<string, string>[] {
  if (!UPLOAD_SAMPLES || !LARGE_UPLOAD_SAMPLES)
    throw new Error('Set UPLOAD_SAMPLES and LARGE_UPLOAD_SAMPLES (docs/development.md).');
  const lines = readFileSync(path.join(UPLOAD_SAMPLES, 'MANIFEST.tsv'), 'utf8').trimEnd().split('\n');
  const [columns, ...rows] = lines.map((line) => line.split('\t'));
  return rows.map((cells) => Object.fromEntries(columns.map((column, index) => [column, cells[index]])));
}

function readSample({ file, present_as: name }: Record<string, string>) {
  const filePath = file.startsWith('large/')
    ? path.join(LARGE_UPLOAD_SAMPLES, path.basename(file))
    : path.join(UPLOAD_SAMPLES, file);
  return createFile(name, readFileSync(filePath));
}

function computeMeanDifference(first: number[], second: number[]) {
  return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length;
}

/** Returns the 16 by 16 RGBA `pixels` mirrored, flipped and turned by 180 degrees. */
function listWrongOrientations(pixels: number[]) {
  const rows = Array.from({ length: 16 }, (_, y) =>
    Array.from({ length: 16 }, (_, x) => pixels.slice((y * 16 + x) * 4, (y * 16 + x + 1) * 4)),
  );
  const mirroredRows = rows.map((row) => row.toReversed());
  return [mirroredRows, rows.toReversed(), mirroredRows.toReversed()].map((variant) => variant.flat(2));
}

test.beforeEach(({ app }) => app.signIn());

for (const row of readManifest()) {
  if (row.result !== 'accept') {
    test(`${row.file} is refused`, async ({ app }) => {
      await app.attachToRequest([readSample(row)]);
      await expect(app.getAlert(`${row.present_as} was not added.`)).toContainText(REFUSAL_TEXTS[row.result]);
    });
  } else if (row.output_type === 'application/pdf') {
    test(`${row.file} arrives unchanged`, async ({ app, backend }) => {
      const sample = readSample(row);
      await app.attachToRequest([sample]);
      await expect(app.getText('staff cannot open it')).toHaveCount(
        row.note.includes('staff cannot open it') ? 1 : 0,
      );
      await app.pressButton('Submit');
      const [{ fileName, mimeType, bytes }] = await app.waitForReceipt(backend);
      expect([fileName, mimeType]).toEqual([row.present_as.normalize('NFC'), row.output_type]);
      expect(bytes.equals(sample.buffer)).toBe(true);
      await expect(app.getGroup(fileName)).toContainText(fileName);
    });
  } else {
    test(`${row.file} arrives upright at ${row.output_dims} without metadata`, async ({
      app,
      page,
      backend,
    }) => {
      const sample = readSample(row);
      await app.submitToRequest([sample]);
      const [{ fileName, mimeType, bytes }] = await app.waitForReceipt(backend);
      expect([fileName, mimeType]).toEqual([row.present_as.replace(/\.hei[cf]$/i, '.jpg'), row.output_type]);
      expect(['Exif\0', 'eXIf', 'ns.adobe.com/xap'].filter((marker) => bytes.includes(marker))).toEqual([]);
      const received = await inspectImage(page, bytes);
      expect(`${received.width}x${received.height}`).toBe(row.output_dims);

      // ImageMagick decodes HEIC independently of the app.
      const original =
        row.true_type === 'image/heic'
          ? execFileSync('convert', ['heic:-', '-strip', '-resize', '800x800', 'jpeg:-'], {
              input: sample.buffer,
            })
          : sample.buffer;
      const expected = await inspectImage(page, original);
      const difference = computeMeanDifference(received.pixels, expected.pixels);
      expect(difference).toBeLessThan(MAX_MEAN_PIXEL_DIFFERENCE);
      for (const wrongPixels of listWrongOrientations(expected.pixels)) {
        expect(difference).toBeLessThan(computeMeanDifference(received.pixels, wrongPixels));
      }
    });
  }
}
