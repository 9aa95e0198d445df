import {getStableRecords} from '../../store/horses';
import type {RecordType} from '../../store/schema/records';
import type {Refusal} from '../../store/schema/sync';
import type {Db} from '../../store/Store';
import {getServerNow} from '../../store/sync/contact';
import {countRefused, reviseRefusal} from '../../store/sync/refused';
import {hasPremium, isSharePaused, isViewing} from '../../training/premium';

/** The server may see a lapse this long before the phone's idea of its clock does. */
const CLOCK_DOUBT_MS = 10_000;

const SEE = 'See Settings, Sync.';

export const REFUSAL_NOTICES: Record<Refusal, string> = {
  lapsed: `Premium has ended, so some changes stay on this phone for now. ${SEE}`,
  noHorse: `A horse is not on the server, so its changes stay on this phone. ${SEE}`,
  noAccess: `A comment could not be sent, as its log is not shared with you now. ${SEE}`,
  denied: `The server refused a change, which stays on this phone. ${SEE}`,
};

/** Why the rules refuse this type of change under a horse, if the phone knows of a reason. */
export const knownRefusal = async (
  db: Db,
  type: RecordType,
  horseId: string,
): Promise<Refusal | null> => {
  const {profile, shares} = await getStableRecords(db);
  const now = (await getServerNow(db)) + CLOCK_DOUBT_MS;
  const {horseIds} = profile;
  const premium = hasPremium(profile, now);
  if (type === 'profile') {
    return null;
  }
  if (type === 'comment') {
    const viewed = shares.some(
      share =>
        share.horseId === horseId &&
        isViewing(share, db.userId) &&
        !isSharePaused(share, now),
    );
    return viewed || horseIds.includes(horseId) ? null : 'noAccess';
  }
  if (horseIds.includes(horseId)) {
    return premium || horseIds[0] === horseId ? null : 'lapsed';
  }
  const mayBeAdded = type === 'horse' && (premium || horseIds.length === 0);
  return mayBeAdded ? null : 'noHorse';
};

/** Frees the changes whose reason for refusal has passed, as on a renewal. */
export const reviewRefusals = async (db: Db): Promise<void> => {
  for (const refused of await countRefused(db)) {
    if (refused.refusal !== 'denied') {
      const refusal = await knownRefusal(db, refused.type, refused.subjectId);
      if (refusal !== refused.refusal) {
        await reviseRefusal(db, refused, refusal);
      }
    }
  }
};
