import {memorySqlFile} from '../../../dev/node/sqlFiles';
import {migrate} from '../../../src/store/sqlite/migrate';

const FIRST = [
  'create table rides (name text)',
  "insert into rides values ('Heath')",
];
const SECOND = ['alter table rides add km real default 12'];

const rows = async (file, sql) => (await file.executeRaw(sql)).rawRows;

test('an older file gets only the steps that it lacks, and keeps its rows', async () => {
  const file = await memorySqlFile('old');
  await migrate(file, [FIRST]);
  await migrate(file, [FIRST, SECOND]);
  await migrate(file, [FIRST, SECOND]);
  expect(await rows(file, 'select * from rides')).toEqual([['Heath', 12]]);
  expect(await rows(file, 'pragma user_version')).toEqual([[2]]);
});

test('a step that fails leaves the file at the version before it', async () => {
  const file = await memorySqlFile('old');
  await expect(
    migrate(file, [FIRST, ['delete from rides', 'nonsense']]),
  ).rejects.toThrow();
  expect(await rows(file, 'select * from rides')).toEqual([['Heath']]);
  expect(await rows(file, 'pragma user_version')).toEqual([[1]]);
});

test('a file from a newer app is left alone', async () => {
  const file = await memorySqlFile('new');
  await migrate(file, [FIRST, SECOND]);
  await expect(migrate(file, [FIRST])).rejects.toThrow('Update the app');
});
