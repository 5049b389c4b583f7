import { fill } from './paint';
import { circle } from './paths';
import type { Picture, Shape } from './picture';
import { basket, bell, crate, receipt, van } from './scenery/ashore';
import { boat, buoy, fog, lighthouse, net } from './scenery/at-sea';
import type { ScenePalette } from './scenery/palette';

export type { ScenePalette };

export type SceneName =
  'boat' | 'net' | 'basket' | 'fog' | 'buoy' | 'crate' | 'bell' | 'receipt' | 'van' | 'lighthouse';

const SCENES: Record<SceneName, (palette: ScenePalette) => Shape[]> = {
  boat,
  net,
  basket,
  fog,
  buoy,
  crate,
  bell,
  receipt,
  van,
  lighthouse,
};

/** The picture for a screen that is empty, waiting or failed. */
export function scenePicture(name: SceneName, palette: ScenePalette): Picture {
  return {
    width: 160,
    height: 160,
    shapes: [fill(circle(80, 80, 76), palette.disc), ...SCENES[name](palette)],
  };
}
