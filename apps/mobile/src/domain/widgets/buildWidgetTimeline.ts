import { CALENDAR_LINK } from '../appLinks';
import { getDayStart } from '../calendar/monthGrid';
import type { LocaleSettings } from '../dateFormat';
import type { Timestamp } from '../note/noteSnapshot';
import { buildWidgetData, type WidgetSource } from './buildWidgetData';
import type { WidgetData, WidgetTimeline } from './widgetData';

/** The system shows a timeline's last entry indefinitely, so it must not list reminders. */
const EXPIRED_DATA: WidgetData = {
  layout: 'message',
  link: CALENDAR_LINK,
  colour: 'white',
  message: { icon: 'bell', title: 'Open Inkfold', detail: 'Tap to update your reminders.' },
};

/** Returns today's entry and, for a reminder widget, one for each of the next midnights. */
export function buildWidgetTimeline(
  source: WidgetSource,
  now: Timestamp,
  locale: LocaleSettings,
  futureDayCount: number,
): WidgetTimeline {
  const timeline: WidgetTimeline = [
    { startTime: getDayStart(now), data: buildWidgetData(source, now, locale) },
  ];
  if (source.type === 'pinned' || source.type === 'recent' || futureDayCount === 0) return timeline;

  for (let dayOffset = 1; dayOffset <= futureDayCount; dayOffset += 1) {
    const startTime = getDayStart(now, dayOffset);
    timeline.push({ startTime, data: buildWidgetData(source, startTime, locale) });
  }
  return [...timeline, { startTime: getDayStart(now, futureDayCount + 1), data: EXPIRED_DATA }];
}
