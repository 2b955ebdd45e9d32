import type { ChangeType, RecordKind } from '../../../domain/rosterImport/preview';
import type { Tone } from '../../config/theme';

export const CHANGE_STYLES = {
  added: { label: 'Added', tone: 'safe' },
  changed: { label: 'Changed', tone: 'link' },
  unchanged: { label: 'Unchanged', tone: 'text' },
  leaving: { label: 'Leaving', tone: 'danger' },
} as const satisfies Record<ChangeType, { label: string; tone: Tone }>;

export const KIND_LABELS: Record<RecordKind, { singular: string; plural: string }> = {
  staff: { singular: 'Staff member', plural: 'Staff' },
  classes: { singular: 'Class', plural: 'Classes' },
  students: { singular: 'Student', plural: 'Students' },
};
