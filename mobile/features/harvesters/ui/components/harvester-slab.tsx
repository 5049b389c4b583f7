import type { Harvester } from '@tidecall/domain/schemas/harvesters';
import type { ReactNode } from 'react';
import { ContactFact } from '@/components/contact-fact';
import { RowLink } from '@/components/row-link';
import { Slab } from '@/components/slab';
import { Heading } from '@/components/text';
import { HarvesterRow } from './harvester-row';

/** Who is behind a listing or a request, one tap from a call. */
export function HarvesterSlab({ harvester }: { harvester: Harvester }): ReactNode {
  return (
    <Slab>
      <Heading>Harvester</Heading>
      <RowLink to={`/harvesters/${harvester.id}`}>
        <HarvesterRow harvester={harvester} />
      </RowLink>
      <ContactFact contact={harvester.phone} />
      <ContactFact contact={harvester.email} />
    </Slab>
  );
}
