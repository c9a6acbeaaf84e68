import svgpath from 'svgpath';

export interface SignatureShape {
  /** Absolute commands with no arcs or shorthand, safe to hand to any renderer. */
  path: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

const MIN_STROKE = 5;
const MAX_COORDINATE = 100_000;

/** Null when the text is no SVG path, or holds no real stroke (an empty pad, or dots). */
export function readSignature(svgPath: string): SignatureShape | null {
  const parsed = svgpath(svgPath);
  if (parsed.err) return null;
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  let start = { x: 0, y: 0 };
  let reach = 0;

  parsed
    .abs()
    .unarc()
    .unshort()
    .iterate(([command, ...values], _index, fromX, fromY) => {
      const points = command === 'H' ? [...values, fromY] : command === 'V' ? [fromX, ...values] : values;
      for (let i = 0; i < points.length; i += 2) {
        const [x, y] = [points[i] as number, points[i + 1] as number];
        if (command === 'M') start = { x, y };
        reach = Math.max(reach, Math.hypot(x - start.x, y - start.y));
        box.left = Math.min(box.left, x);
        box.right = Math.max(box.right, x);
        box.top = Math.min(box.top, y);
        box.bottom = Math.max(box.bottom, y);
      }
    });

  const onPad = Object.values(box).every((edge) => Math.abs(edge) <= MAX_COORDINATE);
  if (!onPad || !(reach >= MIN_STROKE)) return null;
  return {
    // Only drawing needs this, and it costs as much as the check.
    get path() {
      return parsed.round(2).toString();
    },
    x: box.left,
    y: box.top,
    width: Math.max(box.right - box.left, 1),
    height: Math.max(box.bottom - box.top, 1),
  };
}

/** A pad's strokes as one path, in whole pixels to keep it small in the phone's storage. */
export function strokesToPath(strokes: { x: number; y: number }[][]): string {
  return strokes
    .filter((stroke) => stroke.length > 0)
    .map((stroke) => {
      const points = stroke.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`);
      const [first, ...rest] = points.filter((point, i) => point !== points[i - 1]);
      // A dot over an i is a line of no length, which a round cap draws.
      return `M${first}L${rest.join('L') || first}`;
    })
    .join('');
}
