import { sortBy, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import {
  countChanges,
  type ChangeType,
  type SchoolPreview,
} from '../../../../domain/rosterImport/preview';
import { formatCount, joinDetails } from '../../../../domain/text';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Callout } from '../../../components/Callout';
import { EmptyState } from '../../../components/ListStates';
import { PagedList } from '../../../components/PagedList';
import { RecordRow } from '../../../components/RecordRow';
import { Sheet } from '../../../components/Sheet';
import { useTheme } from '../../../hooks/useTheme';
import { CHANGE_STYLES, KIND_LABELS } from '../changeStyles';
import { SchoolMatchField } from './SchoolMatchField';
import type { ImportReview } from './useImportReview';

const LISTED_TYPES: ChangeType[] = ['leaving', 'changed', 'added'];

interface Props {
  school: SchoolPreview;
  onMatch: ImportReview['matchSchool'];
  onClose: () => void;
}

export function SchoolChangesSheet({ school, onMatch, onClose }: Props): ReactNode {
  const theme = useTheme();
  const changes = sortBy(school.changes, [({ type }) => LISTED_TYPES.indexOf(type)]);
  const changeCount = sumBy(LISTED_TYPES, (type) => countChanges([school], type));
  const renamedSources = school.sources.filter(({ name }) => name && name !== school.name);
  const studentNames = school.students_without_class;
  return (
    <Sheet title={school.name} onClose={onClose}>
      {renamedSources.map(({ source_id, name }) => (
        <SchoolMatchField
          key={source_id}
          label={`Import “${name}” into`}
          schoolId={school.id}
          canBeNew={false}
          onChange={(schoolId) => onMatch(source_id, schoolId)}
        />
      ))}
      {studentNames.length > 0 && (
        <Callout
          tone="caution"
          title={`${formatCount(studentNames.length, 'student')} with no class`}
          message="They are kept, but are on no roll call until they have a class."
        >
          <PagedList
            items={[...studentNames.entries()]}
            renderItem={([index, name]) => (
              <AppText key={index} variant="label">
                {name}
              </AppText>
            )}
          />
        </Callout>
      )}
      {changeCount === 0 && <EmptyState icon="checkmark-circle-outline" title="Nothing changes." />}
      <PagedList
        items={changes}
        renderItem={({ id, kind, type, name, details }) => (
          <RecordRow
            key={id}
            title={name}
            lines={[joinDetails(KIND_LABELS[kind].singular, ...details)]}
            stripeColor={theme[CHANGE_STYLES[type].tone]}
            badges={<Badge {...CHANGE_STYLES[type]} />}
          />
        )}
      />
      {changeCount > changes.length && (
        <AppText variant="caption" tone="secondary" isCentered>
          Every leaver is listed. {formatCount(changeCount - changes.length, 'other change')} not
          shown.
        </AppText>
      )}
    </Sheet>
  );
}
