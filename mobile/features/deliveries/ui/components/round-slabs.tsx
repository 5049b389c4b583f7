import { groupBy } from '@tidecall/domain/group-by';
import type { Stop } from '@tidecall/domain/schemas/deliveries';
import type { ReactNode } from 'react';
import { FirstFew } from '@/components/first-few';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { Heading } from '@/components/text';
import { legName } from '../../stop-words';
import { LoadSlab } from './load-slab';
import { StopRow } from './stop-row';

/** How many stops of a long leg show beyond those that are done. */
const AHEAD = 8;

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
          <FirstFew items={leg} count={leg.filter(({ state }) => state === 'done').length + AHEAD}>
            {(stop) => <StopRow key={stop.restaurant.id} stop={stop} />}
          </FirstFew>
        </Slab>
      ))}
    </Slabs>
  );
}
