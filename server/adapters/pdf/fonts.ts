import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { FONT_FILES } from './font-files';

export type Weight = 'medium' | 'italic' | 'semibold' | 'bold';
type Face = keyof typeof FONT_FILES;

/** A stretch of text that one font can draw. */
export interface Run {
  font: Font;
  text: string;
}

// Not a setting: the build writes the folder of its own copies in here.
const FOLDER = process.env.BUNDLED_FONTS ?? '../../../node_modules/@expo-google-fonts/';

const OTHER_SCRIPTS: Face[] = [
  'gurmukhi',
  'devanagari',
  'thai',
  'arabic',
  'hebrew',
  'chinese',
  'korean',
];

const LETTER_WITH_MARKS = /\P{M}\p{M}*/gu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const EMOJI = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}/u;

const opened = new Map<Face, Font>();

/** Each is read once, when a text first needs it. The Chinese and Korean ones are 16 MB together. */
function open(face: Face): Font {
  const font =
    opened.get(face) ?? create(readFileSync(new URL(FOLDER + FONT_FILES[face], import.meta.url)));
  if (!('layout' in font)) throw new Error(`${FONT_FILES[face]} is not a single font.`);
  opened.set(face, font);
  return font;
}

function faceFor(letter: string, weight: Weight): Face | undefined {
  const heavy = weight === 'semibold' || weight === 'bold';
  const faces: Face[] = [weight, heavy ? 'notoSemibold' : 'noto', ...OTHER_SCRIPTS];
  const points = [...letter].map((character) => character.codePointAt(0) ?? 0);
  const face = faces.find((each) => points.every((at) => open(each).hasGlyphForCodePoint(at)));
  // A letter that no font has shows as a box, so that its loss is seen. An emoji is only ornament.
  return face ?? (EMOJI.test(letter) ? undefined : weight);
}

/** Each with its accents, which must never be parted from it. */
export function lettersOf(text: string): string[] {
  return text.normalize().replace(INVISIBLE, '').match(LETTER_WITH_MARKS) ?? [];
}

/** Gives each letter to the first font that has all of it. */
export function runsOf(text: string, weight: Weight = 'medium'): Run[] {
  const runs: Run[] = [];
  for (const letter of lettersOf(text)) {
    const face = faceFor(letter, weight);
    if (!face) continue;
    const last = runs.at(-1);
    if (last?.font === open(face)) last.text += letter;
    else runs.push({ font: open(face), text: letter });
  }
  // A space before an emoji that was left out would push the line off centre.
  const end = runs.at(-1);
  if (end) end.text = end.text.trimEnd();
  return runs;
}
