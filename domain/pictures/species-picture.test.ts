import { describe, expect, it } from 'vitest';
import { CATEGORIES, SPECIES } from '../species';
import { speciesPicture } from './species-picture';

const MAX_SHAPES = 20;
const POINT = String.raw`-?\d+(\.\d+)? -?\d+(\.\d+)?`;
const PLAIN_PATH = new RegExp(
  `^(?=M)([ML]${POINT}|Q${POINT} ${POINT}|C${POINT} ${POINT} ${POINT}|Z)+$`,
);

const SUBJECTS = [
  ...SPECIES,
  ...CATEGORIES.map((category) => ({ name: `Unlisted ${category}`, category })),
];

describe('speciesPicture', () => {
  it('gives every species and every category a picture of its own', () => {
    const pictures = SUBJECTS.map(({ name, category }) =>
      JSON.stringify(speciesPicture(name, category)),
    );
    expect(new Set(pictures).size).toBe(SUBJECTS.length);
  });

  it("gives an unknown species its category's mark, even when its name is like a known one", () => {
    expect(speciesPicture('Atlantic salmon', 'finfish')).toBe(
      speciesPicture('Eulachon', 'finfish'),
    );
    expect(speciesPicture('King crab', 'crustacean')).toBe(speciesPicture('', 'crustacean'));
  });

  it('returns the same object however a species is typed', () => {
    expect(speciesPicture(' spot PRAWN', 'crustacean')).toBe(
      speciesPicture('Spot prawn', 'crustacean'),
    );
  });

  it.each(SUBJECTS)('draws $name in a few well-formed paths', ({ name, category }) => {
    const { width, height, shapes } = speciesPicture(name, category);
    expect([width, height]).toEqual([160, 100]);
    expect(shapes.length).toBeLessThanOrEqual(MAX_SHAPES);
    for (const shape of shapes) {
      expect(shape.d).toMatch(PLAIN_PATH);
      expect(shape.fill ?? shape.stroke).toBeDefined();
    }
  });
});
