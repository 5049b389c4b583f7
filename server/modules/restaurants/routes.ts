import {
  newRestaurantSchema,
  restaurantChangeSchema,
  restaurantSchema,
} from '@tidecall/domain/schemas/restaurants';
import type { Context } from '../../context';
import { idParams, type Api } from '../../http/api';
import { addRestaurant } from './add-restaurant';
import { changeRestaurant } from './change-restaurant';
import { readRestaurant } from './read-restaurant';

export function restaurantRoutes(api: Api, context: Context): void {
  const response = { 200: restaurantSchema };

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
}
