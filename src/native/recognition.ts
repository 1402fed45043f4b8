import { File } from 'expo-file-system';

import type { TextLine } from '../domain/expenses/receipt';

async function scan(uri: string): Promise<TextLine[]> {
  // ML Kit's wrapper must be given a local file that exists. It would download any other address.
  if (!uri.startsWith('file://') || !new File(uri).exists) throw new Error('There is no such image file');
  const { default: recogniser } = await import('@react-native-ml-kit/text-recognition');
  const { blocks } = await recogniser.recognize(uri);
  return blocks
    .flatMap((block) => block.lines)
    .map(({ text, frame }) => ({
      text,
      x: frame?.left,
      y: frame?.top,
      width: frame?.width,
      height: frame?.height,
    }));
}

let lastScan: Promise<unknown> = Promise.resolve();

/** Reads an image with ML Kit's bundled model, which takes one scan at a time. */
export function recogniseText(uri: string): Promise<TextLine[]> {
  const lines = lastScan.then(() => scan(uri));
  lastScan = lines.catch(() => undefined);
  return lines;
}
