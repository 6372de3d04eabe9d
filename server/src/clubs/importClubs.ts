import { clubInput, type ClubInput } from '@petri/contract/clubs';
import { readRuleMessage } from '@petri/contract/language';
import { readCsv } from '../importing/csv';
import { RowSkipped } from '../importing/errors';
import type { Fields } from '../importing/fields';
import type { ImportReport } from '../importing/report';
import type { Database } from '../platform/database/database';
import { ensureClub } from './directory';

const columns = {
  required: ['name', 'region'],
  aliases: { name: ['club', 'verein', 'vereinsname'], region: ['bundesland', 'state'] },
} as const;

function readClub(fields: Fields<keyof ClubInput>): ClubInput {
  const row = { name: fields.text('name'), region: fields.text('region') };
  const [issue] = clubInput.safeParse(row).error?.issues ?? [];
  if (issue)
    throw new RowSkipped(`${String(issue.path[0])}: ${readRuleMessage(issue.message, 'en')}`, row.name);
  return row;
}

/** A refused file adds nothing, because it is read to its end first. */
export async function importClubs(db: Database, path: string, report: ImportReport): Promise<void> {
  const rows: ClubInput[] = [];
  for await (const row of readCsv(path, columns, report, readClub)) rows.push(row);
  await db.transaction(async (tx) => {
    for (const row of rows) report[(await ensureClub(tx, row)).isNew ? 'added' : 'unchanged'] += 1;
  });
}
