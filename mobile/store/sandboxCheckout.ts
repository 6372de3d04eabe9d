import type { SandboxDecision } from '@petri/contract/billing';
import { create } from 'zustand';

/** `answer` is set while the sandbox store's payment sheet is open. Null cancels. */
export const useSandboxCheckout = create<{ answer?: (decision: SandboxDecision | null) => void }>(() => ({}));

export function askSandboxDecision(): Promise<SandboxDecision | null> {
  return new Promise((resolve) => {
    useSandboxCheckout.setState({
      answer(decision) {
        useSandboxCheckout.setState({ answer: undefined });
        resolve(decision);
      },
    });
  });
}
