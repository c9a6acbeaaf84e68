import { FIX_WAIT_MS, type Fix } from '@waste/core';
import { useEffect, useState } from 'react';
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

/** For a record that is worth a position, but not a wait or a prompt. */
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
  const [mayAsk, setMayAsk] = useState(true);
  const [state, setState] = useState<Whereabouts>({ fix: undefined, isDenied: false });
  const [last] = useState<{ reading: Reading | null }>({ reading: null });

  useEffect(() => {
    if (!isShowing || !isInFront) return;
    let following = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const show = (isDenied: boolean) => setState({ isDenied, fix: last.reading && aged(last.reading) });

    async function follow(): Promise<void> {
      const allowed = await location.isAllowed(mayAsk).catch(() => false);
      // Android leaves the app for its prompt, so asking at each return would never end.
      if (!allowed) setMayAsk(false);
      const reading = allowed ? await within(FIX_WAIT_MS, location.read()) : null;
      if (!following) return;
      last.reading = allowed ? (reading ?? last.reading) : null;
      show(!allowed);
      timer = setTimeout(follow, READ_EVERY_MS);
    }

    // After time in a pocket, the last fix may have grown too old.
    if (last.reading) show(false);
    void follow();
    return () => {
      following = false;
      clearTimeout(timer);
    };
  }, [isShowing, isInFront, mayAsk, last]);

  return state;
}
