// Rewrites src/towns/geonames.json from GeoNames' cities500.txt: tsx scripts/extractTowns.ts FILE
import { readFileSync, writeFileSync } from 'node:fs';
import { kilometresBetween } from '@petri/contract/geo';

const germanNames: Record<string, string> = {
  Munich: 'München',
  Meissen: 'Meißen',
  Lubin: 'Lübben',
  Lubnjow: 'Lübbenau',
  Kalawa: 'Calau',
  'Bad Sooden-Allendor': 'Bad Sooden-Allendorf',
  'Hannoversch Münden': 'Hann. Münden',
};
const resortTitle = /^(\w*[Kk]urort|\w+bad) /;
const neighbours = ['AT', 'BE', 'CH', 'CZ', 'DK', 'FR', 'LU', 'NL', 'PL'];
const borderKm = 20;

const places = readFileSync(process.argv[2] ?? 'cities500.txt', 'utf8')
  .split('\n')
  .map((line) => {
    const [id, name = '', , , lat, lng, , kind = '', country = '', , state, , , , population] =
      line.split('\t');
    return {
      id,
      name: germanNames[name] ?? name.replace(resortTitle, '').replace(/\s+/g, ' '),
      lat: Number(Number(lat).toFixed(3)),
      lng: Number(Number(lng).toFixed(3)),
      kind,
      country,
      state: Number(state),
      // Several city districts carry the population of their whole city.
      population: kind === 'PPLX' ? 0 : Number(population),
    };
  });

const german = places
  .filter(({ country, kind, state }) => country === 'DE' && state > 0 && !['PPLH', 'PPLW'].includes(kind))
  .sort((a, b) => b.population - a.population);
const abroad = places.filter(
  (place) =>
    neighbours.includes(place.country) &&
    german.some((town) => Math.abs(town.lat - place.lat) < 0.2 && kilometresBetween(town, place) < borderKm),
);

const extract = {
  credit: 'GeoNames (geonames.org), CC BY 4.0. Reduced to Germany and its borders, positions rounded.',
  towns: german.map((it) => [it.id, it.name, it.state, it.lat, it.lng, it.population].join('|')).join('\n'),
  abroad: abroad.map(({ lat, lng }) => `${lat}|${lng}`).join('\n'),
};
writeFileSync(
  new URL('../src/towns/geonames.json', import.meta.url),
  `${JSON.stringify(extract, null, 2)}\n`,
);
