import { byName, startingWith } from '../platform/sortedLists';

/** The share of all trigrams, or of the typed text's alone, that two spellings of one name have in common. */
const alike = { ofBoth: 0.3, ofTyped: 0.6 };

/** Exact for ASCII. Other letters can collide, which only adds candidates. */
function trigramsIn(text: string): number[] {
  const codes: number[] = [];
  for (let at = 0; at + 2 < text.length; at++)
    codes.push((text.charCodeAt(at) << 14) ^ (text.charCodeAt(at + 1) << 7) ^ text.charCodeAt(at + 2));
  return codes;
}

/** Padding makes the start of a word count more than its middle. */
const wordTrigrams = (folded: string): Set<number> =>
  new Set(folded.split(' ').flatMap((word) => trigramsIn(`  ${word} `)));

const nowhere = new Uint32Array();

/** Counts each place once more, and lists those that reach `enough`. */
function countPlaces(places: Uint32Array, counts: Uint8Array, enough: number, reached: number[]): void {
  for (let next = 0; next < places.length; next++) {
    const at = places[next] as number;
    if (++(counts[at] as number) === enough) reached.push(at);
  }
}

/** Finds folded names by any part or by a similar spelling, through the runs of three letters in them. */
export class NameIndex<Item extends { folded: string }> {
  private readonly places = new Map<number, Uint32Array>();
  private readonly sizes: Uint16Array;
  private readonly sortedByName: Item[];

  constructor(private readonly items: readonly Item[]) {
    this.sortedByName = items.toSorted(byName);
    // Counted first, since growing lists would leave the process several times their size.
    const left = new Map<number, number>();
    this.sizes = Uint16Array.from(items, ({ folded }) => {
      const trigrams = wordTrigrams(folded);
      for (const code of trigrams) left.set(code, (left.get(code) ?? 0) + 1);
      return trigrams.size;
    });
    for (const [code, count] of left) this.places.set(code, new Uint32Array(count));
    items.forEach(({ folded }, at) => {
      for (const code of wordTrigrams(folded)) {
        const [places, count] = [this.places.get(code) as Uint32Array, left.get(code) as number];
        places[places.length - count] = at;
        left.set(code, count - 1);
      }
    });
  }

  startingWith(text: string): Item[] {
    return startingWith(this.sortedByName, text);
  }

  /** Only the items with the rarest trigram can hold them all. */
  holdingEveryWord(text: string): Item[] {
    const words = text.split(' ');
    const lists = words.flatMap(trigramsIn).map((code) => this.places.get(code) ?? nowhere);
    const [rarest] = lists.sort((a, b) => a.length - b.length);
    const candidates = rarest ? Array.from(rarest, (at) => this.items[at] as Item) : this.items;
    return candidates.filter(({ folded }) => words.every((word) => folded.includes(word)));
  }

  spelledAlike(text: string): { item: Item; likeness: number }[] {
    const typed = wordTrigrams(text);
    const inCommon = new Uint8Array(this.items.length);
    const fewest = Math.ceil(alike.ofBoth * typed.size);
    const candidates: number[] = [];
    for (const code of typed) countPlaces(this.places.get(code) ?? nowhere, inCommon, fewest, candidates);
    const found: { item: Item; likeness: number }[] = [];
    for (const at of candidates) {
      const count = inCommon[at] as number;
      const likeness = count / (typed.size + (this.sizes[at] as number) - count);
      if (likeness >= alike.ofBoth || count / typed.size >= alike.ofTyped)
        found.push({ item: this.items[at] as Item, likeness });
    }
    return found;
  }
}
