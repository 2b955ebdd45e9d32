import { useState, type ReactNode } from 'react';
import { formatEventTitle } from '../../../../domain/events/event';
import { isSignedOff, NOTE_FIELDS } from '../../../../domain/reports/eventReport';
import { redactReport } from '../../../../domain/reports/redact';
import { Button, ButtonRow } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Screen, ScreenFooter, ScreenScroll } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { ExportButton } from '../export/ExportButton';
import { ReportNotesSheet } from '../forms/ReportNotesSheet';
import { PaperSheet } from '../paper/PaperSheet';
import { QueryStatus } from '../QueryStatus';
import { useReportQuery } from '../useReports';
import { buildReportPaper } from './buildReportPaper';
import { SignOffDialog } from './SignOffDialog';

export function EventReportScreen({ route }: ScreenProps<'EventReport'>): ReactNode {
  const { eventId } = route.params;
  const query = useReportQuery('getReport', { event_id: eventId });
  const [revisionToSign, setRevisionToSign] = useState<number | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const view = query.data;
  const isSigned = view !== undefined && isSignedOff(view.report);
  const hasNotes = NOTE_FIELDS.some((field) => view?.report.review[field]);

  const exportButton = view && (
    <ExportButton
      buildPaper={(includesNotes) => buildReportPaper(redactReport(view, includesNotes))}
    />
  );
  const subtitle = view && formatEventTitle(view.report);
  return (
    <Screen header={<ScreenHeader title="Event report" subtitle={subtitle} right={exportButton} />}>
      <ScreenScroll>
        <QueryStatus query={query} />
        {isSigned && <Callout tone="safe" title="Signed off" />}
        {view?.report.signature && !isSigned && (
          <Callout
            tone="caution"
            title="Changed since it was signed. Read it and sign off again."
          />
        )}
        {view && <PaperSheet paper={buildReportPaper(view)} />}
      </ScreenScroll>
      {view && (
        <ScreenFooter>
          <ButtonRow>
            <Button
              label={hasNotes ? 'Edit notes' : 'Add notes'}
              icon="create-outline"
              variant="outline"
              onPress={() => setIsEditing(true)}
            />
            {!isSigned && (
              <Button
                label="Sign off"
                icon="checkmark-done"
                onPress={() => setRevisionToSign(view.report.revision)}
              />
            )}
          </ButtonRow>
        </ScreenFooter>
      )}
      {view && isEditing && <ReportNotesSheet view={view} onClose={() => setIsEditing(false)} />}
      {revisionToSign !== null && (
        <SignOffDialog
          eventId={eventId}
          revision={revisionToSign}
          onClose={() => setRevisionToSign(null)}
        />
      )}
    </Screen>
  );
}
