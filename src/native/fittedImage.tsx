import type { ReactElement } from 'react';
import { Image, Modal, StyleSheet, View } from 'react-native';

export interface ImageViewerProps {
  uri: string;
  label: string;
  /** Drawn above the image. It holds the way out. */
  header: ReactElement;
  onClose(): void;
}

/** The whole image on a black screen, without pinching. */
export function FittedImage({ uri, label, header, onClose }: ImageViewerProps): ReactElement {
  return (
    <Modal onRequestClose={onClose} supportedOrientations={['portrait', 'landscape']} aria-label={label}>
      <View style={styles.screen}>
        {header}
        <Image source={{ uri }} resizeMode="contain" accessibilityLabel={label} style={styles.image} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: 'black' }, image: { flex: 1 } });
