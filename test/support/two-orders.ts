import type { Order } from '@tidecall/domain/schemas/orders';
import { deliver } from './deliveries';
import { openMarket } from './market';

/** Two restaurants have ordered 6 kg each in the same millisecond, and the request for 12 is out. */
export async function openWithTwoOrders() {
  const market = await openMarket();
  const second = await market.addBuyer({ name: 'Second Kitchen' });
  const listing = await market.publish();
  const orders = [
    await market.order(market.buyer, [listing, 6]),
    await market.order(second, [listing, 6]),
  ] as const;
  const request = await market.cutOff(listing);

  const ordersNow = () => Promise.all(orders.map(market.orderNow));
  const linesNow = async () => (await ordersNow()).flatMap((order) => order.lines);
  const shares = async () => (await linesNow()).map((line) => line.confirmedQty);

  const markDelivered = (order: Order, qty: number) => deliver(market, order, [qty], true);

  return {
    ...market,
    second,
    listing,
    orders,
    request,
    ordersNow,
    linesNow,
    shares,
    markDelivered,
  };
}
