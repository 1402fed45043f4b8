import type { ImageManipulatorContext, ImageRef } from 'expo-image-manipulator';

import { onWhite } from './photoGround';

/** Small print needs more pixels to be recognised than to be read by eye. */
const READING_PIXELS = 4_000_000;
/** About 150 KB, so that years of receipts still fit in one backup. */
const MAX_STORED_BYTES = 165_000;
const STORED_STEPS = [
  { pixels: 2_000_000, compress: 0.7 },
  { pixels: 2_000_000, compress: 0.45 },
  { pixels: 1_200_000, compress: 0.45 },
  { pixels: 700_000, compress: 0.4 },
  { pixels: 300_000, compress: 0.3 },
];

export interface PreparedPhoto {
  /** The JPEG to keep. */
  bytes: Uint8Array;
  /** A temporary, sharper copy, to recognise and to show until the form is saved. */
  uri: string;
}

async function render(
  source: string | ImageRef,
  edit = (context: ImageManipulatorContext) => context,
): Promise<ImageRef> {
  const { ImageManipulator } = await import('expo-image-manipulator');
  const context = ImageManipulator.manipulate(source);
  try {
    return await edit(context).renderAsync();
  } finally {
    context.release();
  }
}

async function encode(image: ImageRef, pixels: number, options: { compress: number; base64?: boolean }) {
  const scale = Math.min(1, Math.sqrt(pixels / (image.width * image.height)));
  const size = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
  const sized = await render(image, (context) => onWhite(scale < 1 ? context.resize(size) : context, size));
  return sized.saveAsync(options).finally(() => sized.release());
}

/** Encodes a photo afresh as an upright JPEG. The original may be HEIC, and its EXIF may say where it was taken. */
export async function preparePhoto(source: string): Promise<PreparedPhoto> {
  const image = await render(source);
  try {
    let binary = '';
    for (const { pixels, compress } of STORED_STEPS) {
      binary = atob((await encode(image, pixels, { compress, base64: true })).base64 ?? '');
      if (binary.length <= MAX_STORED_BYTES) break;
    }
    const { uri } = await encode(image, READING_PIXELS, { compress: 0.92 });
    return { uri, bytes: Uint8Array.from(binary, (byte) => byte.charCodeAt(0)) };
  } finally {
    // A decoded photo holds tens of megabytes that the JavaScript heap does not count.
    image.release();
  }
}
