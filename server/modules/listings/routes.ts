import { dayOf, weekOf } from '@tidecall/domain/calendar';
import { listingOrdersSchema } from '@tidecall/domain/schemas/desk';
import { dayField } from '@tidecall/domain/schemas/fields';
import {
  listingChangeSchema,
  listingSchema,
  newListingSchema,
  postponementSchema,
  weekSchema,
} from '@tidecall/domain/schemas/listings';
import { z } from 'zod';
import type { Context } from '../../context';
import { addOnce } from '../../database/add-once';
import { done, doneSchema, idParams, listOf, repeatHeaders, type Api } from '../../http/api';
import { sendPrepared } from '../../http/prepared-json';
import { addListing } from './add-listing';
import { changeListing } from './change-listing';
import { closeListing } from './close-listing';
import { deleteDraft } from './delete-draft';
import { listOpenListings } from './list-open-listings';
import { postponeListing } from './postpone-listing';
import { readListing } from './read-listing';
import { readListingOrders } from './read-listing-orders';
import { createWeekCache } from './week-cache';
import { withdrawListing } from './withdraw-listing';

export function listingRoutes(api: Api, context: Context): void {
  const response = { 200: listingSchema };
  const cachedWeek = createWeekCache(context);

  api.get('/listings', {
    config: { access: ['buyer', 'operator'] },
    schema: {
      summary: "List a week's listings. Answers 304 to a matching If-None-Match",
      querystring: z.object({
        week: dayField.optional().describe('Any of its days. By default, today.'),
      }),
      response: { 200: weekSchema },
    },
    async handler({ user, query }, reply) {
      const weekStart = weekOf(query.week ?? dayOf(context.clock.now()));
      sendPrepared(reply, await cachedWeek(user.role, weekStart));
      return reply;
    },
  });

  api.get('/me/listings', {
    config: { access: ['harvester'] },
    schema: {
      summary: 'List your listings that are still taking orders',
      response: { 200: listOf(listingSchema) },
    },
    handler: async ({ user }) => ({ items: await listOpenListings(context, user) }),
  });

  api.post('/listings', {
    config: { access: ['operator'] },
    schema: { summary: 'Add a listing', headers: repeatHeaders, body: newListingSchema, response },
    handler: ({ body, headers }) =>
      addOnce(
        context,
        { kind: 'listing', add: addListing, change: changeListing },
        body,
        headers['idempotency-key'],
      ),
  });

  api.get('/listings/:id', {
    config: { access: ['buyer', 'operator'] },
    schema: { summary: 'Read a listing', params: idParams, response },
    handler: ({ user, params }) => readListing(context, user, params.id),
  });

  api.patch('/listings/:id', {
    config: { access: ['operator'] },
    schema: { summary: 'Change a listing', params: idParams, body: listingChangeSchema, response },
    handler: ({ params, body }) => changeListing(context, params.id, body),
  });

  api.delete('/listings/:id', {
    config: { access: ['operator'] },
    schema: { summary: 'Delete a draft', params: idParams, response: { 200: doneSchema } },
    handler: ({ params }) => deleteDraft(context, params.id).then(done),
  });

  api.get('/listings/:id/orders', {
    config: { access: ['operator'] },
    schema: {
      summary: 'Read who has ordered what from a listing, with its request and its harvester',
      params: idParams,
      response: { 200: listingOrdersSchema },
    },
    handler: ({ params }) => readListingOrders(context, params.id),
  });

  api.post('/listings/:id/postpone', {
    config: { access: ['operator'] },
    schema: {
      summary:
        'Move a harvest and its orders to a later day or back again, and tell those affected',
      params: idParams,
      body: postponementSchema,
      response,
    },
    handler: ({ params, body }) => postponeListing(context, params.id, body),
  });

  api.post('/listings/:id/withdraw', {
    config: { access: ['operator'] },
    schema: { summary: 'Withdraw a listing and tell those affected', params: idParams, response },
    handler: ({ params }) => withdrawListing(context, params.id),
  });

  api.post('/listings/:id/close', {
    config: { access: ['operator'] },
    schema: { summary: 'Close a listing now and aggregate it', params: idParams, response },
    handler: ({ params }) => closeListing(context, params.id),
  });
}
