import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../chromium';

const NAVY = '#1e3a8a';
const GOLD = '#fbbf24';
const WHITE = '#ffffff';

/** A bell over three gathered people, in a 100 by 100 box. */
function drawMark(bellColor: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path fill="${bellColor}" d="M50 12a5 5 0 0 1 5 5v1.7C64.5 21.2 70 29.5 70 40c0 11 3 15.5 7.2 19.4
      c2.3 2.2 1 5.6-2.2 5.6H25c-3.2 0-4.5-3.4-2.2-5.6C27 55.5 30 51 30 40c0-10.5 5.5-18.8 15-21.3V17a5 5 0 0 1 5-5Z"/>
    <g fill="${WHITE}"><circle cx="50" cy="79" r="8.5"/><circle cx="31" cy="76.5" r="6"/><circle cx="69" cy="76.5" r="6"/></g>
    <path fill="none" stroke="${WHITE}" stroke-width="4" stroke-linecap="round" d="M26 18Q18 26 18.5 38M74 18Q82 26 81.5 38"/>
  </g>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, background: NAVY, mark: drawMark(GOLD, 0.86) },
  { name: 'favicon', size: 64, background: NAVY, mark: drawMark(GOLD, 1.05) },
  { name: 'adaptive_icon', size: 1024, background: 'none', mark: drawMark(GOLD, 0.62) },
  { name: 'splash', size: 512, background: 'none', mark: drawMark(GOLD, 0.8) },
  { name: 'notification_icon', size: 96, background: 'none', mark: drawMark(WHITE, 1.2) },
];

async function generateImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { name, size, background, mark } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0;background:${background}"><svg display="block" viewBox="0 0 100 100">${mark}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateImages();
