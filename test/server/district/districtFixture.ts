import { districtCallable } from '../../../domain/district/districtCallable';
import { createTestSchool } from '../../support/testSchool';
import { createTestServer } from '../../support/testServer';

export const server = await createTestServer();
export const { db } = server;

/** A test school, and `call`, which calls a district operation as its district administrator. */
export async function createDistrictFixture() {
  const people = await createTestSchool(db);
  const call = (operation, input) =>
    server.call(people.director, districtCallable, operation, input);
  return { ...people, call };
}
