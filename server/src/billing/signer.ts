import 'reflect-metadata';
import { X509Certificate, webcrypto } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { CompactSign } from 'jose';
import { markers } from './signedPayload';

export interface Signer {
  root: X509Certificate;
  sign(payload: object): Promise<string>;
}

interface Holder {
  keys: webcrypto.CryptoKeyPair;
  certificate: x509.X509Certificate;
}

const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const authority = new x509.BasicConstraintsExtension(true, undefined, true);
const derNull = new Uint8Array([5, 0]);

async function issue(name: string, extensions: x509.Extension[], issuer?: Holder): Promise<Holder> {
  const keys = await webcrypto.subtle.generateKey(algorithm, false, ['sign', 'verify']);
  const subject = `CN=Petri sandbox ${name}`;
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2000-01-01T00:00:00Z'),
    notAfter: new Date('2100-01-01T00:00:00Z'),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: algorithm,
    extensions,
  });
  return { keys, certificate };
}

/** A new certificate chain in the App Store's shape. Its keys never leave this process. */
export async function createSigner(marks = markers): Promise<Signer> {
  const marker = (oid: string): x509.Extension => new x509.Extension(oid, false, derNull);
  const root = await issue('root', [authority]);
  const intermediate = await issue('intermediate', [authority, marker(marks.intermediate)], root);
  const leaf = await issue('store', [marker(marks.leaf)], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    root: new X509Certificate(root.certificate.toString('pem')),
    sign: (payload) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  };
}
