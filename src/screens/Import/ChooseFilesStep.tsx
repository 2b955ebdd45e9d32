import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createListTemplate, type ListKind } from '../../../domain/rosterImport/listColumns';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { ScreenFooter, ScreenScroll } from '../../components/layout/Screen';
import { MenuGroup, MenuRow } from '../../components/MenuRow';
import { SectionLabel } from '../../components/SectionLabel';
import { saveTextFile } from '../../device/files/saveTextFile';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { StepHeadline } from './StepHeadline';

const FORMAT_NAMES = ['OneRoster', 'School Data Sync', 'Clever', 'CSV or Excel list'];

function saveTemplate(kind: ListKind): Promise<void> {
  return saveTextFile(`musterbell-${kind}.csv`, 'text/csv', createListTemplate(kind));
}

interface Props {
  error: Error | null;
  onChoose: () => void;
}

export function ChooseFilesStep({ error, onChoose }: Props): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  const saving = useMutation({ mutationFn: saveTemplate });
  return (
    <>
      <ScreenScroll>
        <StepHeadline
          icon="cloud-upload"
          title="Use the files you have"
          message="Choose an export from your student information system, or a plain list. You will see every change before anything is saved."
        >
          <View style={styles.formats}>
            {FORMAT_NAMES.map((name) => (
              <Badge key={name} label={name} tone="link" />
            ))}
          </View>
        </StepHeadline>
        <SectionLabel>No export? Fill in a template</SectionLabel>
        <MenuGroup>
          <MenuRow
            icon="download"
            title="Staff template"
            caption="Name, email, school and room"
            onPress={() => saving.mutate('staff')}
          />
          <MenuRow
            icon="download"
            title="Student template"
            caption="ID, name, school, grade, class and teacher"
            onPress={() => saving.mutate('students')}
          />
        </MenuGroup>
        {saving.isError && <Callout tone="danger" title="The template was not saved. Try again." />}
      </ScreenScroll>
      <ScreenFooter>
        <ErrorCallout error={error} />
        <Button label="Choose files" icon="folder-open" disabled={isOffline} onPress={onChoose} />
        <AppText variant="caption" tone="secondary" isCentered>
          {isOffline
            ? 'Importing needs a connection.'
            : 'A zip, an export’s files or one list, up to 20 MB.'}
        </AppText>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  formats: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
