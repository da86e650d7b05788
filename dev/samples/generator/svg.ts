import type { Size } from '../../../src/types/geometry';

export interface Scene extends Size {
  /** 0 for a still picture. */
  durationSeconds: number;
  /** SVG elements, in pixels. */
  drawFrame(seconds: number): string;
}

export interface PixelBox {
  x: number;
  y: number;
  w: number;
  h: number;
}

export function drawRect({ x, y, w, h }: PixelBox, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, rx: number, ry: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function drawShape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawText(text: string, x: number, y: number, style: string): string {
  return `<text x="${x}" y="${y}" style="font-family: Inter, sans-serif; ${style}">${text}</text>`;
}

export function drawGroup(x: number, y: number, scale: number, elements: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${elements.join('')}</g>`;
}

export function drawRepeated(count: number, drawElement: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawElement(index)).join('');
}
