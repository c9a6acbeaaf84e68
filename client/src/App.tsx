import NetInfo from '@react-native-community/netinfo';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from './components/toast';
import { openAccount, type Account } from './session/account';
import { AccountContext, useAccountState } from './session/AccountContext';
import { startLanguage } from './session/language';
import { SignedIn } from './session/SignedIn';
import { SignedOut } from './session/SignedOut';
import { makeStyles } from './styles/theme';

// Left alone, NetInfo probes an address of Google's. Whether our server answers is found by calling it.
NetInfo.configure({ reachabilityShouldRun: () => false });

function Content() {
  const { session } = useAccountState();
  if (!session) return <SignedOut />;
  return <SignedIn key={session.me.id} session={session} />;
}

export function App() {
  const styles = useStyles();
  const [account, setAccount] = useState<Account>();
  const start = useCallback(async () => {
    await startLanguage();
    setAccount(await openAccount());
  }, []);
  useEffect(() => void start(), [start]);

  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <KeyboardAvoidingView behavior="padding" style={styles.app}>
          {account && (
            <AccountContext value={account}>
              <Content />
            </AccountContext>
          )}
        </KeyboardAvoidingView>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({ app: { flex: 1, backgroundColor: colors.page } }));
