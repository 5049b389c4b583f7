import { logoPicture } from '@tidecall/domain/pictures/logo';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { DevSettings } from '../../dev-settings';
import type { Message } from '../../messages';
import { Drawing } from './drawing';
import { MessageList } from './message-list';
import { SampleSignIns } from './sample-sign-ins';

interface PageProps {
  appUrl: string;
  dev: DevSettings;
  messages: readonly Message[];
  problem?: string;
}

const LOGO = logoPicture({ ink: 'var(--brand-text)', accent: 'var(--brand-text)' });
const FAVICON = renderToStaticMarkup(
  <Drawing picture={logoPicture({ ink: '#2A6FDB', accent: '#2A6FDB' })} size={32} />,
);

export function Page({ appUrl, dev, messages, problem }: PageProps): ReactNode {
  return (
    <html lang="en-CA">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Tidecall dev page</title>
        <link rel="icon" href={`data:image/svg+xml,${encodeURIComponent(FAVICON)}`} />
        <link rel="stylesheet" href="/public/tokens.css" />
        <link rel="stylesheet" href="/public/page.css" />
        <link rel="stylesheet" href="/public/messages.css" />
        <script type="module" src="/public/live.js" />
      </head>
      <body>
        <header className="slab">
          <Drawing picture={LOGO} size={36} />
          <h1>
            Tidecall <span className="chip">Dev page</span>
          </h1>
          <a className="button quiet" href={appUrl} target="tidecall">
            Open the app
          </a>
        </header>
        <main>
          <SampleSignIns dev={dev} problem={problem} />
          <MessageList messages={messages} />
        </main>
      </body>
    </html>
  );
}
