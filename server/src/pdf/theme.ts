import { palettes, type Tone } from '@waste/core';
import type { Style } from './text';

export const colors = palettes.light;
export const MARGIN = 36;

export const styles = {
  title: { size: 18, color: colors.text, bold: true },
  number: { size: 12, color: colors.action, bold: true },
  heading: { size: 10, color: colors.text, bold: true },
  name: { size: 9.5, color: colors.text, bold: true },
  strong: { size: 8, color: colors.text, bold: true },
  body: { size: 8, color: colors.text },
  detail: { size: 7, color: colors.text },
  note: { size: 7, color: colors.secondText },
  caption: { size: 6.5, color: colors.secondText, bold: true },
} satisfies Record<string, Style>;

export const toned = (style: Style, tone: Tone): Style => ({ ...style, color: colors.tones[tone].text });
export const toRight = (style: Style): Style => ({ ...style, align: 'right' });

export const CARD = { gap: 6, padX: 8, padY: 7, card: { border: colors.border }, spaceAfter: 8 };
