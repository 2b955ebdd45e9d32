import { z } from 'zod';
import { ADMIN_ROLES, roleSchema, type Role } from '../accounts/account';
import { defineCollection } from '../collection';
import { schoolDocumentSchema } from '../fields';
import type { School } from '../schools/school';
import { ACTION_TYPES, actionTypeSchema, type ActionType } from './actionType';

const actionSettingSchema = schoolDocumentSchema.extend({
  type: actionTypeSchema,
  enabled: z.boolean(),
  procedure_text: z.string(),
  drill_allowed_roles: z.array(roleSchema),
});
export type ActionSetting = z.infer<typeof actionSettingSchema>;

const STARTER_PROCEDURES: Record<ActionType, string> = {
  hold: 'Bring nearby students into your room and shut the door. Keep teaching. Ignore the bells until the Hold ends.',
  secure:
    'Bring everyone into the building and check that the outer doors are locked. Nobody enters or leaves. Lessons continue.',
  lockdown:
    'Lock your door and darken the room. Move everyone away from doors and windows, and keep silent. Open for nobody: responders will unlock your door.',
  evacuate:
    'Lead your students out by the nearest safe exit. Take this phone and leave belongings. Count your class at the assembly point.',
  shelter:
    'Move students to the shelter area for this hazard, away from glass. Count your class and stay until you are told to leave.',
  assistance:
    'Stay with the person who needs help and move other students away. If a life may be at risk, call emergency services first.',
};

export function getActionSettingId(schoolId: string, type: ActionType): string {
  return `${schoolId}_${type}`;
}

/** The settings of a new school: every type disabled, drills limited to administrators. */
export function createDefaultActionSettings(
  school: Pick<School, 'id' | 'district_id'>,
): ActionSetting[] {
  return ACTION_TYPES.map((type) => ({
    id: getActionSettingId(school.id, type),
    district_id: school.district_id,
    school_id: school.id,
    type,
    enabled: false,
    procedure_text: STARTER_PROCEDURES[type],
    drill_allowed_roles: [...ADMIN_ROLES],
  }));
}

export function canRunDrill(role: Role, setting: ActionSetting): boolean {
  return setting.drill_allowed_roles.includes(role);
}

export const actionSettingsCollection = defineCollection('actionSettings', actionSettingSchema);
