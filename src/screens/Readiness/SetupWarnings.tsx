import type { ReactNode } from 'react';
import { describeMissingChannel } from '../../../domain/push/notificationTest';
import type { ReadinessReport, SchoolReadiness } from '../../../domain/push/readiness';
import { Callout } from '../../components/Callout';

interface SchoolWarningProps {
  schools: SchoolReadiness[];
  missingItem: string;
  message: string;
}

function SchoolWarning({ schools, missingItem, message }: SchoolWarningProps): ReactNode {
  const [firstSchool] = schools;
  if (!firstSchool) return null;
  const subject =
    schools.length === 1 ? `${firstSchool.name} has` : `${schools.length} schools have`;
  return <Callout tone="caution" title={`${subject} no ${missingItem}`} message={message} />;
}

export function SetupWarnings({ report }: { report: ReadinessReport }): ReactNode {
  return (
    <>
      {report.unconfigured_platforms.map((platform) => (
        <Callout
          key={platform}
          tone="danger"
          title={describeMissingChannel(platform)}
          message="They sound only while Musterbell is open. Tell your district’s IT team."
        />
      ))}
      <SchoolWarning
        schools={report.schools.filter((school) => !school.has_enabled_action)}
        missingItem="enabled action"
        message="Nobody there can raise an alarm."
      />
      <SchoolWarning
        schools={report.schools.filter((school) => !school.has_administrator)}
        missingItem="administrator"
        message="Nobody there can start a roll call."
      />
    </>
  );
}
