import { useState, type ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { RESPONSE_LABELS, type ResponseState } from '../../../../../domain/status/accountability';
import { matchesSearch } from '../../../../../domain/text';
import { Chip, ChipRow } from '../../../../components/Chip';
import { CounterRow } from '../../../../components/CounterRow';
import { EmptyState, LoadingState } from '../../../../components/ListStates';
import { PagedList } from '../../../../components/PagedList';
import { SearchField } from '../../../../components/TextField';
import { useAppSelector } from '../../../../store/hooks';
import { selectAccountabilityRows } from '../../../../store/slices/accountabilitySlice';
import { RESPONSE_TONES } from '../responseTones';
import { StaffRow } from './StaffRow';

const STATES: readonly ResponseState[] = ['safe', 'need_help', 'no_response'];

export function StaffView({ event }: { event: SafetyEvent }): ReactNode {
  const rows = useAppSelector((state) => selectAccountabilityRows(state, event));
  const [filter, setFilter] = useState<ResponseState | null>(null);
  const [searchText, setSearchText] = useState('');
  if (!rows) return <LoadingState />;

  const counters = STATES.map((state) => ({
    label: RESPONSE_LABELS[state],
    tone: RESPONSE_TONES[state],
    count: rows.filter((row) => row.state === state).length,
  }));
  const visibleRows = rows.filter(
    ({ state, name = '' }) =>
      (filter === null || state === filter) && matchesSearch(name, searchText),
  );
  return (
    <>
      <CounterRow counters={counters} />
      <ChipRow label="Filter by status" isSingleLine>
        <Chip label="All" isSelected={filter === null} onPress={() => setFilter(null)} />
        {STATES.map((state) => (
          <Chip
            key={state}
            label={RESPONSE_LABELS[state]}
            isSelected={filter === state}
            onPress={() => setFilter(state)}
          />
        ))}
      </ChipRow>
      <SearchField label="Search staff by name" value={searchText} onChangeText={setSearchText} />
      {visibleRows.length === 0 && <EmptyState icon="people-outline" title="Nobody matches." />}
      <PagedList
        items={visibleRows}
        renderItem={(row) => <StaffRow key={row.accountId} event={event} row={row} />}
      />
    </>
  );
}
