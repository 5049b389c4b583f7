import { expect, test } from 'vitest';
import { menuLine } from './menu-line';

const LOT = { species: 'Sablefish', area: 'Barkley Sound, Area 23', harvesterName: 'Heron & Co.' };

test.each([
  ['Longline', 'longline-caught by Heron & Co.'],
  ['Hook and line', 'hook-and-line-caught by Heron & Co.'],
  ['Tray grown', 'tray-grown by Heron & Co.'],
  ['Hand picked', 'hand-picked by Heron & Co.'],
  ['Beach culture', 'harvested by Heron & Co. (Beach culture).'],
])('a menu line words the method %s for a diner', (method, ending) => {
  expect(menuLine({ ...LOT, method })).toBe(`Sablefish from Barkley Sound, ${ending}`);
});
