import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Chip, ChipStrip } from '@/components/chip';
import { PagedSlabs } from '@/components/paged-slabs';
import { Screen } from '@/components/screen';
import { SPACE } from '@/constants/theme';
import { useMarketQuery } from '@/features/session/session-api';
import { selectStage } from '@/features/session/session-slice';
import { usePolling, useRefetchOnReturn } from '@/hooks/use-fresh';
import { useStored } from '@/store/hooks';
import { useInvoices } from '../../hooks/use-invoices';
import { ALL_INVOICES, BUYER_VIEWS, OPERATOR_VIEWS } from '../../invoice-views';
import { useBalanceQuery } from '../../invoices-api';
import { BalanceFigures } from '../components/balance-figures';
import { InvoiceSlab } from '../components/invoice-slab';
import { RestaurantFilter } from '../components/restaurant-filter';

function FirstStep({ byOperator }: { byOperator: boolean }): ReactNode {
  return byOperator ? (
    <Button label="See the deliveries" onPress={() => router.navigate('/deliveries')} />
  ) : (
    <Button label="See what's available" onPress={() => router.navigate('/availability')} />
  );
}

export function InvoicesScreen(): ReactNode {
  const byOperator = useStored(selectStage) === 'operator';
  const linked = useLocalSearchParams<{ restaurantId?: string }>();
  const restaurantId = (byOperator && linked.restaurantId) || undefined;
  const [view, setView] = useState(ALL_INVOICES);

  const invoices = useInvoices({ state: view.state, restaurantId });
  const balance = useBalanceQuery({ restaurantId }, usePolling());
  const refetch = (): unknown => Promise.all([invoices.refetch(), balance.refetch()]);
  useRefetchOnReturn(refetch);
  // So that an invoice opens knowing how it can be paid.
  useMarketQuery();

  const header = (
    <>
      <BalanceFigures balance={balance.currentData} />
      <View style={styles.edgeToEdge}>
        <ChipStrip label="Which invoices">
          {(byOperator ? OPERATOR_VIEWS : BUYER_VIEWS).map((each) => (
            <Chip
              key={each.name}
              label={each.name}
              selected={each === view}
              onPress={() => setView(each)}
            />
          ))}
        </ChipStrip>
      </View>
    </>
  );
  const nextStep =
    view === ALL_INVOICES ? (
      <FirstStep byOperator={byOperator} />
    ) : (
      <Button label="Show all" onPress={() => setView(ALL_INVOICES)} />
    );
  return (
    <Screen
      title="Invoices"
      action={
        byOperator && (
          <RestaurantFilter
            chosenId={restaurantId}
            onChoose={(id) => router.setParams({ restaurantId: id })}
          />
        )
      }
      header={header}
      updatedAt={invoices.fulfilledTimeStamp}
    >
      <PagedSlabs
        key={`${view.name} ${restaurantId}`}
        query={invoices}
        what="the invoices"
        empty={{ ...view.empty, picture: 'receipt', children: nextStep }}
        onRefresh={refetch}
      >
        {(invoice) => <InvoiceSlab invoice={invoice} named={byOperator} />}
      </PagedSlabs>
    </Screen>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -SPACE.l } });
