import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen, ScreenScroll } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MenuGroup, MenuRow } from '../../components/MenuRow';
import { DrillLogRow, ReadinessRow } from '../../components/PreparednessRows';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SignOutButton } from '../../components/SignOutButton';
import { useAccount } from '../../hooks/useAccount';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { themeChosen, type ThemePreference } from '../../store/slices/preferencesSlice';
import { NotificationTestRow } from './NotificationTestRow';
import { ProfileBanner } from './ProfileBanner';
import { ProfileFacts } from './ProfileFacts';

const THEME_LABELS: Record<ThemePreference, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const account = useAccount();
  const themePreference = useAppSelector((state) => state.preferences.theme);
  return (
    <Screen header={<ScreenHeader title="Profile" />}>
      <ScreenScroll>
        <ProfileBanner account={account} />
        <ProfileFacts account={account} />

        <SectionLabel>Alerts</SectionLabel>
        <MenuGroup>
          <NotificationTestRow />
          <MenuRow
            icon="volume-high"
            title="Sound check"
            caption="Hear each alarm and the chime"
            onPress={() => navigation.navigate('SoundCheck')}
          />
        </MenuGroup>

        {account.role !== 'staff' && (
          <>
            <SectionLabel>Preparedness</SectionLabel>
            <MenuGroup>
              <ReadinessRow />
              <DrillLogRow />
            </MenuGroup>
          </>
        )}

        <SectionLabel>Theme</SectionLabel>
        <SegmentedControl
          label="Theme"
          options={THEME_LABELS}
          value={themePreference}
          onChange={(preference) => dispatch(themeChosen(preference))}
        />

        <SectionLabel>Support</SectionLabel>
        <MenuGroup>
          <MenuRow icon="help-circle" title="Help" onPress={() => navigation.navigate('Help')} />
          <MenuRow
            icon="lock-closed"
            tone="safe"
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <MenuRow
            icon="information-circle"
            tone="caution"
            title="About"
            onPress={() => navigation.navigate('About')}
          />
        </MenuGroup>
        <SignOutButton />
      </ScreenScroll>
    </Screen>
  );
}
