/** An order leaves a rolling period without an event, so a cached list can still hold it. */
export function omitOrdersBefore(orders, startDate) {
  return startDate ? orders.filter((order) => order.paidOn >= startDate) : orders;
}

/** Adds the first and last position of each day to `orders`, which are sorted by time. */
export function markDayBoundaries(orders) {
  return orders.map((order, index) => ({
    id: order.id,
    order,
    isFirstOfDay: order.paidOn !== orders[index - 1]?.paidOn,
    isLastOfDay: order.paidOn !== orders[index + 1]?.paidOn,
  }));
}
