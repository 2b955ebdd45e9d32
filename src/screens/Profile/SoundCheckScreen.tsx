import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTION_LABELS, ACTION_TYPES } from '../../../domain/actions/actionType';
import type { SoundName } from '../../../domain/push/pushGateway';
import { ActionIcon } from '../../components/ActionIcon';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { Icon, IconSquare } from '../../components/Icon';
import { Screen, ScreenScroll } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MenuGroup } from '../../components/MenuRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectIsQuiet } from '../../store/slices/eventsSlice';

interface SoundRowProps {
  name: SoundName;
  title: string;
  icon: ReactNode;
  disabled: boolean;
}

function SoundRow({ name, title, icon, disabled }: SoundRowProps): ReactNode {
  const { sound } = useServices();

  function playSound(): void {
    // The player ignores a chime while another sound plays.
    sound.stop();
    sound.play(name);
  }

  return (
    <Touchable
      aria-label={`Play ${title}`}
      disabled={disabled}
      onPress={playSound}
      style={styles.row}
    >
      {icon}
      <View style={styles.title}>
        <AppText variant="strong">{title}</AppText>
      </View>
      <Icon name={disabled ? 'volume-mute' : 'play-circle'} tone="link" size={30} />
    </Touchable>
  );
}

export function SoundCheckScreen(): ReactNode {
  const isQuiet = useAppSelector(selectIsQuiet);
  return (
    <Screen header={<ScreenHeader title="Sound check" subtitle="Plays only on this device" />}>
      <ScreenScroll>
        {isQuiet ? (
          <Callout tone="caution" title="Sounds stay off during a Lockdown." />
        ) : (
          <Callout tone="link" title="These are the real alarms. Tell anyone nearby first." />
        )}
        <SectionLabel>Real events</SectionLabel>
        <MenuGroup>
          {ACTION_TYPES.map((type) => (
            <SoundRow
              key={type}
              name={`alarm_${type}`}
              title={`${ACTION_LABELS[type]} alarm`}
              icon={<ActionIcon type={type} />}
              disabled={isQuiet}
            />
          ))}
        </MenuGroup>
        <SectionLabel>Drills and updates</SectionLabel>
        <MenuGroup>
          <SoundRow
            name="chime"
            title="Chime"
            icon={<IconSquare name="musical-note" />}
            disabled={isQuiet}
          />
        </MenuGroup>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  title: { flex: 1 },
});
