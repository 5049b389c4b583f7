// Redraws the committed app icons. Run `npx tsx scripts/render-icons.ts` after changing the logo.
import { chromium } from '@playwright/test';
import { logoPicture } from '../domain/pictures/logo';
import type { Shape } from '../domain/pictures/picture';
import { findBrowser } from './find-browser';
import { fromRoot } from './paths';

interface Icon {
  file: string;
  size: number;
  /** The mark's width as a share of the icon's. */
  share: number;
  accent: string;
  /** Transparent without one. */
  tile?: { radius: number };
}

const NAVY = '#203686';
const WHITE = '#FFFFFF';
const YELLOW = '#FFED32';
/** Keeps the bubble's corner inside Android's safe circle, 66 dp of the layer's 108. */
const ADAPTIVE_SHARE = 0.46;

const ICONS: readonly Icon[] = [
  { file: 'assets/images/icon.png', size: 1024, share: 0.68, accent: YELLOW, tile: { radius: 0 } },
  { file: 'assets/images/adaptive-icon.png', size: 1024, share: ADAPTIVE_SHARE, accent: YELLOW },
  {
    file: 'assets/images/adaptive-icon-monochrome.png',
    size: 1024,
    share: ADAPTIVE_SHARE,
    accent: WHITE,
  },
  { file: 'assets/images/splash-icon.png', size: 1024, share: 0.72, accent: WHITE },
  {
    file: 'assets/images/favicon.png',
    size: 96,
    share: 0.78,
    accent: YELLOW,
    tile: { radius: 20 },
  },
  { file: 'public/icons/192.png', size: 192, share: 0.68, accent: YELLOW, tile: { radius: 42 } },
  { file: 'public/icons/512.png', size: 512, share: 0.68, accent: YELLOW, tile: { radius: 112 } },
  { file: 'public/icons/maskable.png', size: 512, share: 0.6, accent: YELLOW, tile: { radius: 0 } },
];

function pathMarkup({
  d,
  fill = 'none',
  stroke = 'none',
  strokeWidth = 0,
  opacity = 1,
}: Shape): string {
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`;
}

function iconMarkup({ size, share, accent, tile }: Icon): string {
  const { width, shapes } = logoPicture({ ink: WHITE, accent });
  const inset = (size * (1 - share)) / 2;
  return `
    <svg width="${size}" height="${size}" style="display: block" stroke-linecap="round" stroke-linejoin="round">
      ${tile ? `<rect width="100%" height="100%" rx="${tile.radius}" fill="${NAVY}"/>` : ''}
      <g transform="translate(${inset} ${inset}) scale(${(size * share) / width})">
        ${shapes.map(pathMarkup).join('')}
      </g>
    </svg>`;
}

const browser = await chromium.launch({ executablePath: findBrowser() });
try {
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.size, height: icon.size });
    await page.setContent(`<body style="margin: 0">${iconMarkup(icon)}</body>`);
    await page.screenshot({
      path: fromRoot('mobile', icon.file),
      omitBackground: true,
    });
    console.log(`Drew ${icon.file}`);
  }
} finally {
  await browser.close();
}
