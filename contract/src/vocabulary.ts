import { foldText } from './folding';
import type { Language, Wording } from './language';
import { baitRows, methodRows, speciesRows, type TermRow } from './vocabularyTerms';

export type VocabularyKind = 'species' | 'bait' | 'method';

/** A species, bait or method, with its label under each language. */
export interface Term extends Wording {
  key: string;
  aliases: readonly string[];
}

interface Vocabulary {
  terms: readonly Term[];
  byKey: ReadonlyMap<string, Term>;
  keyBySpelling: ReadonlyMap<string, string>;
}

function vocabularyOf(rows: readonly TermRow[]): Vocabulary {
  const terms = rows.map(([key, de, en, ...aliases]) => ({ key, de, en, aliases }));
  return {
    terms,
    byKey: new Map(terms.map((term) => [term.key, term])),
    keyBySpelling: new Map(rows.flatMap((row) => row.map((spelling) => [foldText(spelling), row[0]]))),
  };
}

const vocabularies: Record<VocabularyKind, Vocabulary> = {
  species: vocabularyOf(speciesRows),
  bait: vocabularyOf(baitRows),
  method: vocabularyOf(methodRows),
};

/** Every term of a kind, the commonest first. */
export function termsOf(kind: VocabularyKind): readonly Term[] {
  return vocabularies[kind].terms;
}

/** The key for a typed label or alias in either language, or else the trimmed free text. */
export function toTerm(kind: VocabularyKind, typed: string): string {
  return vocabularies[kind].keyBySpelling.get(foldText(typed)) ?? typed.trim();
}

/** Whether a stored value is a key, not free text. */
export function isKnownTerm(kind: VocabularyKind, value: string): boolean {
  return vocabularies[kind].byKey.has(value);
}

/** The label of a key. Free text is its own label. */
export function termLabel(kind: VocabularyKind, value: string, language: Language): string {
  return vocabularies[kind].byKey.get(value)?.[language] ?? value;
}
