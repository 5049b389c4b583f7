import type { CutoffEntry } from '@tidecall/domain/schemas/aggregation';
import { formatCutoff } from '@tidecall/domain/time-words';
import { countOf } from '@tidecall/domain/words';
import type { ReactNode } from 'react';
import { RowLink } from '@/components/row-link';
import { Slab } from '@/components/slab';
import { SpeciesRow } from '@/components/species-tile';
import { Tag } from '@/components/tag';
import { Heading } from '@/components/text';
import { useToday } from '@/hooks/use-clock';
import type { PastCutoff } from '../../group-cutoffs';
import { RequestRow } from './request-row';

function Entry({ listing, request }: CutoffEntry): ReactNode {
  if (request)
    return <RequestRow request={request} detail={countOf(request.orderCount, 'order')} />;
  return (
    <RowLink to={`/listings/${listing.id}`}>
      <SpeciesRow
        of={listing}
        details={[listing.harvesterName]}
        trailing={<Tag label="No orders" tone="quiet" />}
      />
    </RowLink>
  );
}

export function CutoffSlab({ cutoff }: { cutoff: PastCutoff }): ReactNode {
  const when = formatCutoff(cutoff.at, useToday());
  return (
    <Slab testID="cutoff-slab">
      <Heading>{`Cutoff ${when}${cutoff.continued ? ', continued' : ''}`}</Heading>
      {cutoff.entries.map((entry, place) => (
        <Entry key={place} {...entry} />
      ))}
    </Slab>
  );
}
