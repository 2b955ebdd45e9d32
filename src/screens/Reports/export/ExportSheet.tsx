import { useMutation } from '@tanstack/react-query';
import { kebabCase } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button, ButtonRow } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { saveTextFile } from '../../../device/files/saveTextFile';
import { exportPdf } from '../../../device/print/exportPdf';
import type { PaperDocument } from '../paper/paperDocument';
import { renderPaperHtml } from './renderPaperHtml';

export interface ExportSource {
  buildPaper: (includesNotes: boolean) => PaperDocument;
  buildCsv?: (includesNotes: boolean) => string;
}

interface Props extends ExportSource {
  onClose: () => void;
}

export function ExportSheet({ buildPaper, buildCsv, onClose }: Props): ReactNode {
  const [includesNotes, setIncludesNotes] = useState(false);
  const exportFile = useMutation({
    mutationFn: (format: 'pdf' | 'csv') => {
      const paper = buildPaper(includesNotes);
      const fileName = `${kebabCase(`${paper.title} ${paper.subtitle}`)}.${format}`;
      return format === 'csv' && buildCsv
        ? saveTextFile(fileName, 'text/csv', buildCsv(includesNotes))
        : exportPdf(fileName, renderPaperHtml(paper));
    },
  });
  const pendingFormat = exportFile.isPending ? exportFile.variables : null;

  return (
    <Sheet title="Export" onClose={onClose}>
      <AppText tone="secondary">
        An export holds counts, times and the names of the staff in charge. It leaves out students’
        names, messages, status notes, places and who called for help.
      </AppText>
      <Touchable
        role="checkbox"
        aria-checked={includesNotes}
        onPress={() => setIncludesNotes(!includesNotes)}
        style={styles.checkbox}
      >
        <Icon name={includesNotes ? 'checkbox' : 'square-outline'} tone="link" size={26} />
        <AppText variant="label">Include administrators’ notes</AppText>
      </Touchable>
      {includesNotes && (
        <Callout
          tone="caution"
          title="Notes go in as written. Check them for names before posting."
        />
      )}
      {exportFile.isError && (
        <Callout tone="danger" title="The file could not be made. Try again." />
      )}
      <ButtonRow>
        {buildCsv && (
          <Button
            label="Export CSV"
            icon="grid-outline"
            variant="outline"
            isLoading={pendingFormat === 'csv'}
            onPress={() => exportFile.mutate('csv')}
          />
        )}
        <Button
          label="Export PDF"
          icon="document-text-outline"
          isLoading={pendingFormat === 'pdf'}
          onPress={() => exportFile.mutate('pdf')}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
