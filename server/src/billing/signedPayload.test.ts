import fc from 'fast-check';
import { CompactSign, decodeProtectedHeader, generateKeyPair } from 'jose';
import { expect, test } from 'vitest';
import { markers, readSignedPayload } from './signedPayload';
import { createSigner } from './signer';

const store = await createSigner();
const stranger = await createSigner();
const content = { signedDate: Date.parse('2026-05-01T10:00:00Z'), productId: 'pro_month' };
const genuine = await store.sign(content);
const chainOf = (jws: string) => decodeProtectedHeader(jws).x5c!;
const encode = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');

async function signWithOwnKey(x5c: string[]) {
  const { privateKey } = await generateKeyPair('ES256');
  return new CompactSign(Buffer.from(JSON.stringify(content)))
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(privateKey);
}

test('reads a payload whose chain leads to the root', async () => {
  expect(await readSignedPayload(genuine, store.root)).toEqual(content);
});

test('refuses a chain of the same names under another root', async () => {
  await expect(readSignedPayload(await stranger.sign(content), store.root)).rejects.toThrow('trusted root');
});

test.each([1, 2])('refuses a foreign chain that ends in the last %i genuine certificates', async (count) => {
  const foreign = chainOf(await stranger.sign(content));
  const jws = await signWithOwnKey([...foreign.slice(0, -count), ...chainOf(genuine).slice(-count)]);
  await expect(readSignedPayload(jws, store.root)).rejects.toThrow('trusted root');
});

test('refuses the genuine chain with a signature by another key', async () => {
  const jws = await signWithOwnKey(chainOf(genuine));
  await expect(readSignedPayload(jws, store.root)).rejects.toThrow('signature');
});

test('refuses a chain of two certificates', async () => {
  const jws = await signWithOwnKey(chainOf(genuine).slice(0, 2));
  await expect(readSignedPayload(jws, store.root)).rejects.toThrow('x5c');
});

test('refuses an unsigned payload', async () => {
  const jws = `${encode({ alg: 'none', x5c: chainOf(genuine) })}.${encode(content)}.`;
  await expect(readSignedPayload(jws, store.root)).rejects.toThrow('alg');
});

test.each(['leaf', 'intermediate'])('refuses a chain without the marker of the %s', async (position) => {
  const unmarked = await createSigner({ ...markers, [position]: '1.2.3.4' });
  await expect(readSignedPayload(await unmarked.sign(content), unmarked.root)).rejects.toThrow('not marked');
});

test.each(['1999-12-31', '2100-01-02'])('refuses a payload signed on %s', async (day) => {
  const jws = await store.sign({ signedDate: Date.parse(day) });
  await expect(readSignedPayload(jws, store.root)).rejects.toThrow('not valid at');
});

test('refuses a receipt with any one character changed', async () => {
  // The last character of base64 has unused bits, so it is left alone.
  const position = fc.nat(genuine.length - 2);
  await fc.assert(
    fc.asyncProperty(position, async (at) => {
      const changed = genuine.slice(0, at) + (genuine[at] === 'A' ? 'B' : 'A') + genuine.slice(at + 1);
      await expect(readSignedPayload(changed, store.root)).rejects.toThrow();
    }),
    { seed: 4, numRuns: 60 },
  );
});
