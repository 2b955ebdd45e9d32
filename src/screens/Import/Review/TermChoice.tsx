import { format, parseISO } from 'date-fns';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { Term } from '../../../../domain/rosterImport/preview';
import { AppText } from '../../../components/AppText';
import { Chip, ChipRow } from '../../../components/Chip';
import { SectionLabel } from '../../../components/SectionLabel';

function formatTerm({ name, dates: { start, end } }: Term): string {
  if (!start || !end) return name;
  return `${name} · ${format(parseISO(start), 'MMM d')} – ${format(parseISO(end), 'MMM d, yyyy')}`;
}

interface Props {
  terms: Term[];
  selectedIds: string[];
  onChange: (termIds: string[]) => void;
}

export function TermChoice({ terms, selectedIds, onChange }: Props): ReactNode {
  return (
    <>
      <SectionLabel>Terms</SectionLabel>
      <AppText variant="caption" tone="secondary">
        Only the classes of the ticked terms go on roll calls.
      </AppText>
      <ChipRow label="Terms">
        {terms.map((term) => (
          <Chip
            key={term.id}
            label={formatTerm(term)}
            isSelected={selectedIds.includes(term.id)}
            onPress={() => onChange(xor(selectedIds, [term.id]))}
          />
        ))}
      </ChipRow>
    </>
  );
}
