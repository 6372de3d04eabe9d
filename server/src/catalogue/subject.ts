import { waterTypes } from '@petri/contract/water';
import { importFiles, optionChoice, optionText } from '../importing/command';
import { OperatorError } from '../platform/errors';
import type { Command, CommandCall, Subject } from '../platform/subject';
import { importWaters } from './importWaters';
import { joinPieces } from './joining';
import { loadStarterCatalogue } from './starter';
import { readWaterFile, waterColumns, type WaterFileOptions } from './waterFile';

function fieldNames(call: CommandCall): WaterFileOptions['fields'] {
  const pairs = optionText(call, 'fields')?.split(',') ?? [];
  return Object.fromEntries(
    pairs.map((pair) => {
      const [ours, theirs] = pair.split('=').map((part) => part.trim());
      if (!theirs || !waterColumns.some((column) => column === ours)) {
        throw new OperatorError(`--fields takes pairs such as name=title, for ${waterColumns.join(', ')}.`);
      }
      return [ours, theirs];
    }),
  );
}

const importCommand: Command = {
  name: 'import waters',
  description: 'Adds waters from CSV, GeoJSON, Overpass JSON or a plain JSON list.',
  arguments: '<file...>',
  options: {
    '--fields <pairs>': "the file's own field names, such as name=title,lng=x",
    '--type <type>': `for waters whose record and name give no type: ${waterTypes.join(', ')}`,
    '--credit <text>': 'the source, shown with each of its waters',
  },
  async run({ db }, call) {
    const options = {
      fields: fieldNames(call),
      type: optionChoice(call, 'type', waterTypes),
      credit: optionText(call, 'credit'),
    };
    await importFiles(call, (path, report) =>
      importWaters(db, joinPieces(db, readWaterFile(path, options, report), report), report),
    );
  },
};

export const catalogueSubject: Subject = {
  start: ({ db }) => loadStarterCatalogue(db),
  commands: [importCommand],
};
