import { describe, expect, test } from 'vitest';
import { CALLER_NAMES, createAccessFixture } from '../../support/accessMatrix';

/**
 * Tests that each operation of `contract` succeeds for exactly its `allowed` callers.
 * `createInput(fixture)` runs once for each caller and builds what a successful call needs.
 */
export function describeCallableAccess(server, contract, operations) {
  describe(`who may call ${contract.name}`, () => {
    test('the table lists every operation', () => {
      expect(Object.keys(operations).sort()).toEqual(Object.keys(contract.operations).sort());
    });

    test.each(Object.entries(operations))('%s', async (operation, { allowed, createInput }) => {
      const fixture = await createAccessFixture(server.db);
      const allowedNames = [];
      for (const name of CALLER_NAMES) {
        const input = await createInput(fixture);
        try {
          await server.call(fixture.callers[name], contract, operation, input);
          allowedNames.push(name);
        } catch (error) {
          if (error.code !== (name === 'signedOut' ? 'unauthenticated' : 'permission-denied'))
            throw error;
        }
      }
      expect(allowedNames.sort()).toEqual([...allowed].sort());
    });
  });
}
