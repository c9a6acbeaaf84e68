import { useHttp, useUsageRecorder } from '@waste/frontend';
import { useEffect, useState } from 'react';
import { useLocation } from 'react-router';
import { useSessionState } from '../store';

const KEY = 'installId';

/** Records the sign-in and each page opened, without the ids of the records looked at. */
export function useUsage(): void {
  const http = useHttp();
  const [installId] = useState(() => localStorage.getItem(KEY) ?? http.newId());
  useEffect(() => localStorage.setItem(KEY, installId), [installId]);
  const record = useUsageRecorder({ installId, appVersion: import.meta.env.VITE_APP_VERSION, platform: 'website' });

  const screen = useLocation().pathname.replace(/[0-9a-f-]{36}/g, ':id');
  useEffect(() => record('screen', screen), [record, screen]);

  const hasJustSignedIn = useSessionState().change === 'signedIn';
  useEffect(() => {
    if (hasJustSignedIn) record('sign_in', '');
  }, [record, hasJustSignedIn]);
}
