import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import {
  ACTION_LABELS,
  ACTION_TYPES,
  type ActionType,
} from '../../../../domain/actions/actionType';
import { TEXT_LIMITS } from '../../../../domain/fields';
import {
  listKnownReasons,
  type DrillKind,
  type DrillTarget,
} from '../../../../domain/reports/drillTargets';
import { Chip, ChipRow } from '../../../components/Chip';
import { OptionChips } from '../../../components/OptionChips';
import { SectionLabel } from '../../../components/SectionLabel';

interface Props {
  targets: readonly DrillTarget[];
}

export function ReasonField({ type, targets }: Props & { type: ActionType }): ReactNode {
  const { field } = useController<DrillKind, 'reason'>({ name: 'reason' });
  return (
    <OptionChips
      label="Hazard or reason"
      options={listKnownReasons(type, targets)}
      maxLength={TEXT_LIMITS.eventDetail}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function DrillKindFields({ targets }: Props): ReactNode {
  const { setValue } = useFormContext<DrillKind>();
  const { field } = useController<DrillKind, 'type'>({ name: 'type' });

  function selectType(type: ActionType): void {
    if (type !== field.value) setValue('reason', null);
    field.onChange(type);
  }

  return (
    <>
      <View>
        <SectionLabel>Type</SectionLabel>
        <ChipRow label="Type">
          {ACTION_TYPES.map((type) => (
            <Chip
              key={type}
              label={ACTION_LABELS[type]}
              isSelected={type === field.value}
              onPress={() => selectType(type)}
            />
          ))}
        </ChipRow>
      </View>
      <ReasonField key={field.value} type={field.value} targets={targets} />
    </>
  );
}
