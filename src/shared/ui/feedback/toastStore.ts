import {create} from 'zustand';
import {getErrorMessage} from '@/shared/api/getErrorMessage';

interface ToastOptions {
  isError?: boolean;
  action?: {label: string; onPress: () => void};
}

export const useToastStore = create<{toast: (ToastOptions & {message: string}) | null}>(() => ({
  toast: null,
}));

export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({toast: {message, ...options}});
}

export function showErrorToast(error: Error): void {
  showToast(getErrorMessage(error), {isError: true});
}

export function hideToast(): void {
  useToastStore.setState({toast: null});
}
