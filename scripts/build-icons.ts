/** Renders the Inchling mark to the icon, splash and favicon images in assets/. */
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../e2e/support/chromium';
import { MARK } from '../src/styles/mark';
import { DARK_THEMES, THEMES, type Theme } from '../src/styles/themes';

interface ImageSpec {
  size: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  hasBackground?: boolean;
  /** Android tints these images, and reads only their alpha channel. */
  isMonochrome?: boolean;
  theme?: Theme;
}

const ICON: ImageSpec = { size: 1024, markScale: 0.82, hasBackground: true };

const IMAGES: Record<string, ImageSpec> = {
  icon: ICON,
  // Launchers may mask everything outside the central circle of 61%.
  'adaptive-foreground': { size: 1024, markScale: 0.54 },
  'adaptive-monochrome': { size: 1024, markScale: 0.54, isMonochrome: true },
  'notification-icon': { size: 96, markScale: 1.08, isMonochrome: true },
  splash: { size: 1024, markScale: 0.8 },
  'splash-dark': { size: 1024, markScale: 0.8, theme: DARK_THEMES.blue },
  favicon: { size: 48, markScale: 1, hasBackground: true },
};

function createSvg({
  size,
  markScale,
  hasBackground,
  isMonochrome,
  theme = THEMES.blue,
}: ImageSpec): string {
  const { body, head, antennae, smile, dots, ruler } = MARK;
  const [wormColor, rulerColor] = isMonochrome ? ['white', 'white'] : [theme.babyLine, theme.ink];
  const side = MARK.size / markScale;
  const x = (MARK.size - side) / 2;
  // The drawing's center lies below the center of its own view box.
  const y = x + 4;
  const area = `x="${x}" y="${y}" width="${side}" height="${side}"`;
  const drawLine = ({ path, strokeWidth }: { path: string; strokeWidth: number }, color: string) =>
    `<path d="${path}" stroke="${color}" stroke-width="${strokeWidth}"/>`;
  const drawCircle = ({ cx, cy, r }: { cx: number; cy: number; r: number }, color: string) =>
    `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${color}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${x} ${y} ${side} ${side}" fill="none" stroke-linecap="round" stroke-linejoin="round">
  <linearGradient id="background" x2="0" y2="1"><stop stop-color="${THEMES.blue.headerStart}"/><stop offset="1" stop-color="${THEMES.pink.headerEnd}"/></linearGradient>
  <mask id="cutouts" maskUnits="userSpaceOnUse" ${area}><rect ${area} fill="white"/>${drawLine(smile, 'black')}${dots.map((dot) => drawCircle(dot, 'black')).join('')}</mask>
  <rect ${area} fill="${hasBackground ? 'url(#background)' : 'none'}"/>
  ${drawLine(ruler, rulerColor)}
  <g mask="url(#cutouts)">${drawLine(body, wormColor)}${drawLine(antennae, wormColor)}${drawCircle(head, wormColor)}</g>
</svg>
`;
}

async function buildIcons(): Promise<void> {
  await writeFile('assets/icon.svg', createSvg(ICON));
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const [name, spec] of Object.entries(IMAGES)) {
    await page.setContent(createSvg(spec));
    await page.locator('svg').screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
