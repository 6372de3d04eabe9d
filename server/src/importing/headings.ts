import { foldText } from '@petri/contract/folding';

/** The headings that a column may have, best first. Its own name comes first unless it is listed. */
export type Aliases<Name extends string> = Partial<Record<Name, readonly string[]>>;

// Every JSON record repeats the same few keys.
const known = new Map<string, string>();

/** The form in which headings and JSON keys are compared: letter case, spaces and punctuation never matter. */
export function headingKey(heading: string): string {
  let key = known.get(heading);
  if (key === undefined) {
    if (known.size > 2000) known.clear();
    known.set(heading, (key = foldText(heading).replaceAll(' ', '')));
  }
  return key;
}

export function headingsOf<Name extends string>(name: Name, aliases: Aliases<Name> = {}): string[] {
  const others = aliases[name] ?? [];
  return (others.includes(name) ? others : [name, ...others]).map(headingKey);
}
