import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatDrillKind,
  formatDueCount,
  getDrillKindKey,
  type TargetProgress,
} from '../../../../domain/reports/drillTargets';
import { formatShare } from '../../../../domain/text';
import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';

export function TargetBars({ targets }: { targets: TargetProgress[] }): ReactNode {
  return targets.map((target) => {
    const { doneCount, dueCount, count } = target;
    const label = formatDrillKind(target);
    return (
      <View key={getDrillKindKey(target)} role="group" aria-label={label} style={styles.target}>
        <View style={styles.heading}>
          <AppText variant="label">{label}</AppText>
          <AppText variant="caption" tone={dueCount === 0 ? 'safe' : 'secondary'}>
            {formatShare(doneCount, count)} · {formatDueCount(dueCount)}
          </AppText>
        </View>
        <ProgressBar value={doneCount} max={count} tone={dueCount === 0 ? 'safe' : 'link'} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  target: { gap: 6, paddingVertical: 4 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
