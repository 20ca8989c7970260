// Draws the app's icons in the insurer's brand colour.
// Usage: node apps/mobile/scripts/draw-icons.mjs [insurer.json]
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const inApp = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const insurerFile = process.argv[2] ?? inApp('../../config/demo-insurer.json');
const { brand } = JSON.parse(await readFile(insurerFile, 'utf8')).colors;

// A route shield, with a road running into it. It fills a square of 100.
const MARK = `
  <path fill="none" stroke="#fff" stroke-width="6" stroke-linejoin="round"
    d="M50 4Q34 14 19 7L8 20Q15 31 10 48Q3 81 50 97Q97 81 90 48Q85 31 92 20L81 7Q66 14 50 4Z"/>
  <path fill="#fff" fill-rule="evenodd"
    d="M42 27H58L75 72Q66 82 50 87Q34 82 25 72Z
       M48.7 32h2.6l.3 8h-3.2Z M48.1 46h3.8l.5 11h-4.8Z M47.3 64h5.4l.6 15h-6.6Z"/>`;

const GROUNDS = {
  square: `<rect width="100" height="100" fill="${brand}"/>`,
  rounded: `<rect width="100" height="100" rx="20" fill="${brand}"/>`,
  none: '',
};

// Android and maskable icons are cropped to a circle, so their mark is smaller.
const ICONS = [
  { file: 'assets/icon.png', size: 1024, ground: 'square', scale: 0.66 },
  { file: 'assets/adaptive-icon.png', size: 1024, ground: 'none', scale: 0.46 },
  { file: 'assets/splash-icon.png', size: 512, ground: 'none', scale: 0.66 },
  { file: 'assets/notification-icon.png', size: 96, ground: 'none', scale: 0.92 },
  { file: 'assets/favicon.png', size: 48, ground: 'rounded', scale: 0.8 },
  { file: 'public/icons/icon-192.png', size: 192, ground: 'rounded', scale: 0.7 },
  { file: 'public/icons/icon-512.png', size: 512, ground: 'rounded', scale: 0.7 },
  { file: 'public/icons/maskable-512.png', size: 512, ground: 'square', scale: 0.56 },
  { file: 'public/icons/apple-touch-icon.png', size: 180, ground: 'square', scale: 0.66 },
];

for (const { file, size, ground, scale } of ICONS) {
  const margin = 50 * (1 - scale);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      ${GROUNDS[ground]}
      <g transform="translate(${margin} ${margin}) scale(${scale})">${MARK}</g>
    </svg>`;
  const image = sharp(Buffer.from(svg.trim()));
  // The App Store refuses an icon that has an alpha channel.
  if (ground === 'square') image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(inApp(file));
}
