import { useState, type ReactNode } from 'react';
import { Screen, ScreenScroll } from '../../components/layout/Screen';
import { EmptyState, LoadingState } from '../../components/ListStates';
import { SchoolPicker } from '../../components/SchoolPicker';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../store/hooks';
import { selectSchools } from '../../store/slices/schoolsSlice';
import { HomeHeader } from './HomeHeader';
import { SchoolActions } from './SchoolActions';

export function ActionsScreen(): ReactNode {
  const account = useAccount();
  const schools = useAppSelector(selectSchools)?.filter((school) => school.active);
  const [chosenId, setChosenId] = useState(account.school_id);
  const school = schools?.length === 1 ? schools[0] : schools?.find(({ id }) => id === chosenId);

  return (
    <Screen header={<HomeHeader subtitle={school?.name ?? account.display_name} />}>
      <ScreenScroll>
        {!schools && <LoadingState />}
        {schools?.length === 0 && (
          <EmptyState
            icon="school-outline"
            title="No schools yet"
            message="Add your first school in the District tab."
          />
        )}
        {schools && schools.length > 1 && (
          <SchoolPicker schools={schools} selectedId={chosenId} onSelect={setChosenId} />
        )}
        {schools && schools.length > 1 && !school && (
          <EmptyState icon="grid-outline" title="Choose a school to start an action there." />
        )}
        {school && <SchoolActions schoolId={school.id} />}
      </ScreenScroll>
    </Screen>
  );
}
