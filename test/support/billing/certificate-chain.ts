import { generateKeyPairSync } from 'node:crypto';

import jsonwebtoken from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

// Apple's library requires these extensions. Their value is an ASN.1 NULL.
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_CONSTRAINT = { extname: 'basicConstraints', critical: true, cA: true };

export function generatePemKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'prime256v1',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

/** With no `issuer`, the certificate is self-signed. */
function issueCertificate(name, extensions, issuer) {
  const { publicKey, privateKey } = generatePemKeyPair();
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231235959Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: Buffer.from(certificate.getEncodedHex(), 'hex') };
}

/** Generates a chain with the structure of Apple's, and a function that signs a JWS with it. */
export function generateCertificateChain() {
  const root = issueCertificate('Test root', [AUTHORITY_CONSTRAINT]);
  const intermediate = issueCertificate(
    'Test intermediate',
    [AUTHORITY_CONSTRAINT, INTERMEDIATE_MARKER],
    root,
  );
  const leaf = issueCertificate('Test leaf', [LEAF_MARKER], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      jsonwebtoken.sign(payload, leaf.privateKey, { algorithm: 'ES256', header: { x5c } }),
  };
}
