import { groupBy } from '@tidecall/domain/group-by';
import { noticePath } from '@tidecall/domain/notice-path';
import type { NoticeRecord } from '@tidecall/domain/schemas/notices';
import { batches } from '../../database/batches';
import { newId, toInstant } from '../../database/columns';
import type { NoticeRow } from '../../database/tables/notices';
import type { Tx } from '../../database/transact';
import { findRecipients, type Audience } from './audience';
import type { Letter } from './letter';
import { toNotice } from './queries';
import { queueLetters, type Envelope } from './queue-letters';

/** Something that happened, in words for those whom it concerns. `message` stands by itself. */
export interface News extends Omit<Letter, 'link'> {
  to: Audience;
  record: NoticeRecord | null;
  /** For news of another record that also belongs to an order. */
  orderId?: string;
  /** One more address for its letter, which may belong to no account. */
  copyTo?: string;
}

const LINK_LABELS: Record<NoticeRecord['type'], string> = {
  order: 'View the order',
  request: 'Open the request',
  invoice: 'View the invoice',
  restaurant: 'View the restaurant',
  person: 'Review the request',
};

function letterOf({ to, record, orderId, copyTo, ...words }: News): Letter {
  const label = record ? LINK_LABELS[record.type] : 'Open Tidecall';
  return { ...words, link: { label, path: noticePath(record) } };
}

function noticeOf(
  { subject, message, record, orderId }: News,
  userId: string,
  now: number,
): NoticeRow {
  return {
    id: newId(),
    userId,
    title: subject,
    message,
    recordType: record?.type ?? null,
    recordId: record?.id ?? null,
    orderId: record?.type === 'order' ? record.id : (orderId ?? null),
    readAt: null,
    createdAt: toInstant(now),
  };
}

/** Stores each piece of news for its audience's inboxes and their mail. */
export async function notify(tx: Tx, allNews: News[]): Promise<void> {
  const notices: NoticeRow[] = [];
  const envelopes: Envelope[] = [];

  for (const group of groupBy(allNews, (news) => JSON.stringify(news.to)).values()) {
    const { users, contacts } = await findRecipients(tx, group[0].to);
    for (const news of group) {
      const addresses = new Set(contacts.concat(news.copyTo ?? []));
      for (const to of addresses) envelopes.push({ to, letter: letterOf(news) });
      for (const { id, pushToken } of users) {
        const notice = noticeOf(news, id, tx.now);
        notices.push(notice);
        tx.afterCommit(() => tx.onNotice?.(toNotice(notice), { id, pushToken }));
      }
    }
  }

  for (const batch of batches(notices)) await tx.db.insertInto('notices').values(batch).execute();
  await queueLetters(tx, envelopes);
}
