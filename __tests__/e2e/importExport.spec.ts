import {strFromU8, unzipSync} from 'fflate';
import {readFile} from 'node:fs/promises';
import {csvOf} from '../../dev/files/csvFiles';
import {fitOf} from '../../dev/files/fitFiles';
import {gpxOf} from '../../dev/files/xmlFiles';
import {steadyRoute} from '../../dev/routes/routes';
import {samplesOf} from '../../src/training/ride/samplesOf';
import {newRider} from '../support/riders';
import {allOnServer} from '../support/server';
import {expect, test} from './support/test';

const ROUTE = steadyRoute();

const open = async (phone, rider, screen) => {
  await phone.openHorse(rider);
  await openFromHome(phone, screen);
};

const openFromHome = async (phone, screen) => {
  await phone.tap('Settings');
  await phone.page
    .getByRole('button', {name: new RegExp(`^${screen}`)})
    .click();
};

const choose = async (phone, files) => {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose files');
  const picked = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }));
  await (await chooser).setFiles(picked);
};

const exported = async (phone, button) => {
  const download = phone.page.waitForEvent('download');
  await phone.tap(button);
  return readFile(await (await download).path());
};

test('a ride is imported, opened, exported, and not imported twice', async ({
  phone,
  page,
}) => {
  await open(phone, await newRider(), 'Import');
  await phone.set({airplaneMode: true});
  await phone.inspect('choose');
  await choose(phone, {
    'Morning_hack_over_the_heath_20260912_080000.gpx': gpxOf(ROUTE),
    'watch.fit': fitOf(ROUTE),
    'cut.gpx': gpxOf(ROUTE).slice(0, 9000),
  });
  await expect(page.getByText('1 new session to import.')).toBeVisible();
  await expect(phone.group('watch.fit')).toContainText('20 min · 3.0 km');
  await expect(phone.group('Morning_hack')).toContainText('Duplicate');
  await expect(phone.group('cut.gpx')).toContainText('cut off');
  await phone.inspect('preview');

  await phone.tap('Import 1 session');
  await expect(page.getByText('1 session added.')).toBeVisible();
  await phone.inspect('result');
  await phone.group('watch.fit').getByRole('button').click();
  await expect(phone.group('Distance: 3.0 km')).toBeVisible();
  const gpx = await exported(phone, 'Export GPX');
  expect(String(gpx)).toContain('<gpxtpx:hr>');

  await phone.tap('Back');
  await phone.tap('Open the log');
  await expect(phone.button(/^Hacking/)).toHaveCount(1);
  await phone.tap('Import');
  await choose(phone, {'again.gpx': gpx});
  await expect(page.getByText('Nothing new to import.')).toBeVisible();
  await expect(phone.group('again.gpx')).toContainText('20 min · 3.0 km');
});

test('a ride imported on two phones becomes one, and the notes being typed go with it', async ({
  phone,
  secondPhone,
}) => {
  const rider = await newRider();
  const onServer = () => allOnServer('sessions', 'ownerId', rider.id);
  for (const each of [phone, secondPhone]) {
    await open(each, rider, 'Import');
    await each.set({airplaneMode: true});
    await choose(each, {'watch.fit': fitOf(ROUTE)});
    await each.tap('Import 1 session');
    await expect(each.page.getByText('1 session added.')).toBeVisible();
    await each.group('watch.fit').getByRole('button').click();
    await each.tap('Edit session');
  }
  await secondPhone.field('Notes').fill('Spooked at the gate');
  await phone.slide('Effort', 4);
  await phone.tap('Save');
  await phone.set({airplaneMode: false});
  await expect.poll(onServer).toMatchObject([{effort: 4}]);

  await secondPhone.set({airplaneMode: false});
  await expect(
    secondPhone.page.getByRole('slider', {name: 'Effort'}),
  ).toHaveAttribute('aria-valuenow', '4');
  await secondPhone.tap('Save');
  await expect(secondPhone.group('Distance: 3.0 km')).toBeVisible();
  await expect
    .poll(onServer)
    .toMatchObject([{effort: 4, notes: 'Spooked at the gate'}]);
});

test('a spreadsheet is explained, imported to another horse, and undone after a restart', async ({
  phone,
  page,
}) => {
  await open(
    phone,
    await newRider({premium: true, horses: [{}, {name: 'Comet'}]}),
    'Import',
  );
  await choose(phone, {
    'yard book.csv': `Yard book;;;
When;How long;Miles;Diary
03/04/2026;1:30;10;=1+1
05/04/2026;0:45;;Calm in the wind
06/04/2026;ages;;
`,
  });
  await expect(page.getByText('No heading names the date')).toBeVisible();
  await phone.inspect('asking');
  await phone.tap('Answer');
  const column = name => page.getByRole('combobox', {name, exact: true});
  await expect(
    page.getByText('Choose the column with the date.'),
  ).toBeVisible();
  await phone.inspect('columns');
  await column('Date').selectOption({label: 'When'});
  await column('Duration').selectOption({label: 'How long'});
  await column('Notes').selectOption({label: 'Diary'});
  await phone.tap('Continue');
  await expect(page.getByText('Choose one to go on.')).toBeInViewport();
  await phone.choose('3 April 2026');
  await expect(page.getByText('1 h 30 min · 16.1 km')).toBeVisible();
  await phone.inspect('question');
  await phone.tap('Continue');

  await expect(page.getByText('Row 5: Duration “ages”')).toBeVisible();
  await column('Horse').selectOption({label: 'Comet'});
  await column('Discipline').selectOption({label: 'Endurance'});
  await phone.inspect('rows');
  await phone.tap('Import 2 sessions');
  await phone.tap('Open the log');
  const rows = phone.button(/^Endurance/);
  await expect(rows).toHaveCount(2);
  await expect(rows.filter({hasText: '3 Apr'})).toContainText('=1+1');

  await phone.restart();
  await openFromHome(phone, 'Import');
  await expect(page.getByText('Today · Comet')).toBeVisible();
  await phone.inspect('earlier');
  await phone.tap('Undo the import of yard book.csv');
  await phone.inspect('undo');
  await phone.tap('Delete 2 sessions');
  await expect(page.getByText('Earlier imports')).toBeHidden();
  await phone.restart();
  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('a long import shows its progress, and cancelled it leaves nothing', async ({
  phone,
  page,
}) => {
  await open(phone, await newRider(), 'Import');
  await choose(phone, {'years.csv': csvOf(50_000)});
  await phone.tap('Import 50000 sessions');
  const meter = page.getByRole('progressbar', {name: 'Saving years.csv'});
  await expect(meter).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await phone.screenshot('saving');
  await phone.tap('Cancel');
  await expect(page.getByText('Not imported: cancelled.')).toBeVisible();
  await phone.restart();
  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('a lapsed horse is exported, and the zip fetches its rides or says that it could not', async ({
  phone,
  page,
}) => {
  const sessions = [{notes: '=1+1', samples: samplesOf(ROUTE).samples}];
  const name = 'Comet of the Long Meadow by the River';
  await open(phone, await newRider({horses: [{}, {name, sessions}]}), 'Export');
  await expect(page.getByText('CSV · 1 session')).toBeVisible();
  await phone.inspect('export');
  await phone.set({airplaneMode: true});
  await phone.choose('12,5');
  expect(String(await exported(phone, `Export the log of ${name}`))).toContain(
    ";6;'=1+1;",
  );

  const partial = unzipSync(await exported(phone, 'Export everything'));
  const lacking = `${name}: the recording of 14 Sep 2026, 10:00`;
  expect(strFromU8(partial['missing.txt'])).toContain(lacking);
  await expect(page.getByText(lacking)).toBeVisible();
  await phone.inspect('missing');

  await phone.set({airplaneMode: false});
  const whole = unzipSync(await exported(phone, 'Export everything'));
  expect(Object.keys(whole)).toContain(
    `horses/${name}/2026-09-14 1000 dressage.gpx`,
  );
  await expect(page.getByText(lacking)).toBeHidden();
});
