import type { ReactNode } from 'react';
import { Fact } from '@/components/fact';
import { Slab } from '@/components/slab';
import { Heading } from '@/components/text';
import { useMarketQuery } from '@/features/session/session-api';
import { ContactFact } from '@/components/contact-fact';

export function SellerSlab(): ReactNode {
  const seller = useMarketQuery().data?.seller;
  if (!seller || !(seller.phone ?? seller.email ?? seller.address)) return null;
  return (
    <Slab>
      <Heading>{`Contact ${seller.name}`}</Heading>
      <ContactFact contact={seller.phone} />
      <ContactFact contact={seller.email} />
      {seller.address !== null && (
        <Fact icon="storefront-outline" label="Address" value={seller.address} />
      )}
    </Slab>
  );
}
