import type { ReactNode } from 'react';
import { Screen, ScreenScroll } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../components/ListStates';
import { useSchool } from '../../../hooks/useSchool';
import type { ScreenProps } from '../../navigation/routes';
import { useSchoolClasses } from '../districtQueries';
import { ClassRoster } from './ClassRoster';

/** Opened from ClassesScreen, whose query has already loaded the class. */
export function ClassScreen({ route, navigation }: ScreenProps<'Class'>): ReactNode {
  const { schoolId, classId } = route.params;
  const school = useSchool(schoolId);
  const classGroup = useSchoolClasses(schoolId).data?.find(({ id }) => id === classId);
  return (
    <Screen header={<ScreenHeader title={classGroup?.name ?? 'Class'} subtitle={school?.name} />}>
      {classGroup ? (
        <ClassRoster classGroup={classGroup} onDeleted={() => navigation.goBack()} />
      ) : (
        <ScreenScroll>
          <EmptyState icon="easel-outline" title="This class was deleted." />
        </ScreenScroll>
      )}
    </Screen>
  );
}
