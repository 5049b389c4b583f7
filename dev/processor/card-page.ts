// Plain strings, since browser tests load this file, and Playwright compiles JSX to its own objects.
import { formatMoney } from '@tidecall/domain/money';
import escape from 'escape-html';
import { TEST_CARDS, type Payment } from './payment';

function page(content: string, payment: Payment | undefined): string {
  const back =
    payment &&
    `<a class="button quiet" href="${escape(payment.return_url)}">Back to the invoice</a>`;
  return `<!doctype html>
<html lang="en-CA">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Pay by card</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="/public/tokens.css">
    <link rel="stylesheet" href="/public/page.css">
    <link rel="stylesheet" href="/public/card-page.css">
  </head>
  <body>
    <header class="slab"><h1>Pay by card</h1><span class="chip">Test mode</span></header>
    <main class="slab">${content}${back ?? ''}</main>
  </body>
</html>`;
}

function testCard(card: string, verdict: string, tone: string): string {
  const chip = `<span class="chip ${tone}">${verdict}</span>`;
  return `<button class="button test-card" name="card" value="${card}">${card} ${chip}</button>`;
}

/** `refused` is a number that was sent and is no test card. */
export function cardPage(payment: Payment, refused?: string): string {
  const amount = formatMoney(payment.amount);
  const invalid = refused !== undefined;
  const problem = '<p class="problem" role="alert">Use one of the two test cards below.</p>';
  const content = `
    <div class="sum">
      <p class="amount">${amount}</p>
      <p class="muted">${escape(payment.description)}</p>
    </div>
    <form method="post">
      <label class="well">
        <span class="muted small">Card number</span>
        <input name="card" value="${escape(refused ?? '')}" aria-invalid="${invalid}"
          inputmode="numeric" autocomplete="off" required>
      </label>
      ${invalid ? problem : ''}
      <button class="button">Pay ${amount}</button>
    </form>
    <form method="post">
      <p class="muted small">No money moves here. Type a test card, or tap one to pay with it.</p>
      ${testCard(TEST_CARDS.accepted, 'Accepted', 'good')}
      ${testCard(TEST_CARDS.declined, 'Declined', 'bad')}
    </form>`;
  return page(content, payment);
}

export function closedPage(payment: Payment | undefined): string {
  const [title, advice] =
    payment?.status === 'succeeded'
      ? ['This is already paid', 'The receipt is on the invoice.']
      : ['This link has closed', 'To try again, choose Pay by card on the invoice.'];
  return page(`<div class="sum"><h2>${title}</h2><p class="muted">${advice}</p></div>`, payment);
}
