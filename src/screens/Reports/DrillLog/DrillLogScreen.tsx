import { useState, type ReactNode } from 'react';
import { getVisibleScope } from '../../../../domain/accounts/permissions';
import type { ManualDrill } from '../../../../domain/reports/manualDrill';
import { redactLog } from '../../../../domain/reports/redact';
import { getSchoolYear } from '../../../../domain/reports/schoolYear';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Screen, ScreenFooter, ScreenScroll } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useAccount } from '../../../hooks/useAccount';
import { useSchool } from '../../../hooks/useSchool';
import type { ScreenProps } from '../../navigation/routes';
import { ExportButton } from '../export/ExportButton';
import { ManualDrillSheet } from '../forms/ManualDrillSheet';
import { TargetsSheet } from '../forms/TargetsSheet';
import { QueryStatus } from '../QueryStatus';
import { useLocalDate } from '../useLocalDate';
import { useReportQuery } from '../useReports';
import { buildLogCsv } from './buildLogCsv';
import { buildLogPaper } from './buildLogPaper';
import { DistrictLogView } from './DistrictLogView';
import { SchoolLogView } from './SchoolLogView';
import { YearStepper } from './YearStepper';

export function DrillLogScreen({ route, navigation }: ScreenProps<'DrillLog'>): ReactNode {
  const account = useAccount();
  const schoolId = route.params?.schoolId ?? getVisibleScope(account)?.school_id ?? null;
  const school = useSchool(schoolId);
  const currentSchoolYear = getSchoolYear(useLocalDate(schoolId));
  const schoolYear = route.params?.schoolYear ?? currentSchoolYear;
  const query = useReportQuery('getDrillLog', { school_id: schoolId, school_year: schoolYear });
  const [editor, setEditor] = useState<{ drill?: ManualDrill } | null>(null);
  const log = query.data;
  const schoolLog = log?.schools.find((candidate) => candidate.school.id === schoolId);
  const showYear = (year: number): void => navigation.setParams({ schoolYear: year });
  const closeEditor = (): void => setEditor(null);

  const exportButton = log && (
    <ExportButton
      buildPaper={(includesNotes) => buildLogPaper(redactLog(log, includesNotes))}
      buildCsv={(includesNotes) => buildLogCsv(redactLog(log, includesNotes))}
    />
  );
  const subtitle = schoolId === null ? 'All schools' : school?.name;
  return (
    <Screen header={<ScreenHeader title="Drill log" subtitle={subtitle} right={exportButton} />}>
      <ScreenScroll>
        <YearStepper
          schoolYear={schoolYear}
          maxSchoolYear={currentSchoolYear + 1}
          onChange={showYear}
        />
        <QueryStatus query={query} />
        {log?.targets.length === 0 && (
          <Callout tone="link" title="The district has set no targets for this school year." />
        )}
        {log && schoolLog && (
          <SchoolLogView
            schoolLog={schoolLog}
            targets={log.targets}
            onEditDrill={(drill) => setEditor({ drill })}
          />
        )}
        {log && schoolId === null && (
          <DistrictLogView
            log={log}
            onOpenSchool={(id) => navigation.push('DrillLog', { schoolId: id, schoolYear })}
          />
        )}
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label={schoolId === null ? 'Edit targets' : 'Add a drill held without the app'}
          icon={schoolId === null ? 'flag-outline' : 'add'}
          variant="outline"
          disabled={!log}
          onPress={() => setEditor({})}
        />
      </ScreenFooter>
      {log && editor && schoolId === null && <TargetsSheet log={log} onClose={closeEditor} />}
      {log && editor && schoolId !== null && (
        <ManualDrillSheet
          schoolId={schoolId}
          targets={log.targets}
          drill={editor.drill}
          onSaved={showYear}
          onClose={closeEditor}
        />
      )}
    </Screen>
  );
}
