import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Callout } from '../../components/Callout';
import { AuthLayout } from './AuthLayout';

export function MissingSettingsScreen({ missingNames }: { missingNames: string[] }): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <SafeAreaProvider>
      <AuthLayout>
        <Callout
          tone="danger"
          title="This build is missing settings"
          message={`Ask your district’s IT team to set these and build again:\n${missingNames.join('\n')}`}
        />
      </AuthLayout>
    </SafeAreaProvider>
  );
}
