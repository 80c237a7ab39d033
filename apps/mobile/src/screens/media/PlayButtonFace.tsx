import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PauseIcon, PlayIcon } from '../../components/icons';
import type { PlaybackState } from '../../services/media/playbackService';
import type { NotePalette } from '../../theme/notePalettes';
import { radii } from '../../theme/tokens';

interface PlayButtonFaceProps {
  phase: PlaybackState['phase'];
  palette: NotePalette;
}

export function PlayButtonFace({ phase, palette }: PlayButtonFaceProps): ReactElement {
  const Icon = phase === 'playing' ? PauseIcon : PlayIcon;
  return (
    <View style={[styles.circle, { backgroundColor: palette.foreground }]}>
      {phase === 'loading' ? (
        <ActivityIndicator aria-hidden color={palette.fill} />
      ) : (
        <Icon size={17} color={palette.fill} fill={palette.fill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
