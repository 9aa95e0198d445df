import 'reflect-metadata';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import {SignJWT} from 'jose';

const ASN1_NULL = new Uint8Array([5, 0]);

const certify = async (
  subject,
  issuer,
  {curve = 'P-384', ca = true, mark, from = '2020-01-01', until = '2040-01-01'},
) => {
  const keys = await crypto.subtle.generateKey(
    {name: 'ECDSA', namedCurve: curve},
    true,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(from),
    notAfter: new Date(until),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: {name: 'ECDSA', hash: 'SHA-384'},
    extensions: [
      new BasicConstraintsExtension(ca),
      ...(mark ? [new Extension(mark, false, ASN1_NULL)] : []),
    ],
  });
  return {keys, certificate};
};

/** A chain shaped like the App Store's, with keys of our own. */
export const newChain = async (changes = {}) => {
  const root = await certify('CN=Root', null, {...changes.root});
  const intermediate = await certify('CN=Intermediate', root, {
    mark: '1.2.840.113635.100.6.2.1',
    ...changes.intermediate,
  });
  const leaf = await certify('CN=Receipt signer', intermediate, {
    curve: 'P-256',
    ca: false,
    mark: '1.2.840.113635.100.6.11.1',
    ...changes.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({certificate}) =>
    certificate.toString('base64'),
  );
  return {
    x5c,
    rootCertificate: x5c[2],
    sign: (claims, header) =>
      new SignJWT(claims)
        .setProtectedHeader({alg: 'ES256', x5c, ...header})
        .sign(leaf.keys.privateKey),
  };
};
