import type { ImageRef } from 'expo-image-manipulator';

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

async function render(source: string | ImageRef, size?: { width: number }): Promise<ImageRef> {
  const { ImageManipulator } = await import('expo-image-manipulator');
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

async function encode(image: ImageRef, pixels: number, options: { compress: number; base64?: boolean }) {
  const scale = Math.sqrt(pixels / (image.width * image.height));
  if (scale >= 1) return image.saveAsync(options);
  const smaller = await render(image, { width: Math.round(image.width * scale) });
  return smaller.saveAsync(options).finally(() => smaller.release());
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
