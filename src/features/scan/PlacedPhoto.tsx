import type { ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';

import { getPhotoBox, transformBox, type Placement } from '../../lib/photoGeometry/placement';
import type { UprightImage } from '../../services/images';

/** Draws a photo at `placement` about the centre of its parent, which should clip it. */
export function PlacedPhoto({ image, placement }: { image: UprightImage; placement: Placement }): ReactElement {
  const { center, angleRad } = transformBox(getPhotoBox({ width: image.widthPx, height: image.heightPx }), placement);
  // Laid out at its own resolution and scaled by a transform, so that the platform decodes it without downsampling.
  const pixelRatio = PixelRatio.get();
  const imageStyle = {
    width: image.widthPx / pixelRatio,
    height: image.heightPx / pixelRatio,
    transform: [
      { translateX: center.x },
      { translateY: center.y },
      { rotate: `${angleRad}rad` },
      { scale: placement.scale * pixelRatio },
    ],
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]}>
      <Image source={{ uri: image.uri }} fadeDuration={0} aria-hidden style={imageStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
