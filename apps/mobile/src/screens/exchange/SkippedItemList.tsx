import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { GroupedSection } from '../../components/GroupedSection';
import { CopyIcon } from '../../components/icons';
import { SettingsRow } from '../../components/SettingsRow';
import { groupNamesByReason, type SkippedItem } from '../../domain/exchange/skipReasons';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/tokens';

const INITIAL_NAME_COUNT = 3;
const PAGE_SIZE = 50;

export function SkippedItemList({ items }: { items: SkippedItem[] }): ReactElement | null {
  const { adapters, toasts } = useServices();
  const runAction = useActionRunner();
  if (items.length === 0) return null;
  const groups = groupNamesByReason(items);

  async function copyList(): Promise<void> {
    await adapters.clipboard.copyText(
      groups.map(([reason, names]) => [reason, ...names].join('\n- ')).join('\n\n'),
    );
    toasts.showToast({ message: 'List copied' });
  }

  return (
    <GroupedSection heading={`Skipped (${items.length})`}>
      {groups.map(([reason, names]) => (
        <ReasonGroup key={reason} reason={reason} names={names} />
      ))}
      <SettingsRow
        icon={CopyIcon}
        title="Copy this list"
        variant="action"
        onPress={() => runAction(copyList)}
      />
    </GroupedSection>
  );
}

function ReasonGroup({ reason, names }: { reason: string; names: string[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_NAME_COUNT);
  const hiddenCount = names.length - visibleCount;
  return (
    <View style={styles.group}>
      <AppText variant="footnote" colour="secondaryText">
        {reason}
      </AppText>
      {names.slice(0, visibleCount).map((name, index) => (
        <AppText key={index} variant="callout" numberOfLines={4}>
          {name}
        </AppText>
      ))}
      {hiddenCount > 0 && (
        <AppPressable
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          style={styles.moreButton}
        >
          <AppText variant="calloutStrong" colour="accent">{`Show more (${hiddenCount})`}</AppText>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  moreButton: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
