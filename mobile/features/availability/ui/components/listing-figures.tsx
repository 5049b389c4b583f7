import { formatMoney } from '@tidecall/domain/money';
import { remainingQty, type Supply } from '@tidecall/domain/ordering';
import { formatQty } from '@tidecall/domain/quantity';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { UNIT_WORDS } from '@tidecall/domain/units';
import type { ReactNode } from 'react';
import { Text } from '@/components/text';
import type { Colour } from '@/constants/theme';

export const SUPPLY_COLOURS: Record<Supply, Colour> = {
  plenty: 'text',
  low: 'warning',
  sold_out: 'bad',
  closed: 'muted',
};

export function supplyWords(listing: Listing, supply: Supply): string {
  const left = `${formatQty(remainingQty(listing), listing.unit)} left`;
  return { plenty: left, low: `Only ${left}`, sold_out: 'None left', closed: 'Past its cutoff' }[
    supply
  ];
}

export function UnitPrice({
  listing,
  colour = 'brand',
}: {
  listing: Listing;
  colour?: Colour;
}): ReactNode {
  return (
    <Text variant="price" colour={colour}>
      {formatMoney(listing.pricePerUnit)}
      <Text variant="caption" colour={colour}>{` /\u00a0${UNIT_WORDS[listing.unit].short}`}</Text>
    </Text>
  );
}
