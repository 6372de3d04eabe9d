import { foldText } from '@petri/contract/folding';

/** The form in which club names are compared: spacing, punctuation and "e. V." make no difference. */
export function clubKey(name: string): string {
  return foldText(name)
    .replace(/ (e v|ev|eingetragener verein)(?= |$)/g, '')
    .replaceAll(' ', '');
}
