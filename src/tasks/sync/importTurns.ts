import {v4 as uuid} from 'uuid';
import type {Upload} from '../../cloud/Server';
import {readAccount} from './account';
import {logFeeds} from './feeds';
import type {Link} from './Link';
import type {Puller} from './puller';

/** On the account: the latest batch of imported sessions, and the one before it. */
type ImportTurn = {id: string; after: string};

/** A phone uploads imported sessions only when it has all that the account's other phones imported. */
interface ImportTurns {
  /** Pulls the sessions if this phone has missed a turn, and tells whether it had. */
  catchUp(): Promise<boolean>;
  /** The rules refuse it if this phone has missed a turn. */
  commit(uploads: Upload[]): Promise<void>;
}

export const createImportTurns = (link: Link, puller: Puller): ImportTurns => {
  const feeds = logFeeds(link.store.userId).filter(
    ({type}) => type === 'session',
  );
  let seenId = '';
  return {
    catchUp: async () => {
      const account = await readAccount(link);
      const latestId =
        (account?.fields.importTurn as ImportTurn | undefined)?.id ?? '';
      if (latestId === seenId) {
        return false;
      }
      puller.doubt(feeds);
      await puller.pullDue(feeds);
      seenId = latestId;
      return true;
    },
    commit: async uploads => {
      const importTurn: ImportTurn = {id: uuid(), after: seenId};
      await link.server.commit([...uploads, {profile: {importTurn}}]);
      seenId = importTurn.id;
    },
  };
};
