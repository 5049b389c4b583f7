import type { Notice } from '@tidecall/domain/schemas/notices';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TextButton } from '@/components/button';
import { PagedSlabs } from '@/components/paged-slabs';
import { Screen } from '@/components/screen';
import { selectStage } from '@/features/session/session-slice';
import { opensFor } from '@/features/shell/destinations';
import { useOnline } from '@/hooks/use-online';
import { useStored } from '@/store/hooks';
import { useUnreadCount } from '../../hooks/use-news';
import { useMarkReadMutation, useNoticesInfiniteQuery } from '../../notices-api';
import { NoticeSlab } from '../components/notice-slab';

const EMPTY = {
  picture: 'bell',
  title: 'No news yet',
  message: "When something changes that concerns you, you'll find it here.",
} as const;

export function InboxScreen(): ReactNode {
  const query = useNoticesInfiniteQuery();
  const [markRead] = useMarkReadMutation();
  const stage = useStored(selectStage);
  const online = useOnline();
  const unread = useUnreadCount();

  const open = ({ id, path, readAt }: Notice): void => {
    if (online && !readAt) void markRead({ id });
    if (opensFor(path, stage)) router.navigate(path);
  };

  return (
    <Screen
      back
      title="Inbox"
      action={
        online &&
        unread > 0 && <TextButton label="Mark all read" onPress={() => markRead({ all: true })} />
      }
      updatedAt={query.fulfilledTimeStamp}
    >
      <PagedSlabs single query={query} what="your inbox" empty={EMPTY}>
        {(notice) => <NoticeSlab notice={notice} onOpen={open} />}
      </PagedSlabs>
    </Screen>
  );
}
