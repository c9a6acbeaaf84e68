import * as Linking from 'expo-linking';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { readServerAddress } from './serverAddress';

export interface EntryLink {
  kind: 'magic' | 'invite';
  token: string;
  /** The server that the link says it is from. Anybody can write a link, so the user is shown it first. */
  server: string | null;
}

/** Reads `wastetracking://invite?token=…&server=…`, and the same under the browser build's address. */
export function readEntryLink(url: string): EntryLink | null {
  const [, kind, query] = /^[^?#]*\/(magic|invite)\/?\?([^#]*)/.exec(url) ?? [];
  const parameters = new URLSearchParams(query);
  const token = parameters.get('token');
  if (!token || (kind !== 'magic' && kind !== 'invite')) return null;
  return { kind, token, server: readServerAddress(parameters.get('server') ?? '') };
}

/** The invite or sign-in link that opened the app, until `dismiss`. */
export function useEntryLink() {
  const [link, setLink] = useState<EntryLink | null>(null);

  useEffect(() => {
    function open(url: string | null) {
      const opened = url && readEntryLink(url);
      if (!opened) return;
      setLink(opened);
      // Keeps the token out of the browser's history, and a reload from opening it again.
      if (Platform.OS === 'web') window.history.replaceState(null, '', './');
    }
    void Linking.getInitialURL().then(open);
    const subscription = Linking.addEventListener('url', ({ url }) => open(url));
    return () => subscription.remove();
  }, []);

  return { link, dismiss: useCallback(() => setLink(null), []) };
}
