import { getWaterLevels } from '@petri/contract/levels';
import { importFiles, optionChoice, optionText } from '../importing/command';
import { OperatorError } from '../platform/errors';
import type { Command, Subject } from '../platform/subject';
import { gaugeNumber } from './gaugeId';
import { importLevels } from './importLevels';
import { readLevelFile } from './levelFile';
import { pollLevels, stopPolling } from './polling';
import { addSampleLevels } from './samples';
import { waterLevels } from './waterLevels';

const importCommand: Command = {
  name: 'import levels',
  description: 'Adds gauge readings and stations from CSV, ZRXP or station JSON.',
  arguments: '<file...>',
  options: {
    '--gauge <number>': 'the gauge of a file that names none',
    '--series <series>': 'what a JSON list of measurements holds: level (in cm, the default) or temperature',
  },
  async run(context, call) {
    const gauge = optionText(call, 'gauge');
    if (gauge && !gaugeNumber.test(gauge)) throw new OperatorError('--gauge takes a number such as 2750010.');
    const options = { gauge, series: optionChoice(call, 'series', ['level', 'temperature']) };
    await importFiles(call, (path, report) =>
      importLevels(context, readLevelFile(path, options, report), report),
    );
  },
};

export const levelsSubject: Subject = {
  routes(router, context) {
    router.handle(getWaterLevels, ({ params }) => waterLevels(context, params.id));
  },
  commands: [importCommand],
  jobs: [pollLevels],
  stop: stopPolling,
  demo: addSampleLevels,
};
