import { daysBetween, deliveryDayOf, type Day } from '@tidecall/domain/calendar';
import {
  cutoffOnPostponing,
  nextHarvestDay,
  postponedDayProblem,
} from '@tidecall/domain/listing-moves';
import { formatCutoff, formatDay } from '@tidecall/domain/time-words';
import { readDay, writeDay } from '@tidecall/domain/typed-day';
import { countOf } from '@tidecall/domain/words';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DateField } from '@/components/date-time-fields';
import { useClock, useToday } from '@/hooks/use-clock';
import { announce } from '@/services/announce';
import { useMoveListingMutation } from '../../listings-api';
import { whoIsTold, type MoveProps } from './move-sheets';

function Consequence({
  listing,
  orders,
  day,
}: Omit<MoveProps, 'onClose'> & { day: Day }): ReactNode {
  const today = useToday();
  const cutoffWords = useClock((now) => {
    const cutoff = cutoffOnPostponing(listing, day, now);
    if (cutoff === Date.parse(listing.cutoffAt)) return '';
    return cutoff > now
      ? `The cutoff moves to ${formatCutoff(cutoff, today)}.`
      : 'Ordering closes now.';
  });
  const delay = daysBetween(listing.harvestDay, day);
  const far = delay > 7;
  const split = orders.items.filter(({ sharesOrder }) => sharesOrder).length;
  const sentences = [
    far && `That is ${delay} days later.`,
    `Delivery moves to ${formatDay(deliveryDayOf(day))}.`,
    cutoffWords,
    split > 0 && `${countOf(split, 'order')} will be split, so that the rest comes on time.`,
  ];
  return (
    <Banner
      tone={far ? 'warning' : 'brand'}
      icon="calendar-outline"
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

export function PostponeSheet({ listing, orders, onClose }: MoveProps): ReactNode {
  const today = useToday();
  const { postponedFrom } = orders;
  const [move, { isLoading, error }] = useMoveListingMutation();
  const [text, setText] = useState(writeDay(nextHarvestDay(listing, today), today));
  const [tried, setTried] = useState(false);
  const reading = readDay(text, today, 'future');
  const problem = reading.value
    ? postponedDayProblem({ ...listing, postponedFrom }, reading.value, today)
    : reading.problem;
  const day = problem ? undefined : reading.value;
  const sooner = day !== undefined && day < listing.harvestDay;
  const first = postponedFrom ? `, and was first set for ${formatDay(postponedFrom)}` : '';

  const submit = async (): Promise<void> => {
    setTried(!day);
    if (!day || isLoading) return;
    const moving = move({ id: listing.id, move: 'postpone', harvestDay: day });
    const done = `${listing.species} is ${sooner ? 'brought forward' : 'postponed'} to ${formatDay(day)}.`;
    if ((await announce(moving, done)).data) onClose();
  };

  return (
    <ConfirmSheet
      title={`Postpone ${listing.species}?`}
      message={`The harvest is set for ${formatDay(listing.harvestDay)}${first}. ${whoIsTold(orders)}`}
      kind="primary"
      keepLabel="Keep the day"
      confirmLabel={sooner ? 'Bring forward' : 'Postpone'}
      busy={isLoading}
      onConfirm={submit}
      onClose={onClose}
    >
      <DateField
        label="New harvest day"
        tense="future"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={tried ? problem : error?.message}
      />
      {day !== undefined && <Consequence listing={listing} orders={orders} day={day} />}
    </ConfirmSheet>
  );
}
