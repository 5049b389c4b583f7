import type { ReactNode } from 'react';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useHasNews } from '../../hooks/use-news';
import { NewsMark } from './news-mark';

/** The title of a record's slab in a list, marked while the record has news. */
export function NewsHeading({ id, title }: { id: string; title: string }): ReactNode {
  const hasNews = useHasNews(id);
  return (
    <Row>
      <Text variant="lead">{title}</Text>
      {hasNews && <NewsMark />}
    </Row>
  );
}
