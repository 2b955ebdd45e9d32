import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROLE_LABELS, type Account } from '../../../domain/accounts/account';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../hooks/useTheme';
import { Banner } from './Banner';

/** The first letters of the first and last words of `name`. */
function getInitials(name: string): string {
  const letters = name.split(/\s+/).map(([firstLetter]) => firstLetter);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

export function ProfileBanner({ account }: { account: Account }): ReactNode {
  const theme = useTheme();
  return (
    <Banner
      title={account.display_name}
      subtitle={account.email}
      pillText={ROLE_LABELS[account.role]}
    >
      <View
        aria-hidden
        style={[styles.avatar, { backgroundColor: theme.fillOverlay, borderColor: theme.gold }]}
      >
        <AppText variant="display" tone="onFill" allowFontScaling={false}>
          {getInitials(account.display_name)}
        </AppText>
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 80,
    height: 80,
    borderRadius: 40,
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
