import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { BulkAction } from '../../../../../domain/complaints/bulkActions';
import type { Complaint } from '../../../../../domain/complaints/complaint';

interface SelectionState {
  isSelecting: boolean;
  /** Whole complaints, because a selection can extend beyond the loaded pages. */
  complaintsById: ReadonlyMap<string, Complaint>;
  /** The last action that the user stopped in this selection. Its form opens again with its text. */
  stoppedAction: BulkAction | null;
  /** Replaces the selection, and starts one if there is none. */
  selectComplaints(complaints: Complaint[]): void;
  selectUnsentComplaints(
    complaints: Complaint[],
    stoppedAction: BulkAction,
  ): void;
  toggleComplaint(complaint: Complaint): void;
  deselectComplaints(complaints: Complaint[]): void;
  endSelection(): void;
}

/** A store and not component state, so that a toggle renders only its own row again. */
export function createSelectionStore(): StoreApi<SelectionState> {
  return createStore<SelectionState>((set, get) => ({
    isSelecting: false,
    complaintsById: new Map(),
    stoppedAction: null,

    selectComplaints: complaints =>
      set({
        isSelecting: true,
        complaintsById: new Map(
          complaints.map(complaint => [complaint.id, complaint]),
        ),
      }),

    selectUnsentComplaints(complaints, stoppedAction) {
      get().selectComplaints(complaints);
      set({ stoppedAction });
    },

    toggleComplaint(complaint) {
      const complaintsById = new Map(get().complaintsById);
      if (!complaintsById.delete(complaint.id)) {
        complaintsById.set(complaint.id, complaint);
      }
      set({ isSelecting: true, complaintsById });
    },

    deselectComplaints(complaints) {
      const complaintsById = new Map(get().complaintsById);
      complaints.forEach(({ id }) => complaintsById.delete(id));
      set({ complaintsById });
    },

    endSelection: () =>
      set({
        isSelecting: false,
        complaintsById: new Map(),
        stoppedAction: null,
      }),
  }));
}

export const SelectionContext = createContext<StoreApi<SelectionState> | null>(
  null,
);

export function useSelection<Value>(
  selectValue: (state: SelectionState) => Value,
): Value {
  const store = useContext(SelectionContext);
  if (!store) {
    throw new Error('useSelection requires a SelectionContext');
  }
  return useStore(store, selectValue);
}
