import { formatMoney } from '@tidecall/domain/money';
import type { Balance } from '@tidecall/domain/schemas/invoices';
import { countOf } from '@tidecall/domain/words';
import type { ReactNode } from 'react';
import { Figure } from '@/components/figure';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import type { Colour } from '@/constants/theme';
import { useWidthOf } from '@/hooks/use-width';

interface TallyProps {
  label: string;
  tally?: Balance['owed'];
  colour: Colour;
}

function Tally({ label, tally, colour }: TallyProps): ReactNode {
  const roomy = useWidthOf('phone');
  return (
    <Figure label={label}>
      <Text variant={roomy ? 'heading' : 'price'} colour={tally?.count ? colour : 'muted'}>
        {tally ? formatMoney(tally.total) : '—'}
      </Text>
      <Text variant="caption" colour="muted">
        {tally ? countOf(tally.count, 'invoice') : ' '}
      </Text>
    </Figure>
  );
}

export function BalanceFigures({ balance }: { balance?: Balance }): ReactNode {
  return (
    <Row testID="balance">
      <Tally label="Owed in all" tally={balance?.owed} colour="brand" />
      <Tally label="Overdue" tally={balance?.overdue} colour="bad" />
    </Row>
  );
}
