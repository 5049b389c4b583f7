import { formatDay } from '@tidecall/domain/time-words';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Countdown } from '@/components/countdown';
import { Row } from '@/components/layout';
import { Slab } from '@/components/slab';
import { Heading } from '@/components/text';
import { SPACE } from '@/constants/theme';
import type { Delivery, ReviewedLine } from '../../review-cart';
import { CartRow } from './cart-row';

interface Props {
  delivery: Delivery;
  refusalOf: (line: ReviewedLine) => string | undefined;
}

export function DeliverySlab({ delivery: { day, lines }, refusalOf }: Props): ReactNode {
  const [nextCutoff] = lines
    .filter(({ fault }) => fault?.kind !== 'closed' && fault?.kind !== 'withdrawn')
    .map(({ listing }) => listing.cutoffAt)
    .sort();
  return (
    <Slab style={styles.slab}>
      <Row spread>
        <Heading>{`Delivery ${formatDay(day)}`}</Heading>
        {nextCutoff !== undefined && <Countdown cutoffAt={nextCutoff} />}
      </Row>
      {lines.map((line) => (
        <CartRow key={line.listing.id} reviewed={line} refusal={refusalOf(line)} />
      ))}
    </Slab>
  );
}

const styles = StyleSheet.create({ slab: { gap: SPACE.l } });
