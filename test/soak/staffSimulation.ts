import { delay } from 'es-toolkit';
import { MARKS } from '../../domain/rollCalls/marks';
import { queueMessage } from '../../src/store/slices/messagesSlice';
import { markStudents, queueSubmission } from '../../src/store/slices/rollCallDraftsSlice';
import { selectOpenRollCalls } from '../../src/store/slices/rollCallsSlice';
import { chooseStatus } from '../../src/store/slices/statusSlice';
import { LINK_MODES } from '../support/simulation/faultyLink';

const ACTIONS = ['link', 'link', 'link', 'message', 'message', 'status', 'status', 'restart'];

/** One person's taps and faults during `event`. Resolves to all that they entered. */
export async function simulateStaffMember(phone, event, random, { stepCount, maxStepDelayMs }) {
  const [rollCall] = selectOpenRollCalls(phone.state);
  const entered = { phone, rollCall, bodies: [], status: undefined, marks: {} };
  const unmarkedStudents = [...(rollCall?.roster ?? [])];
  const studentsPerStep = Math.ceil(unmarkedStudents.length / (stepCount / 2));

  for (let step = 0; step < stepCount; step += 1) {
    await delay(random.drawFraction() * maxStepDelayMs);
    const action = random.pickItem(ACTIONS);
    const text = `Step ${step}`;
    if (action === 'link') phone.setLinkMode(random.pickItem(LINK_MODES));
    if (action === 'restart') await phone.restartApp();
    if (action === 'message') {
      entered.bodies.push(text);
      await phone.store.dispatch(queueMessage(event, text));
    }
    if (action === 'status') {
      entered.status = {
        status: random.pickItem(['safe', 'safe', 'need_help']),
        note: text,
        location: null,
      };
      await phone.store.dispatch(chooseStatus(event, entered.status));
    }
    for (const student of unmarkedStudents.splice(0, studentsPerStep)) {
      const mark = random.pickItem(MARKS);
      entered.marks[student.id] = { mark, with_whom: mark === 'with_other' ? 'The nurse' : null };
      await phone.store.dispatch(
        markStudents(rollCall, { [student.id]: entered.marks[student.id] }),
      );
      if (student === rollCall.roster.at(-1)) await phone.store.dispatch(queueSubmission(rollCall));
    }
  }
  return entered;
}
