import { formatDistanceStrict } from 'date-fns';
import { countBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ROLE_LABELS } from '../../../domain/accounts/account';
import { isUnreachable, REACH_GAP_LABELS, type ReachGap } from '../../../domain/push/reachGap';
import type { PersonReadiness, ReadinessReport } from '../../../domain/push/readiness';
import { joinDetails, matchesSearch } from '../../../domain/text';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/ListStates';
import { PagedList } from '../../components/PagedList';
import { RecordRow } from '../../components/RecordRow';
import { SearchField } from '../../components/TextField';
import { useTheme } from '../../hooks/useTheme';
import { getSchoolCaption } from './getSchoolCaption';

const REMEDIES: Record<ReachGap, string> = {
  no_school: 'Assign them to a school.',
  never_signed_in: 'Ask them to install Musterbell and sign in.',
  no_phone: 'Ask them to sign in on their phone.',
  dormant: 'Ask them to open Musterbell.',
  alerts_off: 'Ask them to allow notifications and sounds.',
  no_channel: 'Ask IT to set up alerts for their kind of phone.',
  critical_off: 'Alarms arrive, but a muted phone may stay silent.',
};

interface Props {
  report: ReadinessReport;
}

function PersonRow({ person, report }: Props & { person: PersonReadiness }): ReactNode {
  const theme = useTheme();
  const { gap, last_opened_at: lastOpenedAt } = person;
  const tone = isUnreachable(person) ? 'danger' : 'caution';
  return (
    <RecordRow
      title={person.name}
      stripeColor={theme[tone]}
      badges={<Badge label={REACH_GAP_LABELS[gap]} tone={tone} />}
      lines={[
        joinDetails(ROLE_LABELS[person.role], getSchoolCaption(report, person.school_id)),
        person.email,
        lastOpenedAt !== null &&
          gap === 'dormant' &&
          `Last opened ${formatDistanceStrict(lastOpenedAt, report.checked_at, { unit: 'day' })} ago`,
      ]}
    >
      <AppText variant="caption">{REMEDIES[gap]}</AppText>
    </RecordRow>
  );
}

export function PeopleSection({ report }: Props): ReactNode {
  const [selectedGap, setSelectedGap] = useState<ReachGap | null>(null);
  const [searchText, setSearchText] = useState('');
  if (report.staff_count === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No staff yet"
        message="Add accounts in the District tab."
      />
    );
  }
  if (report.people.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title="Everyone is ready"
        message="Each person has a phone with alerts on. A drill shows whether they hear it."
      />
    );
  }

  const counts: Partial<Record<ReachGap, number>> = countBy(report.people, ({ gap }) => gap);
  const gaps = (Object.keys(REACH_GAP_LABELS) as ReachGap[]).filter(
    (gap) => gap in counts || gap === selectedGap,
  );
  const people = report.people
    .filter(({ gap }) => selectedGap === null || gap === selectedGap)
    .filter(({ name, email }) => matchesSearch(`${name} ${email}`, searchText));
  return (
    <>
      <SearchField
        label="Search by name or email"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipRow label="Reason">
        {gaps.map((gap) => (
          <Chip
            key={gap}
            label={`${REACH_GAP_LABELS[gap]} (${counts[gap] ?? 0})`}
            isSelected={gap === selectedGap}
            onPress={() => setSelectedGap(gap === selectedGap ? null : gap)}
          />
        ))}
      </ChipRow>
      {people.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="Nobody matches"
          message="People who are ready are not listed here."
        />
      )}
      <PagedList
        items={people}
        renderItem={(person) => <PersonRow key={person.id} person={person} report={report} />}
      />
    </>
  );
}
