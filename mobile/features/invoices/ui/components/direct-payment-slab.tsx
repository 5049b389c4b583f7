import type { Market } from '@tidecall/domain/schemas/market';
import type { ReactNode } from 'react';
import { ContactFact } from '@/components/contact-fact';
import { Fact } from '@/components/fact';
import { Slab } from '@/components/slab';
import { Heading, Text } from '@/components/text';
import { copy } from '@/services/clipboard';

/** The seller as it is today, not as the invoice froze it: a cheque has to arrive. */
export function DirectPaymentSlab({
  number,
  market,
}: {
  number: string;
  market: Market;
}): ReactNode {
  const { seller, takesCards } = market;
  return (
    <Slab>
      <Heading>{takesCards ? 'Other ways to pay' : 'How to pay'}</Heading>
      <Text colour="muted">{`Pay ${seller.name} directly, by cheque or e-transfer.`}</Text>
      <Fact
        icon="pricetag-outline"
        label="Give this reference"
        value={number}
        mark="copy-outline"
        onPress={() => copy('Invoice number', number)}
      />
      {seller.address !== null && (
        <Fact icon="location-outline" label="Address" value={seller.address} />
      )}
      <ContactFact contact={seller.email} />
      <ContactFact contact={seller.phone} />
    </Slab>
  );
}
