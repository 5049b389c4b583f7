import { groupBy } from '@tidecall/domain/group-by';
import type { Stop } from '@tidecall/domain/schemas/deliveries';
import type { ReactNode } from 'react';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { Heading } from '@/components/text';
import { legName } from '../../stop-words';
import { LoadSlab } from './load-slab';
import { StopRow } from './stop-row';

export function RoundSlabs({
  stops,
  onRefresh,
}: {
  stops: readonly Stop[];
  onRefresh: () => unknown;
}): ReactNode {
  return (
    <Slabs aside={<LoadSlab stops={stops} />} onRefresh={onRefresh}>
      {[...groupBy(stops, legName)].map(([name, leg]) => (
        <Slab key={name}>
          <Heading variant="strong" colour={leg[0].late ? 'bad' : 'muted'}>
            {name}
          </Heading>
          {leg.map((stop) => (
            <StopRow key={stop.restaurant.id} stop={stop} />
          ))}
        </Slab>
      ))}
    </Slabs>
  );
}
