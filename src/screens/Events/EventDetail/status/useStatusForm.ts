import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { SafetyEvent } from '../../../../../domain/events/event';
import type { StatusChoice } from '../../../../../domain/status/staffStatus';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import {
  chooseStatus,
  queueStatus,
  selectChosenStatus,
} from '../../../../store/slices/statusSlice';

type Edits = Partial<Pick<StatusChoice, 'note' | 'location'>>;

interface StatusForm {
  note: string;
  location: string | null;
  /** True when the note or a typed location was edited after the status was chosen. */
  hasUnsentEdits: boolean;
  setNote: (note: string) => void;
  setLocation: (location: string | null, isTyped: boolean) => void;
  sendStatus: (status: StatusChoice['status']) => void;
  sendEdits: () => void;
}

export function useStatusForm(event: SafetyEvent): StatusForm {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => selectChosenStatus(state, event.id));
  const [edits, setEdits] = useState<Edits>({});
  const { note = null, location = null } = { ...chosen, ...edits };
  const hasUnsentEdits =
    chosen !== undefined && (note !== chosen.note || location !== chosen.location);

  function finishEditing(): void {
    setEdits({});
    Keyboard.dismiss();
  }

  function sendStatus(status: StatusChoice['status']): void {
    // A note that was sent with one status does not describe the other.
    const isNoteStale = edits.note === undefined && status !== chosen?.status;
    void dispatch(chooseStatus(event, { status, note: isNoteStale ? null : note, location }));
    finishEditing();
  }

  function sendEdits(changes: Edits): void {
    if (!chosen) return;
    void dispatch(queueStatus(event, { ...chosen, ...edits, ...changes }));
    finishEditing();
  }

  return {
    note: note ?? '',
    location,
    hasUnsentEdits,
    setNote: (text) => setEdits({ ...edits, note: text }),
    setLocation: (text, isTyped) => {
      if (chosen && !isTyped) sendEdits({ location: text });
      else setEdits({ ...edits, location: text });
    },
    sendStatus,
    sendEdits: () => sendEdits({}),
  };
}
