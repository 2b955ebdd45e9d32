import { chunk } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import type { ProblemGroup } from '../../../../domain/rosterImport/preview';
import { formatCount } from '../../../../domain/text';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { PagedList } from '../../../components/PagedList';
import { RecordRow } from '../../../components/RecordRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/Sheet';
import { useTheme } from '../../../hooks/useTheme';

const SUMMARY_ITEM_COUNT = 4;
const RANGES_PER_PARAGRAPH = 20;

function summarizeItems(items: string[]): string {
  const summary = items.slice(0, SUMMARY_ITEM_COUNT).join(', ');
  return items.length > SUMMARY_ITEM_COUNT ? `${summary} and more` : summary;
}

export function ProblemRow({ problem }: { problem: ProblemGroup }): ReactNode {
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { file, reason, row_count, line_ranges, examples } = problem;
  return (
    <>
      <RecordRow
        title={`${file}, ${row_count === 1 ? 'line' : 'lines'} ${summarizeItems(line_ranges)}`}
        lines={[reason, summarizeItems(examples)]}
        stripeColor={theme.caution}
        badges={<Badge label={formatCount(row_count, 'row')} tone="caution" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={`Left out of ${file}`} onClose={() => setIsOpen(false)}>
          <AppText>{reason}</AppText>
          {examples.length > 0 && (
            <AppText tone="secondary">Including: {examples.join(', ')}</AppText>
          )}
          <SectionLabel>Lines</SectionLabel>
          <PagedList
            items={chunk(line_ranges, RANGES_PER_PARAGRAPH)}
            renderItem={(ranges) => (
              <AppText key={ranges[0]} selectable>
                {ranges.join(', ')}
              </AppText>
            )}
          />
        </Sheet>
      )}
    </>
  );
}
