import { create } from 'zustand';

export type ToastKind = 'success' | 'error' | 'info';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Overlays {
  toast: { message: string; kind: ToastKind } | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  /** The mounted places that can show them; the last one is on top. */
  hosts: string[];
}

export const useOverlays = create<Overlays>(() => ({ toast: null, question: null, hosts: [] }));

export function showToast(message: string, kind: ToastKind = 'success'): void {
  useOverlays.setState({ toast: { message, kind } });
}

/** Asks in a dialog, and tells whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    }
    useOverlays.setState({ question: { ...question, answer } });
  });
}
