import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppSheet } from '../../components/AppSheet';
import { AppText } from '../../components/AppText';
import { NoteSurface } from '../../components/noteSurface/NoteSurface';
import { buildNotePreview, getPreviewHeading } from '../../domain/note/notePreview';
import { NOTE_PATTERNS, NOTE_SHAPES, type NoteStyle } from '../../domain/note/noteStyle';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import type { NoteSheetProps } from '../editor/noteSheetProps';
import { NoteColourPicker } from './NoteColourPicker';
import { StyleOptionGrid } from './StyleOptionGrid';

export function NoteStyleSheet({ note, isOpen, onClose }: NoteSheetProps): ReactElement {
  const { notes, adapters } = useServices();
  const runAction = useActionRunner();

  function changeStyle(changes: Partial<NoteStyle>): void {
    adapters.haptics.playSelection();
    runAction(
      () => notes.editNote(note.id, (storedNote) => ({ ...storedNote, ...changes })),
      'Couldn’t save the style. Please try again.',
    );
  }

  return (
    <AppSheet
      title="Style"
      isOpen={isOpen}
      onClose={onClose}
      subheader={<StylePreview note={note} />}
    >
      <AppText role="heading" variant="calloutStrong">
        Colour
      </AppText>
      <NoteColourPicker value={note.colour} onChange={(colour) => changeStyle({ colour })} />
      <AppText role="heading" variant="calloutStrong">
        Shape
      </AppText>
      <StyleOptionGrid
        label="Shape"
        options={NOTE_SHAPES}
        value={note.shape}
        getThumbnailStyle={(shape) => ({ colour: note.colour, shape, pattern: 'none' })}
        onChange={(shape) => changeStyle({ shape })}
      />
      <AppText role="heading" variant="calloutStrong">
        Pattern
      </AppText>
      <StyleOptionGrid
        label="Pattern"
        options={NOTE_PATTERNS}
        value={note.pattern}
        getThumbnailStyle={(pattern) => ({ colour: note.colour, shape: 'rounded', pattern })}
        onChange={(pattern) => changeStyle({ pattern })}
      />
    </AppSheet>
  );
}

function StylePreview({ note }: Pick<NoteSheetProps, 'note'>): ReactElement {
  const preview = buildNotePreview(note);
  const excerpt = preview.checklist?.items.map((item) => item.text).join(', ') ?? preview.excerpt;
  return (
    <NoteSurface
      colour={note.colour}
      shape={note.shape}
      pattern={note.pattern}
      style={styles.preview}
      heading={
        <AppText variant="cardTitle" numberOfLines={1} allowFontScaling={false}>
          {getPreviewHeading(preview)}
        </AppText>
      }
    >
      <AppText variant="footnote" numberOfLines={2} allowFontScaling={false}>
        {preview.title ? excerpt : ''}
      </AppText>
    </NoteSurface>
  );
}

const styles = StyleSheet.create({
  // A fixed size keeps the options still when a shape with other insets is chosen.
  preview: { alignSelf: 'center', width: 210, height: 118, marginVertical: spacing.xs },
});
