import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen, ScreenScroll } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MenuRow } from '../../components/MenuRow';
import { DrillLogRow, ReadinessRow } from '../../components/PreparednessRows';
import { SectionLabel } from '../../components/SectionLabel';
import { useDistrictName } from '../../hooks/useDistrictName';
import { MenuSection, MenuSections } from './MenuSections';
import { SchoolList } from './Schools/SchoolList';

export function DistrictScreen(): ReactNode {
  const navigation = useNavigation();
  const districtName = useDistrictName();
  return (
    <Screen header={<ScreenHeader title="District Admin" subtitle={districtName ?? ' '} />}>
      <ScreenScroll>
        <MenuSections>
          <MenuSection title="People">
            <MenuRow
              icon="people"
              title="Accounts"
              caption="Who can sign in, and as what"
              onPress={() => navigation.navigate('Accounts')}
            />
            <MenuRow
              icon="cloud-upload"
              title="Import"
              caption="Staff and rosters from a file"
              onPress={() => navigation.navigate('Import')}
            />
          </MenuSection>
          <MenuSection title="Preparedness">
            <ReadinessRow />
            <DrillLogRow />
          </MenuSection>
        </MenuSections>
        <SectionLabel>Schools</SectionLabel>
        <SchoolList />
      </ScreenScroll>
    </Screen>
  );
}
