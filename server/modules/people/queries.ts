import type { Person } from '@tidecall/domain/schemas/people';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Database, Filter, Tables } from '../../database/tables';
import { notFound } from '../../refuse';

export const isAsking: Filter<'users'> = (eb) => eb('users.requestedRole', 'is not', null);

export function selectPeople(db: Database): SelectQueryBuilder<Tables, 'users', Person> {
  return db
    .selectFrom('users')
    .selectAll()
    .select((eb) => [
      eb
        .selectFrom('restaurants')
        .select('name')
        .whereRef('restaurants.id', '=', 'users.restaurantId')
        .as('restaurantName'),
      eb
        .selectFrom('harvesters')
        .select('publicName')
        .whereRef('harvesters.id', '=', 'users.harvesterId')
        .as('harvesterName'),
    ]);
}

export function getPerson({ db }: Context, id: string): Promise<Person> {
  return selectPeople(db)
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('account'));
}
