import { eventsCallable } from '../../../domain/events/eventCallables';
import { createCallable, type Callable } from '../core/callable';
import type { ServerServices } from '../core/services';
import { flagMistake, pinInstruction, setDetails } from './editEvent';
import { endEvent } from './endEvent';

export function createEventsFunction(services: ServerServices): Callable {
  return createCallable(services, eventsCallable, {
    end: endEvent,
    setDetails,
    pinInstruction,
    flagMistake,
  });
}
