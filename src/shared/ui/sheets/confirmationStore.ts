import {create} from 'zustand';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  /** Kept after the answer, so that the sheet has content while it closes. */
  confirmation: Confirmation | null;
  resolve: ((isConfirmed: boolean) => void) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  confirmation: null,
  resolve: null,
}));

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().resolve?.(isConfirmed);
  useConfirmationStore.setState({resolve: null});
}

/** Shows a confirmation sheet, and resolves to false if it is cancelled or dismissed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise(resolve => useConfirmationStore.setState({confirmation, resolve}));
}
