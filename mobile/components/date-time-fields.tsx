import { dayOf, endOfDay, HOUR, startOfDay } from '@tidecall/domain/calendar';
import { formatTime } from '@tidecall/domain/time-words';
import { readDay, writeDay, type Tense } from '@tidecall/domain/typed-day';
import { readTime } from '@tidecall/domain/typed-time';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks/use-clock';
import { PickerField, type TypedFieldProps } from './picker-field';

const NOON = 12 * HOUR;

/** Its value is text: start it with `writeDay`, and read it with `readDay`. */
export function DateField({ tense, ...props }: TypedFieldProps & { tense?: Tense }): ReactNode {
  const today = useToday();
  const day = readDay(props.value, today, tense).value;
  // The picker of iOS would show today in place of an earlier value, which could then not be changed.
  const firstDay = day !== undefined && day < today ? day : today;
  return (
    <PickerField
      {...props}
      mode="date"
      icon="calendar-outline"
      readable={day !== undefined}
      instant={startOfDay(day ?? today) + NOON}
      earliest={tense === 'future' ? startOfDay(firstDay) : undefined}
      latest={tense === 'past' ? endOfDay(today) - 1 : undefined}
      write={(instant) => writeDay(dayOf(instant), today)}
    />
  );
}

/** Its value is text: start it with `formatTime`, and read it with `readTime`. */
export function TimeField(props: TypedFieldProps): ReactNode {
  const today = useToday();
  const time = readTime(props.value).value;
  return (
    <PickerField
      {...props}
      mode="time"
      icon="time-outline"
      readable={time !== undefined}
      instant={startOfDay(today) + (time ?? NOON)}
      write={formatTime}
    />
  );
}
