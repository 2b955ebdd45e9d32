import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTION_LABELS } from '../../../../domain/actions/actionType';
import {
  TREND_LABELS,
  type DrillTrend,
  type TrendDirection,
} from '../../../../domain/reports/drillTrend';
import { formatLocalDate } from '../../../../domain/reports/localTime';
import { formatElapsed } from '../../../../domain/time';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ProgressBar } from '../../../components/ProgressBar';
import { RecordRow } from '../../../components/RecordRow';
import type { Tone } from '../../../config/theme';
import { useTheme } from '../../../hooks/useTheme';

const TREND_TONES: Record<TrendDirection, Tone> = {
  improving: 'safe',
  steady: 'text',
  slower: 'caution',
  incomplete: 'caution',
  mixed: 'caution',
  unknown: 'secondary',
};

export function TrendBadge({ direction }: { direction: TrendDirection }): ReactNode {
  return <Badge label={TREND_LABELS[direction]} tone={TREND_TONES[direction]} />;
}

export function TrendCard({ trend }: { trend: DrillTrend }): ReactNode {
  const theme = useTheme();
  const maxMs = Math.max(...trend.samples.map((sample) => sample.elapsedMs ?? 0));
  return (
    <RecordRow
      title={`${ACTION_LABELS[trend.type]} drills`}
      lines={[trend.description]}
      stripeColor={theme.actionFills[trend.type]}
      badges={<TrendBadge direction={trend.direction} />}
    >
      {trend.samples.map(({ localDate, elapsedMs }, index) => (
        <View key={index} style={styles.sample}>
          <AppText variant="caption" tone="secondary" style={styles.date}>
            {formatLocalDate(localDate)}
          </AppText>
          <View style={styles.bar}>
            <ProgressBar value={elapsedMs ?? 0} max={maxMs} tone="link" />
          </View>
          <AppText
            variant="label"
            tone={elapsedMs === null ? 'caution' : 'text'}
            style={styles.time}
          >
            {elapsedMs === null ? 'Never' : formatElapsed(elapsedMs)}
          </AppText>
        </View>
      ))}
    </RecordRow>
  );
}

const styles = StyleSheet.create({
  sample: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 2 },
  date: { minWidth: 88 },
  bar: { flex: 1 },
  time: { minWidth: 46, textAlign: 'right' },
});
