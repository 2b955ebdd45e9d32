import { useState, type ReactNode } from 'react';
import { ROLE_LABELS, ROLES, type Account } from '../../../../domain/accounts/account';
import { Chip, ChipRow } from '../../../components/Chip';
import { PickerSheet } from '../../../components/PickerSheet';
import { useSchool } from '../../../hooks/useSchool';
import { useIsWide } from '../useIsWide';
import { useSchoolOptions } from '../useSchoolOptions';

const ALL_SCHOOLS_OPTION = { id: '', title: 'All schools' };
const CATEGORIES = [...ROLES, 'disabled', 'no_school'] as const;
const CATEGORY_LABELS = { ...ROLE_LABELS, disabled: 'Disabled', no_school: 'No school' };
type Category = (typeof CATEGORIES)[number];

export interface AccountFilter {
  schoolId: string | null;
  category: Category | null;
}

export function buildAccountFilters({ schoolId, category }: AccountFilter): Partial<Account> {
  const schoolFilter = schoolId === null ? {} : { school_id: schoolId };
  if (category === null) return schoolFilter;
  if (category === 'no_school') return { school_id: null };
  if (category === 'disabled') return { ...schoolFilter, enabled: false };
  return { ...schoolFilter, role: category };
}

interface Props {
  filter: AccountFilter;
  onChange: (filter: AccountFilter) => void;
}

export function AccountFilterBar({ filter, onChange }: Props): ReactNode {
  const [isPickingSchool, setIsPickingSchool] = useState(false);
  const isWide = useIsWide();
  const school = useSchool(filter.schoolId);
  const schoolOptions = useSchoolOptions();

  function selectSchool(id: string): void {
    onChange({
      schoolId: id === ALL_SCHOOLS_OPTION.id ? null : id,
      category: filter.category === 'no_school' ? null : filter.category,
    });
  }

  function toggleCategory(category: Category): void {
    onChange({
      schoolId: category === 'no_school' ? null : filter.schoolId,
      category: category === filter.category ? null : category,
    });
  }

  return (
    <>
      <ChipRow label="Filters" isSingleLine={!isWide}>
        <Chip
          label={school?.name ?? ALL_SCHOOLS_OPTION.title}
          icon="chevron-down"
          onPress={() => setIsPickingSchool(true)}
        />
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={CATEGORY_LABELS[category]}
            isSelected={category === filter.category}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ChipRow>
      {isPickingSchool && (
        <PickerSheet
          title="Filter by school"
          icon="school"
          options={[ALL_SCHOOLS_OPTION, ...schoolOptions]}
          onSelect={selectSchool}
          onClose={() => setIsPickingSchool(false)}
        />
      )}
    </>
  );
}
