import { useNetInfo } from '@react-native-community/netinfo';
import { LiveProvider } from '@waste/frontend';
import { fetch } from 'expo/fetch';
import type { ReactNode } from 'react';
import { useIsInFront } from '../hooks/useIsInFront';

export function Live({ children }: { children: ReactNode }) {
  const { isConnected } = useNetInfo();
  return (
    <LiveProvider fetch={fetch} isActive={useIsInFront()} isOnline={isConnected !== false}>
      {children}
    </LiveProvider>
  );
}
