import type { Category } from '../species';
import type { Picture } from './picture';
const MARK: Picture = { width: 160, height: 100, shapes: [{ d: 'M30 50Q70 10 112 50Q70 90 30 50ZM108 50L132 32L132 68Z', fill: '#203686' }] };
export function speciesPicture(_species: string, _category: Category): Picture {
  return MARK;
}
