import type { ReactNode } from 'react';
import type { Message } from '../../messages';
import { Scene } from './drawing';
import { MessageRow } from './message-row';

export function MessageList({ messages }: { messages: readonly Message[] }): ReactNode {
  return (
    <section className="slab" aria-labelledby="sent">
      <div className="heading">
        <h2 id="sent">Mail and SMS</h2>
        <span id="connection" className="chip good" role="status">
          Live
        </span>
      </div>
      <p className="muted">What the server has sent since it started, in Vancouver time.</p>
      <ol id="messages">
        {messages.map((message) => (
          <MessageRow key={message.id} message={message} />
        ))}
      </ol>
      <div className="empty">
        <Scene name="bell" size={140} />
        <h3>Nothing sent yet</h3>
        <p className="muted">Sign in or place an order, and its message shows here at once.</p>
      </div>
    </section>
  );
}
