import { useIsFocused } from '@react-navigation/native';
import type { NoticeRecord } from '@tidecall/domain/schemas/notices';
import { useEffect } from 'react';
import { useOnline } from '@/hooks/use-online';
import { useStored } from '@/store/hooks';
import { selectUnread, useMarkReadMutation } from '../notices-api';

type RecordType = NoticeRecord['type'];

export function useUnreadCount(): number {
  return useStored((state) => selectUnread(state).data?.count ?? 0);
}

function useRecordsWithNews(counts: (record: NoticeRecord) => boolean): number {
  return useStored((state) => selectUnread(state).data?.records.filter(counts).length ?? 0);
}

/** How many records of this type have news, for a tab's badge. */
export function useNewsCount(type: RecordType): number {
  return useRecordsWithNews((record) => record.type === type);
}

export function useNewsAmong(records: readonly { id: string }[]): number {
  return useRecordsWithNews(({ id }) => records.some((record) => record.id === id));
}

export function useHasNews(id: string): boolean {
  return useNewsAmong([{ id }]) > 0;
}

/** Marks a record's news as read whenever its screen is in front of the person. */
export function useSeen(type: RecordType, id: string): void {
  const [markRead] = useMarkReadMutation();
  const hasNews = useHasNews(id);
  const showing = useIsFocused();
  const awake = useStored((state) => state.api.config.focused);
  const seen = useOnline() && hasNews && showing && awake;
  useEffect(() => {
    if (seen) void markRead({ record: { type, id } });
  }, [seen, type, id, markRead]);
}
