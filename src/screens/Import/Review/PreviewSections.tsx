import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { countChanges, type ImportPreview } from '../../../../domain/rosterImport/preview';
import { formatCount } from '../../../../domain/text';
import { Callout } from '../../../components/Callout';
import { CounterRow } from '../../../components/CounterRow';
import { PagedList } from '../../../components/PagedList';
import { SectionLabel } from '../../../components/SectionLabel';
import { CHANGE_STYLES } from '../changeStyles';
import { ProblemRow } from './ProblemRow';
import { SchoolChangesRow } from './SchoolChangesRow';
import { TermChoice } from './TermChoice';
import { UnmatchedSchoolCard } from './UnmatchedSchoolCard';
import type { ImportReview } from './useImportReview';

const COUNTED_TYPES = ['added', 'changed', 'leaving'] as const;

interface Props {
  preview: ImportPreview;
  review: ImportReview;
}

export function PreviewSections({ preview, review }: Props): ReactNode {
  const { terms, unmatched_schools, schools, problems, warnings } = preview;
  const skippedRowCount = sumBy(problems, (problem) => problem.row_count);
  return (
    <>
      {warnings.map((warning) => (
        <Callout key={warning} tone="caution" title={warning} />
      ))}
      {terms.length > 1 && (
        <TermChoice
          terms={terms}
          selectedIds={review.options.term_ids ?? preview.selected_term_ids}
          onChange={(term_ids) => review.changeOptions({ term_ids })}
        />
      )}

      {unmatched_schools.length > 0 && <SectionLabel>Schools to set up</SectionLabel>}
      <PagedList
        items={unmatched_schools}
        renderItem={(school) => (
          <UnmatchedSchoolCard key={school.source_id} school={school} review={review} />
        )}
      />

      <SectionLabel>What would change</SectionLabel>
      <CounterRow
        counters={COUNTED_TYPES.map((type) => ({
          ...CHANGE_STYLES[type],
          count: countChanges(schools, type),
        }))}
      />
      <PagedList
        items={schools}
        renderItem={(school) => (
          <SchoolChangesRow key={school.id} school={school} onMatch={review.matchSchool} />
        )}
      />

      {skippedRowCount > 0 && (
        <SectionLabel>{`${formatCount(skippedRowCount, 'row')} left out`}</SectionLabel>
      )}
      <PagedList
        items={problems}
        renderItem={(problem) => (
          <ProblemRow key={problem.file + problem.reason} problem={problem} />
        )}
      />
    </>
  );
}
