import { formatContact } from '@tidecall/domain/contact';
import { formatTime } from '@tidecall/domain/time-words';
import type { ReactNode } from 'react';
import { signInCodeOf, type Message } from '../../messages';

export function MessageRow({ message }: { message: Message }): ReactNode {
  const { id, channel, to, subject, text, html, attachments = [], receivedAt } = message;
  const code = signInCodeOf(message);
  return (
    <li id={id}>
      <details className="well">
        <summary>
          <span className="chip channel">{channel}</span>
          <span className="gist">
            <strong>{subject ?? text}</strong>
            <span className="muted small">{`To ${formatContact(to)} · ${formatTime(receivedAt)}`}</span>
          </span>
          {code && <span className="code">{code}</span>}
        </summary>
        {html ? (
          <iframe title={subject} src={`/messages/${id}`} loading="lazy" />
        ) : (
          <pre>{text}</pre>
        )}
        {attachments.map(({ filename = 'Attachment' }, index) => (
          <a
            key={index}
            className="button quiet"
            href={`/messages/${id}/${index}`}
            download={filename}
          >
            {filename}
          </a>
        ))}
      </details>
    </li>
  );
}
