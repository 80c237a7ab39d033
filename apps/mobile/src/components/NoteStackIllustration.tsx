import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NoteColour } from '../domain/note/noteStyle';
import { AppThemeProvider } from '../theme/AppThemeProvider';
import { LIGHT_THEME } from '../theme/buildAppTheme';
import type { IconComponent } from './icons';
import { NoteSurface } from './noteSurface/NoteSurface';

interface NoteStackIllustrationProps {
  icon: IconComponent;
  /** The colour of the front note. */
  swatch: NoteColour;
}

/** Uses the light note colours in both schemes, because the dark ones recede on black. */
export function NoteStackIllustration({
  icon: Icon,
  swatch,
}: NoteStackIllustrationProps): ReactElement {
  return (
    <View aria-hidden style={styles.illustration}>
      <AppThemeProvider theme={LIGHT_THEME}>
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
          <Icon size={42} strokeWidth={1.6} color={LIGHT_THEME.notePalettes[swatch].foreground} />
        </NoteSurface>
      </AppThemeProvider>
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
