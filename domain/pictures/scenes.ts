import type { Picture } from './picture';
export type SceneName = 'boat' | 'net' | 'basket' | 'fog' | 'buoy' | 'crate' | 'bell' | 'receipt' | 'van' | 'lighthouse';
export interface ScenePalette { disc: string; ink: string; water: string; paper: string; accent: string }
export function scenePicture(_name: SceneName, palette: ScenePalette): Picture {
  return { width: 160, height: 160, shapes: [{ d: 'M4 80A76 76 0 1 1 156 80A76 76 0 1 1 4 80Z', fill: palette.disc }] };
}
