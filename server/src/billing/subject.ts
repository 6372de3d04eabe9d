import { dayMs } from '@petri/contract/berlinTime';
import { timeInput } from '@petri/contract/fields';
import * as z from 'zod';
import { isPro } from '../accounts/sessions';
import { userIdByEmail } from '../accounts/userByEmail';
import { OperatorError } from '../platform/errors';
import { recurringJob } from '../platform/jobs';
import type { Command, Subject } from '../platform/subject';
import { grantPro } from './proUntil';
import { recheckEveryMs, recheckPurchases } from './recheck';
import { billingRoutes } from './routes';

const untilOption = z.union([timeInput, z.iso.date().refine((day) => day >= '1900')]);

const grantCommand: Command = {
  name: 'pro grant',
  description: 'Give an account Pro until a time. A past time ends the grant.',
  arguments: '<email>',
  options: { '--until <time>': 'ISO 8601, such as 2030-12-31T23:00:00Z' },
  async run({ db, now }, { args: [email], options, print }) {
    const until = untilOption.safeParse(options.until).data;
    if (!until) throw new OperatorError('--until needs a time with its zone, such as 2030-12-31T23:00:00Z.');
    const proUntil = await grantPro(db, await userIdByEmail(db, email), new Date(until));
    const purchased = proUntil?.getTime() === Date.parse(until) ? '' : ', through a purchase';
    print(
      isPro({ proUntil }, now())
        ? `${email} has Pro until ${proUntil?.toISOString()}${purchased}.`
        : `${email} does not have Pro.`,
    );
  },
};

export const billingSubject: Subject = {
  routes: billingRoutes,
  jobs: [recurringJob('billing.recheck', recheckEveryMs, recheckPurchases)],
  commands: [grantCommand],
  async demo({ context, anglers }) {
    await grantPro(context.db, anglers.pro.id, new Date(context.now().getTime() + 365 * dayMs));
  },
};
