import { PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';

/** The MIME type is always generic, because the app must take the type from the bytes. */
export function createFile(name: string, content: Buffer | string) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

/** A one-page PDF whose content depends on `name`, padded to `sizeBytes`. */
export async function createPdf(name: string, sizeBytes = 2000) {
  const document = await PDFDocument.create();
  document.setTitle(name);
  document.addPage().drawText('Specimen', { x: 60, y: 760 });
  const buffer = Buffer.alloc(sizeBytes, '\n');
  buffer.set(await document.save());
  return createFile(name, buffer);
}

/** A page of text lines with a red square in its top left corner. */
export async function createImage(
  page: Page,
  name: string,
  { width = 600, height = 800, type = 'image/jpeg' } = {},
) {
  const dataUrl = await page.evaluate(
    (image) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.width,
        height: image.height,
      });
      const context = canvas.getContext('2d');
      context.scale(image.width / 600, image.height / 800);
      context.fillStyle = '#f4f1ea';
      context.fillRect(0, 0, 600, 800);
      context.fillStyle = '#d00000';
      context.fillRect(0, 0, 90, 90);
      context.fillStyle = '#555555';
      context.font = '44px sans-serif';
      context.fillText(image.name, 120, 70);
      for (let top = 160; top < 740; top += 60) context.fillRect(60, top, 480, 12);
      return canvas.toDataURL(image.type);
    },
    { name, width, height, type },
  );
  return createFile(name, Buffer.from(dataUrl.split(',')[1], 'base64'));
}

/** Inserts an EXIF segment with `orientation` and a GPS latitude reference after the JPEG's start marker. */
export function addExif(jpeg: Buffer, orientation: number) {
  const tiff = [
    '4d4d002a00000008',
    '0002',
    `011200030000000100${orientation.toString(16).padStart(2, '0')}0000`,
    '882500040000000100000026',
    '00000000',
    '0001',
    '00010002000000024e000000',
    '00000000',
  ];
  const payload = Buffer.concat([Buffer.from('Exif\0\0'), Buffer.from(tiff.join(''), 'hex')]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, payload.length + 2]),
    payload,
    jpeg.subarray(2),
  ]);
}

/** Returns the dimensions, and the RGBA values of the image drawn on white at 16 by 16 pixels. */
export function inspectImage(page: Page, bytes: Buffer) {
  return page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(
      new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]),
    );
    const context = new OffscreenCanvas(16, 16).getContext('2d');
    context.fillStyle = '#ffffff';
    context.fillRect(0, 0, 16, 16);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, 16, 16);
    return {
      width: bitmap.width,
      height: bitmap.height,
      pixels: [...context.getImageData(0, 0, 16, 16).data],
    };
  }, bytes.toString('base64'));
}
