import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NoteColour } from '../domain/note/noteStyle';
import { spacing } from '../theme/tokens';
import { AppButton, type ButtonAction } from './AppButton';
import { AppText } from './AppText';
import type { IconComponent } from './icons';
import { NoteStackIllustration } from './NoteStackIllustration';

interface EmptyListViewProps {
  icon: IconComponent;
  title: string;
  message?: string;
  /** The colour of the illustration's front note. */
  swatch?: NoteColour;
  action?: ButtonAction;
  /** Follows the action. */
  children?: ReactNode;
}

export function EmptyListView({
  icon,
  title,
  message,
  swatch = 'yellow',
  action,
  children,
}: EmptyListViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <NoteStackIllustration icon={icon} swatch={swatch} />
      <AppText role="heading" variant="sheetTitle" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="callout" colour="secondaryText" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <AppButton label={action.label} onPress={action.onPress} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { minWidth: 160, maxWidth: '100%', marginTop: spacing.md },
});
