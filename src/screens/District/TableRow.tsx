import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../domain/text';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RecordRow } from '../../components/RecordRow';
import { Touchable } from '../../components/Touchable';
import type { Tone } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { useIsWide } from './useIsWide';

interface Props {
  title: string;
  subtitle?: string;
  /** Empty entries are left out. */
  details: (string | false | null | undefined)[];
  tone: Tone;
  badges: ReactNode;
  onPress: () => void;
}

/** A RecordRow on a phone. In a wide window its text spreads into aligned columns. */
export function TableRow({ title, subtitle, details, tone, badges, onPress }: Props): ReactNode {
  const stripeColor = useTheme()[tone];
  const isWide = useIsWide();
  if (!isWide) {
    return (
      <RecordRow
        title={title}
        lines={[subtitle, joinDetails(...details)]}
        stripeColor={stripeColor}
        badges={badges}
        onPress={onPress}
      />
    );
  }
  return (
    <Touchable onPress={onPress}>
      <Card stripeColor={stripeColor} style={styles.row}>
        <View style={styles.titleColumn}>
          <AppText variant="strong">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" tone="secondary">
              {subtitle}
            </AppText>
          )}
        </View>
        <AppText variant="caption" tone="secondary" style={styles.detailColumn}>
          {details.filter(Boolean).join('\n')}
        </AppText>
        <View style={styles.badgeColumn}>{badges}</View>
        <Icon name="chevron-forward" tone="secondary" size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  titleColumn: { flex: 4 },
  detailColumn: { flex: 3 },
  badgeColumn: {
    flex: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 4,
  },
});
