import { formatContact } from '@tidecall/domain/contact';
import { formatMoney, sumTotals } from '@tidecall/domain/money';
import { formatQty } from '@tidecall/domain/quantity';
import type { Stop } from '@tidecall/domain/schemas/deliveries';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { RowLink } from '@/components/row-link';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { RADIUS, SPACE } from '@/constants/theme';
import { expectedQty } from '@/features/orders/order-words';
import { defineStyles } from '@/hooks/use-theme';
import { stopPath } from '../../stop-path';
import { stopWords } from '../../stop-words';

function Detail({ icon, text }: { icon: IconName; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Row>
      <Icon name={icon} size={16} colour="muted" />
      <Column fill>
        <Text colour="muted" numberOfLines={2}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}

function loadWords({ orders }: Stop): string {
  return orders
    .flatMap(({ lines }) => lines.filter(expectedQty))
    .map((line) => `${formatQty(expectedQty(line), line.unit)} ${line.species}`)
    .join(', ');
}

function billWords({ invoices }: Stop): string {
  const numbers = invoices.map(({ number }) => number).join(', ');
  return numbers && `${formatMoney(sumTotals(invoices).total)} · ${numbers}`;
}

/** A stop that is done shrinks to what was billed, so that those still ahead stand out. */
export function StopRow({ stop }: { stop: Stop }): ReactNode {
  const { id, name, address, postalCode, deliveryNotes, phone } = stop.restaurant;
  return (
    <RowLink
      testID="stop-row"
      to={stopPath({ day: stop.day, restaurantId: id })}
      style={useStyles().row}
    >
      <Row>
        <Column fill>
          <Text variant="lead">{name}</Text>
        </Column>
        <Tag {...stopWords(stop)} />
        <Icon name="chevron-forward" size={18} colour="muted" />
      </Row>
      {stop.state === 'done' ? (
        <Detail icon="receipt-outline" text={billWords(stop)} />
      ) : (
        <Column gap="xs">
          <Detail icon="location-outline" text={`${address}, ${postalCode}`} />
          <Detail icon="chatbox-outline" text={deliveryNotes} />
          <Detail icon="call-outline" text={phone && formatContact(phone)} />
          <Detail icon="fish-outline" text={loadWords(stop)} />
        </Column>
      )}
    </RowLink>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    gap: SPACE.s,
    padding: SPACE.m,
    borderRadius: RADIUS.well,
    borderWidth: 1,
    borderColor: palette.line,
  },
}));
