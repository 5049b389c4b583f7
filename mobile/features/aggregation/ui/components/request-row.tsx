import { formatQty } from '@tidecall/domain/quantity';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { ReactNode } from 'react';
import { RowLink } from '@/components/row-link';
import { SpeciesRow } from '@/components/species-tile';
import { Tag } from '@/components/tag';
import { promisedQty, requestTag } from '@/features/harvest/request-words';

export function RequestRow({
  request,
  detail,
}: {
  request: HarvestRequest;
  detail: string;
}): ReactNode {
  const promised = promisedQty(request);
  const asked = formatQty(request.totalQty, request.unit);
  const qty = promised < request.totalQty ? `${promised} of ${asked}` : asked;
  return (
    <RowLink to={`/request/${request.id}`}>
      <SpeciesRow
        of={request}
        details={[`${qty} · ${detail}`, request.harvesterName]}
        trailing={<Tag {...requestTag(request, 'operator')} />}
      />
    </RowLink>
  );
}
