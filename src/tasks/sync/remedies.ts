import {pathOf} from '../../cloud/documents';
import {unlessDenied} from '../../cloud/Server';
import type {ServerDocument} from '../../cloud/Server';
import {inSlices} from '../../store/sqlite/slices';
import {dropChanges, idsOf} from '../../store/sync/outbox';
import {getRefusedChanges} from '../../store/sync/refused';
import type {RefusedWork} from '../../store/sync/refused';
import {removeRecords, unburyRecords} from '../../store/sync/removals';
import {getSkipped, noteSkipped} from '../../store/sync/skipped';
import type {Link} from './Link';
import {receive} from './receive';
import {sideBySide} from './sideBySide';

/** Puts back the server's version of each record, and removes those that it never had. */
export const discardRefused = async (
  link: Link,
  work: RefusedWork,
): Promise<void> => {
  for (const {type} of work.counts) {
    const all = await link.store.read(db => getRefusedChanges(db, work, type));
    await inSlices(all, async changes => {
      const found: ServerDocument[] = [];
      const mayBeThere = changes.filter(
        ({deleted, baseAt}) =>
          work.refusal !== 'noHorse' && (deleted || baseAt > 0),
      );
      await sideBySide(mayBeThere, async change => {
        const document = await link.server.get(pathOf(type, change));
        found.push(...(document ? [document] : []));
      });
      const ids = idsOf(changes);
      const absent = ids.filter(id => !idsOf(found).includes(id));
      await receive(link, type, found, async db => {
        await dropChanges(db, type, ids);
        await unburyRecords(db, type, ids);
        await removeRecords(db, type, absent);
      });
    });
  }
};

/** An updated app may understand what an older one skipped. */
export const rereadSkipped = async (link: Link): Promise<void> =>
  sideBySide(await link.store.read(getSkipped), async ({type, path}) => {
    const document = await link.server.get(path).catch(unlessDenied);
    await (document
      ? receive(link, type, [document])
      : link.store.write(db => noteSkipped(db, type, [path], [])));
  });
