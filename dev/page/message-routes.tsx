import type { FastifyInstance } from 'fastify';
import { renderToStaticMarkup } from 'react-dom/server';
import { onMessage, recentMessages, type Message } from '../messages';
import { MessageRow } from './views/message-row';

// A mail holds what people typed. It may not run scripts or load anything, wherever it is opened.
const MAIL_POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  'sandbox allow-same-origin allow-popups allow-popups-to-escape-sandbox',
].join('; ');

function findMessage(id: string): Message | undefined {
  return recentMessages().find((message) => message.id === id);
}

export async function messageRoutes(routes: FastifyInstance): Promise<void> {
  routes.get('/live', (_, reply) => {
    const stream = reply.hijack().raw.writeHead(200, { 'content-type': 'text/event-stream' });
    function send(message: Message): void {
      const row = renderToStaticMarkup(<MessageRow message={message} />);
      stream.write(`data: ${JSON.stringify({ id: message.id, row })}\n\n`);
    }
    stream.write('retry: 1000\n\n');
    // From the start, for a page that was left open while the server restarted.
    recentMessages().toReversed().forEach(send);
    stream.on('close', onMessage(send));
  });

  routes.get<{ Params: { id: string } }>('/:id', ({ params }, reply) => {
    const html = findMessage(params.id)?.html;
    if (!html) return reply.callNotFound();
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', MAIL_POLICY)
      .send(`${html}<base target="_blank">`);
  });

  routes.get<{ Params: { id: string; index: string } }>('/:id/:index', ({ params }, reply) => {
    const attachment = findMessage(params.id)?.attachments?.[Number(params.index)];
    if (!attachment) return reply.callNotFound();
    return reply.header('content-disposition', 'attachment').send(attachment.content);
  });
}
