import { useStore } from 'zustand';
import { useClient, usePorts } from './use-runtime';

interface OwedSickNote {
  isOwed: boolean;
  startReminders(): void;
  stopReminders(): void;
}

export function useOwedSickNote(sickSince: string): OwedSickNote {
  const { owedSickNotes } = useClient().localState;
  const { clock } = usePorts();
  return {
    isOwed: useStore(owedSickNotes.store, (notes) => notes[sickSince] !== undefined),
    startReminders: () => owedSickNotes.set(sickSince, clock.now()),
    stopReminders: () => owedSickNotes.remove(sickSince),
  };
}
