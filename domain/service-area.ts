export const AREAS = ['vancouver', 'whistler'] as const;
export type Area = (typeof AREAS)[number];
export const AREA_NAMES: Record<Area, string> = { vancouver: 'Vancouver', whistler: 'Whistler' };

export const DELIVERY_WINDOWS = ['morning', 'midday', 'afternoon'] as const;
export type DeliveryWindow = (typeof DELIVERY_WINDOWS)[number];
export const WINDOW_WORDS: Record<DeliveryWindow, { name: string; phrase: string }> = {
  morning: { name: 'Morning', phrase: 'in the morning' },
  midday: { name: 'Midday', phrase: 'around midday' },
  afternoon: { name: 'Afternoon', phrase: 'in the afternoon' },
};

export const OUTSIDE_AREA = "We don't deliver to this area yet.";

// Postal code prefixes from GeoNames (CC BY 4.0). Vancouver is the city and UBC.
const POSTAL_CODES: Record<Area, RegExp> = {
  vancouver: /^(V5[KLMNPRSTVWXYZ]|V6[ABCEGHJKLMNPRSTZ]|V7[XY])/,
  whistler: /^(V8E|V0N 1B)/,
};

/** "V6B 1A1" from any case or spacing. */
export function readPostalCode(text: string): string | undefined {
  const halves = /^([A-Z]\d[A-Z])(\d[A-Z]\d)$/.exec(text.replace(/[\s-]/g, '').toUpperCase());
  return halves ? `${halves[1]} ${halves[2]}` : undefined;
}

/** Why a restaurant at this postal code cannot be in this area, if it cannot. */
export function areaProblem(postalCode: string, area: Area): string | undefined {
  const actual = AREAS.find((each) => POSTAL_CODES[each].test(postalCode));
  if (!actual) return OUTSIDE_AREA;
  if (actual === area) return undefined;
  return `${postalCode} is in ${AREA_NAMES[actual]}. Choose that area, or check the postal code.`;
}
