import { dayOf } from '@tidecall/domain/calendar';
import type { Lot } from '@tidecall/domain/schemas/harvest';
import { formatNearDay } from '@tidecall/domain/time-words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/layout';
import { TouchSlab } from '@/components/slab';
import { Text } from '@/components/text';
import { useToday } from '@/hooks/use-clock';
import { HaulRow } from './haul-row';

export function LotSlab({ lot }: { lot: Lot }): ReactNode {
  const today = useToday();
  return (
    <TouchSlab testID="lot-slab" onPress={() => router.navigate(`/catch/${lot.id}`)}>
      <Row spread>
        <Text variant="lead">{formatNearDay(dayOf(Date.parse(lot.harvestedAt)), today)}</Text>
        <Text variant="price" colour="brand">
          {lot.code}
        </Text>
      </Row>
      <HaulRow of={lot} qty={lot.actualQty} details={[lot.area]} />
    </TouchSlab>
  );
}
