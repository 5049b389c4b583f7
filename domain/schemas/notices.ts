import * as z from 'zod';
import { idField } from './fields';

/** The record that a notice is about. A person's is their role request. */
export const noticeRecordSchema = z.object({
  type: z.enum(['order', 'request', 'invoice', 'restaurant', 'person']),
  id: idField,
});
export type NoticeRecord = z.output<typeof noticeRecordSchema>;

export const noticeSchema = z.object({
  id: z.string(),
  title: z.string(),
  message: z.string(),
  record: noticeRecordSchema.nullable(),
  /** The record's address in the app. */
  path: z.string(),
  orderId: z.string().nullable(),
  invoiceId: z.string().nullable(),
  readAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
});
export type Notice = z.output<typeof noticeSchema>;

/** A badge reads "99+" from here on, so the summary looks no further. */
export const UNREAD_CAP = 100;

export const unreadSchema = z.object({
  count: z.int(),
  /** The newest notice, read or not. When it changes, something has happened. */
  latestId: z.string().nullable(),
  /** Each record that has unread news, once. */
  records: z.array(noticeRecordSchema),
});
export type Unread = z.output<typeof unreadSchema>;

export const readMarkSchema = z.union(
  [
    z.object({ id: idField }),
    z.object({ record: noticeRecordSchema }),
    z.object({ all: z.literal(true) }),
  ],
  'Name a notice by its id, or a record, or all.',
);
export type ReadMark = z.output<typeof readMarkSchema>;
