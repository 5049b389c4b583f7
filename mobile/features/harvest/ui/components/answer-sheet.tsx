import { answerProblem } from '@tidecall/domain/harvest-rules';
import { formatQty } from '@tidecall/domain/quantity';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import { formatDay } from '@tidecall/domain/time-words';
import { readQuantity } from '@tidecall/domain/typed-number';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { FieldNote } from '@/components/field-note';
import { Column } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { SpeciesRow } from '@/components/species-tile';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { useAnswer } from '../../hooks/use-answer';
import { useRole } from '../../hooks/use-role';
import { consequenceOf, promisedQty } from '../../request-words';
import { DeckButton } from './deck-button';

const FIRST_COME = {
  tone: 'quiet',
  message: 'If there is less than was ordered, earlier orders are filled first.',
} as const;

export function AnswerSheet({
  request,
  onClose,
}: {
  request: HarvestRequest;
  onClose: () => void;
}): ReactNode {
  const { unit } = request;
  const role = useRole();
  const { send, busy, failure } = useAnswer(request);
  const [text, setText] = useState(formatQty(promisedQty(request), unit));
  const reading = readQuantity(text, unit);
  const problem =
    reading.value === undefined ? reading.problem : answerProblem(request, reading.value);
  const qty = problem ? undefined : reading.value;
  const consequence = qty === undefined ? undefined : consequenceOf(request, qty);

  const submit = async (): Promise<void> => {
    if (qty !== undefined && !busy && (await send(qty))) onClose();
  };

  return (
    <Sheet
      title={
        role === 'operator' ? `Answer for ${request.harvesterName}` : 'How much can you bring?'
      }
      onClose={onClose}
      footer={
        <>
          <DeckButton
            kind="secondary"
            label="None at all"
            onPress={() => setText(formatQty(0, unit))}
          />
          <DeckButton
            label={qty === undefined ? 'Confirm' : `Confirm ${formatQty(qty, unit)}`}
            disabled={qty === undefined}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <SpeciesRow of={request}>
        <Text colour="muted">{`${formatQty(request.totalQty, unit)} ordered for ${formatDay(request.harvestDay)}`}</Text>
      </SpeciesRow>
      <Column gap="s">
        <Stepper
          large
          label={request.species}
          unit={unit}
          step={request.increment}
          least={0}
          text={text}
          onChangeText={setText}
          onSubmit={submit}
          invalid={Boolean(problem)}
        />
        <FieldNote error={problem ?? failure} />
      </Column>
      <Banner icon="information-circle-outline" {...(consequence ?? FIRST_COME)} />
    </Sheet>
  );
}
