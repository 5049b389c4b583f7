import { type Category, findSpecies, type SpeciesName } from '../species';
import { crustaceanMark, finfishMark, otherMark, shellfishMark } from './drawings/category-marks';
import { littleneckClam, manilaClam, savouryClam } from './drawings/clam';
import { pacificCod } from './drawings/cod';
import { dungenessCrab, redRockCrab } from './drawings/crab';
import { doverSole, pacificHalibut, petraleSole } from './drawings/flatfish';
import { geoduck } from './drawings/geoduck';
import { pacificHerring } from './drawings/herring';
import { sugarKelp } from './drawings/kelp';
import { lingcod } from './drawings/lingcod';
import { blueMussel, mediterraneanMussel } from './drawings/mussel';
import { giantPacificOctopus } from './drawings/octopus';
import { kumamotoOyster, pacificOyster } from './drawings/oyster';
import { humpbackShrimp, sidestripeShrimp, spotPrawn } from './drawings/prawn';
import { razorClam } from './drawings/razor-clam';
import { canaryRockfish, quillbackRockfish, yellowtailRockfish } from './drawings/rockfish';
import { sablefish } from './drawings/sablefish';
import {
  chinookSalmon,
  chumSalmon,
  cohoSalmon,
  pinkSalmon,
  sockeyeSalmon,
  steelhead,
} from './drawings/salmon';
import { pinkScallop, spinyScallop } from './drawings/scallop';
import { giantRedSeaCucumber } from './drawings/sea-cucumber';
import { albacoreTuna } from './drawings/tuna';
import { greenSeaUrchin, redSeaUrchin } from './drawings/urchin';
import type { Picture, Shape } from './picture';

type Drawing = () => Shape[];

const DRAWINGS: Record<SpeciesName, Drawing> = {
  'Chinook salmon': chinookSalmon,
  'Coho salmon': cohoSalmon,
  'Sockeye salmon': sockeyeSalmon,
  'Pink salmon': pinkSalmon,
  'Chum salmon': chumSalmon,
  Steelhead: steelhead,
  Sablefish: sablefish,
  'Pacific halibut': pacificHalibut,
  Lingcod: lingcod,
  'Pacific cod': pacificCod,
  'Albacore tuna': albacoreTuna,
  'Yellowtail rockfish': yellowtailRockfish,
  'Canary rockfish': canaryRockfish,
  'Quillback rockfish': quillbackRockfish,
  'Petrale sole': petraleSole,
  'Dover sole': doverSole,
  'Pacific herring': pacificHerring,
  'Pacific oyster': pacificOyster,
  'Kumamoto oyster': kumamotoOyster,
  'Manila clam': manilaClam,
  'Littleneck clam': littleneckClam,
  'Savoury clam': savouryClam,
  'Razor clam': razorClam,
  Geoduck: geoduck,
  'Blue mussel': blueMussel,
  'Mediterranean mussel': mediterraneanMussel,
  'Pink scallop': pinkScallop,
  'Spiny scallop': spinyScallop,
  'Dungeness crab': dungenessCrab,
  'Red rock crab': redRockCrab,
  'Spot prawn': spotPrawn,
  'Sidestripe shrimp': sidestripeShrimp,
  'Humpback shrimp': humpbackShrimp,
  'Red sea urchin': redSeaUrchin,
  'Green sea urchin': greenSeaUrchin,
  'Giant red sea cucumber': giantRedSeaCucumber,
  'Giant Pacific octopus': giantPacificOctopus,
  'Sugar kelp': sugarKelp,
};

const CATEGORY_MARKS: Record<Category, Drawing> = {
  finfish: finfishMark,
  shellfish: shellfishMark,
  crustacean: crustaceanMark,
  other: otherMark,
};

const drawn = new Map<Drawing, Picture>();

/** Drawn on first use and then shared. An unknown species gets its category's neutral mark. */
export function speciesPicture(species: string, category: Category): Picture {
  const name = findSpecies(species)?.name;
  const drawing = name ? DRAWINGS[name] : CATEGORY_MARKS[category];
  const picture = drawn.get(drawing) ?? { width: 160, height: 100, shapes: drawing() };
  drawn.set(drawing, picture);
  return picture;
}
