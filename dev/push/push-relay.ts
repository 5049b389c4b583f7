import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Parts } from '../../server/context';
import { PUSH_PATH } from './path';

export interface PushRelay extends Required<Pick<Parts, 'onNotice'>> {
  attach: (http: Server) => void;
  /** An HTTP server does not finish closing while a device is connected. */
  hangUp: () => void;
}

/** Stands in for a push service: a notice goes to the one device whose token its recipient saved. */
export function createPushRelay(): PushRelay {
  const sockets = new WebSocketServer({ noServer: true });
  const tokens = new WeakMap<WebSocket, string>();

  return {
    attach(http) {
      http.on('upgrade', (request, socket, head) => {
        const { url = '' } = request;
        if (!url.startsWith(PUSH_PATH)) return void socket.destroy();
        sockets.handleUpgrade(request, socket, head, (device) => {
          tokens.set(device, url.slice(PUSH_PATH.length));
          device.on('error', () => device.terminate());
        });
      });
    },
    onNotice({ title }, { pushToken }) {
      for (const device of sockets.clients) {
        if (tokens.get(device) === pushToken) device.send(JSON.stringify({ title }));
      }
    },
    hangUp: () => sockets.clients.forEach((device) => device.terminate()),
  };
}
