import type { OrderLine } from '@tidecall/domain/schemas/orders';
import type { ReactNode } from 'react';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { RowLink } from '@/components/row-link';
import { Text } from '@/components/text';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';

interface Props {
  line: Pick<OrderLine, 'species' | 'lotId'>;
  restaurantId: string;
}

/** The way from a line of an order or an invoice to its card, or the place kept for it. */
export function CardLink({ line: { species, lotId }, restaurantId }: Props): ReactNode {
  const styles = useStyles();
  if (!lotId) {
    return (
      <Row style={[styles.row, styles.pending]}>
        <Icon name="qr-code-outline" size={18} colour="muted" />
        <Column fill>
          <Text colour="muted">Catch details pending.</Text>
        </Column>
      </Row>
    );
  }
  return (
    <RowLink
      aria-label={`Traceability card for ${species}`}
      to={{ pathname: '/card/[id]', params: { id: lotId, restaurantId } }}
    >
      <Row style={[styles.row, styles.ready]}>
        <Icon name="qr-code-outline" size={18} colour="brand" />
        <Column fill>
          <Text variant="strong" colour="brand">
            Traceability card
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} colour="brand" />
      </Row>
    </RowLink>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { minHeight: TARGET, paddingHorizontal: SPACE.m, borderRadius: RADIUS.control },
  ready: { backgroundColor: palette.brandTint },
  pending: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.line },
}));
