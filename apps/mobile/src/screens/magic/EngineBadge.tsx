import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { ArrowUpDownIcon, CloudIcon, ShieldCheckIcon } from '../../components/icons';
import type { EngineKind } from '../../domain/ai/engineChoice';
import type { EngineSelection } from '../../hooks/useEngineSelection';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

export const ENGINE_LABELS: Record<EngineKind, string> = { device: 'On device', cloud: 'Cloud' };

/** The badge shares one line with a title. */
const MAX_FONT_SCALE = 1.3;

/** Shows the engine, and is a switch when the cloud engine may be used. */
export function EngineBadge({ engine, canUseCloud, selectEngine }: EngineSelection): ReactElement {
  const isCloud = engine === 'cloud';
  const { fill, foreground } = useAppTheme().notePalettes[isCloud ? 'blue' : 'green'];
  const Icon = isCloud ? CloudIcon : ShieldCheckIcon;
  const badge = (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Icon size={15} color={foreground} />
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.label, { color: foreground }]}
      >
        {ENGINE_LABELS[engine]}
      </AppText>
      {canUseCloud && <ArrowUpDownIcon size={13} color={foreground} />}
    </View>
  );
  if (!canUseCloud) return badge;
  return (
    <AppPressable
      role="switch"
      aria-label="Cloud AI"
      aria-checked={isCloud}
      onPress={() => selectEngine(isCloud ? 'device' : 'cloud')}
      style={styles.target}
    >
      {badge}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 30,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { fontWeight: '600' },
});
