import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { OfflineBanner } from '../../components/layout/OfflineBanner';
import { SignOutButton } from '../../components/SignOutButton';
import { useAccount } from '../../hooks/useAccount';
import { AuthLayout } from './AuthLayout';

export function WaitingScreen(): ReactNode {
  const { email } = useAccount();
  return (
    <AuthLayout>
      <AppText variant="heading" isCentered>
        Waiting for your school
      </AppText>
      <AppText tone="secondary" isCentered>
        {email} is approved, but is not assigned to an active school, so you will not get alerts
        yet. Musterbell opens by itself once a district administrator assigns you.
      </AppText>
      <OfflineBanner />
      <SignOutButton />
    </AuthLayout>
  );
}
