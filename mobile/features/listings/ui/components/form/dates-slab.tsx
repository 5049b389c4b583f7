import { defaultCutoff, deliveryDayOf, type Day } from '@tidecall/domain/calendar';
import { formatDay } from '@tidecall/domain/time-words';
import { readCutoff, writeCutoff } from '@tidecall/domain/typed-cutoff';
import { readDay } from '@tidecall/domain/typed-day';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Banner } from '@/components/banner';
import { DateField } from '@/components/date-time-fields';
import { FieldNote } from '@/components/field-note';
import { FormMoment } from '@/components/form-moment';
import { Slab } from '@/components/slab';
import { Heading } from '@/components/text';
import { LockedField } from '@/components/value-well';
import { useToday } from '@/hooks/use-clock';
import { AS_IF_TYPED, type ListingFormProps } from '../../../hooks/use-listing-form';

export function DatesSlab({ form, locks }: ListingFormProps): ReactNode {
  const { control, setValue } = form;
  const today = useToday();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'harvestDay', rules: { deps: ['cutoffAt'] } });
  const [cutoffAt, cutoffTime] = useWatch({ control, name: ['cutoffAt', 'cutoffTime'] });

  const day = readDay(value, today, 'future').value;
  // The day that the cutoff was last taken from. Half-typed days in between must not unhook it.
  const [followed, setFollowed] = useState(day);
  const follows =
    followed && readCutoff({ cutoffAt, cutoffTime }, today) === defaultCutoff(followed);

  const follow = (harvestDay: Day): void => {
    const usual = writeCutoff(defaultCutoff(harvestDay), today);
    setFollowed(harvestDay);
    setValue('cutoffTime', usual.cutoffTime, AS_IF_TYPED);
    setValue('cutoffAt', usual.cutoffAt, AS_IF_TYPED);
  };
  const changeDay = (text: string): void => {
    onChange(text);
    const typedDay = readDay(text, today, 'future').value;
    if (typedDay && follows) follow(typedDay);
  };

  const cutoffNote = follows ? (
    <FieldNote hint="The cutoff is 48 hours before the harvest day, until you change it. Times are Vancouver's." />
  ) : (
    <Banner
      tone="quiet"
      icon="time-outline"
      message="This cutoff stays where you set it."
      action={day ? { label: 'Follow the harvest day', onPress: () => follow(day) } : undefined}
    />
  );
  return (
    <Slab>
      <Heading>Harvest and cutoff</Heading>
      {locks.harvestDay ? (
        <LockedField label="Harvest day" value={value} reason={locks.harvestDay} />
      ) : (
        <DateField
          ref={ref}
          label="Harvest day"
          tense="future"
          value={value}
          onChangeText={changeDay}
          onBlur={onBlur}
          hint={day && `Delivery is on ${formatDay(deliveryDayOf(day))}.`}
          error={fieldState.error?.message}
        />
      )}
      {locks.cutoffAt ? (
        <LockedField label="Cutoff" value={`${cutoffAt}, ${cutoffTime}`} reason={locks.cutoffAt} />
      ) : (
        <>
          <FormMoment
            control={control}
            date="cutoffAt"
            time="cutoffTime"
            label="Cutoff"
            tense="future"
          />
          {cutoffNote}
        </>
      )}
    </Slab>
  );
}
