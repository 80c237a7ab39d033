import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Switch, View } from 'react-native';

import { blendColours } from '../theme/colourMath';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { CheckIcon, ChevronRightIcon, type IconComponent } from './icons';

const ICON_SIZE = 20;
const TITLE_COLOURS = { link: 'text', action: 'accent', destructive: 'danger' } as const;

interface SettingsRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value?: string;
  /** A `link` has a chevron when it has `onPress`. */
  variant?: keyof typeof TITLE_COLOURS;
  /** Makes the row one option of a single choice. */
  isChecked?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  accessory?: ReactNode;
  onPress?: () => void;
}

export function SettingsRow({
  title,
  subtitle,
  icon: Icon,
  value,
  variant = 'link',
  isChecked,
  isLoading = false,
  disabled,
  accessory,
  onPress,
}: SettingsRowProps): ReactElement {
  const { colours } = useAppTheme();
  const styles = useStyles();
  const isOption = isChecked !== undefined;
  const hasChevron = onPress !== undefined && variant === 'link' && !isOption && !isLoading;
  const content = (
    <>
      {Icon && (
        <Icon
          size={ICON_SIZE}
          color={variant === 'destructive' ? colours.danger : colours.accent}
        />
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText colour={TITLE_COLOURS[variant]} style={styles.wrappingText}>
            {title}
          </AppText>
          {value ? (
            <AppText colour="secondaryText" style={styles.wrappingText}>
              {value}
            </AppText>
          ) : null}
        </View>
        {subtitle ? (
          <AppText variant="footnote" colour="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory}
      {isLoading && <ActivityIndicator aria-hidden color={colours.secondaryText} />}
      {isOption && (
        <View style={styles.checkmark}>
          {isChecked && <CheckIcon size={ICON_SIZE} strokeWidth={2.5} color={colours.accent} />}
        </View>
      )}
      {hasChevron && (
        <View style={styles.chevron}>
          <ChevronRightIcon size={18} color={colours.secondaryText} />
        </View>
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <AppPressable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isChecked}
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressedRow}
    >
      {content}
    </AppPressable>
  );
}

interface SettingsSwitchRowProps extends Pick<
  SettingsRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SettingsSwitchRow({
  value,
  onValueChange,
  disabled,
  ...rowProps
}: SettingsSwitchRowProps): ReactElement {
  const { colours } = useAppTheme();
  return (
    <SettingsRow
      {...rowProps}
      accessory={
        <View>
          <Switch
            aria-label={rowProps.title}
            value={value}
            disabled={disabled}
            onValueChange={onValueChange}
            thumbColor={colours.inverseText}
            trackColor={{
              true: colours.accent,
              false: blendColours(colours.surface, colours.secondaryText, 0.5),
            }}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
  },
  pressedRow: { backgroundColor: colours.fill },
  text: { flex: 1, gap: 1, paddingVertical: 10 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrappingText: { maxWidth: '100%' },
  checkmark: { width: ICON_SIZE },
  chevron: { marginHorizontal: -spacing.xs },
}));
