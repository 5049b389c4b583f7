import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { FONT_FILES } from '../server/adapters/pdf/font-files';
import { fromRoot } from './paths';

/** Gives the release the 19 MB of fonts that its PDFs use, without their 170 MB of packages. */
export async function copyFonts(folder: string): Promise<void> {
  const fonts = Object.values(FONT_FILES);
  const licences = fonts.map((font) => join(font, '../../LICENSE_FONT'));
  for (const file of new Set([...fonts, ...licences])) {
    await cp(fromRoot('node_modules/@expo-google-fonts', file), join(folder, file));
  }
}
