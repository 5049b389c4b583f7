import type { Day } from '@tidecall/domain/calendar';
import { dayField } from '@tidecall/domain/schemas/fields';
import { useLocalSearchParams } from 'expo-router';
import { useToday } from '@/hooks/use-clock';

/** The day in the screen's address, or else today. */
export function useLinkedDay(): Day {
  const today = useToday();
  return dayField.safeParse(useLocalSearchParams().day).data ?? today;
}
