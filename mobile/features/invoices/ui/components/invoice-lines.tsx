import { formatMoney } from '@tidecall/domain/money';
import { formatQty } from '@tidecall/domain/quantity';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { Fragment, type ReactNode } from 'react';
import { Slab } from '@/components/slab';
import { SpeciesRow } from '@/components/species-tile';
import { Text } from '@/components/text';
import { CardLink } from '@/features/traceability/ui/components/card-link';

export function InvoiceLines({ invoice }: { invoice: Invoice }): ReactNode {
  return (
    <Slab>
      {invoice.lines.map((line) => (
        <Fragment key={line.lineId}>
          <SpeciesRow
            of={line}
            details={[
              `${formatQty(line.deliveredQty, line.unit)} × ${formatMoney(line.unitPrice)}`,
              line.lotCode ?? line.harvesterName,
            ]}
            trailing={<Text variant="strong">{formatMoney(line.amount)}</Text>}
          />
          {invoice.status !== 'void' && (
            <CardLink line={line} restaurantId={invoice.restaurantId} />
          )}
        </Fragment>
      ))}
    </Slab>
  );
}
