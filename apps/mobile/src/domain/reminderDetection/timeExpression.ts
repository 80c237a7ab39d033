import type { ReminderRepeat, Timestamp } from '../note/noteSnapshot';
import type { DayPart } from '../reminder/dayParts';

export interface DetectionOptions {
  now: Timestamp;
  /** BCP 47. Decides whether "03/02" is in February or March. */
  languageTag: string;
}

export interface DayReference {
  /** Any time on the day. */
  date: Date;
  /** "tomorrow" is `relative`, "Friday" a `weekday`, "3 May" `calendar` and "in 3 days" an `offset`. */
  kind: 'relative' | 'weekday' | 'calendar' | 'offset';
}

export interface ClockTime {
  hour: number;
  minute: number;
  /** True if `hour` can be before or after noon. */
  isAmbiguous: boolean;
  /** "3pm" and "noon" are `explicit`, "3:30" is `colon`, and "3" and "3.30" are a `number`. */
  notation: 'explicit' | 'colon' | 'number';
  /** An abbreviation such as "EST". */
  timeZone?: string;
}

export interface TimeComponents {
  day?: DayReference;
  time?: ClockTime;
  dayPart?: DayPart;
  repeat?: ReminderRepeat;
  /** The result of an offset in hours or minutes. */
  instant?: Timestamp;
}

/** Indexes in the normalized sentence; `endIndex` is exclusive. */
export interface TextSpan {
  startIndex: number;
  endIndex: number;
}

/** One token, such as "Friday", or adjacent tokens that name one time, such as "Friday at 3pm". */
export interface TimeExpression extends TextSpan {
  components: TimeComponents;
}
