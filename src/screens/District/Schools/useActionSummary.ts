import { ACTION_TYPES } from '../../../../domain/actions/actionType';
import { formatShare } from '../../../../domain/text';
import { useAppSelector } from '../../../store/hooks';
import { selectActionSettings } from '../../../store/slices/schoolsSlice';

interface ActionSummary {
  caption: string;
  tone: 'link' | 'caution';
}

/** The MenuRow props that say how many of the school's actions are enabled. */
export function useActionSummary(schoolId: string): ActionSummary {
  const settings = useAppSelector((state) => selectActionSettings(state, schoolId));
  if (!settings) return { caption: 'Loading actions…', tone: 'link' };
  const enabledCount = settings.filter((setting) => setting.enabled).length;
  if (enabledCount === 0) return { caption: 'No actions are on yet', tone: 'caution' };
  return { caption: `${formatShare(enabledCount, ACTION_TYPES.length)} actions on`, tone: 'link' };
}
