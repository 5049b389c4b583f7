import type { User } from '@tidecall/domain/schemas/accounts';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { Context } from '../../context';
import { notFound } from '../../refuse';
import { actsForHarvester } from '../harvesters/queries';
import { getRequest } from './queries';

export async function readRequest(
  context: Context,
  user: User,
  id: string,
): Promise<HarvestRequest> {
  const request = await getRequest(context, id);
  if (!actsForHarvester(user, request.harvesterId)) throw notFound('request');
  return request;
}
