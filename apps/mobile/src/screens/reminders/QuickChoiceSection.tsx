import type { ReactElement } from 'react';

import { GroupedSection } from '../../components/GroupedSection';
import {
  CalendarClockIcon,
  CalendarDaysIcon,
  ClockIcon,
  type IconComponent,
  MoonIcon,
  SunIcon,
} from '../../components/icons';
import { SettingsRow } from '../../components/SettingsRow';
import { formatClockTime } from '../../domain/dateFormat';
import type { Timestamp } from '../../domain/note/noteSnapshot';
import { listQuickChoices, type QuickChoice } from '../../domain/reminder/quickChoices';
import { useReminderClock } from './useReminderClock';

const CHOICE_ROWS: Record<QuickChoice['kind'], { title: string; icon: IconComponent }> = {
  inAnHour: { title: 'In an hour', icon: ClockIcon },
  thisEvening: { title: 'This evening', icon: MoonIcon },
  tomorrowMorning: { title: 'Tomorrow morning', icon: SunIcon },
  nextWeek: { title: 'Next week', icon: CalendarDaysIcon },
};

interface QuickChoiceSectionProps {
  onSelectTime(fireAt: Timestamp): void;
  onOpenForm(): void;
}

export function QuickChoiceSection({
  onSelectTime,
  onOpenForm,
}: QuickChoiceSectionProps): ReactElement {
  const { now, locale } = useReminderClock();

  function formatChoiceTime({ kind, fireAt }: QuickChoice): string {
    const timeLabel = formatClockTime(fireAt, locale);
    if (kind !== 'nextWeek') return timeLabel;
    return `${new Date(fireAt).toLocaleDateString(locale.languageTag, { weekday: 'short' })} ${timeLabel}`;
  }

  return (
    <GroupedSection heading="Add a reminder">
      {listQuickChoices(now).map((choice) => (
        <SettingsRow
          key={choice.kind}
          {...CHOICE_ROWS[choice.kind]}
          variant="action"
          value={formatChoiceTime(choice)}
          onPress={() => onSelectTime(choice.fireAt)}
        />
      ))}
      <SettingsRow icon={CalendarClockIcon} title="Pick a date and time" onPress={onOpenForm} />
    </GroupedSection>
  );
}
