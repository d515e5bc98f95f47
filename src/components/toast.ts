import Toast from 'react-native-toast-message';
import {RuleError} from '../domain/ruleError';
import {announce} from './announce';

const TOAST_MS = 5000;

export type ToastOptions = {onUndo?(): void};

/** Replaces the toast on show, and reads the message out to a screen reader. */
export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({text1: message, visibilityTime: TOAST_MS, props: options});
  announce(message);
}

export function hideToast(): void {
  Toast.hide();
}

/** Only a RuleError's message is written for the user. */
export function showError(error: unknown): void {
  if (error instanceof RuleError) {
    showToast(error.message);
  } else {
    console.error(error);
    showToast('That didn’t work. Please try again.');
  }
}

export async function toastFailure(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    showError(error);
  }
}
