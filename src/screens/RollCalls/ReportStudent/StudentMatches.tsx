import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import {
  rollCallsCallable,
  studentSearchTextSchema,
  type StudentMatch,
} from '../../../../domain/rollCalls/rollCallsCallable';
import { formatGrade } from '../../../../domain/rollCalls/rosterStudent';
import { formatStudentName } from '../../../../domain/schools/roster';
import { callFunction } from '../../../api/callFunction';
import { getErrorMessage } from '../../../api/errors';
import { AppText } from '../../../components/AppText';
import { MenuGroup, MenuRow } from '../../../components/MenuRow';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/slices/connectionSlice';

const SEARCH_DELAY_MS = 500;

interface Props {
  eventId: string;
  searchText: string;
  /** `studentId` is null when the name and grade fit more than one student. */
  onSelect: (studentId: string | null, name: string) => void;
}

function describeMatch(match: StudentMatch): string {
  return `${formatStudentName(match)} ${formatGrade(match.grade)}`;
}

export function StudentMatches({ eventId, searchText, onSelect }: Props): ReactNode {
  const { backend } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const text = useDebouncedValue(searchText, SEARCH_DELAY_MS);
  const problem = studentSearchTextSchema.safeParse(text).error?.issues[0]?.message;
  const { data: matches, error } = useQuery({
    queryKey: ['studentSearch', eventId, text],
    queryFn: () =>
      callFunction(backend, rollCallsCallable, 'searchStudents', { event_id: eventId, text }),
    enabled: !isOffline && problem === undefined,
    staleTime: Infinity,
  });

  function getHint(): string {
    if (isOffline) return 'Search needs a connection. Type the full name instead.';
    if (error) return getErrorMessage(error);
    return problem ?? (matches ? 'No student’s name starts like that.' : 'Searching…');
  }

  if (!matches?.length) return <AppText tone="secondary">{getHint()}</AppText>;
  return (
    <MenuGroup>
      {matches.map((match) => {
        // Guessing between namesakes could account for the wrong child, so an administrator decides.
        const isAmbiguous = matches.some(
          (other) => other !== match && describeMatch(other) === describeMatch(match),
        );
        return (
          <MenuRow
            key={match.id}
            icon="person-add"
            title={formatStudentName(match)}
            caption={formatGrade(match.grade)}
            onPress={() => onSelect(isAmbiguous ? null : match.id, formatStudentName(match))}
          />
        );
      })}
    </MenuGroup>
  );
}
