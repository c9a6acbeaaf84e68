import { useState } from 'react';
import { Provider } from 'react-redux';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { createStore } from '../store';
import { useAccount } from './AccountContext';

export function SignedOut() {
  const { http } = useAccount();
  const [store] = useState(() => createStore({ http }));
  return (
    <Provider store={store}>
      <SignInScreen />
    </Provider>
  );
}
