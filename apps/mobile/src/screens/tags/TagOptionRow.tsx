import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { CheckIcon } from '../../components/icons';
import { formatCount } from '../../domain/utils/text';
import { getTagColour } from '../../theme/notePalettes';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { TagMenu } from './TagMenu';
import type { TagOption } from './tagOptions';

interface TagOptionRowProps {
  tag: TagOption;
  onToggle(): void;
}

export function TagOptionRow({ tag, onToggle }: TagOptionRowProps): ReactElement {
  const { fill, foreground } = useAppTheme().notePalettes[getTagColour(tag.name)];
  const isChecked = tag.isOnNote;
  const details = [
    formatCount(tag.noteCount, 'note'),
    tag.category,
    tag.isAddedByAi && 'Added by AI',
  ];
  return (
    <View style={styles.row}>
      <AppPressable
        role="checkbox"
        aria-label={tag.name}
        aria-checked={isChecked}
        onPress={onToggle}
        style={styles.option}
      >
        <View
          style={[
            styles.checkbox,
            { borderColor: foreground, backgroundColor: isChecked ? foreground : fill },
          ]}
        >
          {isChecked && <CheckIcon size={15} strokeWidth={3.2} color={fill} />}
        </View>
        <View style={styles.text}>
          <AppText>{tag.name}</AppText>
          <AppText variant="footnote" colour="secondaryText">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </AppPressable>
      <TagMenu tagName={tag.name} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
