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

/** Finds folded names by any part or by a similar spelling, through the runs of three letters in them. */
export class NameIndex<Item extends { folded: string }> {
  private readonly places = new Map<number, Uint32Array>();
  private readonly sizes: Uint16Array;

  constructor(private readonly items: readonly Item[]) {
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

  /** Only the items with the rarest trigram can hold them all. */
  private candidates(trigrams: number[], matches: (folded: string) => boolean): Item[] {
    const [rarest] = trigrams.map((code) => this.places.get(code) ?? []).sort((a, b) => a.length - b.length);
    if (!rarest) return this.items.filter(({ folded }) => matches(folded));
    const found: Item[] = [];
    for (const at of rarest) {
      const item = this.items[at];
      if (item && matches(item.folded)) found.push(item);
    }
    return found;
  }

  startingWith(text: string): Item[] {
    return this.candidates(
      [...trigramsIn(`  ${text.split(' ')[0]}`), ...text.split(' ').flatMap(trigramsIn)],
      (folded) => folded.startsWith(text),
    );
  }

  holdingEveryWord(text: string): Item[] {
    const words = text.split(' ');
    return this.candidates(words.flatMap(trigramsIn), (folded) =>
      words.every((word) => folded.includes(word)),
    );
  }

  spelledAlike(text: string): { item: Item; likeness: number }[] {
    const typed = wordTrigrams(text);
    const inCommon = new Uint8Array(this.items.length);
    for (const code of typed) {
      const places = this.places.get(code) ?? [];
      for (let next = 0; next < places.length; next++) (inCommon[places[next] as number] as number)++;
    }
    const found: { item: Item; likeness: number }[] = [];
    const fewest = alike.ofBoth * typed.size;
    for (let at = 0; at < inCommon.length; at++) {
      const count = inCommon[at] as number;
      if (count < fewest) continue;
      const likeness = count / (typed.size + (this.sizes[at] as number) - count);
      if (likeness >= alike.ofBoth || count / typed.size >= alike.ofTyped)
        found.push({ item: this.items[at] as Item, likeness });
    }
    return found;
  }
}
