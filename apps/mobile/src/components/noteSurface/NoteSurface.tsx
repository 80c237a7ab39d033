import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { NoteStyle } from '../../domain/note/noteStyle';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { useLayoutSize } from '../useLayoutSize';
import { NoteArtwork } from './NoteArtwork';
import { DEFAULT_CONTENT_INSET, SHAPE_DEFINITIONS } from './shapeDefinitions';

interface NoteSurfaceProps extends NoteStyle {
  /** Precedes `children`. An index card draws its red rule between the two. */
  heading?: ReactNode;
  /** Strokes the shape in the accent colour, to mark a selection. */
  isOutlined?: boolean;
  /** Strengthens the edge and the pattern, for a small sample without text. */
  isThumbnail?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function NoteSurface({
  colour,
  shape,
  pattern,
  heading,
  isOutlined = false,
  isThumbnail = false,
  style,
  contentStyle,
  children,
}: NoteSurfaceProps): ReactElement {
  const { notePalettes } = useAppTheme();
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize();
  return (
    <View testID={`note-surface-${colour}-${shape}-${pattern}`} onLayout={onLayout} style={style}>
      {size ? (
        <NoteArtwork
          colour={colour}
          shape={shape}
          pattern={pattern}
          isOutlined={isOutlined}
          isThumbnail={isThumbnail}
          {...size}
        />
      ) : (
        <View style={[styles.placeholder, { backgroundColor: notePalettes[colour].fill }]} />
      )}
      <View style={[styles.content, SHAPE_DEFINITIONS[shape].contentInsets, contentStyle]}>
        {heading}
        {shape === 'indexCard' && <View style={styles.headingRule} />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  placeholder: { position: 'absolute', inset: 0, borderRadius: radii.sm },
  content: { flexGrow: 1, gap: 6, padding: DEFAULT_CONTENT_INSET },
  headingRule: {
    alignSelf: 'stretch',
    height: 1.5,
    marginHorizontal: -DEFAULT_CONTENT_INSET,
    marginVertical: 1,
    backgroundColor: colours.danger,
    opacity: 0.5,
  },
}));
