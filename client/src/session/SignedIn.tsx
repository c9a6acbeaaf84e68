import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { api, SessionContext, useRead, type Session } from '@waste/frontend';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DialogProvider } from '../components/DialogProvider';
import { Navigator } from '../navigation/Navigator';
import { createStore } from '../store';
import { OfflineProvider, queueWrite, UnsentBanner } from '../store/offline';
import { useColors, useIsDark } from '../styles/theme';
import { useAccount } from './AccountContext';
import { Live } from './Live';

/** Keeps the stored user and organisation in step with the server, whenever it can be reached. */
function useFreshSession() {
  const account = useAccount();
  const me = useRead('getMe', {}).data;
  const organization = useRead('getOrganization', {}).data;
  useEffect(() => {
    if (me && organization && account.getState().session) void account.keepSession({ me, organization });
  }, [account, me, organization]);
}

function Shell() {
  const colors = useColors();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  useFreshSession();
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: colors.page, primary: colors.action } }}
      documentTitle={{ enabled: false }}
    >
      <UnsentBanner />
      <Navigator />
    </NavigationContainer>
  );
}

export function SignedIn({ session }: { session: Session }) {
  const { http } = useAccount();
  const [store] = useState(() => createStore({ http, queueWrite }));
  useEffect(() => () => void store.dispatch(api.util.resetApiState()), [store]);
  return (
    <Provider store={store}>
      <SessionContext value={session}>
        <DialogProvider>
          <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1 }}>
            <Live>
              <OfflineProvider>
                <Shell />
              </OfflineProvider>
            </Live>
          </SafeAreaView>
        </DialogProvider>
      </SessionContext>
    </Provider>
  );
}
