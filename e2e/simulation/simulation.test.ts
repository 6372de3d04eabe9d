import { expect, test } from 'vitest';
import { testPhoto, useTestApp } from '../../server/testing/testApp';
import { playSchedule } from './schedule';

const count = Number(process.env.SCHEDULES ?? 30);
const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const server = useTestApp({ RATE_LIMIT_FACTOR: '1000' });

test(
  `no catch or photo is lost or doubled, and the last edit wins, in ${count} schedules`,
  { timeout: 120_000 + count * 10_000 },
  async () => {
    const jpeg = await testPhoto(8, 8);
    const events: Record<string, number> = {};
    const tally = (event: string) => void (events[event] = (events[event] ?? 0) + 1);
    for (let seed = firstSeed; seed < firstSeed + count; seed++) {
      await playSchedule(server, jpeg, seed, tally).catch((error) => {
        error.message = `With FIRST_SEED=${seed} SCHEDULES=1: ${error.message}`;
        throw error;
      });
    }
    if (process.env.SCHEDULES) console.table(events);
    else {
      const exercised = [
        'published',
        'edit',
        'discarded draft',
        'answerLost',
        'late',
        'unauthorized',
        'kill',
      ];
      expect(Object.keys(events)).toEqual(expect.arrayContaining(exercised));
    }
  },
);
