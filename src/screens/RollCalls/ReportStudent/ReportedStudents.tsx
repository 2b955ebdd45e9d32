import type { ReactNode } from 'react';
import { Badge } from '../../../components/Badge';
import { ListSection } from '../../../components/ListSection';
import { DeliveryState } from '../../../components/outbox/DeliveryState';
import { RecordRow } from '../../../components/RecordRow';
import { useTheme } from '../../../hooks/useTheme';
import { useAppSelector } from '../../../store/hooks';
import { filterItems } from '../../../store/outbox/outboxItem';

export function ReportedStudents({ eventId }: { eventId: string }): ReactNode {
  const theme = useTheme();
  const { items, sentSightings } = useAppSelector((state) => state.outbox);
  return (
    <ListSection
      title="You reported"
      items={filterItems([...sentSightings, ...items], 'sighting', eventId).reverse()}
      renderItem={(item) => {
        const isSent = sentSightings.includes(item);
        return (
          <RecordRow
            key={item.id}
            title={item.fields.student_name}
            lines={[
              item.fields.location,
              item.fields.student_id === null && 'An administrator will match this name.',
            ]}
            stripeColor={isSent ? theme.safe : theme.caution}
            badges={isSent && <Badge label="Sent" tone="safe" />}
          >
            {!isSent && <DeliveryState item={item} />}
          </RecordRow>
        );
      }}
    />
  );
}
