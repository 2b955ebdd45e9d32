import { z } from 'zod';
import { actionTypeSchema } from '../actions/actionType';
import { defineCallable } from '../callable';
import { idSchema } from '../fields';
import {
  accountFormSchema,
  actionFormSchema,
  classFormSchema,
  copyActionsFormSchema,
  schoolFormSchema,
  studentFormSchema,
} from './forms';

interface AdminOperation<Request> {
  roles: ['district_admin'];
  request: Request;
  response: z.ZodVoid;
}

function defineOperation<Request extends z.ZodType>(request: Request): AdminOperation<Request> {
  return { roles: ['district_admin'], request, response: z.void() };
}

const NEW_ID = { id: z.uuid() };
const EXISTING_ID = { id: idSchema };

/**
 * An update carries only the changed fields, so a stale form cannot undo another administrator's
 * edit. A create that repeats its `id` updates the record that the first call made.
 */
export const districtCallable = defineCallable('district', {
  createSchool: defineOperation(schoolFormSchema.extend(NEW_ID)),
  updateSchool: defineOperation(schoolFormSchema.partial().extend(EXISTING_ID)),

  createAccount: defineOperation(accountFormSchema.extend(NEW_ID)),
  updateAccount: defineOperation(accountFormSchema.partial().extend(EXISTING_ID)),
  resetSignIn: defineOperation(z.object(EXISTING_ID)),
  deleteAccount: defineOperation(z.object(EXISTING_ID)),

  updateAction: defineOperation(
    actionFormSchema
      .extend({ enabled: z.boolean() })
      .partial()
      .extend({ school_id: idSchema, type: actionTypeSchema }),
  ),
  copyActions: defineOperation(copyActionsFormSchema.extend({ school_id: idSchema })),

  createClass: defineOperation(classFormSchema.extend({ ...NEW_ID, school_id: idSchema })),
  updateClass: defineOperation(classFormSchema.partial().extend(EXISTING_ID)),
  deleteClass: defineOperation(z.object({ ...EXISTING_ID, school_id: idSchema })),

  createStudent: defineOperation(studentFormSchema.extend(NEW_ID)),
  updateStudent: defineOperation(studentFormSchema.partial().extend(EXISTING_ID)),
});

export type DistrictOperation = keyof typeof districtCallable.operations;

export type DistrictRequest<Name extends DistrictOperation> = z.input<
  (typeof districtCallable.operations)[Name]['request']
>;
