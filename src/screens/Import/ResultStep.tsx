import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ImportResult } from '../../../domain/rosterImport/importCallables';
import { formatCount } from '../../../domain/text';
import { Button, ButtonRow } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { CounterRow } from '../../components/CounterRow';
import { ScreenFooter, ScreenScroll } from '../../components/layout/Screen';
import { CHANGE_STYLES } from './changeStyles';
import { StepHeadline } from './StepHeadline';

interface Props {
  result: ImportResult;
  onRestart: () => void;
}

export function ResultStep({ result, onRestart }: Props): ReactNode {
  const navigation = useNavigation();
  const { written_counts: counts, new_school_count, skipped_school_names } = result;
  return (
    <>
      <ScreenScroll>
        {skipped_school_names.length === 0 ? (
          <StepHeadline
            icon="checkmark-circle"
            tone="safe"
            title="Import complete"
            message="Import a fresh file whenever your rosters change."
          />
        ) : (
          <StepHeadline
            icon="warning"
            tone="caution"
            title="Not everything was imported"
            message={`An event was active at ${skipped_school_names.join(', ')}. Import the same file again when it has ended.`}
          />
        )}
        <CounterRow
          counters={[
            { ...CHANGE_STYLES.added, count: counts.added },
            { ...CHANGE_STYLES.changed, count: counts.changed },
            { ...CHANGE_STYLES.leaving, label: 'Left', count: counts.leaving },
          ]}
        />
        {new_school_count > 0 && (
          <Callout
            tone="caution"
            title={`Switch on actions at ${formatCount(new_school_count, 'new school')}`}
            message="A new school starts with every action off, so its staff cannot raise an alarm yet. Switch them on in the District tab."
          />
        )}
      </ScreenScroll>
      <ScreenFooter>
        <ButtonRow>
          <Button label="Import another" variant="outline" onPress={onRestart} />
          <Button label="Done" onPress={navigation.goBack} />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}
