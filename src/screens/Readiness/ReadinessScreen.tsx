import { useState, type ReactNode } from 'react';
import { getVisibleScope } from '../../../domain/accounts/permissions';
import { ErrorCallout } from '../../components/Callout';
import { Screen, ScreenScroll } from '../../components/layout/Screen';
import { HeaderButton, ScreenHeader } from '../../components/layout/ScreenHeader';
import { ErrorState, LoadingState } from '../../components/ListStates';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAccount } from '../../hooks/useAccount';
import { useSchool } from '../../hooks/useSchool';
import type { ScreenProps } from '../navigation/routes';
import { PeopleSection } from './PeopleSection';
import { ReachSummary } from './ReachSummary';
import { SchoolsSection } from './SchoolsSection';
import { SetupWarnings } from './SetupWarnings';
import { UnstaffedClassesSection } from './UnstaffedClassesSection';
import { useReadinessReport } from './useReadinessReport';

export function ReadinessScreen({ route, navigation }: ScreenProps<'Readiness'>): ReactNode {
  const account = useAccount();
  const schoolId = route.params?.schoolId ?? getVisibleScope(account)?.school_id ?? null;
  const isDistrict = schoolId === null;
  const school = useSchool(schoolId);
  const { data: report, error, isFetching, refetch } = useReadinessReport(schoolId);
  const [section, setSection] = useState('people');
  const classCount = report?.unstaffed_classes.length;
  const sectionLabels: Record<string, string> = {
    people: 'People',
    ...(isDistrict && { schools: 'Schools' }),
    classes: classCount ? `Classes (${classCount})` : 'Classes',
  };

  const header = (
    <ScreenHeader
      title="Readiness"
      subtitle={isDistrict ? 'All schools' : school?.name}
      right={<HeaderButton icon="refresh" label="Check again" onPress={() => refetch()} />}
    />
  );
  return (
    <Screen header={header}>
      <ScreenScroll>
        {!report && error && <ErrorState error={error} onRetry={() => refetch()} />}
        {!report && !error && <LoadingState />}
        {report && (
          <>
            <ErrorCallout error={error} />
            <ReachSummary report={report} isRefreshing={isFetching} />
            <SetupWarnings report={report} />
            <SegmentedControl
              label="Readiness of"
              options={sectionLabels}
              value={section}
              onChange={setSection}
            />
            {section === 'people' && <PeopleSection report={report} />}
            {section === 'schools' && (
              <SchoolsSection
                schools={report.schools}
                onOpen={(id) => navigation.push('Readiness', { schoolId: id })}
              />
            )}
            {section === 'classes' && <UnstaffedClassesSection report={report} />}
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
