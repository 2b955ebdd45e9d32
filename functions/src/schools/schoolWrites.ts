import {
  actionSettingsCollection,
  createDefaultActionSettings,
} from '../../../domain/actions/actionSetting';
import { schoolsCollection, type School } from '../../../domain/schools/school';
import type { Writer } from '../core/database';

export function writeNewSchool(writer: Writer, school: School): void {
  writer.create(schoolsCollection, school);
  for (const setting of createDefaultActionSettings(school)) {
    writer.create(actionSettingsCollection, setting);
  }
}
