export type ToastMessage = { type: 'success' | 'error'; text: string };

type ToastListener = (message: ToastMessage) => void;

const listeners = new Set<ToastListener>();

/** Lets stores report to the user without importing React Native. Returns the unsubscriber. */
export function addToastListener(listener: ToastListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function showSuccessToast(text: string): void {
  listeners.forEach((listener) => listener({ type: 'success', text }));
}

export function showErrorToast(text: string): void {
  listeners.forEach((listener) => listener({ type: 'error', text }));
}
