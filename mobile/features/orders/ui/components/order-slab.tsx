import { formatMoney, totalsOf } from '@tidecall/domain/money';
import { formatQty } from '@tidecall/domain/quantity';
import type { Order, OrderLine } from '@tidecall/domain/schemas/orders';
import { formatNearDay } from '@tidecall/domain/time-words';
import { countOf } from '@tidecall/domain/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { TouchSlab } from '@/components/slab';
import { SpeciesTile } from '@/components/species-tile';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { NewsHeading } from '@/features/notices/ui/components/news-heading';
import { useToday } from '@/hooks/use-clock';
import { expectedAmount, expectedQty, isCharged, statusWords } from '../../order-words';

const LINES_SHOWN = 3;

function BriefLine({ line }: { line: OrderLine }): ReactNode {
  const qty = expectedQty(line);
  return (
    <Row gap="m">
      <SpeciesTile small of={line} />
      <Column fill>
        <Text variant="strong">{line.species}</Text>
      </Column>
      <Text
        variant={line.shortfall ? 'strong' : 'body'}
        colour={line.shortfall ? 'warning' : 'text'}
      >
        {line.shortfall
          ? `${qty} of ${formatQty(line.requestedQty, line.unit)}`
          : formatQty(qty, line.unit)}
      </Text>
    </Row>
  );
}

export function OrderSlab({ order, gstPercent }: { order: Order; gstPercent?: number }): ReactNode {
  const today = useToday();
  const { id, lines } = order;
  const charged = isCharged(order);
  return (
    <TouchSlab testID="order-slab" onPress={() => router.navigate(`/order/${id}`)}>
      <Row spread>
        <NewsHeading id={id} title={formatNearDay(order.deliveryDate, today)} />
        <Tag {...statusWords(order)} />
      </Row>
      <Column gap="s" style={styles.lines}>
        {lines.slice(0, LINES_SHOWN).map((line, place) => (
          <BriefLine key={place} line={line} />
        ))}
        {lines.length > LINES_SHOWN && (
          <Text colour="muted">{`and ${countOf(lines.length - LINES_SHOWN, 'more item')}`}</Text>
        )}
      </Column>
      <Row spread>
        <Text colour="muted">{`Order ${order.number}`}</Text>
        <Row gap="xs">
          {!charged && <Text colour="muted">No charge</Text>}
          {charged && gstPercent !== undefined && (
            <Text variant="price" colour="brand">
              {formatMoney(
                totalsOf(lines.map(expectedAmount), order.gstPercent ?? gstPercent).total,
              )}
            </Text>
          )}
          <Icon name="chevron-forward" size={18} colour="muted" />
        </Row>
      </Row>
    </TouchSlab>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1 },
});
