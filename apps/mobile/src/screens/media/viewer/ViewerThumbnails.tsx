import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import type { Attachment } from '../../../domain/note/noteSnapshot';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/tokens';
import { AttachmentThumbnail } from '../AttachmentThumbnail';

const ITEM_SIZE = 56;

interface ViewerThumbnailsProps {
  attachments: Attachment[];
  currentIndex: number;
  onSelect(index: number): void;
}

export function ViewerThumbnails({
  attachments,
  currentIndex,
  onSelect,
}: ViewerThumbnailsProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: spacing.md + (currentIndex + 0.5) * ITEM_SIZE - width / 2 });
  }, [currentIndex, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.items}
    >
      {attachments.map((attachment, index) => (
        <AppPressable
          key={attachment.id}
          role="tab"
          aria-label={attachment.fileName}
          aria-selected={index === currentIndex}
          onPress={() => onSelect(index)}
          style={[styles.item, index === currentIndex && styles.currentItem]}
        >
          <AttachmentThumbnail attachment={attachment} style={styles.thumbnail} />
        </AppPressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  strip: { flexGrow: 0 },
  items: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
  item: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.sm,
  },
  currentItem: { borderColor: colours.text },
  thumbnail: { flex: 1, borderRadius: radii.xs },
}));
