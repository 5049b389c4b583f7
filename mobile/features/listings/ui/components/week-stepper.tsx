import { addDays, daysBetween, weekOf, type Day } from '@tidecall/domain/calendar';
import { formatWeek } from '@tidecall/domain/time-words';
import { readDay, writeDay } from '@tidecall/domain/typed-day';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { DateField } from '@/components/date-time-fields';
import { Pager } from '@/components/pager';
import { Sheet } from '@/components/sheet';
import { useToday } from '@/hooks/use-clock';

interface Props {
  week: Day;
  onChoose: (week: Day) => void;
}

function distanceWords(week: Day, today: Day): string {
  const weeks = daysBetween(weekOf(today), week) / 7;
  const near = ['Last week', 'This week', 'Next week'][weeks + 1];
  return near ?? (weeks > 0 ? `In ${weeks} weeks` : `${-weeks} weeks ago`);
}

function JumpSheet({ week, onChoose, onClose }: Props & { onClose: () => void }): ReactNode {
  const today = useToday();
  const [text, setText] = useState(writeDay(week, today));
  const [tried, setTried] = useState(false);
  const { value: day, problem } = readDay(text, today);

  const jump = (to: Day): void => {
    onClose();
    onChoose(weekOf(to));
  };
  const submit = (): void => (day ? jump(day) : setTried(true));
  return (
    <Sheet
      title="Go to a week"
      onClose={onClose}
      footer={
        <>
          <Button fill kind="secondary" label="This week" onPress={() => jump(today)} />
          <Button fill label="Go" onPress={submit} />
        </>
      }
    >
      <DateField
        label="Any day of that week"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={tried ? problem : undefined}
      />
    </Sheet>
  );
}

export function WeekStepper({ week, onChoose }: Props): ReactNode {
  const today = useToday();
  const [jumping, setJumping] = useState(false);
  return (
    <>
      <Pager
        unit="week"
        title={formatWeek(week)}
        detail={distanceWords(week, today)}
        onStep={(direction) => onChoose(addDays(week, 7 * direction))}
        onJump={() => setJumping(true)}
      />
      {jumping && <JumpSheet week={week} onChoose={onChoose} onClose={() => setJumping(false)} />}
    </>
  );
}
