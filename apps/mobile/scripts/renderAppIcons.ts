// Renders the icon and splash images in assets/ from the logo's paths.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/findChromium';
import { LOGO_COLOURS, LOGO_PATHS } from '../src/components/appLogoArtwork';
import { type ColourScheme, DEFAULT_COLOURS } from '../src/theme/themeColours';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

/** Android masks an adaptive icon down to a circle of 66/108 of its width. */
const ADAPTIVE_ICON_SCALE = 0.72;

const GRADIENT_BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${LOGO_COLOURS.gradientStart}"/>
    <stop offset="1" stop-color="${LOGO_COLOURS.gradientEnd}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)"/>`;

const SILHOUETTE = `
  <mask id="silhouette">
    <path d="${LOGO_PATHS.page}" fill="white"/>
    <path d="${LOGO_PATHS.fold}" fill="white" stroke="black" stroke-width="5" paint-order="stroke"/>
    <path d="${LOGO_PATHS.nib}" fill="black"/>
  </mask>
  <rect width="100" height="100" fill="white" mask="url(#silhouette)"/>`;

function drawMark(
  pageColour: string = LOGO_COLOURS.page,
  nibColour: string = LOGO_COLOURS.nib,
): string {
  return `
    <path d="${LOGO_PATHS.page}" fill="${pageColour}"/>
    <path d="${LOGO_PATHS.fold}" fill="${LOGO_COLOURS.fold}"/>
    <path d="${LOGO_PATHS.nib}" fill="${nibColour}"/>`;
}

function drawSplashMark(scheme: ColourScheme): string {
  const { accent, background } = DEFAULT_COLOURS[scheme];
  return drawMark(accent, background);
}

function scaleAboutCentre(markup: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${markup}</g>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, markup: GRADIENT_BACKGROUND + drawMark() },
  { name: 'adaptive-icon', size: 1024, markup: scaleAboutCentre(drawMark(), ADAPTIVE_ICON_SCALE) },
  {
    name: 'adaptive-icon-monochrome',
    size: 1024,
    markup: scaleAboutCentre(SILHOUETTE, ADAPTIVE_ICON_SCALE),
  },
  { name: 'splash-icon', size: 1024, markup: drawSplashMark('light') },
  { name: 'splash-icon-dark', size: 1024, markup: drawSplashMark('dark') },
  { name: 'notification-icon', size: 96, markup: scaleAboutCentre(SILHOUETTE, 1.45) },
];

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: String(findChromium()) });
  const page = await browser.newPage();
  for (const { name, size, markup } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${markup}</svg>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderImages();
