import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';

import { useServices } from '../../../hooks/useServices';
import type { Size } from './useZoomGesture';

interface VideoPlayerViewProps {
  uri: string;
  size: Size;
  onError(): void;
}

/** Plays from the moment it mounts, instead of any recording. */
export function VideoPlayerView({ uri, size, onError }: VideoPlayerViewProps): ReactElement {
  const { playback } = useServices().media;
  const player = useVideoPlayer(uri);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  useEffect(() => {
    playback.stopPlayback();
    player.play();
  }, [playback, player]);

  return <VideoView player={player} nativeControls contentFit="contain" style={size} />;
}
