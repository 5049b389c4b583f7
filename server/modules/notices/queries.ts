import { noticePath } from '@tidecall/domain/notice-path';
import type { Notice } from '@tidecall/domain/schemas/notices';
import type { NoticeRow } from '../../database/tables/notices';

export function recordOf(row: Pick<NoticeRow, 'recordType' | 'recordId'>): Notice['record'] {
  return row.recordType && row.recordId ? { type: row.recordType, id: row.recordId } : null;
}

export function toNotice(row: NoticeRow): Notice {
  const { userId, recordType, recordId, ...notice } = row;
  const record = recordOf(row);
  const invoiceId = recordType === 'invoice' ? recordId : null;
  return { ...notice, record, invoiceId, path: noticePath(record) };
}
