import { frameSignature } from '@waste/frontend';
import { useMemo } from 'react';

export const PEN = { fill: 'none', stroke: 'currentColor', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** A stored signature, as it was drawn. */
export function SignatureView({ svgPath, label, height = 72 }: { svgPath: string; label: string; height?: number }) {
  const frame = useMemo(() => frameSignature(svgPath, height), [svgPath, height]);
  if (!frame) return null;
  return (
    <svg
      role="img"
      aria-label={label}
      viewBox={frame.viewBox}
      width={frame.width}
      height={height}
      style={{ display: 'block', maxWidth: '100%' }}
    >
      <path d={frame.path} strokeWidth={frame.penWidth} {...PEN} />
    </svg>
  );
}
