import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentType, type ReactNode } from 'react';
import { canRealert } from '../../../../../domain/events/countdown';
import type { IconName } from '../../../../components/Icon';
import { MenuGroup, MenuRow } from '../../../../components/MenuRow';
import { Sheet } from '../../../../components/Sheet';
import { useAccount } from '../../../../hooks/useAccount';
import { useServerTime } from '../../../../hooks/useClock';
import { ChangeToPage, DetailsPage, MistakePage, PinPage, type PageProps } from './morePages';

interface Page {
  title: string;
  caption: string;
  icon: IconName;
  Content: ComponentType<PageProps>;
  isAvailable: boolean;
}

/** One sheet whose content changes, because iOS cannot open a sheet while another is closing. */
export function MoreSheet({ event, onClose }: PageProps): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const now = useServerTime();
  const [openPage, setOpenPage] = useState<Page | null>(null);
  const isAdmin = account.role !== 'staff';
  const isStarter = event.last_alarm_by === account.id;

  const pages: Page[] = [
    {
      title: 'Change to',
      caption: 'Start another action from this one',
      icon: 'swap-horizontal',
      Content: ChangeToPage,
      isAvailable: true,
    },
    {
      title: 'Add details',
      caption: 'Say where and what',
      icon: 'location',
      Content: DetailsPage,
      isAvailable: isAdmin || isStarter,
    },
    {
      title: 'Pin an instruction',
      caption: 'Keep it above the conversation',
      icon: 'megaphone',
      Content: PinPage,
      isAvailable: isAdmin,
    },
    {
      title: 'Started by mistake',
      caption: 'Tell the administrators',
      icon: 'flag',
      Content: MistakePage,
      isAvailable: isStarter && event.mistake_flagged_at === null,
    },
  ];

  function openRealert(): void {
    onClose();
    navigation.navigate('ConfirmAction', { schoolId: event.school_id, type: event.type });
  }

  return (
    <Sheet title={openPage?.title ?? 'More'} onClose={onClose}>
      {openPage ? (
        <openPage.Content event={event} onClose={onClose} />
      ) : (
        <MenuGroup>
          {canRealert(event, now) && (
            <MenuRow
              icon="notifications"
              tone="danger"
              title="Alert everyone again"
              caption="Sound this alarm once more"
              onPress={openRealert}
            />
          )}
          {pages
            .filter((page) => page.isAvailable)
            .map((page) => (
              <MenuRow
                key={page.title}
                icon={page.icon}
                title={page.title}
                caption={page.caption}
                onPress={() => setOpenPage(page)}
              />
            ))}
        </MenuGroup>
      )}
    </Sheet>
  );
}
