import { expect, test } from 'vitest';
import { startPressed, startSlice, startUpdated } from '../../src/store/slices/startSlice';

test.each([{ result: { status: 'expired' } }, { refusal: 'Hold is not turned on.' }])(
  'a start answered with %o stops, so that another can begin',
  (answer) => {
    const started = startSlice.reducer(
      undefined,
      startPressed({ request: { event_id: 'event' }, tappedAt: 0 }),
    );

    expect(
      startSlice.reducer(started, startUpdated({ eventId: 'event', ...answer })).activity,
    ).toBe('stopped');
  },
);
