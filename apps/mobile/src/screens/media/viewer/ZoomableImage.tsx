import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Attachment } from '../../../domain/note/noteSnapshot';
import { DEFAULT_COLOURS } from '../../../theme/themeColours';
import { type Size, useZoomGesture } from './useZoomGesture';

export interface ZoomProps {
  pageSize: Size;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

interface ZoomableImageProps extends ZoomProps {
  attachment: Attachment;
  uri: string;
  onError(): void;
}

/** The image is decoded at this multiple of its fitted size, which keeps it sharp when zoomed. */
const DECODE_SCALE = 2.5;

export function ZoomableImage({
  attachment,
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
      <View accessible role="img" aria-label={attachment.fileName} style={[styles.clip, pageSize]}>
        <Animated.View aria-hidden style={[styles.layers, pageSize, zoomStyle]}>
          {attachment.kind === 'drawing' && aspectRatio !== null && (
            <View style={[styles.paper, imageSize]} />
          )}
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
  paper: { backgroundColor: DEFAULT_COLOURS.light.surface },
  image: { position: 'absolute', transform: [{ scale: 1 / DECODE_SCALE }] },
});
