import type { Wording } from '@petri/contract/language';
import { ApiError } from '../platform/errors';

const refusals = {
  receipt_invalid: {
    status: 400,
    en: 'The store does not confirm this purchase.',
    de: 'Der Store bestätigt diesen Kauf nicht.',
  },
  receipt_other_app: {
    status: 400,
    en: 'This purchase was made in another app.',
    de: 'Dieser Kauf stammt aus einer anderen App.',
  },
  receipt_other_product: {
    status: 400,
    en: 'This purchase is not Petri Pro.',
    de: 'Dieser Kauf ist nicht Petri Pro.',
  },
  receipt_other_environment: {
    status: 400,
    en: 'Test purchases and real purchases do not work on the same server.',
    de: 'Testkäufe und echte Käufe gelten nicht auf demselben Server.',
  },
  receipt_other_account: {
    status: 409,
    en: 'This purchase belongs to another Petri account. Sign in with that one.',
    de: 'Dieser Kauf gehört zu einem anderen Petri-Konto. Melde dich mit diesem an.',
  },
  receipt_refunded: {
    status: 410,
    en: 'This purchase was refunded.',
    de: 'Dieser Kauf wurde erstattet.',
  },
  store_not_offered: {
    status: 400,
    en: 'This server takes no purchases from this store.',
    de: 'Dieser Server nimmt keine Käufe aus diesem Store an.',
  },
  store_unreachable: {
    status: 503,
    en: 'The store cannot be reached. Your purchase is safe: restore it later.',
    de: 'Der Store ist nicht erreichbar. Dein Kauf bleibt erhalten: Stelle ihn später wieder her.',
  },
} satisfies Record<string, Wording & { status: number }>;

export function refusal(code: keyof typeof refusals, cause?: unknown): ApiError {
  const { status, ...wording } = refusals[code];
  return Object.assign(new ApiError(status, code, wording), { cause });
}
