import { useState, type ReactNode } from 'react';
import { RESPONSE_LABELS } from '../../../domain/status/accountability';
import { formatCount } from '../../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { useAppSelector } from '../../store/hooks';
import { isCallForHelp, type OutboxItem } from '../../store/outbox/outboxItem';
import { selectUnsentItems } from '../../store/slices/outboxSlice';
import { WarningStrip } from '../layout/WarningStrip';
import { RecordRow } from '../RecordRow';
import { Sheet } from '../Sheet';
import { DeliveryState } from './DeliveryState';

type UnsentItem = Exclude<OutboxItem, { kind: 'receipt' }>;

function describeItem(item: UnsentItem): string {
  switch (item.kind) {
    case 'status':
      return `Your status: ${RESPONSE_LABELS[item.fields.status]}`;
    case 'message':
      return `Message: ${item.fields.body}`;
    case 'roll_call':
      return `Roll call: ${item.className}`;
    case 'sighting':
      return `Student seen: ${item.fields.student_name}`;
  }
}

function UnsentItems({ items }: { items: UnsentItem[] }): ReactNode {
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <WarningStrip
        icon="cloud-upload"
        text={
          items.some(isCallForHelp)
            ? 'Need Help not sent. Call emergency services.'
            : `${formatCount(items.length, 'item')} not sent`
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Not sent" onClose={() => setIsOpen(false)}>
          {items.map((item) => (
            <RecordRow key={item.id} title={describeItem(item)} stripeColor={theme.caution}>
              <DeliveryState item={item} />
            </RecordRow>
          ))}
        </Sheet>
      )}
    </>
  );
}

/** Keeps unsent items in view after the person has left the screen where they entered them. */
export function UnsentItemsStrip({ excludedEventId }: { excludedEventId?: string }): ReactNode {
  const items = useAppSelector(selectUnsentItems).filter(
    ({ scope }) => scope.event_id !== excludedEventId,
  );
  return items.length > 0 && <UnsentItems items={items} />;
}
