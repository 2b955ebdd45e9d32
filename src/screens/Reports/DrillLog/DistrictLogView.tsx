import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DrillLog, SchoolLog } from '../../../../domain/reports/drillLog';
import { formatDueCount, measureYearProgress } from '../../../../domain/reports/drillTargets';
import { getOverallDirection } from '../../../../domain/reports/drillTrend';
import { formatLocalDate } from '../../../../domain/reports/localTime';
import { formatCount } from '../../../../domain/text';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { EmptyState } from '../../../components/ListStates';
import { PagedList } from '../../../components/PagedList';
import { RecordRow } from '../../../components/RecordRow';
import { useTheme } from '../../../hooks/useTheme';
import { TargetBars } from './TargetBars';
import { TrendBadge } from './TrendCard';

interface Props {
  log: DrillLog;
  onOpenSchool: (schoolId: string) => void;
}

export function DistrictLogView({ log, onOpenSchool }: Props): ReactNode {
  const theme = useTheme();

  function renderSchool({ school, drills }: SchoolLog): ReactNode {
    const { targets, dueCount } = measureYearProgress(log.targets, drills);
    const dueTone = dueCount === 0 ? 'safe' : 'caution';
    const latestDrill = drills.at(-1);
    const summary = latestDrill
      ? `${formatCount(drills.length, 'drill')}, the latest on ${formatLocalDate(latestDrill.local_date)}`
      : 'No drills';
    return (
      <View key={school.id} style={styles.school}>
        <RecordRow
          title={school.name}
          lines={[summary]}
          stripeColor={targets.length > 0 ? theme[dueTone] : theme.border}
          badges={targets.length > 0 && <Badge label={formatDueCount(dueCount)} tone={dueTone} />}
          onPress={() => onOpenSchool(school.id)}
        >
          <TargetBars targets={targets} />
          <View style={styles.trend}>
            <AppText variant="caption" tone="secondary">
              Time to account for everyone
            </AppText>
            <TrendBadge direction={getOverallDirection(drills)} />
          </View>
        </RecordRow>
      </View>
    );
  }

  if (log.schools.length === 0) {
    return (
      <EmptyState
        icon="school-outline"
        title="No schools yet."
        message="Add one in the District tab."
      />
    );
  }
  return (
    <View style={styles.grid}>
      <PagedList items={log.schools} renderItem={renderSchool} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  school: { flexGrow: 1, flexShrink: 1, flexBasis: 290 },
  trend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginTop: 4,
  },
});
