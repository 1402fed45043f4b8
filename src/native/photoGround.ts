import type { ImageManipulatorContext } from 'expo-image-manipulator';

type Ground = (
  context: ImageManipulatorContext,
  size: { width: number; height: number },
) => ImageManipulatorContext;

/** Only the browser's image manipulator can paint a background, so a phone leaves it to its JPEG encoder. */
export const onWhite: Ground = (context) => context;
