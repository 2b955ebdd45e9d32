import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Account, Provider } from '../../../domain/accounts/account';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { useDistrictName } from '../../hooks/useDistrictName';
import { useSchool } from '../../hooks/useSchool';

const MIN_CARD_WIDTH = 130;
const PROVIDER_LABELS: Record<Provider, string> = { google: 'Google', microsoft: 'Microsoft' };

interface FactProps {
  icon: IconName;
  label: string;
  /** The card is left out when there is no value. */
  value: string | false | null | undefined;
}

function FactCard({ icon, label, value }: FactProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (!value) return null;
  return (
    <Card style={[styles.card, { minWidth: MIN_CARD_WIDTH * Math.min(fontScale, 2) }]}>
      <View style={styles.label}>
        <Icon name={icon} tone="link" size={16} />
        <AppText variant="overline" tone="secondary">
          {label}
        </AppText>
      </View>
      <AppText variant="label">{value}</AppText>
    </Card>
  );
}

export function ProfileFacts({ account }: { account: Account }): ReactNode {
  const { school_id, room, provider, is_responder } = account;
  const school = useSchool(school_id);
  const districtName = useDistrictName();
  return (
    <View style={styles.grid}>
      <FactCard icon="school" label="School" value={school_id ? school?.name : 'All schools'} />
      <FactCard icon="business" label="District" value={districtName} />
      <FactCard icon="easel" label="Room" value={room} />
      <FactCard icon="key" label="Sign-in" value={provider && PROVIDER_LABELS[provider]} />
      <FactCard
        icon="medkit"
        label="Response team"
        value={is_responder && 'You answer Assistance calls'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: { flexGrow: 1, flexBasis: '40%', gap: 4 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
