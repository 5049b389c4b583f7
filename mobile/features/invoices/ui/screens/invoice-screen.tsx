import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { Slabs } from '@/components/slabs';
import { Sums } from '@/components/sums';
import { Tag } from '@/components/tag';
import { useSeen } from '@/features/notices/hooks/use-news';
import { useMarketQuery } from '@/features/session/session-api';
import { selectStage } from '@/features/session/session-slice';
import { useToday } from '@/hooks/use-clock';
import { useStored } from '@/store/hooks';
import { useInvoice } from '../../hooks/use-invoice';
import { standingWords } from '../../invoice-words';
import { DirectPaymentSlab } from '../components/direct-payment-slab';
import { InvoiceAmount } from '../components/invoice-amount';
import { InvoiceBar } from '../components/invoice-bar';
import { InvoiceFacts } from '../components/invoice-facts';
import { InvoiceLines } from '../components/invoice-lines';
import { PaymentState } from '../components/payment-state';
import { UndoSlab } from '../components/undo-slab';

function InvoiceDetails({
  invoice,
  onRefresh,
}: {
  invoice: Invoice;
  onRefresh: () => unknown;
}): ReactNode {
  const byOperator = useStored(selectStage) === 'operator';
  const market = useMarketQuery().data;
  const takesCards = market?.takesCards ?? true;
  const direct = market && !byOperator && invoice.status === 'open' && (
    <DirectPaymentSlab number={invoice.number} market={market} />
  );
  const aside = (
    <>
      <Sums totals={invoice} gstLabel={`GST ${invoice.gstPercent}%`} totalLabel="Total" />
      {!takesCards && direct}
      <InvoiceFacts invoice={invoice} />
      {takesCards && direct}
      {byOperator && <UndoSlab invoice={invoice} />}
    </>
  );
  return (
    <>
      {/* A change of state is told at the top, so the key scrolls back there. */}
      <Slabs key={invoice.status} aside={aside} onRefresh={onRefresh}>
        <PaymentState invoice={invoice} byOperator={byOperator} />
        <InvoiceLines invoice={invoice} />
      </Slabs>
      <InvoiceBar invoice={invoice} byOperator={byOperator} takesCards={takesCards} />
    </>
  );
}

export function InvoiceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInvoice(id);
  const today = useToday();
  useSeen('invoice', id);
  const invoice = query.currentData;

  return (
    <Screen
      back="/invoices"
      title={invoice?.number ?? 'Invoice'}
      action={invoice && <Tag {...standingWords(invoice, today)} />}
      header={invoice && <InvoiceAmount invoice={invoice} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <Loaded query={query} what="this invoice" skeleton={<RowsSkeleton slabs={[2, 1, 1]} />}>
        {(found) => <InvoiceDetails key={id} invoice={found} onRefresh={query.refetch} />}
      </Loaded>
    </Screen>
  );
}
