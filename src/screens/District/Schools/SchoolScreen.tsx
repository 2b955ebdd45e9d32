import { useState, type ReactNode } from 'react';
import { Callout } from '../../../components/Callout';
import { formatTimezone } from '../../../components/form/TimezonePicker';
import { Screen, ScreenScroll } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { MenuRow } from '../../../components/MenuRow';
import { useSchool } from '../../../hooks/useSchool';
import type { ScreenProps } from '../../navigation/routes';
import { MenuSection, MenuSections } from '../MenuSections';
import { SchoolSheet } from './SchoolSheet';
import { useActionSummary } from './useActionSummary';

export function SchoolScreen({ route: { params }, navigation }: ScreenProps<'School'>): ReactNode {
  const school = useSchool(params.schoolId);
  const actionSummary = useActionSummary(params.schoolId);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen header={<ScreenHeader title={school?.name ?? 'School'} subtitle="School settings" />}>
      <ScreenScroll>
        {school?.active === false && (
          <Callout
            tone="caution"
            title="This school is inactive"
            message="Its staff see the waiting screen and get no alerts. Make it active under Details."
          />
        )}
        <MenuSections>
          <MenuSection title="Setup">
            <MenuRow
              icon="school"
              title="Details"
              caption={school && formatTimezone(school.timezone)}
              onPress={() => setIsEditing(true)}
            />
            <MenuRow
              icon="grid"
              title="Actions"
              {...actionSummary}
              onPress={() => navigation.navigate('ActionSettings', params)}
            />
            <MenuRow
              icon="medkit"
              tone="danger"
              title="Response team"
              caption="Who answers Assistance calls"
              onPress={() => navigation.navigate('ResponseTeam', params)}
            />
          </MenuSection>
          <MenuSection title="People">
            <MenuRow
              icon="people"
              title="Accounts"
              caption="This school’s staff"
              onPress={() => navigation.navigate('Accounts', params)}
            />
            <MenuRow
              icon="easel"
              tone="safe"
              title="Classes"
              caption="Rosters and homeroom staff"
              onPress={() => navigation.navigate('Classes', params)}
            />
            <MenuRow
              icon="happy"
              tone="safe"
              title="Students"
              caption="Find, move or deactivate"
              onPress={() => navigation.navigate('Students', params)}
            />
          </MenuSection>
        </MenuSections>
      </ScreenScroll>
      {isEditing && school && <SchoolSheet school={school} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
