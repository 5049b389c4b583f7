import { weekOf, type Day } from '@tidecall/domain/calendar';
import { dayField } from '@tidecall/domain/schemas/fields';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** The week last named in the address. A tab's link names none, and should not lose the place. */
export function useWeekParam(): Day | undefined {
  const named = dayField.safeParse(useLocalSearchParams().week).data;
  const [day, setDay] = useState(named);
  if (named && named !== day) setDay(named);
  return day && weekOf(day);
}
