// Draws the app's icons, its splash and the logo of the web pages. Run it with `npm run icons`.
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { colors, trackColor } from '../src/ui/theme.ts';

/** Three steps of three tracks, whose notes make an S together. */
const ROWS = [
  { color: trackColor({ kind: 'drum', slot: 1 }), steps: '.xx' },
  { color: trackColor({ kind: 'drum', slot: 3 }), steps: '.x.' },
  { color: trackColor({ kind: 'instrument', slot: 1 }), steps: 'xx.' },
];

const PAD = { size: 8, gap: 1, radius: 2 };
const LOGO_SIZE = ROWS.length * (PAD.size + PAD.gap) - PAD.gap;
const IMAGE_PIXELS = 1024;

// How much of each picture's width the logo takes.
const IOS_SHARE = 0.64;
/** A launcher may crop its 108 units to a circle of 66, which must hold the logo's corners. */
const ANDROID_SHARE = 0.41;
/** Android crops the splash to a circle too, but leaves the margin to `imageWidth`. */
const WHOLE = 1;

/** The SVG attributes of a pad, given the colour of its note if it has one. */
type Paint = (noteColor: string | null) => string;

const inColor: Paint = (noteColor) => `fill="${noteColor ?? colors.raised}"`;
/** For icons that the system tints. */
const inWhite: Paint = (noteColor) => `fill="white" opacity="${noteColor ? 1 : 0.2}"`;

function drawLogo(paint: Paint, share: number): string {
  const pads = ROWS.flatMap(({ color, steps }, row) =>
    [...steps].map((mark, step) => {
      const place = `x="${step * (PAD.size + PAD.gap)}" y="${row * (PAD.size + PAD.gap)}"`;
      const shape = `width="${PAD.size}" height="${PAD.size}" rx="${PAD.radius}"`;
      return `  <rect ${place} ${shape} ${paint(mark === 'x' ? color : null)} />\n`;
    }),
  );

  const size = LOGO_SIZE / share;
  const origin = (LOGO_SIZE - size) / 2;
  const viewBox = [origin, origin, size, size].join(' ');

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">\n${pads.join('')}</svg>\n`;
}

function writeAsset(name: string, svg: string, background?: string): void {
  const image = new Resvg(svg, { background, fitTo: { mode: 'width', value: IMAGE_PIXELS } });
  writeFileSync(new URL(`../assets/${name}`, import.meta.url), image.render().asPng());
}

writeAsset('icon.png', drawLogo(inColor, IOS_SHARE), colors.ground);
writeAsset('icon-tinted.png', drawLogo(inWhite, IOS_SHARE), 'black');
writeAsset('icon-adaptive.png', drawLogo(inColor, ANDROID_SHARE));
writeAsset('icon-monochrome.png', drawLogo(inWhite, ANDROID_SHARE));
writeAsset('splash.png', drawLogo(inColor, WHOLE));

writeFileSync(
  new URL('../../server/src/pages/logo.svg', import.meta.url),
  drawLogo(inColor, WHOLE),
);
