// Draws the pictures in this folder: npx tsx client/assets/draw.ts
import { palettes } from '@waste/core';
import path from 'node:path';
import sharp from 'sharp';
import { MARK } from '../src/styles/mark';

const { brand, action } = palettes.light;
const ground = (radius: number) => `<rect width="64" height="64" rx="${radius}" fill="${brand}"/>`;
const mark = `<path d="${MARK.pin}" fill="#fff"/><path d="${MARK.leaf}" fill="${action}"/>`;
const silhouette = `<path d="${MARK.pin}${MARK.leaf}" fill="#fff" fill-rule="evenodd"/>`;
const scaled = (by: number, shapes: string) =>
  `<g transform="translate(32 32) scale(${by}) translate(-32 -32)">${shapes}</g>`;

const pictures: Record<string, [size: number, shapes: string]> = {
  icon: [1024, ground(0) + scaled(0.9, mark)],
  // Android crops an adaptive icon to any shape around its middle 61%.
  'adaptive-icon': [1024, scaled(0.62, mark)],
  'monochrome-icon': [1024, scaled(0.62, silhouette)],
  'notification-icon': [96, scaled(1.2, silhouette)],
  splash: [1024, scaled(0.7, ground(16) + mark)],
  favicon: [96, ground(16) + mark],
};

for (const [name, [size, shapes]] of Object.entries(pictures)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 64 64">${shapes}</svg>`;
  void sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(path.join(__dirname, `${name}.png`));
}
