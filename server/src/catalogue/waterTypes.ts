import { foldText } from '@petri/contract/folding';
import type { WaterType } from '@petri/contract/water';
import { RowSkipped } from '../importing/errors';

/** Our own names, German words and OpenStreetMap's values, folded. */
const words: Record<WaterType | 'ditch', string> = {
  river: 'river stream riverbank tidal_channel fluss bach strom fliess fliessgewasser',
  canal: 'canal kanal',
  lake: 'lake reservoir oxbow lagoon see stausee talsperre baggersee altarm altwasser',
  pond: 'pond fishpond moat teich weiher',
  sea: 'sea bay strait meer kuste ostsee nordsee bodden',
  ditch: 'ditch drain graben',
};
const typeByWord = new Map(
  Object.entries(words).flatMap(([type, list]) =>
    list.split(' ').map((word) => [foldText(word), type as WaterType | 'ditch']),
  ),
);

const nameEndings: [WaterType, RegExp][] = [
  ['pond', /(teiche?|weiher|pfuhl|tumpel)\b/],
  ['lake', /(see|seen|talsperre|maar)\b/],
  ['canal', /kanal\b/],
  ['river', /(bach|fliess|graben)\b/],
];
const placeWord = /,| (?:bei|in|im|am|von|vom|ab|vor) /;

export function typeOfWord(word: string): WaterType | undefined {
  const type = typeByWord.get(foldText(word));
  if (type === 'ditch') throw new RowSkipped('ditch or drain');
  return type;
}

/** What a German name says about itself: "Kappanteich, Jüterbog" is a pond, "Die Dosse, von … bis …" a river. */
export function typeOfName(name: string): WaterType | undefined {
  const own = foldText(name.split(placeWord)[0] ?? name);
  const type = nameEndings.find(([, ending]) => ending.test(own))?.[0];
  return type ?? (/ (von|vom|ab) .+ bis /.test(name) ? 'river' : undefined);
}

export function isFlowing(type: WaterType): boolean {
  return type === 'river' || type === 'canal';
}

/** The form in which the names of rivers are compared: "Die Elbe" and "ELBE" both give "elbe". */
export function watercourseKey(name: string): string {
  return foldText(name)
    .replace(/^(der|die|das) /, '')
    .replaceAll(' ', '');
}

/** The keys of all that a water may be a stretch of: "Rhein bei Köln" gives "rhein" and itself. */
export function watercourseKeys(name: string): string[] {
  const ends = [...name.matchAll(new RegExp(placeWord, 'g'))].map(({ index }) => index);
  return [...ends, name.length].map((end) => watercourseKey(name.slice(0, end)));
}
