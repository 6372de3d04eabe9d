import 'reflect-metadata';
import { X509Certificate } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import * as z from 'zod';

/** Apple's root also vouches for developers' certificates. Only these extensions mark the store's own. */
export const markers = { leaf: '1.2.840.113635.100.6.11.1', intermediate: '1.2.840.113635.100.6.2.1' };

const chainHeader = z.object({ x5c: z.tuple([z.base64(), z.base64(), z.base64()]) });
const dated = z.looseObject({ signedDate: z.number() });

function issuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasMarker(certificate: X509Certificate, marker: string): boolean {
  return new x509.X509Certificate(new Uint8Array(certificate.raw)).getExtension(marker) !== null;
}

function validAt(certificate: X509Certificate, time: number): boolean {
  return Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);
}

/** The content of a JWS in the App Store's format. Throws unless its chain leads to `root`. */
export async function readSignedPayload(jws: string, root: X509Certificate): Promise<unknown> {
  // The third certificate is the sender's own idea of the root, and proves nothing.
  const { x5c } = chainHeader.parse(decodeProtectedHeader(jws));
  const leaf = new X509Certificate(Buffer.from(x5c[0], 'base64'));
  const intermediate = new X509Certificate(Buffer.from(x5c[1], 'base64'));
  if (!issuedBy(intermediate, root) || !issuedBy(leaf, intermediate)) {
    throw new Error('The certificate chain does not lead to the trusted root');
  }
  if (!hasMarker(intermediate, markers.intermediate) || !hasMarker(leaf, markers.leaf)) {
    throw new Error("The certificates are not marked as the store's");
  }

  const { payload } = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const content = dated.parse(JSON.parse(Buffer.from(payload).toString()));
  // A yearly receipt may outlive the certificate that signed it.
  if (![leaf, intermediate, root].every((certificate) => validAt(certificate, content.signedDate))) {
    throw new Error('A certificate was not valid at the time of signing');
  }
  return content;
}
