import { rollCallsCallable } from '../../../domain/rollCalls/rollCallsCallable';
import { createCallable, type Callable } from '../core/callable';
import type { ServerServices } from '../core/services';
import { reassignRollCall, startRollCalls } from './assignRollCalls';
import { searchStudents } from './searchStudents';
import { matchSighting, reportSighting, withdrawSighting } from './sightings';
import { submitRollCall } from './submitRollCall';

export function createRollCallsFunction(services: ServerServices): Callable {
  return createCallable(services, rollCallsCallable, {
    start: startRollCalls,
    reassign: reassignRollCall,
    submit: submitRollCall,
    searchStudents,
    reportSighting,
    matchSighting,
    withdrawSighting,
  });
}
