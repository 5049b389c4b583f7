import type { ReactNode } from 'react';
import { Fact } from '@/components/fact';
import { Slab } from '@/components/slab';
import { Heading } from '@/components/text';
import { useMarketQuery } from '@/features/session/session-api';
import { ContactFact } from '@/components/contact-fact';

export function SellerSlab(): ReactNode {
  const seller = useMarketQuery().data?.seller;
  if (!seller) return null;
  return (
    <Slab>
      <Heading>Questions?</Heading>
      <Fact
        icon="storefront-outline"
        label={seller.address ?? 'This market is run by'}
        value={seller.name}
      />
      <ContactFact contact={seller.phone} />
      <ContactFact contact={seller.email} />
    </Slab>
  );
}
