import { trace } from '../curves';
import { type Fin, fin, fish, lateralLine } from '../fish';
import { line } from '../paint';
import { polar, polygon, steps } from '../paths';
import type { Shape } from '../picture';

const BACK = 'M6 51C14 41 34 29.5 60 28.5C88 27.5 112 41 133 47.3Q139 48 140 50';
const BELLY = 'M6 51C12 60 34 72 60 72.5C88 73 112 59 133 52.7Q139 52 140 50';

function finlets(edge: string, lean: number): Fin {
  const curve = trace(edge);
  const row = steps(6, 0.73, 0.9).map((t) =>
    polygon(curve(t), polar(curve(t), 4, lean), curve(t + 0.02)),
  );
  return { outline: row.join(''), rays: '' };
}

export function albacoreTuna(): Shape[] {
  return fish(
    {
      back: BACK,
      belly: BELLY,
      fins: [
        fin('M46 32Q48 20 54 14C57 23 66 26.5 78 28.5L78 32', 7),
        fin('M82 33Q87 22 97 16.5Q93.5 27 97 34L96 38', 3),
        fin('M132 48C139 41 143 28 154 22Q150 39 144.5 50Q150 61 154 78C143 72 139 59 132 52', 8),
        fin('M86 66Q91 77 100 82.5Q97 72 100 65L98 62', 3),
        fin('M45 69Q48 77 55 80.5Q55 76 56 74L54 70', 2),
      ],
      lowerFins: [finlets(BACK, -35), finlets(BELLY, 35)],
      // The albacore's mark: a pectoral that reaches past the second dorsal
      pectoral: fin('M43 48.5C62 47 84 53 103 63Q96 61.5 90 60C72 57 54 58 43 54', 2),
      gill: [
        [34, 37],
        [48, 52],
        [33, 67.3],
      ],
      mouth: 'M6.7 51.4Q14 52.5 21 55.5',
      eye: [21, 47.3, 3.5],
    },
    {
      back: '#14275A',
      shoulder: '#2D5AA3',
      flank: '#B4C8DF',
      belly: '#F9FBFD',
      fin: '#182B5C',
      lowerFin: '#E5B833',
    },
    (side) => [line(lateralLine(side, [0.35, 0.35, 0.4, 0.46], 0.31), '#7CD0F0', 1.1, 0.85)],
  );
}
