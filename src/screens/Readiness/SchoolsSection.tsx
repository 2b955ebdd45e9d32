import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { isSetupIncomplete, type SchoolReadiness } from '../../../domain/push/readiness';
import { formatShare } from '../../../domain/text';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/ListStates';
import { PagedList } from '../../components/PagedList';
import { ProgressBar } from '../../components/ProgressBar';
import { RecordRow } from '../../components/RecordRow';
import type { Tone } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

function getSchoolTone(school: SchoolReadiness): Tone {
  if (isSetupIncomplete(school)) return 'danger';
  return school.unreachable_count > 0 ? 'caution' : 'safe';
}

interface SchoolRowProps {
  school: SchoolReadiness;
  onPress: () => void;
}

function SchoolRow({ school, onPress }: SchoolRowProps): ReactNode {
  const theme = useTheme();
  const staffCount = school.staff_count;
  const reachableCount = staffCount - school.unreachable_count;
  return (
    <RecordRow
      title={school.name}
      lines={[
        staffCount > 0
          ? `An alarm would reach ${formatShare(reachableCount, staffCount)}`
          : 'No staff yet',
      ]}
      stripeColor={theme[getSchoolTone(school)]}
      badges={
        <>
          {!school.has_administrator && <Badge label="No administrator" tone="danger" />}
          {!school.has_enabled_action && <Badge label="No enabled action" tone="danger" />}
        </>
      }
      onPress={onPress}
    >
      <ProgressBar value={reachableCount} max={staffCount} tone="safe" />
    </RecordRow>
  );
}

interface Props {
  schools: SchoolReadiness[];
  onOpen: (schoolId: string) => void;
}

export function SchoolsSection({ schools, onOpen }: Props): ReactNode {
  if (schools.length === 0) {
    return (
      <EmptyState
        icon="school-outline"
        title="No active schools"
        message="Add a school in the District tab."
      />
    );
  }
  const [incompleteSchools, completeSchools] = partition(schools, isSetupIncomplete);
  return (
    <PagedList
      items={[...incompleteSchools, ...completeSchools]}
      renderItem={(school) => (
        <SchoolRow key={school.id} school={school} onPress={() => onOpen(school.id)} />
      )}
    />
  );
}
