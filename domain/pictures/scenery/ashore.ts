import { fill, line, outlined, soft } from '../paint';
import { box, circle, mirrored, place } from '../paths';
import type { Shape } from '../picture';
import { PEN, type ScenePalette } from './palette';

const FISH_STAMP = 'M-15 0C-10 -8 1 -8 8 -1.5L15 -6Q13 0 15 6L8 1.5C1 8 -10 8 -15 0Z';

export function basket({ ink, paper, accent, water }: ScenePalette): Shape[] {
  return [
    fill(circle(117, 44, 12), accent),
    line('M54 72C54 26 106 26 106 72', ink, 4),
    outlined('M38 78L122 78L114 116Q113 122 106 122L54 122Q47 122 46 116Z', paper, ink, PEN),
    line(mirrored('M56 91L59 112M72 91L73 112'), water, 4),
    fill(box(30, 69, 100, 13, 6), ink),
    fill(mirrored(circle(54, 75.5, 2.4)), paper),
    line('M52 133L92 133M101 133L108 133', water, 4),
  ];
}

export function crate({ ink, paper, accent, water }: ScenePalette): Shape[] {
  return [
    fill(circle(110, 34, 11), accent),
    outlined('M30 72L56 54L130 54L104 72Z', water, ink, PEN),
    soft('M30 72L56 54L56 72Z', ink, PEN),
    outlined('M30 72L104 72L104 120L30 120ZM104 72L130 54L130 102L104 120Z', paper, ink, PEN),
    line(
      `${mirrored('M41 72L41 120', 67)}M41 84L93 84M41 108L93 108M104 88L130 70M104 104L130 86`,
      ink,
      2.2,
    ),
    fill(mirrored([79, 96, 113].map((y) => circle(35.7, y, 1.4)).join(''), 67), ink),
    soft(place(FISH_STAMP, { at: [67, 96], scale: 1.1 }), water),
    line('M52 132L92 132M101 132L108 132', water, 4),
  ];
}

export function bell({ ink, paper, accent, water }: ScenePalette): Shape[] {
  return [
    line(circle(80, 34, 6), ink, PEN),
    outlined(circle(80, 117, 10), accent, ink, PEN),
    outlined(
      'M44 107C55 97 54 84 55 70C56 30 104 30 105 70C106 84 105 97 116 107Z',
      paper,
      ink,
      PEN,
    ),
    line(`M65 72Q65 57 74 52M61 95L99 95${mirrored('M41 54Q34 66 37 80')}`, water, 4),
    fill(box(38, 104, 84, 10, 5), ink),
  ];
}

export function receipt({ ink, paper, accent, water }: ScenePalette): Shape[] {
  return [
    outlined(
      'M46 36Q46 30 52 30L106 30Q112 30 112 36L112 130L101 123L90 130L79 123L68 130L57 123L46 130Z',
      paper,
      ink,
      PEN,
    ),
    soft(place(FISH_STAMP, { at: [79, 49] }), ink),
    line('M58 70L84 70M94 70L100 70M58 82L78 82M94 82L100 82M58 94L82 94', water, 4),
    line('M58 109L74 109', ink, 4),
    outlined(circle(112, 108, 17), ink, accent, PEN),
    line(
      'M117 103C114 99 107 100 107 104C107 109 117 107 117 112C117 116 110 117 106.5 113M112 97.5L112 118.5',
      paper,
      2.2,
    ),
  ];
}

export function van({ ink, paper, accent, water }: ScenePalette): Shape[] {
  return [
    fill(circle(112, 42, 13), accent),
    outlined(
      'M34 62Q34 56 40 56L104 56Q110 56 113 61L124 81Q136 84 136 93L136 108L34 108Z',
      paper,
      ink,
      PEN,
    ),
    soft(`M99 65L106 65L115 81L99 81Z${place(FISH_STAMP, { at: [63, 78], scale: 1.2 })}`, water, 2),
    line('M91 57L91 101M98 89L103 89', ink, 2.2),
    fill(box(31, 100, 108, 10, 4) + circle(56, 110, 12) + circle(113, 110, 12), ink),
    fill(circle(56, 110, 4.6) + circle(113, 110, 4.6), paper),
    outlined(box(128, 89, 8, 6, 2), accent, ink, 1.8),
    line('M15 72L25 72M19 84L25 84M46 131L96 131M105 131L114 131', water, 4),
  ];
}
