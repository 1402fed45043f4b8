import { lazy, Suspense, type ReactElement } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';

import { FittedImage, type ImageViewerProps } from './fittedImage';

const Zoomable = lazy(async () => {
  const { default: ImageView } = await import('react-native-image-viewing');
  // The library measures the screen once, at import, and shows half an image after the tablet is turned.
  const measuredWidth = Dimensions.get('window').width;
  function Viewer(props: ImageViewerProps): ReactElement {
    const { uri, header, onClose } = props;
    if (useWindowDimensions().width !== measuredWidth) return <FittedImage {...props} />;
    return (
      <ImageView
        visible
        images={[{ uri }]}
        imageIndex={0}
        HeaderComponent={() => header}
        onRequestClose={onClose}
      />
    );
  }
  return { default: Viewer };
});

export function ImageViewer(props: ImageViewerProps): ReactElement {
  return (
    <Suspense>
      <Zoomable {...props} />
    </Suspense>
  );
}
