import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NoteColour } from '../domain/note/noteStyle';
import { useAppTheme } from '../theme/useAppTheme';
import type { IconComponent } from './icons';
import { NoteSurface } from './noteSurface/NoteSurface';

interface NoteStackIllustrationProps {
  icon: IconComponent;
  /** The colour of the front note. */
  swatch: NoteColour;
}

export function NoteStackIllustration({
  icon: Icon,
  swatch,
}: NoteStackIllustrationProps): ReactElement {
  const { notePalettes } = useAppTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <NoteSurface
        colour={swatch === 'teal' ? 'blue' : 'teal'}
        shape="spiralNotebook"
        pattern="ruled"
        style={[styles.backNote, styles.leftNote]}
      />
      <NoteSurface
        colour={swatch === 'purple' ? 'pink' : 'purple'}
        shape="postageStamp"
        pattern="mountains"
        style={[styles.backNote, styles.rightNote]}
      />
      <NoteSurface
        colour={swatch}
        shape="washiTape"
        pattern="none"
        style={styles.frontNote}
        contentStyle={styles.frontContent}
      >
        <Icon size={42} strokeWidth={1.6} color={notePalettes[swatch].foreground} />
      </NoteSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 236, height: 144, alignItems: 'center' },
  backNote: { position: 'absolute', top: 26, width: 86, height: 98 },
  leftNote: { left: 8, transform: [{ rotate: '-11deg' }] },
  rightNote: { right: 8, transform: [{ rotate: '10deg' }] },
  frontNote: { width: 108, height: 116, marginTop: 10 },
  frontContent: { alignItems: 'center', justifyContent: 'center' },
});
