import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROLE_LABELS, ROLES } from '../../../../domain/accounts/account';
import { canRunDrill, type ActionSetting } from '../../../../domain/actions/actionSetting';
import { ACTION_LABELS } from '../../../../domain/actions/actionType';
import { ActionIcon } from '../../../components/ActionIcon';
import { AppText } from '../../../components/AppText';
import { ErrorCallout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../hooks/useTheme';
import { useDistrictMutation } from '../districtQueries';
import { ProcedureSheet } from './ProcedureSheet';

function formatDrillRoles(setting: ActionSetting): string {
  const roles = ROLES.filter((role) => canRunDrill(role, setting));
  return roles.map((role) => ROLE_LABELS[role]).join(', ') || 'Nobody';
}

export function ActionSettingCard({ setting }: { setting: ActionSetting }): ReactNode {
  const theme = useTheme();
  const [isEditing, setIsEditing] = useState(false);
  const update = useDistrictMutation('updateAction');
  const { school_id, type } = setting;
  const savedCaption = setting.enabled ? 'On' : 'Off';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ActionIcon type={type} />
        <View style={styles.text}>
          <SwitchRow
            label={ACTION_LABELS[type]}
            caption={update.isPending ? 'Saving…' : savedCaption}
            value={update.isPending ? Boolean(update.variables.enabled) : setting.enabled}
            disabled={update.isPending}
            onChange={(enabled) => update.mutate({ school_id, type, enabled })}
          />
        </View>
      </View>
      <ErrorCallout error={update.error} />
      <Touchable
        aria-label={`Edit ${ACTION_LABELS[type]} procedure and drills`}
        onPress={() => setIsEditing(true)}
        style={[styles.row, styles.details, { borderColor: theme.border }]}
      >
        <View style={styles.text}>
          <AppText numberOfLines={2}>{setting.procedure_text || 'No procedure written.'}</AppText>
          <AppText variant="caption" tone="secondary">
            Drills: {formatDrillRoles(setting)}
          </AppText>
        </View>
        <AppText variant="label" tone="link">
          Edit
        </AppText>
      </Touchable>
      {isEditing && <ProcedureSheet setting={setting} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 4 },
  details: { borderTopWidth: 1, paddingTop: 10 },
});
