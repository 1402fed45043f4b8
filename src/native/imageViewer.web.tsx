// react-native-image-viewing has no browser files, and importing it breaks the bundle.
export { FittedImage as ImageViewer } from './fittedImage';
