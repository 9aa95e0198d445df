import {indexes} from '../../../firestore.indexes.json';
import {COLLECTIONS} from '../../../src/cloud/documents';
import {logFeeds, othersFeeds} from '../../../src/tasks/sync/feeds';
import {aShare} from '../../support/records';

const needs = (feeds, order) =>
  feeds
    .flatMap(({source}) => source.latest ?? [])
    .map(({type, equal}) =>
      [
        type === 'comment' ? 'COLLECTION_GROUP' : 'COLLECTION',
        COLLECTIONS[type],
        ...Object.keys(equal).map(field => `${field} ASCENDING`),
        order,
      ].join(),
    );

test('each query of a pull or a listener has its index, which the emulator would not miss', () => {
  const followed = othersFeeds('viewer', [aShare()], 0);
  const pulled = [...logFeeds('viewer'), ...followed];
  const sessions = pulled.filter(({type}) => type === 'session');
  const shipped = indexes.map(({queryScope, collectionGroup, fields}) =>
    [
      queryScope,
      collectionGroup,
      ...fields.map(({fieldPath, order}) => `${fieldPath} ${order}`),
    ].join(),
  );
  expect(new Set(shipped)).toEqual(
    new Set([
      ...needs(pulled, 'syncedAt ASCENDING'),
      ...needs([...followed, ...sessions], 'syncedAt DESCENDING'),
      ...needs(sessions, 'startAt DESCENDING'),
    ]),
  );
});
