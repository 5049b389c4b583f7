import { skipToken } from '@reduxjs/toolkit/query/react';
import { cardFileName } from '@tidecall/domain/documents';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/action-bar';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { Bone, RowsSkeleton } from '@/components/skeleton';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { PdfButton } from '@/features/documents/ui/components/pdf-button';
import { useLot } from '@/features/harvest/hooks/use-records';
import { useRestaurantQuery } from '@/features/restaurant/restaurant-api';
import { selectUser } from '@/features/session/session-slice';
import { useOnline } from '@/hooks/use-online';
import { recordUrl } from '@/store/api';
import { useStored } from '@/store/hooks';
import { LotCard } from '../components/lot-card';
import { MenuSlab } from '../components/menu-slab';

export function CardScreen(): ReactNode {
  const { id, ...linked } = useLocalSearchParams<{ id: string; restaurantId?: string }>();
  const restaurantId = useStored(selectUser)?.restaurantId ?? linked.restaurantId;
  const restaurant = useRestaurantQuery(restaurantId ?? skipToken).currentData;
  const query = useLot(id);
  const online = useOnline();
  const pdf = { url: recordUrl('/lots', id, 'pdf'), params: { restaurantId } };

  return (
    <Screen back title="Traceability card" updatedAt={query.fulfilledTimeStamp}>
      <Loaded
        query={query}
        what="this card"
        skeleton={<RowsSkeleton slabs={[4]} lead={<Bone height={180} />} />}
      >
        {(lot) => (
          <>
            <Slabs aside={<MenuSlab lot={lot} />} onRefresh={query.refetch}>
              <Slab>
                <LotCard lot={lot} servedAt={restaurant?.name} />
              </Slab>
            </Slabs>
            <ActionBar
              hint={
                online
                  ? 'A 5 × 7 inch card, for a table stand.'
                  : "You're offline. Reconnect for the PDF."
              }
            >
              <PdfButton {...pdf} act="print" name={cardFileName(lot)} />
              <PdfButton {...pdf} main act="share" name={cardFileName(lot)} />
            </ActionBar>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
