import type { Aggregation } from '@tidecall/domain/schemas/aggregation';
import type { ReactNode } from 'react';
import { Figure } from '@/components/figure';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useWidthOf } from '@/hooks/use-width';

export function RequestCounts({ counts }: Pick<Aggregation, 'counts'>): ReactNode {
  const roomy = useWidthOf('tablet');
  return (
    <Row>
      <Figure label="Sent">
        <Text variant="price">{counts.sent}</Text>
      </Figure>
      {roomy && (
        <Figure label="Waiting">
          <Text variant="price">{counts.waiting}</Text>
        </Figure>
      )}
      <Figure label="Answered">
        <Text variant="price">{counts.answered}</Text>
      </Figure>
      <Figure label="Failed">
        <Text variant="price" colour={counts.failed > 0 ? 'bad' : 'text'}>
          {counts.failed}
        </Text>
      </Figure>
    </Row>
  );
}
