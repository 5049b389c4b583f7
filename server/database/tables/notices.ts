import type { Notice, NoticeRecord } from '@tidecall/domain/schemas/notices';
import type { Instant } from '../columns';

export interface NoticeRow extends Omit<Notice, 'record' | 'path' | 'invoiceId'> {
  userId: string;
  recordType: NoticeRecord['type'] | null;
  recordId: string | null;
}

/** A letter that has not been sent yet. Sending it deletes the row. */
export interface OutboxRow {
  id: string;
  /** An e-mail address or a phone number. */
  recipient: string;
  /** A `Letter`, as JSON. */
  letter: string;
  attempts: number;
  /** When it is next tried. */
  dueAt: Instant;
  /** Until then, one server is sending it. */
  claimedUntil: Instant | null;
  lastError: string | null;
  createdAt: Instant;
}

export interface NoticeTables {
  notices: NoticeRow;
  outbox: OutboxRow;
}
