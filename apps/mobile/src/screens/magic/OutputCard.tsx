import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatRelativeDateTime } from '../../domain/dateFormat';
import type { AiResult } from '../../domain/note/noteSnapshot';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { ENGINE_LABELS } from './EngineBadge';

interface OutputCardProps {
  title?: string | null;
  caption?: string | null;
  children?: ReactNode;
}

export function OutputCard({ title, caption, children }: OutputCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {title ? <AppText variant="cardTitle">{title}</AppText> : null}
      {caption ? (
        <AppText variant="footnote" colour="secondaryText">
          {caption}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

interface ResultFooterProps {
  result: AiResult;
  /** Icon buttons. */
  children: ReactNode;
}

/** Says which engine made `result`, and when. */
export function ResultFooter({ result, children }: ResultFooterProps): ReactElement {
  const styles = useStyles();
  const locale = useServices().adapters.deviceInfo.getLocaleSettings();
  const time = formatRelativeDateTime(result.createdAt, useCurrentMinute(), locale);
  return (
    <View style={styles.footer}>
      <AppText variant="footnote" colour="secondaryText" style={styles.footerText}>
        {`${ENGINE_LABELS[result.engine]} · ${time}`}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  card: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.md,
    backgroundColor: colours.surface,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.md,
  },
  footerText: { flex: 1 },
}));
