import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface GroupedSectionProps {
  heading?: string;
  footer?: string;
  /** Separators are drawn between direct children. */
  children: ReactNode;
}

export function GroupedSection({ heading, footer, children }: GroupedSectionProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {heading ? (
        <AppText
          role="heading"
          variant="footnote"
          colour="secondaryText"
          style={[styles.caption, styles.heading]}
        >
          {heading}
        </AppText>
      ) : null}
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </View>
        ))}
      </View>
      {footer ? (
        <AppText variant="footnote" colour="secondaryText" style={styles.caption}>
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  section: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.lg },
  heading: { fontWeight: '600' },
  rows: { overflow: 'hidden', borderRadius: radii.md, backgroundColor: colours.surface },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: spacing.lg,
    backgroundColor: colours.separator,
  },
}));
