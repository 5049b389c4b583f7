import type { Page } from '@tidecall/domain/schemas/pages';
import type { PeopleQuery, Person } from '@tidecall/domain/schemas/people';
import type { Context } from '../../context';
import { newestFirst, readPage } from '../../database/read-page';
import { isAsking, selectPeople } from './queries';

export function listPeople({ db }: Context, query: PeopleQuery): Promise<Page<Person>> {
  let people = selectPeople(db);
  if (query.view === 'requests') people = people.where(isAsking);
  else if (query.view) people = people.where('role', '=', query.view);
  return readPage(people, newestFirst('users'), query);
}
