import { DELIVERY_STARTED, readCount } from '@tidecall/domain/harvest-rules';
import type { CatchDetails, TypedCatch } from '@tidecall/domain/schemas/catch-form';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Banner } from '@/components/banner';
import { FieldNote } from '@/components/field-note';
import { Slab } from '@/components/slab';
import { Stepper } from '@/components/stepper';
import { Heading, Text } from '@/components/text';
import { catchConsequence } from '../../request-words';

interface Props {
  request: HarvestRequest;
  control: Control<TypedCatch, unknown, CatchDetails>;
}

export function CatchQuantitySlab({ request, control }: Props): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'actualQty' });
  const qty = readCount(value, request.unit).value;
  const consequence = qty !== undefined && catchConsequence(request, qty);
  const settled = request.lotId !== null && request.deliveryStarted;
  return (
    <Slab>
      <Heading>Actual quantity</Heading>
      {settled ? (
        <Text variant="title">{value}</Text>
      ) : (
        <Stepper
          large
          label={request.species}
          unit={request.unit}
          step={request.increment}
          least={0}
          text={value}
          onChangeText={onChange}
          invalid={fieldState.invalid}
        />
      )}
      <FieldNote error={fieldState.error?.message} hint={settled ? DELIVERY_STARTED : undefined} />
      {consequence && !settled && <Banner icon="information-circle-outline" {...consequence} />}
    </Slab>
  );
}
