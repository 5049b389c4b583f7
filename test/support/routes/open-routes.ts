import { openCardMarket } from '../processor';
import { callOf, sendCall, type Call } from './call';
import { fieldsOf } from './fields';
import { CALLERS, makeRecords, type Caller } from './records';
import { registeredRoutes } from './registered';
import { takeSnapshot } from './snapshot';
import { routeTable, type Row } from './table';

export type Route = Awaited<ReturnType<typeof openRoutes>>['routes'][number];

function statusFor({ who }: Row, caller: Caller): number {
  const stated = who.findLast((statuses) => caller in statuses)?.[caller];
  return stated ?? (caller === 'noOne' || caller === 'signedOut' ? 401 : 403);
}

/** A market in which each call of the route table works. `restore` undoes whatever calls have done. */
export async function openRoutes() {
  const market = await openCardMarket({ env: { TRUST_PROXY: 'loopback' } });
  const records = await makeRecords(market);
  const registered = await registeredRoutes();
  const snapshot = await takeSnapshot(market.db);
  const payments = structuredClone(market.processor.payments);

  const routes = Object.entries(routeTable(records)).map(([name, row]) => {
    const call = callOf(name, row);
    return {
      name,
      call,
      fields: fieldsOf(call, registered.get(name)?.schema),
      statusFor: (caller: Caller) => statusFor(row, caller),
      allowed: CALLERS.filter((caller) => statusFor(row, caller) === 200),
    };
  });
  const send = (caller: Caller, call: Call) => sendCall(records.callers[caller], call);

  async function restore(): Promise<void> {
    market.processor.payments = structuredClone(payments);
    await snapshot.restore();
  }

  /** Sends a call, and takes it back if it was a change that succeeded. */
  async function attempt(caller: Caller, call: Call) {
    const answer = await send(caller, call);
    if (answer.statusCode < 400 && call.method !== 'GET') await restore();
    return answer;
  }

  return { market, records, registered, routes, send, attempt, restore, changes: snapshot.changes };
}
