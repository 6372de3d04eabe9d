import { eq } from 'drizzle-orm';
import type { Database } from './database/database';
import { serverValues } from './tables';

export async function readServerValue(db: Database, name: string): Promise<string | undefined> {
  const [row] = await db.select().from(serverValues).where(eq(serverValues.name, name));
  return row?.value;
}

export async function writeServerValue(db: Database, name: string, value: string): Promise<void> {
  await db
    .insert(serverValues)
    .values({ name, value })
    .onConflictDoUpdate({ target: serverValues.name, set: { value } });
}
