import { addDays, daysBetween, weekOf, type Day } from '@tidecall/domain/calendar';
import { formatWeek } from '@tidecall/domain/time-words';
import { readDay, writeDay } from '@tidecall/domain/typed-day';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/button';
import { DateField } from '@/components/date-time-fields';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touch } from '@/components/touch';
import { RADIUS, TARGET } from '@/constants/theme';
import { useToday } from '@/hooks/use-clock';
import { defineStyles } from '@/hooks/use-theme';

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
  const styles = useStyles();
  const today = useToday();
  const [jumping, setJumping] = useState(false);
  return (
    <Row style={styles.well}>
      <IconButton
        label="Week before"
        icon="chevron-back"
        onPress={() => onChoose(addDays(week, -7))}
      />
      <Touch onPress={() => setJumping(true)} style={styles.week}>
        <Text variant="strong">{formatWeek(week)}</Text>
        <Text variant="caption" colour="muted">
          {distanceWords(week, today)}
        </Text>
      </Touch>
      <IconButton
        label="Week after"
        icon="chevron-forward"
        onPress={() => onChoose(addDays(week, 7))}
      />
      {jumping && <JumpSheet week={week} onChoose={onChoose} onClose={() => setJumping(false)} />}
    </Row>
  );
}

const useStyles = defineStyles((palette) => ({
  well: { padding: 1, borderRadius: RADIUS.control, backgroundColor: palette.well },
  week: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
}));
