import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionGrid } from '../../components/ActionGrid';
import { EmptyState, LoadingState } from '../../components/ListStates';
import { useAppSelector } from '../../store/hooks';
import { selectActionSettings } from '../../store/slices/schoolsSlice';

export function SchoolActions({ schoolId }: { schoolId: string }): ReactNode {
  const navigation = useNavigation();
  const settings = useAppSelector((state) => selectActionSettings(state, schoolId));
  if (!settings) return <LoadingState />;

  const types = settings.filter((setting) => setting.enabled).map((setting) => setting.type);
  if (types.length === 0) {
    return (
      <EmptyState
        icon="grid-outline"
        title="No actions are turned on for this school"
        message="A district administrator can turn them on. In an emergency, use your building alarm and call emergency services."
      />
    );
  }
  return (
    <ActionGrid
      types={types}
      onSelect={(type) => navigation.navigate('ConfirmAction', { schoolId, type })}
    />
  );
}
