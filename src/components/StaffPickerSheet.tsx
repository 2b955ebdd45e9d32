import type { ReactNode } from 'react';
import type { SafetyEvent } from '../../domain/events/event';
import { sortByName } from '../../domain/text';
import { useAppSelector } from '../store/hooks';
import { selectSchoolStaff } from '../store/slices/accountabilitySlice';
import { PickerSheet } from './PickerSheet';

interface Props {
  event: SafetyEvent;
  className: string;
  onSelect: (accountId: string) => void;
  onClose: () => void;
}

/** Picks who takes a class's roll call. */
export function StaffPickerSheet({ event, className, onSelect, onClose }: Props): ReactNode {
  const staff = useAppSelector((state) => selectSchoolStaff(state, event)) ?? [];
  const options = staff.map(({ id, display_name }) => ({ id, title: display_name }));
  return (
    <PickerSheet
      title={`Who takes ${className}?`}
      icon="person"
      options={sortByName(options, (option) => option.title)}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
