import { districtCallable } from '../../../domain/district/districtCallable';
import { deleteAccount } from '../accounts/deleteAccount';
import { createAccount, resetSignIn, updateAccount } from '../accounts/editAccount';
import { createCallable } from '../core/callable';
import type { CloudFunctions, ServerServices } from '../core/services';
import { copyActions, updateAction } from '../schools/editActions';
import { createClass, deleteClass, updateClass } from '../schools/editClass';
import { createSchool, updateSchool } from '../schools/editSchool';
import { createStudent, updateStudent } from '../schools/editStudent';

export function createDistrictFunctions(services: ServerServices): CloudFunctions {
  return {
    district: createCallable(services, districtCallable, {
      createSchool,
      updateSchool,
      createAccount,
      updateAccount,
      resetSignIn,
      deleteAccount,
      updateAction,
      copyActions,
      createClass,
      updateClass,
      deleteClass,
      createStudent,
      updateStudent,
    }),
  };
}
