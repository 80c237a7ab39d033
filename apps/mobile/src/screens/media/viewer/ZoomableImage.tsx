import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { type Size, useZoomGesture } from './useZoomGesture';

export interface ZoomProps {
  pageSize: Size;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

interface ZoomableImageProps extends ZoomProps {
  /** The accessible name. */
  label: string;
  uri: string;
  onError(): void;
}

/** The image is decoded at this multiple of its fitted size, which keeps it sharp when zoomed. */
const DECODE_SCALE = 2;

export function ZoomableImage({
  label,
  uri,
  pageSize,
  isZoomed,
  onZoomChange,
  onError,
}: ZoomableImageProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const imageSize = aspectRatio === null ? pageSize : fitSize(aspectRatio, pageSize);
  const { gesture, zoomStyle } = useZoomGesture({ pageSize, imageSize, isZoomed, onZoomChange });
  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View accessible role="img" aria-label={label} style={[styles.clip, pageSize]}>
        <Animated.View aria-hidden style={[styles.layers, pageSize, zoomStyle]}>
          <Image
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={onError}
            style={[
              styles.image,
              { width: pageSize.width * DECODE_SCALE, height: pageSize.height * DECODE_SCALE },
            ]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function fitSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  layers: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  image: { position: 'absolute', transform: [{ scale: 1 / DECODE_SCALE }] },
});
