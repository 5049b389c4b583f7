import { isOverdue, isOwed } from '@tidecall/domain/invoice-states';
import { formatMoney } from '@tidecall/domain/money';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { formatDay } from '@tidecall/domain/time-words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout';
import { TouchSlab } from '@/components/slab';
import { SpeciesTile } from '@/components/species-tile';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { NewsHeading } from '@/features/notices/ui/components/news-heading';
import { useToday } from '@/hooks/use-clock';
import { dueWords, standingWords } from '../../invoice-words';

/** `named` adds the restaurant, for someone who sees more than one. */
export function InvoiceSlab({ invoice, named }: { invoice: Invoice; named: boolean }): ReactNode {
  const today = useToday();
  const { id, lines } = invoice;
  const species = lines.map((line) => line.species).join(', ');
  return (
    <TouchSlab testID="invoice-slab" onPress={() => router.navigate(`/invoice/${id}`)}>
      <Row spread>
        <NewsHeading id={id} title={invoice.number} />
        <Tag {...standingWords(invoice, today)} />
      </Row>
      <Row gap="m">
        {lines[0] && <SpeciesTile small of={lines[0]} />}
        <Column fill>
          <Text variant="strong" numberOfLines={1}>
            {named ? invoice.buyer.name : species}
          </Text>
          <Text variant="caption" colour="muted" numberOfLines={1}>
            {named ? species : `Delivered ${formatDay(invoice.deliveryDate)}`}
          </Text>
        </Column>
      </Row>
      <Row spread>
        <Text variant="caption" colour={isOverdue(invoice, today) ? 'bad' : 'muted'}>
          {dueWords(invoice, today)}
        </Text>
        <Text
          variant="price"
          colour={isOwed(invoice) ? 'brand' : 'muted'}
          style={invoice.status === 'void' && styles.struck}
        >
          {formatMoney(invoice.total)}
        </Text>
      </Row>
    </TouchSlab>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
