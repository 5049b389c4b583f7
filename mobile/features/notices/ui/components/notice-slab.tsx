import { dayOf } from '@tidecall/domain/calendar';
import type { Notice } from '@tidecall/domain/schemas/notices';
import { formatNearDay, formatTime } from '@tidecall/domain/time-words';
import type { ReactNode } from 'react';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { TouchSlab } from '@/components/slab';
import { Text } from '@/components/text';
import { useToday } from '@/hooks/use-clock';
import { NewsMark } from './news-mark';

export function NoticeSlab({
  notice,
  onOpen,
}: {
  notice: Notice;
  onOpen: (notice: Notice) => void;
}): ReactNode {
  const today = useToday();
  const at = Date.parse(notice.createdAt);
  const unread = notice.readAt === null;
  return (
    <TouchSlab onPress={() => onOpen(notice)}>
      <Row gap="m">
        <Column fill gap="xs">
          <Row>
            {unread && <NewsMark />}
            <Text variant="caption" colour="muted">
              {`${formatNearDay(dayOf(at), today)} · ${formatTime(at)}`}
            </Text>
          </Row>
          <Text variant={unread ? 'lead' : 'large'}>{notice.title}</Text>
          <Text colour="muted">{notice.message}</Text>
        </Column>
        {notice.record && <Icon name="chevron-forward" colour="muted" />}
      </Row>
    </TouchSlab>
  );
}
