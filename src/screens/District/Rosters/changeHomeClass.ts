import { union } from 'es-toolkit';

/** Puts `homeClassId` first. It replaces the previous home class only if it is not in `classIds`. */
export function changeHomeClass(classIds: string[], homeClassId: string): string[] {
  return union([homeClassId], classIds.includes(homeClassId) ? classIds : classIds.slice(1));
}
