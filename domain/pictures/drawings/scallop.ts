import { strip, type Surface, trace } from '../curves';
import { fill, line, outlined, placed, soft } from '../paint';
import { mix, type Point, spell, spike, steps } from '../paths';
import type { Shape } from '../picture';

interface Scallop {
  ribs: number;
  spiny: boolean;
  shell: string;
  groove: string;
  pale: string;
}

const RIM = 'M-35 7C-45 -16 -26 -39 0 -39C26 -39 45 -16 35 7';
const HINGE: Point = [0, 37];
// A swimming scallop's ears are unequal
const EARS = 'M-20 19Q-25 28 -24 37L15 37Q17 29 16 20Z';

function valve({ ribs, spiny, shell, groove, pale }: Scallop): Shape[] {
  const rim = trace(RIM);
  const face: Surface = (u, v) => mix(HINGE, rim(u), v);
  const grooves = steps(ribs + 1);
  const crests = grooves.slice(1).map((u) => u - 0.5 / ribs);
  const lobes = crests.map((u) => `Q${spell(face(u, 1 + 0.8 / ribs), face(u + 0.5 / ribs, 1))}`);
  const spines = crests.flatMap((u) =>
    [0.55, 0.7, 0.85, 0.99].map((v) => spike(face(u, v - 0.02), face(u, v + 0.065), 2.5 * v)),
  );
  return [
    outlined(EARS, shell, groove, 1),
    line('M-21 27L-5 34M-22 32L-6 35.5M14 28L5 34M13.5 33L6 35.5', groove, 0.7, 0.7),
    outlined(`M0 37L-35 7${lobes.join('')}Z`, shell, groove, 1),
    fill(
      strip((u, v) => face(0.03 + 0.94 * u, v), 0.02, 0.36) +
        strip(face, 0.56, 0.66) +
        strip(face, 0.83, 0.88),
      pale,
      0.7,
    ),
    fill(
      grooves
        .slice(1, -1)
        .map((u) => spike(face(u, 1), face(u, 0.08), 24 / ribs))
        .join(''),
      groove,
      0.6,
    ),
    ...(spiny ? [outlined(spines.join(''), pale, groove, 0.35)] : []),
    soft('M0 37L-4 31.5Q0 29 4 31.5Z', pale, 0.6),
  ];
}

function scallops(front: Scallop, behind: Partial<Scallop>): Shape[] {
  return [
    ...placed(valve({ ...front, ...behind }), { at: [113, 54], turn: 24, scale: 0.82 }),
    ...placed(valve(front), { at: [57, 52], turn: -10, scale: 1.02 }),
  ];
}

export function pinkScallop(): Shape[] {
  return scallops(
    { ribs: 19, spiny: false, shell: '#EE8F9E', groove: '#B44A66', pale: '#FFE9E6' },
    { shell: '#F8C9C8' },
  );
}

export function spinyScallop(): Shape[] {
  return scallops(
    { ribs: 10, spiny: true, shell: '#EB7C50', groove: '#A63F2B', pale: '#FFE3C4' },
    { shell: '#F5B873' },
  );
}
