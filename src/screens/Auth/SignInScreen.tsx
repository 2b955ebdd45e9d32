import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { getRefusal } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { useTheme } from '../../hooks/useTheme';
import { useAppSelector } from '../../store/hooks';
import type { SignOutReason } from '../../store/slices/sessionSlice';
import { AuthLayout } from './AuthLayout';
import { useSignIn } from './useSignIn';

const SIGN_OUT_MESSAGES: Record<SignOutReason, string> = {
  revoked: 'You were signed out because your district changed your access.',
  expired: 'Your sign-in has expired. Sign in again to get alerts.',
};

export function SignInScreen(): ReactNode {
  const theme = useTheme();
  const signOutReason = useAppSelector((state) => state.session.signOutReason);
  const flow = useSignIn();
  const { result, approvalError } = flow;

  if (flow.isChecking) {
    return (
      <AuthLayout>
        <ActivityIndicator aria-label="Checking your account" size="large" color={theme.link} />
        <AppText isCentered>Checking your account…</AppText>
      </AuthLayout>
    );
  }
  return (
    <AuthLayout>
      <AppText variant="heading" isCentered>
        Sign in with your school account
      </AppText>
      {signOutReason && !result && (
        <Callout tone="caution" title={SIGN_OUT_MESSAGES[signOutReason]} />
      )}
      {result?.status === 'not_approved' && (
        <Callout tone="danger" title="Your account is not approved by a participating district" />
      )}
      {result?.status === 'choose_district' && (
        <Callout tone="link" title="More than one district lists your email. Which is yours?">
          {result.districts.map(({ id, name }) => (
            <Button key={id} label={name} onPress={() => flow.chooseDistrict(id)} />
          ))}
        </Callout>
      )}
      {flow.hasProviderFailed && (
        <Callout
          tone="danger"
          title="Sign-in did not finish. Check your connection and try again."
        />
      )}
      <ErrorCallout error={approvalError} />
      {approvalError && !getRefusal(approvalError) && (
        <Button label="Retry" icon="refresh" variant="outline" onPress={flow.retryApproval} />
      )}
      <Button
        label="Continue with Google"
        icon="logo-google"
        onPress={() => flow.continueWith('google')}
      />
      <Button
        label="Continue with Microsoft"
        icon="logo-microsoft"
        onPress={() => flow.continueWith('microsoft')}
      />
    </AuthLayout>
  );
}
