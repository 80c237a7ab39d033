import { FlashList } from '@shopify/flash-list';
import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { type ReactElement, useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../../components/icons';
import { LoadingView } from '../../components/LoadingView';
import { TabScreenHeader } from '../../components/TabScreenHeader';
import { useLayoutSize } from '../../components/useLayoutSize';
import { getDayStart, getMonthRange } from '../../domain/calendar/monthGrid';
import type { Timestamp } from '../../domain/note/noteSnapshot';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { useReminderClock } from '../reminders/useReminderClock';
import { CalendarItemRow } from './CalendarItemRow';
import { DayHeading } from './DayHeading';
import { EmptyDayView } from './EmptyDayView';
import { MonthGrid } from './MonthGrid';
import { useCalendarData } from './useCalendarData';

/** Below this width, "September 2027" does not fit beside the two buttons. */
const FULL_MONTH_NAME_MIN_WIDTH = 390;
const TWO_COLUMN_MIN_SIZE = 600;

export function CalendarScreen(): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices().adapters;
  const { openNote } = useEditorNavigation();
  const { width: windowWidth, height, fontScale } = useWindowDimensions();
  const { size, onLayout } = useLayoutSize();
  // Beside the editor pane, this screen is narrower than the window.
  const width = size?.width ?? windowWidth;
  const { now, locale } = useReminderClock();
  const today = getDayStart(now);
  // Null follows the current day past midnight.
  const [chosenDay, setChosenDay] = useState<Timestamp | null>(null);
  const selectedDay = getDayStart(chosenDay ?? today);
  const { markers, items, hasFailed, loadMoreItems, reloadData } = useCalendarData(selectedDay);
  const hasTwoColumns = Math.min(width, height) >= TWO_COLUMN_MIN_SIZE * fontScale;
  const monthName = new Date(selectedDay).toLocaleDateString(locale.languageTag, {
    month: width >= FULL_MONTH_NAME_MIN_WIDTH * fontScale ? 'long' : 'short',
  });

  const selectDay = useCallback(
    (day: Timestamp | null) => {
      haptics.playSelection();
      setChosenDay(day);
    },
    [haptics],
  );

  function changeMonth(monthOffset: number): void {
    const monthStart = getMonthRange(addMonths(selectedDay, monthOffset).getTime()).start;
    selectDay(isSameMonth(monthStart, today) ? null : monthStart);
  }

  function renderPlaceholder(): ReactElement {
    if (hasFailed)
      return (
        <Banner
          tone="error"
          message="Your calendar couldn’t be loaded."
          action={{ label: 'Retry', onPress: reloadData }}
        />
      );
    return items ? <EmptyDayView day={selectedDay} today={today} /> : <LoadingView />;
  }

  const monthGrid = (
    <MonthGrid
      selectedDay={selectedDay}
      today={today}
      markers={markers}
      locale={locale}
      onSelectDay={selectDay}
      onChangeMonth={changeMonth}
    />
  );
  const visibleItems = hasFailed ? [] : (items ?? []);
  return (
    <View onLayout={onLayout} style={styles.screen}>
      <TabScreenHeader title={monthName} titleSuffix={String(new Date(selectedDay).getFullYear())}>
        <IconButton
          variant="surface"
          icon={ChevronLeftIcon}
          label="Previous month"
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          variant="surface"
          icon={ChevronRightIcon}
          label="Next month"
          onPress={() => changeMonth(1)}
        />
      </TabScreenHeader>
      <View style={styles.columns}>
        {hasTwoColumns && <View style={styles.gridColumn}>{monthGrid}</View>}
        <View style={styles.listColumn}>
          <FlashList
            data={visibleItems}
            keyExtractor={({ note, reminder, time }) => `${note.id}:${reminder?.id}:${time}`}
            renderItem={({ item, index }) => (
              <CalendarItemRow
                item={item}
                isFirst={index === 0}
                isLast={index === visibleItems.length - 1}
                locale={locale}
                onOpenNote={openNote}
              />
            )}
            ListHeaderComponent={
              <View style={styles.listHeader}>
                {!hasTwoColumns && monthGrid}
                <DayHeading
                  day={selectedDay}
                  isToday={selectedDay === today}
                  languageTag={locale.languageTag}
                  onSelectToday={() => selectDay(null)}
                />
              </View>
            }
            ListEmptyComponent={renderPlaceholder()}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={loadMoreItems}
            contentContainerStyle={styles.listContent}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  columns: { flex: 1, flexDirection: 'row' },
  gridColumn: {
    flex: 1,
    minWidth: 340,
    maxWidth: 480,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  listColumn: { flex: 1 },
  listHeader: { gap: spacing.sm },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
}));
