import type { ReactNode } from 'react';
import type { ReadinessReport } from '../../../domain/push/readiness';
import { formatPeriod } from '../../../domain/rollCalls/rollCall';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/ListStates';
import { PagedList } from '../../components/PagedList';
import { RecordRow } from '../../components/RecordRow';
import { useTheme } from '../../hooks/useTheme';
import { getSchoolCaption } from './getSchoolCaption';

export function UnstaffedClassesSection({ report }: { report: ReadinessReport }): ReactNode {
  const theme = useTheme();
  if (report.unstaffed_classes.length === 0) {
    return <EmptyState icon="checkmark-circle-outline" title="No class is without staff" />;
  }
  return (
    <>
      <AppText tone="secondary">
        Nobody is lined up to take roll for these classes. A district administrator can give each
        one a homeroom staff member.
      </AppText>
      <PagedList
        items={report.unstaffed_classes}
        renderItem={({ id, name, period, school_id }) => (
          <RecordRow
            key={id}
            title={name}
            lines={[period && formatPeriod(period), getSchoolCaption(report, school_id)]}
            stripeColor={theme.caution}
            badges={<Badge label="No staff" tone="caution" />}
          />
        )}
      />
    </>
  );
}
