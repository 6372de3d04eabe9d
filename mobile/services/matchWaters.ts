import { foldText } from '@petri/contract/folding';
import Fuse from 'fuse.js';

/** Searches waters on the device, forgiving typos. Best match first; without a text, all of them. */
export function matchWaters<Named extends { name: string }>(waters: Named[], typed: string): Named[] {
  const wanted = foldText(typed);
  if (!wanted) return waters;
  const index = new Fuse(waters, {
    keys: [{ name: 'name', getFn: ({ name }) => foldText(name) }],
    threshold: 0.3,
    ignoreLocation: true,
    useExtendedSearch: true,
  });
  return index.search(wanted).map(({ item }) => item);
}
