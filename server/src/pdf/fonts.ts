import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font, type GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';

export interface Face {
  /** What pdfkit embeds. It takes a parsed font, though its types list only files. */
  source: PDFKit.Mixins.PDFFontSource;
  /** The width of text at size 1. */
  width(text: string): number;
  canDraw(character: string): boolean;
}

/** Parsing a font and shaping its words cost more than all the rest of a page, so each is done once for all PDFs. */
function openFace(name: string): Face {
  const file = createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
  const font = create(readFileSync(file)) as Font;
  // With no ligatures, a search of the PDF finds every word.
  const runs = new LRUCache<string, GlyphRun>({ max: 5000, memoMethod: (word) => font.layout(word, { liga: false }) });
  const layout = (word: string) => {
    // pdfkit passes a word with the space after it. Shaped together, a right-to-left word would put that space first.
    const parts = word.split(/(?= $)/).map((part) => runs.memo(part));
    // pdfkit scales the positions in place.
    const copies = parts.flatMap((part) => part.positions.map((position) => ({ ...position })));
    return {
      glyphs: parts.flatMap((part) => part.glyphs),
      positions: copies,
      get advanceWidth() {
        return copies.reduce((sum, position) => sum + position.xAdvance, 0);
      },
    };
  };
  const overrides = { layout, createSubset: () => font.createSubset() };
  return {
    source: new Proxy(font, { get: (_, key) => Reflect.get(key in overrides ? overrides : font, key) }) as never,
    width: (text) => runs.memo(text).advanceWidth / font.unitsPerEm,
    canDraw: (character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  };
}

let opened: Record<'regular' | 'bold', Face> | undefined;

export const faces = () =>
  (opened ??= { regular: openFace('DejaVuSansCondensed'), bold: openFace('DejaVuSansCondensed-Bold') });
