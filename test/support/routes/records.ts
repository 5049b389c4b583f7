import type { Invoice } from '@tidecall/domain/schemas/invoices';
import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import { caughtOrder, openInvoice } from '../deliveries';
import { itemsOf } from '../market';
import { TEST_CARDS, type CardMarket } from '../processor';

export type Records = Awaited<ReturnType<typeof makeRecords>>;

/** `signedOut` holds an operator's dead token. `newcomer` has signed in, and has no restaurant. */
export const CALLERS = [
  'noOne',
  'signedOut',
  'newcomer',
  'buyer',
  'otherBuyer',
  'harvester',
  'otherHarvester',
  'operator',
] as const;
export type Caller = (typeof CALLERS)[number];

/** Each has made-up details that are theirs alone, so that one can be spotted in any answer. */
async function gatherCallers({ anyone, operator, signIn, addBuyer, addHarvester }: CardMarket) {
  async function chefOf(word: string, details: Pick<Restaurant, 'postalCode' | 'phone'>) {
    const chef = await addBuyer({
      ...details,
      name: `${word} Room`,
      address: `1 ${word} Street`,
      billingEmail: `${word}-accounts@example.com`,
      deliveryNotes: `Ring the ${word} bell`,
    });
    const profile = { displayName: `Chef ${word}`, pushToken: `${word}-tablet` };
    await chef.patch('/me', profile);
    return { ...chef, ...profile };
  }
  async function skipperOf(word: string, phone: string) {
    const details = { publicName: `${word} Fishing`, licenceRef: `${word}-0417`, phone };
    return { ...(await addHarvester(details)), ...details };
  }

  const signedOut = await signIn(operator.user.contact);
  await signedOut.post('/auth/sign-out');
  return {
    noOne: anyone,
    signedOut,
    newcomer: await signIn('newcomer@example.com'),
    buyer: await chefOf('Alder', { postalCode: 'V6B 2B2', phone: '+16045550101' }),
    otherBuyer: await chefOf('Birch', { postalCode: 'V6B 3C3', phone: '+16045550102' }),
    harvester: await skipperOf('Tern', '+16045550103'),
    otherHarvester: await skipperOf('Murre', '+16045550104'),
    operator,
  };
}

async function makeStuckLetter({ mail, sweep, operator }: CardMarket) {
  mail.refuses = () => true;
  await sweep();
  mail.refuses = () => false;
  return (await itemsOf<{ id: string }>(operator, '/stuck-letters'))[0];
}

/** A record in each state that a call needs. They belong to `buyer` and `harvester`. */
export async function makeRecords(market: CardMarket) {
  const callers = await gatherCallers(market);
  const { buyer, otherBuyer, harvester, otherHarvester, operator } = callers;
  const stuckLetter = await makeStuckLetter(market);
  const harvesterId = harvester.id;
  const wanted = [{ qty: 4, harvesterId }];

  const listing = await market.publish({ harvesterId });
  const closed = await market.publish({ harvesterId });
  const draft = await market.publish({ harvesterId, status: 'draft', species: 'Wolf eel' });
  const order = await market.order(buyer, [listing, 2]);
  await market.order(buyer, [closed, 2]);
  await market.order(otherBuyer, [listing, 1], [closed, 1]);
  await operator.post(`/listings/${closed.id}/close`);
  await openInvoice(market, [{ qty: 1, harvesterId: otherHarvester.id }], otherBuyer);

  const bill = () => openInvoice(market, wanted, buyer);
  const pay = ({ id }: Invoice) => buyer.post(`/invoices/${id}/pay`);
  const [open, paid, mischarged, paying] = [await bill(), await bill(), await bill(), await bill()];
  await operator.post(`/invoices/${paid.id}/record-payment`, { method: 'cheque' });
  await pay(mischarged);
  market.lastPayment().amount = 1;
  await market.enterCard(TEST_CARDS.accepted);
  await buyer.get(`/invoices/${mischarged.id}`);
  await pay(paying);

  const applicant = await market.signIn('applicant@example.com');
  await applicant.post('/auth/role-request', { role: 'harvester', displayName: 'Mara' });
  const contact = 'visitor@example.com';

  return {
    callers,
    applicant: applicant.user,
    visitor: { contact, code: await market.askForCode(contact) },
    stuckLetter,
    listing,
    draft,
    order,
    request: await market.requestOf(closed),
    caught: await caughtOrder(market, wanted, buyer),
    invoices: { open, paid, mischarged, paying },
    paymentId: market.lastPayment().payment_id,
    webhook: market.processor.webhookOf(market.lastPayment()),
  };
}
