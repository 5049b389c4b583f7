import { spots, strip, type Surface, tube } from '../curves';
import { fin, fish, lateralLine, scales } from '../fish';
import { fill, INK, line, outlined, soft, WHITE } from '../paint';
import { ellipse, noise, smooth, steps } from '../paths';
import type { Shape } from '../picture';

// Ocean-phase salmon look alike at thumbnail size, so sockeye, pink and chum are drawn
// as spawning males. Each `fins` array is ordered dorsal, adipose, tail.

function drawScales(side: Surface): Shape {
  return line(scales(side, 0.32, 3, 0.15), WHITE, 0.4, 0.22);
}

function drawLateralLine(side: Surface): Shape {
  return line(lateralLine(side, [0.44, 0.48, 0.5, 0.52]), WHITE, 0.7, 0.7);
}

/** Spots in a band of `width` around the path `centreLine`. */
function scatterFinSpots(centreLine: string, width: number, count: number, radius: number): string {
  const band = tube(centreLine, [width, width, width / 2]);
  return spots(band, { count, radius, along: [0, 1], across: [0, 1] });
}

/** Deep body, black gums, and large spots on the back and both tail lobes. */
export function chinookSalmon(): Shape[] {
  return fish(
    {
      back: 'M5 51C8 42 22 32 40 27.5C54 24 70 23.5 84 26.5C102 30 116 39.5 130 42Q137 43 137.5 50',
      belly:
        'M5 51C6 60 22 70 40 74.5C56 78.5 74 78.5 90 74.5C106 70 118 60 130 58Q137 57 137.5 50',
      fins: [
        fin('M63 27Q68 16 76 13Q81 20 89 25L86 30', 6),
        fin('M109 36Q114 30 119 32Q120.5 33 119 35L116 40', 0),
        fin('M126 43C138 40 143 29 155 25Q155 40 150 50Q155 60 155 75C143 71 138 60 126 57', 10),
      ],
      lowerFins: [
        fin('M74 75Q77 84 85 87Q88 83 88.5 79L82 73', 3),
        fin('M100 68Q103 78 109 81Q116 73 124 65L120 58', 5),
      ],
      pectoral: fin('M43 63Q54 64 63 72Q59 75 53 74.5Q46 71 43 65.5', 3),
      gill: [
        [33, 35],
        [47, 54],
        [31, 71],
      ],
      mouth: 'M5.6 51.5Q16 53 27 58',
      eye: [19.5, 45, 2.8],
    },
    {
      back: '#256A72',
      shoulder: '#62A3A6',
      flank: '#BCD0D6',
      belly: '#FBFCFA',
      fin: '#2F7079',
      lowerFin: '#2B5F69',
    },
    (side) => [
      drawScales(side),
      drawLateralLine(side),
      fill(
        spots(side, {
          count: 32,
          radius: 1.5,
          stretch: 1.2,
          along: [0.26, 0.92],
          across: [0.07, 0.42],
        }) +
          scatterFinSpots('M140 44L151.5 31', 6, 6, 1.35) +
          scatterFinSpots('M140 56L151.5 69', 6, 6, 1.35) +
          scatterFinSpots('M72 19L81 22', 4, 3, 1.1),
        INK,
        0.9,
      ),
      // Gums
      soft('M5.2 50.5Q17 51.5 27 58Q15 56 6 54Z', INK),
    ],
  );
}

/** Leaping, in silver and blue, with white gums and spots on the upper tail lobe only. */
export function cohoSalmon(): Shape[] {
  const mouth = 'M8.6 40Q16 38.5 25 39.5';
  return fish(
    {
      back: 'M8 39.5C10 32 25 24.5 42 22.5C58 20.5 75 23 89 30C106 38.5 118 52 129 60Q134 64 131.5 68.5',
      belly:
        'M8 39.5C11 46 24 51.5 38 54C52 56.5 66 57.5 80 59C96 61 111 64 122 70Q128 72.5 131.5 68.5',
      fins: [
        fin('M69 26Q77 16 86 15.5Q88 24 94 31L90 34', 6),
        fin('M111 47Q118 44 121 47.5Q122 49 120 50L116 53', 0),
        fin('M125 58C135 63 143 59 154 61Q148 69 139 73Q139 83 134 91C128 83 128 74 118 67', 10),
      ],
      lowerFins: [
        fin('M68 56Q69 66 76 71Q80 68 81 64L77 57', 3),
        fin('M95 61Q95 71 99 77Q106 72 113 69L112 63', 5),
      ],
      pectoral: fin('M41 44Q51 45 60 52Q56 55 50 54.5Q44 51 41 46.5', 3),
      gill: [
        [32, 27],
        [44, 38],
        [32, 52],
      ],
      mouth,
      eye: [20, 33.8, 2.7],
    },
    {
      back: '#1C4494',
      shoulder: '#6C9FE0',
      flank: '#DCE6F1',
      belly: WHITE,
      fin: '#31599F',
      lowerFin: '#3B5886',
    },
    (side) => [
      drawScales(side),
      drawLateralLine(side),
      fill(
        spots(side, { count: 24, radius: 0.8, along: [0.27, 0.9], across: [0.1, 0.38] }) +
          scatterFinSpots('M136 66L149 63', 4, 6, 0.8),
        INK,
        0.85,
      ),
      // Gums
      line(mouth, WHITE, 2.8),
    ],
  );
}

/** Unspotted scarlet body, green head and tail, and hooked jaws. */
export function sockeyeSalmon(): Shape[] {
  const headOutline = '#38562F';
  return fish(
    {
      back: 'M26 51C27 45 32 40 38 37C48 28 62 25 78 27.5C98 31 116 42.5 131 44.5Q137 45 137.5 50',
      belly:
        'M26 51C26 59 30 65 38 67.5C54 72 72 72.5 88 69.5C104 66 118 57.5 131 55.5Q137 55 137.5 50',
      fins: [
        fin('M70 29Q76 19 84 17Q87 25 93 31L90 35', 5),
        fin('M110 40Q115 35 119.5 37Q121 38 119.5 39.5L117 43', 0),
        fin(
          'M127 45C138 43 143 34 154 30.5Q153 42 147 50Q153 58 154 69.5C143 66 138 57 127 55',
          10,
        ),
      ],
      lowerFins: [
        fin('M73 69Q76 78 84 82Q87 78 87.5 74L81 68', 3),
        fin('M102 63Q105 73 111 77Q115 69 121 63L118 57', 5),
      ],
      pectoral: fin('M43 60Q53 61 61 68Q57 71 51 70.5Q46 67 43 62.5', 3),
      gill: [
        [37, 38],
        [48, 53],
        [35, 66.5],
      ],
      mouth: 'M20 52.5Q25 53.5 29 56',
      eye: [25.5, 46.8, 2.6],
    },
    {
      back: '#A81C26',
      shoulder: '#CE2B2B',
      flank: '#E23F33',
      belly: '#EC6A52',
      fin: '#47693A',
      lowerFin: '#96302F',
      iris: '#F3D26B',
    },
    (side) => [
      drawScales(side),
      // Lower jaw, then head
      outlined(
        'M28 52Q16 59 10 57L8 54.5Q5 58 9 60.5Q20 64 35 66.8L41 54Z',
        '#E2E3BE',
        headOutline,
        0.6,
      ),
      outlined(
        'M5 53C2 46 12 44 20 42.5Q30 40.5 37 37Q46 49 40 59Q33 60 27 55.5Q16 49 9 50.5Z',
        '#5F8A45',
        headOutline,
        0.6,
      ),
    ],
  );
}

/** Tall hump, pink flank, and large oval spots on the back and both tail lobes. */
export function pinkSalmon(): Shape[] {
  const headOutline = '#40405A';
  return fish(
    {
      back: 'M29 60C29 55 32 51 36 48C44 38 47 18 65 17C87 16 104 48 128 53.5Q134 54 134.5 58',
      belly: 'M29 60C29 67 32 71 39 73C54 77 72 78 88 75C104 72 116 64.5 128 62.5Q134 62 134.5 58',
      fins: [
        fin('M79 25Q89 19 97 20Q97 29 101 37L96 40', 5),
        fin('M110 47Q116 43 120 46Q121 47 119.5 48.5L116 52', 0),
        fin('M124 54C135 51 140 41 153 37Q152 50 145 58Q152 66 153 79C140 75 135 65 124 62', 8),
      ],
      lowerFins: [
        fin('M73 75Q76 83 83 86Q86 83 86.5 79L81 74', 3),
        fin('M100 69Q103 78 109 82Q113 75 119 69L116 64', 5),
      ],
      pectoral: fin('M44 66Q53 67 61 73Q57 76 52 75.5Q47 73 44 68.5', 3),
      gill: [
        [37, 48],
        [47, 60],
        [36, 72],
      ],
      mouth: 'M22 60.5Q26 61.5 30 63.5',
      eye: [27, 55.6, 2.5],
    },
    {
      back: '#52486A',
      shoulder: '#B0849F',
      flank: '#F3A9B8',
      belly: '#FFF7F4',
      fin: '#6F5279',
      lowerFin: '#7F4660',
    },
    (side) => [
      drawScales(side),
      fill(
        spots(side, {
          count: 13,
          radius: 1.6,
          stretch: 1.7,
          along: [0.24, 0.84],
          across: [0.1, 0.4],
        }) +
          ellipse(147, 44.5, 3, 1.5, -45) +
          ellipse(141, 52, 2.8, 1.5, -25) +
          ellipse(141, 63.5, 2.8, 1.5, 25) +
          ellipse(147, 71.5, 3, 1.5, 45),
        INK,
        0.85,
      ),
      // Lower jaw, then head
      outlined(
        'M29 60Q19 65 13 64L11 62Q8 65 12 67Q22 70 36 72.3L41 61Z',
        '#FFF7F4',
        headOutline,
        0.6,
      ),
      outlined(
        'M8 61C6 55 14 54 22 52Q31 50 37 46.5Q45 57 40.5 65Q34 67 28 63Q18 57.5 12 59Z',
        '#5F5578',
        headOutline,
        0.6,
      ),
    ],
  );
}

/** Ragged vertical bars, centred at each of `positions` along `side`. */
function traceBars(side: Surface, positions: readonly number[], seed: number): string {
  return positions
    .map((u, index) => {
      const top = 0.08 + 0.12 * noise(seed + index);
      const bottom = 0.82 + 0.12 * noise(seed + index + 20);
      const halfWidth = 0.022 + 0.012 * noise(seed + index + 7);
      const outline = [
        side(u + 0.015, top),
        side(u + halfWidth * 0.7, 0.4),
        side(u + halfWidth, 0.62),
        side(u - 0.008, bottom),
        side(u - halfWidth * 0.7, 0.64),
        side(u - halfWidth, 0.42),
      ];
      return smooth(outline, true);
    })
    .join('');
}

/** Purple and red bars on olive, canine teeth, white-tipped lower fins and a deeply forked tail. */
export function chumSalmon(): Shape[] {
  const headOutline = '#313D2A';
  return fish(
    {
      back: 'M27 50C27 43 31 37 38 35C52 31 68 30.5 82 32.5C100 35 116 44.5 131 46.3Q136 46.5 136.5 50',
      belly:
        'M27 50C27 59 30 66 38 68C54 71.5 72 71.5 88 68.5C104 65.5 118 55.5 131 53.7Q136 53.5 136.5 50',
      fins: [
        fin('M65 33Q70 22 78 19Q82 26 89 31.5L87 36', 6),
        fin('M109 41Q114 36 118.5 38Q120 39 118.5 40.5L116 45', 0),
        fin('M127 47C138 44 142 32 156 27Q152 42 142 50Q152 58 156 73C142 68 138 56 127 53', 10),
      ],
      lowerFins: [
        fin('M73 68Q76 78 84 83Q87 78 87.5 73L81 67', 3),
        fin('M101 62Q104 73 111 78Q115 69 121 62L118 56', 5),
      ],
      pectoral: fin('M42 61Q51 62 59 70Q55 73 50 72Q45 68 42 63.5', 3),
      gill: [
        [37, 36],
        [48, 52],
        [35, 67],
      ],
      mouth: 'M24 51Q28 52.5 31 55',
      eye: [25, 43.6, 2.6],
    },
    {
      back: '#3F4D2E',
      shoulder: '#8C9645',
      flank: '#CFCB7A',
      belly: '#F3EFCF',
      fin: '#3E4836',
      lowerFin: '#463A48',
    },
    (side) => [
      fill(traceBars(side, steps(4, 0.26, 0.83), 0), '#54234F', 0.92),
      fill(traceBars(side, steps(3, 0.355, 0.735), 4), '#A02C55', 0.92),
      // Fin tips
      fill(
        'M79.3 79Q81.3 81.2 84 82.8Q85.6 80 86.3 77.7ZM106.6 73.8Q108.5 76 111 77.8L113.7 72.3Z',
        WHITE,
      ),
      // Teeth, lower jaw, then head
      outlined(
        'M10 48L11.3 52L12.6 48ZM15 49L16 52.4L17.4 49ZM12.6 57L13.6 53L15 57Z',
        WHITE,
        headOutline,
        0.4,
      ),
      outlined(
        'M29 51Q17 57 10.5 56L8.5 54Q5.5 57 9 59.5Q20 64.5 35 67.3L41 54Z',
        '#E9E5C2',
        headOutline,
        0.6,
      ),
      outlined(
        'M5 52C2 45 12 42 20 39.5Q29 36.5 37 35Q46 48 40.5 58Q34 59 28 53.5Q17 47.5 9 49.3Z',
        '#6A763D',
        headOutline,
        0.6,
      ),
    ],
  );
}

/** Slender body, blunt snout, square tail, fine spots, and a red cheek and stripe. */
export function steelhead(): Shape[] {
  return fish(
    {
      back: 'M5 51C5 44 19 39 36 37C52 35 68 35 82 36C100 37.5 118 43 133 44Q139 45 139.5 50',
      belly: 'M5 51C6 57 20 61.5 36 63.5C54 65.5 72 66 88 64C104 62 120 57 133 56Q139 55 139.5 50',
      fins: [
        fin('M62 37Q65 27 71 24Q79 27 86 33L84 38', 6),
        fin('M112 42Q117 37 121 38.5Q122.5 39.5 121 41L119 44', 0),
        fin(
          'M129 45C139 43 145 37 154 35.5Q155 43 154.5 50Q155 57 154 64.5C145 63 139 57 129 55',
          10,
        ),
      ],
      lowerFins: [
        fin('M73 63Q76 72 83 75Q86 72 86.5 68L81 62', 3),
        fin('M105 59Q107 68 112 72Q117 67 120 62L118 56', 4),
      ],
      pectoral: fin('M36 57.5Q45 58 53 64Q50 67 44 66.5Q39 64 36 60', 3),
      gill: [
        [28, 41],
        [39, 52],
        [27, 62],
      ],
      mouth: 'M5.6 51.5Q12 52 19 54.5',
      eye: [15, 47, 2.7],
    },
    {
      back: '#466642',
      shoulder: '#9DB585',
      flank: '#DFE5DA',
      belly: '#FFFDF7',
      fin: '#56754D',
      lowerFin: '#8F504F',
    },
    (side) => [
      drawScales(side),
      fill(strip(tube('M30 51Q70 50 138 50.5', [6, 8, 8, 7, 5, 2])), '#E8566F'),
      // Cheek
      fill('M19 51Q24 46 31.5 45.5Q35 52 31 57.5Q24 56.5 19 51Z', '#EC7487'),
      fill(
        spots(side, { count: 56, radius: 0.75, along: [0.2, 0.94], across: [0.07, 0.36] }) +
          scatterFinSpots('M152 38L152 62', 2, 7, 0.8) +
          scatterFinSpots('M147.5 40.5L147.5 59.5', 2, 6, 0.8) +
          scatterFinSpots('M143 43L143 57', 2, 4, 0.8) +
          scatterFinSpots('M68 30L81 32', 6, 7, 0.7),
        INK,
        0.85,
      ),
    ],
  );
}
