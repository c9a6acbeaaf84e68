import NetInfo from '@react-native-community/netinfo';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Breakdown, BreakdownBoundary } from './components/Breakdown';
import { Toasts } from './components/toast';
import { openAccount, type Account } from './session/account';
import { AccountContext, useAccountState } from './session/AccountContext';
import { useEntryLink } from './session/entryLink';
import { startLanguage } from './session/language';
import { SignedIn } from './session/SignedIn';
import { SignedOut } from './session/SignedOut';
import { makeStyles } from './styles/theme';

// Left alone, NetInfo probes an address of Google's. Whether our server answers is found by calling it.
NetInfo.configure({ reachabilityShouldRun: () => false });

function Content() {
  const { session } = useAccountState();
  const entry = useEntryLink();
  return session ? <SignedIn key={session.me.id} session={session} {...entry} /> : <SignedOut {...entry} />;
}

function Start() {
  const [account, setAccount] = useState<Account | Error>();
  const start = useCallback(async () => {
    await startLanguage();
    // A failed read is not a sign-out: a driver with no signal could not get back in.
    setAccount(await openAccount().catch((error: unknown) => new Error(String(error))));
  }, []);
  useEffect(() => void start(), [start]);

  if (!account) return null;
  if (account instanceof Error) return <Breakdown error={account} onRetry={start} />;
  return (
    <AccountContext value={account}>
      <BreakdownBoundary>
        <Content />
      </BreakdownBoundary>
    </AccountContext>
  );
}

export function App() {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <KeyboardAvoidingView behavior="padding" style={styles.app}>
          <Start />
        </KeyboardAvoidingView>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({ app: { flex: 1, backgroundColor: colors.page } }));
