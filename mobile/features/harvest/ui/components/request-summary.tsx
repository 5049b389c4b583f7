import { formatQty } from '@tidecall/domain/quantity';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import { formatNearDay } from '@tidecall/domain/time-words';
import { countOf } from '@tidecall/domain/words';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { NewsHeading } from '@/features/notices/ui/components/news-heading';
import { useToday } from '@/hooks/use-clock';
import { useRole } from '../../hooks/use-role';
import { promisedQty, requestTag } from '../../request-words';
import { HaulRow } from './haul-row';

const INKS = { pending: 'brand', confirmed: 'text', shorted: 'text', failed: 'muted' } as const;

export function RequestSummary({ request }: { request: HarvestRequest }): ReactNode {
  const today = useToday();
  const role = useRole();
  const qty = promisedQty(request);
  const demand =
    qty < request.totalQty
      ? `Asked for ${formatQty(request.totalQty, request.unit)}`
      : countOf(request.restaurantCount, 'restaurant');
  return (
    <Column gap="m">
      <Row spread>
        <NewsHeading id={request.id} title={formatNearDay(request.harvestDay, today)} />
        <Tag {...requestTag(request, role)} />
      </Row>
      <HaulRow
        of={request}
        qty={qty}
        colour={INKS[request.status]}
        details={[request.form, demand]}
      />
    </Column>
  );
}
