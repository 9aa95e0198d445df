import 'reflect-metadata';
import assert from 'node:assert';
import {BasicConstraintsExtension, X509Certificate} from '@peculiar/x509';
import {
  compactVerify,
  decodeJwt,
  decodeProtectedHeader,
  importX509,
} from 'jose';
import {z} from 'zod';
import {instant} from '../../../src/training/records/fields';
import {refusal} from '../refusal';
import type {AskStore} from './AskStore';

const SIGNS_RECEIPTS = '1.2.840.113635.100.6.11.1';
const ISSUES_SIGNERS = '1.2.840.113635.100.6.2.1';

const transactionSchema = z.object({
  transactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  appAccountToken: z.string().optional(),
  signedDate: instant,
  expiresDate: instant,
  revocationDate: instant.optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

type AppStoreSettings = {
  bundleId: string;
  /** In base64 or PEM. */
  rootCertificate: string;
};

const isIssuedBy = async (
  certificate: X509Certificate,
  issuer: X509Certificate,
  date: Date,
): Promise<boolean> =>
  certificate.issuer === issuer.subject &&
  issuer.getExtension(BasicConstraintsExtension)?.ca === true &&
  certificate.verify({publicKey: issuer, date});

/** The receipt's own copy of the root proves nothing, so the configured one takes its place. */
const openTransaction = async (
  token: string,
  root: X509Certificate,
): Promise<Transaction> => {
  const {x5c} = decodeProtectedHeader(token);
  assert(x5c?.length === 3, 'The chain does not have three certificates.');
  const [leaf, intermediate] = x5c.map(der => new X509Certificate(der));
  await compactVerify(token, await importX509(leaf.toString('pem'), 'ES256'), {
    algorithms: ['ES256'],
  });
  const transaction = transactionSchema.parse(decodeJwt(token));
  const signed = new Date(transaction.signedDate);
  assert(
    leaf.getExtension(SIGNS_RECEIPTS) &&
      intermediate.getExtension(ISSUES_SIGNERS) &&
      (await isIssuedBy(leaf, intermediate, signed)) &&
      (await isIssuedBy(intermediate, root, signed)) &&
      (await isIssuedBy(root, root, signed)),
    'The chain is not one that signs App Store receipts.',
  );
  return transaction;
};

/** Checks a StoreKit 2 signed transaction. It needs no call to Apple. */
export const appStore =
  ({bundleId, rootCertificate}: AppStoreSettings): AskStore =>
  async token => {
    const root = new X509Certificate(rootCertificate);
    const transaction = await openTransaction(token, root).catch(
      (error: unknown) => {
        throw refusal('bad-receipt', error);
      },
    );
    if (transaction.bundleId !== bundleId) {
      throw refusal('bad-receipt', `It is for ${transaction.bundleId}.`);
    }
    const {expiresDate, revocationDate = expiresDate} = transaction;
    return {
      // Each renewal has its own id, so the refund of one period leaves the others alone.
      id: transaction.transactionId,
      expiresAt: Math.min(expiresDate, revocationDate),
      signedAt: transaction.signedDate,
      productId: transaction.productId,
      accountToken: transaction.appAccountToken,
      environment: transaction.environment,
    };
  };
