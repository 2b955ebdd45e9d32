import { without } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatClassDetails } from '../../../../domain/rollCalls/rollCall';
import { AppText } from '../../../components/AppText';
import { Chip, ChipRow } from '../../../components/Chip';
import { PickerField } from '../../../components/form/PickerField';
import { ErrorState, LoadingState } from '../../../components/ListStates';
import { PickerSheet } from '../../../components/PickerSheet';
import { useSchoolClasses } from '../districtQueries';
import { changeHomeClass } from './changeHomeClass';

const NO_CLASS_OPTION = {
  id: '',
  title: 'No class',
  caption: 'Takes the student out of every class',
};

interface Props {
  schoolId: string;
  /** The first is the home class. */
  classIds: string[];
  onChange: (classIds: string[]) => void;
  error?: string;
}

export function StudentClassesField({ schoolId, classIds, onChange, error }: Props): ReactNode {
  const { data: classes, error: loadError, refetch } = useSchoolClasses(schoolId);
  const [isPicking, setIsPicking] = useState(false);
  if (!classes)
    return loadError ? <ErrorState error={loadError} onRetry={refetch} /> : <LoadingState />;

  const [homeClassId, ...otherClassIds] = classIds;
  const options = classes
    .filter((classGroup) => classGroup.active)
    .map((classGroup) => ({
      id: classGroup.id,
      title: classGroup.name,
      caption: formatClassDetails(classGroup),
    }));
  const getClassName = (classId: string | undefined): string =>
    classes.find(({ id }) => id === classId)?.name ?? NO_CLASS_OPTION.title;

  return (
    <>
      <PickerField
        label="Home class"
        icon="easel"
        options={[NO_CLASS_OPTION, ...options]}
        valueText={getClassName(homeClassId)}
        onSelect={(id) => onChange(id === NO_CLASS_OPTION.id ? [] : changeHomeClass(classIds, id))}
        error={error}
      />
      {homeClassId !== undefined && (
        <View>
          <AppText variant="label">Other classes</AppText>
          <ChipRow label="Other classes">
            {otherClassIds.map((id) => (
              <Chip
                key={id}
                label={getClassName(id)}
                isSelected
                onPress={() => onChange(without(classIds, id))}
              />
            ))}
            <Chip label="Add to a class" icon="add" onPress={() => setIsPicking(true)} />
          </ChipRow>
        </View>
      )}
      {isPicking && (
        <PickerSheet
          title="Add to a class"
          icon="easel"
          options={options.filter(({ id }) => !classIds.includes(id))}
          onSelect={(id) => onChange([...classIds, id])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
