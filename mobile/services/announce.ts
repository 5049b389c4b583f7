import { toast } from './toast';

/** Says so when a change has gone through. A refusal has its toast from the store. */
export async function announce<Result extends { error?: unknown }>(
  change: PromiseLike<Result>,
  message: string,
): Promise<Result> {
  const result = await change;
  if (!result.error) toast.success(message);
  return result;
}
