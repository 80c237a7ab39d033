import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockIcon, PinIcon } from '../../components/icons';
import { NoteSurface } from '../../components/noteSurface/NoteSurface';
import { getPreviewHeading, type NotePreview } from '../../domain/note/notePreview';
import { blendColours } from '../../theme/colourMath';
import { radii } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AttachmentImage } from '../media/AttachmentImage';
import { CardChecklistItems, CardChecklistProgress } from './CardChecklist';
import { CardChips } from './CardChips';
import { CardRecording } from './CardRecording';
import { HighlightedText } from './HighlightedText';

export interface NoteCardFaceProps {
  note: NotePreview;
  /** Makes the card a search result, which highlights these terms and marks an archived note. */
  searchTerms?: string[];
  /** The text around a search match. It replaces the excerpt or the items. */
  snippet?: string;
}

export function NoteCardFace({
  note,
  searchTerms,
  snippet,
  isOutlined,
}: NoteCardFaceProps & { isOutlined: boolean }): ReactElement {
  const { colours, notePalettes } = useAppTheme();
  const palette = notePalettes[note.colour];
  const checklist = note.checklist?.totalCount ? note.checklist : null;
  const excerpt = snippet || (checklist ? '' : note.excerpt);
  const title = excerpt || checklist ? note.title : getPreviewHeading(note);

  const body = excerpt ? (
    <HighlightedText
      text={excerpt}
      searchTerms={searchTerms}
      variant={title ? 'footnote' : 'callout'}
      numberOfLines={title ? 5 : 7}
      style={{ color: blendColours(palette.fill, colours.text, 0.84) }}
    />
  ) : (
    checklist && <CardChecklistItems checklist={checklist} palette={palette} />
  );
  const isPinned = note.isPinned && note.state === 'active';
  // A note without a title has its body on the first line, beside the pin.
  const firstLine = (
    <View style={styles.firstLine}>
      {note.isPrivate && (
        <View style={styles.mark}>
          <LockIcon size={15} strokeWidth={2.4} color={palette.foreground} />
        </View>
      )}
      <View style={styles.firstLineText}>
        {title ? (
          <HighlightedText
            text={title}
            searchTerms={searchTerms}
            variant="cardTitle"
            numberOfLines={3}
          />
        ) : (
          body
        )}
      </View>
      {isPinned && (
        <View role="img" aria-label="Pinned" style={[styles.mark, styles.pin]}>
          <PinIcon size={14} color={palette.foreground} fill={palette.foreground} />
        </View>
      )}
    </View>
  );

  return (
    <NoteSurface
      colour={note.colour}
      shape={note.shape}
      pattern={note.pattern}
      isOutlined={isOutlined}
      contentStyle={styles.content}
      heading={
        <>
          {note.cover && <AttachmentImage attachment={note.cover} style={styles.cover} />}
          {firstLine}
        </>
      }
    >
      {title ? body : null}
      {checklist && <CardChecklistProgress checklist={checklist} palette={palette} />}
      {note.recording && <CardRecording recording={note.recording} colour={palette.foreground} />}
      <CardChips
        note={note}
        isMarkedArchived={searchTerms !== undefined && note.state === 'archived'}
      />
    </NoteSurface>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 64 },
  cover: { aspectRatio: 3 / 2, marginBottom: 2, borderRadius: radii.sm },
  firstLine: { flexDirection: 'row', gap: 5 },
  firstLineText: { flex: 1 },
  mark: { height: 21, justifyContent: 'center' },
  pin: { marginRight: -4, transform: [{ rotate: '35deg' }] },
});
