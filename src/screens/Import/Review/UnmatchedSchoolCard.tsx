import type { ReactNode } from 'react';
import { UNNAMED_SCHOOL_ID, type SourceSchool } from '../../../../domain/rosterImport/preview';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { TimezonePicker } from '../../../components/form/TimezonePicker';
import { SchoolMatchField } from './SchoolMatchField';
import type { ImportReview } from './useImportReview';

interface Props {
  school: SourceSchool;
  review: ImportReview;
}

export function UnmatchedSchoolCard({ school: { source_id, name }, review }: Props): ReactNode {
  const isNamed = source_id !== UNNAMED_SCHOOL_ID;
  const schoolId = review.options.school_matches[source_id];
  return (
    <Card role="group" aria-label={`Set up ${isNamed ? name : 'this list'}`}>
      <AppText variant="strong">{isNamed ? name : 'This list names no school'}</AppText>
      <SchoolMatchField
        label="Import into"
        schoolId={schoolId}
        canBeNew={isNamed}
        onChange={(id) => review.matchSchool(source_id, id)}
      />
      {isNamed && !schoolId && (
        <TimezonePicker
          value={review.getTimezone(source_id) ?? null}
          onChange={(timezone) => review.setTimezone(source_id, timezone)}
        />
      )}
    </Card>
  );
}
