import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText, type AppTextProps } from '../../components/AppText';
import { splitByMatches } from '../../domain/search/searchText';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  searchTerms?: string[];
}

export function HighlightedText({
  text,
  searchTerms = [],
  ...textProps
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  if (searchTerms.length === 0) return <AppText {...textProps}>{text}</AppText>;
  return (
    <AppText {...textProps}>
      {splitByMatches(text, searchTerms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} testID="search-match" style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  match: { color: colours.text, backgroundColor: colours.highlight },
}));
