import { profile, spots, strip, tube } from '../curves';
import { fill, INK, line, outlined, soft, WHITE } from '../paint';
import { circle, dot, steps } from '../paths';
import type { Shape } from '../picture';

/** An arm's centre line, and which edge (0 or 1) carries its suckers. */
type Arm = readonly [centre: string, suckerEdge: number];

const TAPER = [12, 9.5, 7, 4.8, 3, 1];
const FAR_ARMS: readonly Arm[] = [
  ['M72 53C56 54 44 48 42 36C40 26 42 16 33 14C24 13 22 24 29 25', 0],
  ['M86 54C104 57 120 52 124 40C127 31 124 21 133 18C142 16 144 27 137 28', 1],
  ['M75 58C68 72 54 72 44 80C36 87 26 93 20 87C16 82 22 77 26 81', 0],
  ['M84 58C92 72 106 72 116 80C124 87 134 93 140 87C144 82 138 77 134 81', 1],
];
const NEAR_ARMS: readonly Arm[] = [
  ['M74 54C60 66 44 62 32 65C18 68 7 62 8 51C9 41 22 40 23 48C23 53 17 54 16 50', 0],
  ['M84 55C98 67 114 63 128 66C142 69 153 64 152 53C151 43 138 42 137 50C137 55 143 56 144 52', 1],
  ['M76 54C74 68 73 80 65 88C58 95 47 93 48 86C49 81 55 82 55 85', 0],
  ['M82 54C84 68 85 80 93 88C100 95 112 93 111 86C110 81 104 82 104 85', 1],
];
const MANTLE =
  'M67 60C69 54 64 50 65 44C65 41 67 39 67 36C62 22 72 6 90 6C106 6 114 19 108 31C105 38 97 40 94 44C94 50 89 54 92 61Q86 68 79 68Q73 67 67 60Z';

function outlines(arms: readonly Arm[]): string {
  return arms.map(([centre]) => strip(tube(centre, TAPER), 0, 1, 28)).join('');
}

function suckers(arms: readonly Arm[]): string {
  return arms
    .flatMap(([centre, edge]) => {
      const arm = tube(centre, TAPER);
      return steps(12, 0.29, 0.86).map((u) => dot(arm(u, edge), 0.45 + profile(TAPER, u) * 0.13));
    })
    .join('');
}

export function giantPacificOctopus(): Shape[] {
  return [
    soft(outlines(FAR_ARMS), '#9E3027', 0.5),
    outlined(suckers(FAR_ARMS), '#EFA78F', '#9E3027', 0.45),
    soft(outlines(NEAR_ARMS), '#D24F36', 0.5),
    outlined(suckers(NEAR_ARMS), '#FFE3CE', '#B63C2C', 0.45),
    fill(MANTLE, '#D24F36'),
    fill(
      'M105 12C111 18 111 25 108 31C105 38 97 40 94 44Q91 38 84 37C98 35 108 25 105 12Z',
      '#9E3027',
      0.55,
    ),
    fill(
      spots(tube('M74 34L103 14', [12, 26, 26, 12]), {
        count: 26,
        radius: 1,
        along: [0, 1],
        across: [0.08, 0.92],
      }),
      '#F7A27C',
      0.65,
    ),
    line('M71.5 24Q74 14 84 11', WHITE, 2, 0.45),
    outlined(circle(69, 45, 3.3) + circle(89.5, 46, 3.3), '#F6CF85', '#9E3027', 1),
    // An octopus's pupil is a level bar
    line('M68 45L70 45M88.5 46L90.5 46', INK, 2.6),
  ];
}
