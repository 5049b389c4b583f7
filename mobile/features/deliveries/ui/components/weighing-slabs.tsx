import { deliveryTotals, isEmptyHanded, WEIGHING_STEPS } from '@tidecall/domain/delivery-rules';
import type { ReactNode } from 'react';
import { Abreast } from '@/components/abreast';
import { FieldNote } from '@/components/field-note';
import { Column } from '@/components/layout';
import { Slab } from '@/components/slab';
import { SpeciesRow } from '@/components/species-tile';
import { Stepper } from '@/components/stepper';
import { Sums } from '@/components/sums';
import { Tag } from '@/components/tag';
import { Heading } from '@/components/text';
import { useStoreDispatch } from '@/store/hooks';
import { lineDetails, lineWords } from '../../stop-words';
import type { WeighedLine, WeighedOrder } from '../../weigh-order';
import { weightTyped } from '../../weights-slice';

function WeighingRow({ line }: { line: WeighedLine }): ReactNode {
  const dispatch = useStoreDispatch();
  const invalid = Boolean(line.problem);
  return (
    <Abreast least={280} gap="s">
      <SpeciesRow
        of={line}
        details={lineDetails(line)}
        trailing={!invalid && <Tag {...lineWords(line)} />}
      />
      {line.shortfall !== 'withdrawn' && (
        <Column gap="xs">
          <Stepper
            label={line.species}
            unit={line.unit}
            step={WEIGHING_STEPS[line.unit]}
            least={0}
            text={line.text}
            onChangeText={(text) =>
              text !== line.text && dispatch(weightTyped({ lineId: line.id, text }))
            }
            invalid={invalid}
          />
          <FieldNote error={line.problem} />
        </Column>
      )}
    </Abreast>
  );
}

function noteOn(order: WeighedOrder): string {
  if (order.lines.some(({ problem }) => problem)) return 'This leaves out the marked lines.';
  return isEmptyHanded(order)
    ? 'With nothing delivered, no invoice is issued.'
    : 'Completing the delivery issues this invoice.';
}

/** An order being handed over, and the invoice that it will make. */
export function WeighingSlabs({
  order,
  gstPercent,
}: {
  order: WeighedOrder;
  gstPercent?: number;
}): ReactNode {
  return (
    <>
      <Slab>
        <Heading>{`Order ${order.number}`}</Heading>
        {order.lines.map((line) => (
          <WeighingRow key={line.id} line={line} />
        ))}
      </Slab>
      {gstPercent !== undefined && (
        <Sums
          totals={deliveryTotals(order.lines, gstPercent)}
          gstLabel={`GST ${gstPercent}%`}
          totalLabel="Invoice total"
          note={noteOn(order)}
        />
      )}
    </>
  );
}
