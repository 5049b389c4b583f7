import type { Notice } from '@tidecall/domain/schemas/notices';

type PushMessage = Pick<Notice, 'title'>;

/** A way for news to reach the app sooner than its next poll. */
export interface PushChannel {
  /** Asks for permission if need be. Gives this device's token, or null when it is denied. */
  register(): Promise<string | null>;
  /** Returns the way to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
