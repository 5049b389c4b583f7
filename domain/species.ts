import { CATALOGUE } from './species-catalogue';
import { plainWords } from './words';

export const CATEGORIES = ['finfish', 'shellfish', 'crustacean', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, string> = {
  finfish: 'Finfish',
  shellfish: 'Shellfish',
  crustacean: 'Crustacean',
  other: 'Other',
};

export type SpeciesName = (typeof CATALOGUE)[number][0];

export interface Species {
  name: SpeciesName;
  scientificName: string;
  category: Category;
  alsoCalled: readonly string[];
}

export const SPECIES: readonly Species[] = CATALOGUE.map(
  ([name, scientificName, category, ...alsoCalled]) => ({
    name,
    scientificName,
    category,
    alsoCalled,
  }),
);

/** The same for every way of typing one species' name. */
export function speciesKey(name: string): string {
  return plainWords(name).join('');
}

const BY_KEY = new Map(SPECIES.map((species) => [speciesKey(species.name), species]));

/** Other names are left out: "rock cod" and "uni" each stand for several species. */
export function findSpecies(name: string): Species | undefined {
  return BY_KEY.get(speciesKey(name));
}
