import {contact} from '../schema/sync';
import type {Db} from '../Store';

type Contact = typeof contact.$inferSelect;

const NONE_YET: Contact = {id: 1, offsetMs: 0, measuredAt: 0, pulledAt: null};

export const getContact = async (db: Db): Promise<Contact> =>
  (await db.select().from(contact).get()) ?? NONE_YET;

export const updateContact = async (
  db: Db,
  set: Partial<Contact>,
): Promise<void> => {
  await db
    .insert(contact)
    .values({...NONE_YET, ...set})
    .onConflictDoUpdate({target: contact.id, set});
};

/** The time on the server's clock, in milliseconds. */
export const getServerNow = async (db: Db): Promise<number> =>
  db.now() + (await getContact(db)).offsetMs;
