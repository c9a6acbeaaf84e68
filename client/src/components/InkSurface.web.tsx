import { PAD, PAD_VIEW_BOX, usePointerInk } from '@waste/frontend';
import type { InkSurfaceProps } from './InkSurface';

/** The browser has no web view, and draws from pointer events. */
export function InkSurface({ color, ...ink }: InkSurfaceProps) {
  const { livePath, handlers } = usePointerInk(ink);
  return (
    <svg viewBox={PAD_VIEW_BOX} style={{ position: 'absolute', inset: 0, touchAction: 'none' }} {...handlers}>
      <path
        d={livePath}
        fill="none"
        stroke={color}
        strokeWidth={PAD.penWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
