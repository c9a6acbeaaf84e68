import { faces, type Face } from './fonts';

export interface Style {
  size: number;
  color: string;
  bold?: boolean;
  align?: 'right' | 'center';
}

export const faceOf = (style: Style): Face => faces()[style.bold ? 'bold' : 'regular'];

/** Text with each character that the font lacks, or that would be invisible, spelt as its Unicode number. */
export function drawable(text: string, face: Face): string {
  return text.replace(/[^\s!-~]/gu, (character) => {
    if (face.canDraw(character) && !/[\p{Cc}\p{Cf}]/u.test(character)) return character;
    return `[U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}]`;
  });
}

/** Cuts a word that is wider than a line, though never inside a spelt character. */
function pieces(word: string, face: Face, room: number): string[] {
  if (face.width(word) <= room) return [word];
  const cut: string[] = [];
  let [piece, used] = ['', 0];
  for (const character of word.match(/\[U\+\w+\]|\P{M}\p{M}*|\p{M}+/gu) ?? []) {
    if (piece && used + face.width(character) > room) {
      cut.push(piece);
      [piece, used] = ['', 0];
    }
    piece += character;
    used += face.width(character);
  }
  return [...cut, piece];
}

const RIGHT_TO_LEFT_WORDS = /[\u0590-\u06FF]+(?: [\u0590-\u06FF]+)+/g;

/** The font turns each Hebrew or Arabic word round, but pdfkit sets the words from left to right. */
const inDrawingOrder = (line: string) => line.replace(RIGHT_TO_LEFT_WORDS, (run) => run.split(' ').reverse().join(' '));

export interface WrappedLine {
  text: string;
  width: number;
}

export function wrap(text: string, style: Style, width: number): WrappedLine[] {
  const face = faceOf(style);
  const [room, space] = [width / style.size, face.width(' ')];
  return text.split(/[\r\n]+/).flatMap((paragraph) => {
    const lines: WrappedLine[] = [];
    for (const word of paragraph.split(/[^\S\u00A0]+/).flatMap((whole) => (whole ? pieces(whole, face, room) : []))) {
      const last = lines.at(-1);
      if (last && last.width + space + face.width(word) <= room) {
        last.text += ` ${word}`;
        last.width += space + face.width(word);
      } else lines.push({ text: word, width: face.width(word) });
    }
    return lines.map((line) => ({ text: inDrawingOrder(line.text), width: line.width * style.size }));
  });
}
