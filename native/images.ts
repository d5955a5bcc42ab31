import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ImageCodec, ImageEncoding } from '@/ports/media.port';

const SAVE_FORMATS = { 'image/jpeg': SaveFormat.JPEG, 'image/png': SaveFormat.PNG };

async function renderImage(source: string | ImageRef, size?: ImageEncoding['resizeTo']): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    // A context retains its full-size bitmap until it is released or garbage-collected.
    context.release();
  }
}

async function saveImage(image: ImageRef, { mimeType, quality }: ImageEncoding): Promise<string> {
  const { uri } = await image.saveAsync({ format: SAVE_FORMATS[mimeType], compress: quality });
  return uri;
}

async function encodeImage(image: ImageRef, encoding: ImageEncoding): Promise<string> {
  if (!encoding.resizeTo) return saveImage(image, encoding);
  const resizedImage = await renderImage(image, encoding.resizeTo);
  try {
    return await saveImage(resizedImage, encoding);
  } finally {
    resizedImage.release();
  }
}

export const images: ImageCodec = {
  async decode(uri) {
    const image = await renderImage(uri);
    return {
      width: image.width,
      height: image.height,
      encode: (encoding) => encodeImage(image, encoding),
      release: () => image.release(),
    };
  },
};
