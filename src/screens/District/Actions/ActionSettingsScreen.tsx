import { useState, type ReactNode } from 'react';
import { formatCount } from '../../../../domain/text';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Screen, ScreenFooter, ScreenScroll } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { LoadingState } from '../../../components/ListStates';
import { useSchool } from '../../../hooks/useSchool';
import { useAppSelector } from '../../../store/hooks';
import { selectActionSettings, selectSchools } from '../../../store/slices/schoolsSlice';
import type { ScreenProps } from '../../navigation/routes';
import { ActionSettingCard } from './ActionSettingCard';
import { CopyActionsSheet } from './CopyActionsSheet';

export function ActionSettingsScreen({ route }: ScreenProps<'ActionSettings'>): ReactNode {
  const { schoolId } = route.params;
  const school = useSchool(schoolId);
  const otherSchools = useAppSelector(selectSchools)?.filter(({ id }) => id !== schoolId) ?? [];
  const settings = useAppSelector((state) => selectActionSettings(state, schoolId));
  const [isCopying, setIsCopying] = useState(false);
  const [copiedCount, setCopiedCount] = useState(0);

  function openCopySheet(): void {
    setCopiedCount(0);
    setIsCopying(true);
  }

  return (
    <Screen header={<ScreenHeader title="Actions" subtitle={school?.name} />}>
      <ScreenScroll>
        <AppText tone="secondary">
          Staff see a tile for each action that is on. Turning one off never ends an active event.
        </AppText>
        {!settings && <LoadingState />}
        {settings?.map((setting) => (
          <ActionSettingCard key={setting.id} setting={setting} />
        ))}
      </ScreenScroll>
      {otherSchools.length > 0 && (
        <ScreenFooter>
          {copiedCount > 0 && (
            <Callout tone="safe" title={`Copied to ${formatCount(copiedCount, 'school')}.`} />
          )}
          <Button
            label="Copy to other schools"
            icon="copy-outline"
            variant="outline"
            onPress={openCopySheet}
          />
        </ScreenFooter>
      )}
      {isCopying && (
        <CopyActionsSheet
          schoolId={schoolId}
          otherSchools={otherSchools}
          onCopied={setCopiedCount}
          onClose={() => setIsCopying(false)}
        />
      )}
    </Screen>
  );
}
