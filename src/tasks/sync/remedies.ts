import {pathOf} from '../../cloud/documents';
import {unlessDenied} from '../../cloud/Server';
import type {ServerDocument} from '../../cloud/Server';
import {dropChanges, idsOf} from '../../store/queue';
import {getRefusedChanges} from '../../store/refused';
import type {RefusedWork} from '../../store/refused';
import {removeRecords, unburyRecords} from '../../store/removals';
import {getSkipped, noteSkipped} from '../../store/skipped';
import {inSlices} from '../../store/slices';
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
