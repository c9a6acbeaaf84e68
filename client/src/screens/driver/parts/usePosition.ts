import { FIX_WAIT_MS, type Fix } from '@waste/core';
import { useEffect, useRef, useState } from 'react';
import { useIsInFront } from '../../../hooks/useIsInFront';
import { toPosition, type Position } from '../../../services/collection/position';
import type { Reading } from '../../../services/device';
import { location } from '../../../services/location';

const READ_EVERY_MS = 3000;
const BRIEF_WAIT_MS = 1500;

const aged = ({ takenAt, ...fix }: Reading): Fix => ({ ...fix, ageMs: Date.now() - takenAt });

/** Null if the work fails, or has not finished in time. */
function within<T>(ms: number, work: Promise<T>): Promise<T | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), ms);
    work.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

/** For a record that is worth a position, but not a wait. */
export async function briefPosition(): Promise<Position> {
  const reading = location.isAllowed(false).then((allowed) => (allowed ? location.read() : null));
  const found = await within(BRIEF_WAIT_MS, reading);
  return toPosition(found && aged(found));
}

export interface Whereabouts {
  /** Undefined for at most 15 s, while the first fix is awaited. */
  fix: Fix | null | undefined;
  isDenied: boolean;
}

/** Follows the phone's position while the screen shows. Coming back from the system's settings checks again. */
export function usePosition(isShowing: boolean): Whereabouts {
  const isInFront = useIsInFront();
  const hasAsked = useRef(false);
  const [state, setState] = useState<Whereabouts>({ fix: undefined, isDenied: false });
  const last = useRef<Reading | null>(null);

  useEffect(() => {
    if (!isShowing || !isInFront) return;
    let following = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const show = (isDenied: boolean) => setState({ isDenied, fix: last.current && aged(last.current) });

    async function follow(): Promise<void> {
      // Android leaves the app for its prompt, so asking at each return would never end.
      const ask = !hasAsked.current;
      hasAsked.current = true;
      const allowed = await location.isAllowed(ask).catch(() => false);
      const reading = allowed ? await within(FIX_WAIT_MS, location.read()) : null;
      if (!following) return;
      last.current = allowed ? (reading ?? last.current) : null;
      show(!allowed);
      timer = setTimeout(follow, READ_EVERY_MS);
    }

    // After time in a pocket, the last fix may have grown too old.
    if (last.current) show(false);
    void follow();
    return () => {
      following = false;
      clearTimeout(timer);
    };
  }, [isShowing, isInFront]);

  return state;
}
