import { createCanvas } from '@napi-rs/canvas';

import { sumBy } from '@/utils/arrays';

import type { SampleBook } from '../sampleBooks';

export const PAGE_WIDTH = 400;
export const PAGE_HEIGHT = 600;

/** Returns a JPEG of hills with `caption` above them. `sunElevation` is from 0 (hidden) to 1. */
export function drawIllustration(book: SampleBook, caption = book.title, sunElevation = 0.6): Buffer {
  const hue = sumBy([...book.title], (character) => character.charCodeAt(0) * 7) % 360;
  const canvas = createCanvas(PAGE_WIDTH * 2, PAGE_HEIGHT * 2);
  const context = canvas.getContext('2d');
  context.scale(2, 2);

  function drawCircle(x: number, y: number, radius: number, color: string): void {
    context.fillStyle = color;
    context.beginPath();
    context.arc(x, y, radius, 0, Math.PI * 2);
    context.fill();
  }

  context.fillStyle = `hsl(${hue}, 45%, 30%)`;
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  drawCircle(220, 540 - sunElevation * 220, 64, 'hsl(42, 95%, 68%)');
  drawCircle(60, 720, 310, `hsl(${hue}, 45%, 20%)`);
  drawCircle(380, 800, 370, `hsl(${hue}, 45%, 13%)`);
  context.fillStyle = 'white';
  context.textAlign = 'center';
  context.font = 'bold 44px serif';
  for (const [index, line] of (caption.match(/\S.{0,12}(?=\s|$)/g) ?? []).entries()) {
    context.fillText(line, PAGE_WIDTH / 2, 100 + index * 54, PAGE_WIDTH - 48);
  }
  context.font = '26px serif';
  context.fillText(book.author, PAGE_WIDTH / 2, PAGE_HEIGHT - 40);
  return canvas.toBuffer('image/jpeg');
}
