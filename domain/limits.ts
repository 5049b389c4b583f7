export const LIMITS = {
  bodyBytes: 256 * 1024,
  checkoutLines: 100,
  nameLength: 120,
  reasonLength: 500,
  noteLength: 2000,
  quantity: 100_000,
  priceCents: 1_000_000,
  listingsPerWeek: 2000,
} as const;
