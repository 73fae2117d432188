import {create} from 'zustand';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolveRequest(isConfirmed: boolean): void;
}

export const useConfirmationStore = create<{
  request: ConfirmationRequest | null;
}>(() => ({request: null}));

/** Asks in a bottom sheet. Resolves to false if it is dismissed or replaced by another request. */
export function requestConfirmation(
  options: ConfirmationOptions,
): Promise<boolean> {
  useConfirmationStore.getState().request?.resolveRequest(false);
  return new Promise(resolve => {
    function resolveRequest(isConfirmed: boolean): void {
      useConfirmationStore.setState({request: null});
      resolve(isConfirmed);
    }
    useConfirmationStore.setState({request: {...options, resolveRequest}});
  });
}
