import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CHANGE_TYPES,
  RECORD_KINDS,
  type RecordKind,
  type SchoolPreview,
} from '../../../../domain/rosterImport/preview';
import { formatCount } from '../../../../domain/text';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { RecordRow } from '../../../components/RecordRow';
import { useTheme } from '../../../hooks/useTheme';
import { CHANGE_STYLES, KIND_LABELS } from '../changeStyles';
import { SchoolChangesSheet } from './SchoolChangesSheet';
import type { ImportReview } from './useImportReview';

function KindCounts({ school, kind }: { school: SchoolPreview; kind: RecordKind }): ReactNode {
  const counts = school.counts[kind];
  const types = CHANGE_TYPES.filter((type) => counts[type] > 0);
  if (types.length === 0) return null;
  return (
    <View style={styles.counts}>
      <AppText variant="label" style={styles.kind}>
        {KIND_LABELS[kind].plural}
      </AppText>
      <View style={styles.badges}>
        {types.map((type) => (
          <Badge
            key={type}
            label={`${counts[type].toLocaleString('en-US')} ${type}`}
            tone={CHANGE_STYLES[type].tone}
          />
        ))}
      </View>
    </View>
  );
}

interface Props {
  school: SchoolPreview;
  onMatch: ImportReview['matchSchool'];
}

export function SchoolChangesRow({ school, onMatch }: Props): ReactNode {
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const withoutClassCount = school.students_without_class.length;
  return (
    <>
      <RecordRow
        title={school.name}
        stripeColor={school.has_active_event ? theme.danger : theme.link}
        badges={<Icon name="chevron-forward" tone="secondary" size={18} />}
        onPress={() => setIsOpen(true)}
      >
        {RECORD_KINDS.map((kind) => (
          <KindCounts key={kind} school={school} kind={kind} />
        ))}
        {withoutClassCount > 0 && (
          <AppText variant="caption" tone="caution" style={styles.note}>
            {formatCount(withoutClassCount, 'student')} with no class
          </AppText>
        )}
        {school.has_active_event && (
          <AppText variant="caption" tone="danger" style={styles.note}>
            An event is active here, so this school will not be changed.
          </AppText>
        )}
      </RecordRow>
      {isOpen && (
        <SchoolChangesSheet school={school} onMatch={onMatch} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', alignItems: 'baseline', gap: 8, marginTop: 4 },
  kind: { minWidth: 76 },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  note: { marginTop: 4 },
});
