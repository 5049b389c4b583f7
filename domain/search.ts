import { findSpecies } from './species';
import { plainWords } from './words';

/** Words that a search can start at, each after a space. */
export function searchText(text: string): string {
  return ` ${plainWords(text).join(' ')}`;
}

/**
 * A species answers to each of its names, spaced or not ("black cod", "blackcod"), and to the last
 * part of a compound ("cod" for lingcod, "fish" for sablefish).
 */
export function speciesSearchText(species: string): string {
  return [species, ...(findSpecies(species)?.alsoCalled ?? [])]
    .map((name) => {
      const words = plainWords(name);
      const endings = words.flatMap((word) => /.(cod|fish)$/.exec(word)?.[1] ?? []);
      return ` ${[...words, words.join(''), ...endings].join(' ')}`;
    })
    .join('');
}

function singulars(word: string): string[] {
  const stems = [word.replace(/s$/, ''), word.replace(/es$/, ''), word.replace(/ies$/, 'y')];
  return [...new Set([word, ...stems.filter((stem) => stem.length >= 3)])];
}

/** Tests search texts: each word typed, or its singular, must start one of their words. */
export function matcherFor(typed: string): (text: string) => boolean {
  const wanted = plainWords(typed).map((word) => singulars(word).map((form) => ` ${form}`));
  return (text) => wanted.every((forms) => forms.some((form) => text.includes(form)));
}
