import {createStore, type StoreApi} from 'zustand';
import {i18n} from '@/shared/i18n/i18n';
import {showToast} from '@/shared/ui/feedback/toastStore';

/** The most bookings that one bulk action accepts. */
export const SELECTION_LIMIT = 200;

interface SelectionState {
  isSelecting: boolean;
  selectedIds: Set<string>;
  /** Enters selection mode with exactly `bookingIds` selected. */
  selectIds: (bookingIds: string[]) => void;
  toggleId: (bookingId: string) => void;
  /** Deselects every booking that is not in `bookingIds`. */
  retainIds: (bookingIds: string[]) => void;
  endSelection: () => void;
}

export type SelectionStore = StoreApi<SelectionState>;

/** One list's selection. Each card subscribes to its own entry, so a tap renders only that card. */
export function createSelectionStore(): SelectionStore {
  return createStore<SelectionState>((setState, getState) => ({
    isSelecting: false,
    selectedIds: new Set(),
    selectIds: bookingIds => setState({isSelecting: true, selectedIds: new Set(bookingIds)}),
    toggleId: bookingId => {
      const selectedIds = new Set(getState().selectedIds);
      if (selectedIds.has(bookingId)) {
        selectedIds.delete(bookingId);
      } else if (selectedIds.size < SELECTION_LIMIT) {
        selectedIds.add(bookingId);
      } else {
        showToast(i18n.t('bookings:selection.limit', {limit: SELECTION_LIMIT}), {isError: true});
      }
      setState({isSelecting: true, selectedIds});
    },
    retainIds: bookingIds =>
      setState(({selectedIds}) => ({
        selectedIds: new Set(bookingIds.filter(id => selectedIds.has(id))),
      })),
    endSelection: () => setState({isSelecting: false, selectedIds: new Set()}),
  }));
}
