import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { getAccessKey } from '../../../domain/accounts/permissions';
import { AccountContext } from '../../hooks/useAccount';
import { useAppSelector } from '../../store/hooks';
import { selectIsUnassigned } from '../../store/slices/schoolsSlice';
import { selectAccount } from '../../store/slices/sessionSlice';
import { SignInScreen } from '../Auth/SignInScreen';
import { WaitingScreen } from '../Auth/WaitingScreen';
import { QueryProvider } from './QueryProvider';
import { SignedInNavigator } from './SignedInNavigator';

export function RootNavigator(): ReactNode {
  const account = useAppSelector(selectAccount);
  const isUnassigned = useAppSelector(selectIsUnassigned);
  useEffect(() => hideSplashScreen(), []);

  // The key discards the screens and cached queries of an earlier account, role or school.
  return (
    <QueryProvider key={account && getAccessKey(account)}>
      <AccountContext value={account}>
        {!account && <SignInScreen />}
        {account && (isUnassigned ? <WaitingScreen /> : <SignedInNavigator />)}
      </AccountContext>
    </QueryProvider>
  );
}
