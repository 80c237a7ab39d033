import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/tokens';

interface FormIntroductionProps {
  picture: ReactNode;
  title: string;
  message: string;
}

export function FormIntroduction({ picture, title, message }: FormIntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <View style={styles.picture}>{picture}</View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="callout" colour="secondaryText" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.sm, marginBottom: spacing.xs },
  picture: { alignSelf: 'center', marginBottom: spacing.md },
  text: { textAlign: 'center' },
});
