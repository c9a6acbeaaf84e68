import { rulesFor, type Profile } from '@waste/core';
import { useMemo } from 'react';
import { useSession } from './hooks';

/** The organisation's regulation profile, with its own fields worked in. */
export function useRules(): Profile {
  const { organization } = useSession();
  return useMemo(() => rulesFor(organization), [organization]);
}
