import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { ProgressBar, toPercentage } from '../../components/ProgressBar';
import type { AttachmentTransfer } from '../../domain/media/transferDescription';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { useTransferDescription } from '../../hooks/useTransferDescription';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { TRANSFER_APPEARANCE } from './transferAppearance';

/** With larger text, the button goes under the details. */
const MAX_INLINE_FONT_SCALE = 1.3;

interface TransferRowProps {
  transfer: AttachmentTransfer;
  subtitle: string;
  onPress?(): void;
}

/** An attachment's name and transfer state, with Cancel while it runs and Retry after a failure. */
export function TransferRow({ transfer, subtitle, onPress }: TransferRowProps): ReactElement {
  const { media } = useServices();
  const { colours } = useAppTheme();
  const runAction = useActionRunner();
  const [isRetrying, setIsRetrying] = useState(false);
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  const contentStyle = [styles.content, !isInline && styles.fullWidth];
  const { attachment } = transfer;
  const { phase, text, progress, canRetry } = useTransferDescription(transfer);
  const { icon: Icon, colour } = TRANSFER_APPEARANCE[phase];

  function retryTransfer(): void {
    setIsRetrying(true);
    runAction(() =>
      media.transfers.transferAttachment(attachment).finally(() => setIsRetrying(false)),
    );
  }

  const content = (
    <>
      <AttachmentThumbnail attachment={attachment} style={styles.thumbnail} />
      <View style={styles.details}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {attachment.fileName}
        </AppText>
        <AppText variant="footnote" colour="secondaryText" numberOfLines={1}>
          {subtitle}
        </AppText>
        <View style={styles.status}>
          <View style={styles.statusIcon}>
            <Icon size={14} color={colours[colour]} />
          </View>
          <AppText variant="footnote" colour={colour} style={styles.statusText}>
            {progress === null ? text : `${text} ${toPercentage(progress)}%`}
          </AppText>
        </View>
        {progress !== null && (
          <ProgressBar
            progress={progress}
            label={`${text} ${attachment.fileName}`}
            style={styles.bar}
          />
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <AppPressable onPress={onPress} style={contentStyle}>
          {content}
        </AppPressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {progress !== null && (
        <AppButton
          label="Cancel"
          aria-label={`Cancel ${attachment.fileName}`}
          size="small"
          variant="plain"
          onPress={() => media.transfers.cancelTransfer(attachment)}
        />
      )}
      {canRetry && (
        <AppButton
          label="Retry"
          aria-label={`Retry ${attachment.fileName}`}
          size="small"
          variant="secondary"
          disabled={isRetrying}
          onPress={retryTransfer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md },
  fullWidth: { minWidth: '100%' },
  thumbnail: { width: 56, height: 56, borderRadius: radii.sm },
  details: { flex: 1, gap: 1 },
  status: { flexDirection: 'row', gap: 5 },
  statusIcon: { paddingTop: 2 },
  statusText: { flex: 1, fontVariant: ['tabular-nums'] },
  bar: { marginTop: spacing.xs },
});
