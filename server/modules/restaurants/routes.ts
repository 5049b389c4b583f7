import {
  newRestaurantSchema,
  restaurantChangeSchema,
  restaurantSchema,
} from '@tidecall/domain/schemas/restaurants';
import type { Context } from '../../context';
import { idParams, listOf, type Api } from '../../http/api';
import { addRestaurant } from './add-restaurant';
import { changeRestaurant } from './change-restaurant';
import { findRestaurants } from './queries';
import { readRestaurant } from './read-restaurant';
import { setOrderingPaused } from './set-ordering-paused';

export function restaurantRoutes(api: Api, context: Context): void {
  const response = { 200: restaurantSchema };

  api.get('/restaurants', {
    config: { access: ['operator'] },
    schema: { summary: 'List the restaurants', response: { 200: listOf(restaurantSchema) } },
    handler: async () => ({ items: await findRestaurants(context) }),
  });

  api.post('/restaurants', {
    config: { access: ['buyer'] },
    schema: { summary: 'Set up your restaurant', body: newRestaurantSchema, response },
    handler: ({ user, body }) => addRestaurant(context, user, body),
  });

  api.get('/restaurants/:id', {
    config: { access: ['buyer', 'operator'] },
    schema: { summary: 'Read a restaurant', params: idParams, response },
    handler: ({ user, params }) => readRestaurant(context, user, params.id),
  });

  api.patch('/restaurants/:id', {
    config: { access: ['buyer'] },
    schema: {
      summary: 'Change your restaurant',
      params: idParams,
      body: restaurantChangeSchema,
      response,
    },
    handler: ({ user, params, body }) => changeRestaurant(context, user, params.id, body),
  });

  api.post('/restaurants/:id/pause', {
    config: { access: ['operator'] },
    schema: { summary: 'Stop a restaurant from placing orders', params: idParams, response },
    handler: ({ params }) => setOrderingPaused(context, params.id, true),
  });

  api.post('/restaurants/:id/resume', {
    config: { access: ['operator'] },
    schema: { summary: 'Let a restaurant order again', params: idParams, response },
    handler: ({ params }) => setOrderingPaused(context, params.id, false),
  });
}
