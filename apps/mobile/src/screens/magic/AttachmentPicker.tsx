import type { ReactElement } from 'react';
import { ScrollView } from 'react-native-gesture-handler';

import { AppPressable } from '../../components/AppPressable';
import { FilterChip } from '../../components/FilterChip';
import { MicIcon } from '../../components/icons';
import { isRecording } from '../../domain/ai/noteSources';
import type { Attachment } from '../../domain/note/noteSnapshot';
import { formatDuration } from '../../domain/quantityFormat';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { AttachmentImage } from '../media/AttachmentImage';

interface AttachmentPickerProps {
  attachments: Attachment[];
  selectedId: string;
  isDisabled: boolean;
  onSelect(attachment: Attachment): void;
}

export function AttachmentPicker({
  attachments,
  selectedId,
  isDisabled,
  onSelect,
}: AttachmentPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {attachments.map((attachment, index) => {
        const { id, kind, durationMs } = attachment;
        const isSelected = id === selectedId;
        const optionProps = {
          role: 'radio',
          disabled: isDisabled && !isSelected,
          onPress: () => onSelect(attachment),
        } as const;
        if (isRecording(attachment)) {
          const duration = durationMs === null ? '' : ` · ${formatDuration(durationMs)}`;
          return (
            <FilterChip
              key={id}
              icon={MicIcon}
              label={`Recording ${index + 1}${duration}`}
              isSelected={isSelected}
              {...optionProps}
            />
          );
        }
        return (
          <AppPressable
            key={id}
            aria-label={`${kind === 'drawing' ? 'Drawing' : 'Image'} ${index + 1}`}
            aria-checked={isSelected}
            style={[styles.frame, isSelected && styles.selectedFrame]}
            {...optionProps}
          >
            <AttachmentImage attachment={attachment} style={styles.image} />
          </AppPressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { gap: spacing.sm },
  frame: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.lg,
    borderColor: colours.sheetBackground,
  },
  selectedFrame: { borderColor: colours.accent },
  image: { width: 64, height: 64, borderRadius: radii.sm },
}));
