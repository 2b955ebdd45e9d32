import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSchoolYear, MIN_SCHOOL_YEAR } from '../../../../domain/reports/schoolYear';
import { AppText } from '../../../components/AppText';
import { StepButton } from '../StepButton';

interface Props {
  schoolYear: number;
  maxSchoolYear: number;
  onChange: (schoolYear: number) => void;
}

export function YearStepper({ schoolYear, maxSchoolYear, onChange }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <StepButton
        icon="chevron-back"
        label="Previous school year"
        disabled={schoolYear <= MIN_SCHOOL_YEAR}
        onPress={() => onChange(schoolYear - 1)}
      />
      <View aria-live="polite" style={styles.year}>
        <AppText variant="title" isCentered>
          {formatSchoolYear(schoolYear)}
        </AppText>
        <AppText variant="caption" tone="secondary" isCentered>
          July 1 to June 30
        </AppText>
      </View>
      <StepButton
        icon="chevron-forward"
        label="Next school year"
        disabled={schoolYear >= maxSchoolYear}
        onPress={() => onChange(schoolYear + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  year: { flex: 1 },
});
