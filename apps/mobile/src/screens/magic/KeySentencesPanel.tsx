import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { OutputCard } from './OutputCard';

export function KeySentencesPanel({ sentences }: { sentences: string[] }): ReactElement {
  const styles = useStyles();
  if (sentences.length === 0)
    return (
      <Banner title="No sentences yet" message="Write something, or transcribe a recording." />
    );
  return (
    <OutputCard caption="Quoted from your note, not written by AI">
      {sentences.map((sentence) => (
        <View key={sentence} style={styles.quote}>
          <AppText selectable>{sentence}</AppText>
        </View>
      ))}
    </OutputCard>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  quote: {
    marginTop: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderColor: colours.accentTint,
  },
}));
