import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

import { KJUR } from 'jsrsasign';

// The extensions by which Apple's library recognizes the App Store's certificates.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

interface KeyPair {
  publicKey: string;
  privateKey: string;
}

interface Identity extends KeyPair {
  name: string;
}

interface AppleSigner {
  rootCertificate: Buffer;
  /** Returns `payload` as a JWS with the certificate chain in its `x5c` header. */
  signPayload(payload: object): string;
}

/** Returns a PEM-encoded P-256 key pair. */
export function generateKeyPair(): KeyPair {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(
  subject: Identity,
  issuer: Identity,
  extensions: { extname: string }[],
): Buffer {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    issuer: { str: `/CN=${issuer.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Generates a root, an intermediate and a leaf certificate with the App Store's structure. */
export function createAppleSigner(): AppleSigner {
  const root = { name: 'Test Root', ...generateKeyPair() };
  const intermediate = { name: 'Test Intermediate', ...generateKeyPair() };
  const leaf = { name: 'Test Leaf', ...generateKeyPair() };

  const rootCertificate = issueCertificate(root, root, [AUTHORITY_EXTENSION]);
  const x5c = [
    issueCertificate(leaf, intermediate, [LEAF_EXTENSION]),
    issueCertificate(intermediate, root, [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  return {
    rootCertificate,
    signPayload(payload) {
      const signingInput = `${encodeSegment({ alg: 'ES256', x5c })}.${encodeSegment(payload)}`;
      const signature = sign('sha256', Buffer.from(signingInput), {
        key: leaf.privateKey,
        dsaEncoding: 'ieee-p1363',
      });
      return `${signingInput}.${signature.toString('base64url')}`;
    },
  };
}
