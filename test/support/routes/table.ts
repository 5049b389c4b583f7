import { START } from '../parts';
import { cartOf, CATCH, HARVESTER, LISTING, RESTAURANT } from '../samples';
import type { Caller, Records } from './records';

/** The status that each caller gets, where 200 stands for any success. */
type Statuses = Partial<Record<Caller, number>>;

export interface Row {
  /** Later ones overrule earlier ones. Anyone left out gets a 403, or a 401 without a session. */
  who: Statuses[];
  headers?: Record<string, string>;
  /** For a call whose very bytes matter. */
  body?: string;
  /** Good input: the path's parameters by name, and the rest as the body or a GET's query. */
  [field: string]: unknown;
}

const OPERATOR = { operator: 200 };
const BUYERS = { buyer: 200, otherBuyer: 200, newcomer: 200 };
const ITS_BUYER = { buyer: 200, otherBuyer: 404, newcomer: 404 };
const HARVESTERS = { harvester: 200, otherHarvester: 200 };
const ITS_HARVESTER = { harvester: 200, otherHarvester: 404 };
const SIGNED_IN = { ...BUYERS, ...HARVESTERS, ...OPERATOR };
const ANYONE = { ...SIGNED_IN, noOne: 200, signedOut: 200 };

/** Every route, with who may call it and a call that works. */
export function routeTable(records: Records): Record<string, Row> {
  const { callers, applicant, visitor, listing, draft, order, request, caught } = records;
  const { open, paid, mischarged, paying } = records.invoices;
  const { harvesterId, weekStart: week } = listing;
  const { restaurantId, deliveryDate: day } = caught;
  const lotId = caught.lines[0]?.lotId;
  const lines = caught.lines.map(({ id }) => ({ lineId: id, deliveredQty: 4 }));
  const lot = { ...CATCH, listingId: request.listingId, actualQty: 2, harvestedAt: START };
  const checkout = { ...cartOf([listing, 1]), headers: { 'idempotency-key': 'first-tap' } };
  const grant = { role: 'harvester', harvester: HARVESTER };
  const reason = 'Wrong tote';

  return {
    'GET /health': { who: [ANYONE] },
    'GET /market': { who: [ANYONE] },
    'GET /desk': { who: [OPERATOR] },

    'GET /auth/options': { who: [ANYONE] },
    'POST /auth/code': { who: [ANYONE], contact: 'passer-by@example.com' },
    'POST /auth/sign-in': { who: [ANYONE], ...visitor },
    'POST /auth/sign-out': { who: [SIGNED_IN] },
    'POST /auth/role-request': { who: [SIGNED_IN], role: 'operator', displayName: 'Ana' },
    'GET /me': { who: [SIGNED_IN] },
    'PATCH /me': { who: [SIGNED_IN], displayName: 'Ana', pushToken: 'phone' },
    'DELETE /me': { who: [SIGNED_IN, { buyer: 409, otherBuyer: 409, operator: 409 }] },

    'GET /people': { who: [OPERATOR] },
    'POST /people/:id/grant': { who: [OPERATOR], id: applicant.id, ...grant },
    'POST /people/:id/decline': { who: [OPERATOR], id: applicant.id },
    'DELETE /people/:id/role': { who: [OPERATOR], id: callers.harvester.user.id },

    'GET /restaurants': { who: [OPERATOR] },
    'POST /restaurants': { who: [BUYERS, { buyer: 409, otherBuyer: 409 }], ...RESTAURANT },
    'GET /restaurants/:id': { who: [ITS_BUYER, OPERATOR], id: restaurantId },
    'PATCH /restaurants/:id': { who: [ITS_BUYER], id: restaurantId, ...RESTAURANT },
    'POST /restaurants/:id/pause': { who: [OPERATOR], id: restaurantId },
    'POST /restaurants/:id/resume': { who: [OPERATOR], id: restaurantId },

    'GET /harvesters': { who: [OPERATOR] },
    'POST /harvesters': { who: [OPERATOR], ...HARVESTER, email: 'mate@example.com' },
    'GET /harvesters/:id': { who: [OPERATOR], id: harvesterId },
    'PATCH /harvesters/:id': { who: [OPERATOR], id: harvesterId, ...HARVESTER, vetted: false },
    'GET /harvesters/:id/unvetting': { who: [OPERATOR], id: harvesterId },

    'GET /listings': { who: [BUYERS, OPERATOR], week },
    'GET /me/listings': { who: [HARVESTERS] },
    'POST /listings': { who: [OPERATOR], ...LISTING, harvesterId, cutoffAt: listing.cutoffAt },
    'GET /listings/:id': { who: [BUYERS, OPERATOR], id: listing.id },
    'PATCH /listings/:id': { who: [OPERATOR], id: draft.id, ...LISTING, harvesterId },
    'DELETE /listings/:id': { who: [OPERATOR], id: draft.id },
    'GET /listings/:id/orders': { who: [OPERATOR], id: listing.id },
    'POST /listings/:id/postpone': { who: [OPERATOR], id: listing.id, harvestDay: '2027-01-12' },
    'POST /listings/:id/withdraw': { who: [OPERATOR], id: listing.id },
    'POST /listings/:id/close': { who: [OPERATOR], id: listing.id },
    'POST /weeks/:week/copy-last': { who: [OPERATOR], week: '2027-01-11' },
    'POST /weeks/:week/publish': { who: [OPERATOR], week },

    'POST /orders': { who: [BUYERS, { newcomer: 409 }], ...checkout },
    'GET /orders': { who: [BUYERS, OPERATOR], restaurantId, view: 'upcoming' },
    'GET /orders/:id': { who: [ITS_BUYER, OPERATOR], id: order.id },
    'POST /orders/:id/cancel': { who: [ITS_BUYER, OPERATOR], id: order.id },

    'GET /aggregation': { who: [OPERATOR] },
    'GET /aggregation/cutoffs': { who: [OPERATOR] },
    'GET /harvest-requests': { who: [HARVESTERS, OPERATOR], view: 'open' },
    'GET /harvest-requests/:id': { who: [ITS_HARVESTER, OPERATOR], id: request.id },
    'POST /harvest-requests/:id/confirm': {
      who: [ITS_HARVESTER, OPERATOR],
      id: request.id,
      confirmedQty: 2,
    },
    'POST /harvest-requests/:id/resend': { who: [OPERATOR], id: request.id },

    'POST /lots': { who: [ITS_HARVESTER, OPERATOR], ...lot },
    'GET /lots': { who: [HARVESTERS, OPERATOR] },
    'GET /lots/:id': { who: [ITS_BUYER, ITS_HARVESTER, OPERATOR], id: lotId },
    'GET /lots/:id/pdf': { who: [ITS_BUYER, ITS_HARVESTER, OPERATOR], id: lotId },
    'PATCH /lots/:id': { who: [ITS_HARVESTER, OPERATOR], id: lotId, ...CATCH, actualQty: 3 },

    'GET /deliveries': { who: [OPERATOR], day },
    'GET /deliveries/:day/:restaurantId': { who: [OPERATOR], day, restaurantId },
    'POST /deliveries': { who: [OPERATOR], orderId: caught.id, lines },
    'POST /orders/:id/undo-delivery': { who: [OPERATOR], id: caught.id },

    'GET /invoices': { who: [BUYERS, OPERATOR], restaurantId, state: 'unpaid' },
    'GET /invoices/balance': { who: [BUYERS, OPERATOR], restaurantId },
    'GET /invoices/:id': { who: [ITS_BUYER, OPERATOR], id: paying.id },
    'GET /invoices/:id/pdf': { who: [ITS_BUYER, OPERATOR], id: open.id },
    'POST /invoices/:id/void': { who: [OPERATOR], id: open.id, reason },
    'POST /invoices/:id/pay': { who: [ITS_BUYER], id: open.id },
    'POST /invoices/:id/cancel-payment': { who: [ITS_BUYER, OPERATOR], id: paying.id },
    'POST /invoices/:id/record-payment': { who: [OPERATOR], id: open.id, method: 'cheque' },
    'POST /invoices/:id/reverse-payment': { who: [OPERATOR], id: paid.id, reason },
    'POST /invoices/:id/settle': { who: [OPERATOR], id: mischarged.id, outcome: 'paid', reason },
    'GET /payments/:id/return': { who: [ANYONE], id: records.paymentId },
    'POST /payments/webhook': { who: [ANYONE], ...records.webhook },

    'GET /notifications': { who: [SIGNED_IN] },
    'GET /notifications/unread': { who: [SIGNED_IN] },
    'POST /notifications/read': { who: [SIGNED_IN], record: { type: 'order', id: order.id } },
    'GET /stuck-letters': { who: [OPERATOR] },
    'POST /stuck-letters/retry': { who: [OPERATOR] },
    'POST /stuck-letters/:id/retry': { who: [OPERATOR], id: records.stuckLetter?.id },
    'DELETE /stuck-letters/:id': { who: [OPERATOR], id: records.stuckLetter?.id },
  };
}
