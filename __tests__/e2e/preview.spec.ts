import {HOST} from '../../dev/emulators/addresses';
import {TEST_PORTS} from '../../dev/node/ports';
import {documentOf, putDocuments} from '../../dev/server/documents';
import {newRider} from '../support/riders';
import {admin} from '../support/server';
import {logSession} from './support/journeys';
import {expect, test} from './support/test';

test('a second tab says why it cannot open the log, and opens it once the first is closed', async ({
  phone,
  page,
  context,
}) => {
  await phone.signIn(await newRider());
  await expect(phone.heading('Horses')).toBeVisible();

  const secondTab = await context.newPage();
  await secondTab.goto('phone.html');
  await expect(secondTab.getByText('open in another tab')).toBeVisible();

  await page.close();
  await secondTab.getByRole('button', {name: 'Try again'}).click();
  await expect(
    secondTab.getByRole('heading', {name: /^(Horses|Storm)$/}),
  ).toBeVisible();
});

test('airplane mode lets nothing out or in, across a restart too', async ({
  phone,
  page,
}) => {
  const rider = await newRider();
  await phone.openHorse(rider);
  await phone.set({airplaneMode: true});
  const requests = [];
  page.on('request', request => {
    const {hostname, port} = new URL(request.url());
    if (hostname === HOST && Number(port) !== TEST_PORTS.preview) {
      requests.push(request.url());
    }
  });
  const renamed = {
    ...rider.logs[0].horse,
    name: 'Comet',
    updatedAt: Date.now(),
  };
  await putDocuments(admin, [documentOf('horse', renamed)]);

  await logSession(phone);
  await phone.restart();
  await expect(phone.shown('Not synced')).toBeVisible();
  await expect(phone.heading('Storm')).toBeVisible();
  expect(requests).toEqual([]);

  await phone.set({airplaneMode: false});
  await expect(phone.heading('Comet')).toBeVisible();
  expect(requests).not.toEqual([]);
});

test("one browser holds more accounts' logs than SQLite's pool starts with room for", async ({
  phone,
  page,
}) => {
  for (const name of ['Ash', 'Birch', 'Cedar', 'Elm', 'Fir', 'Oak', 'Yew']) {
    await phone.signIn(await newRider({horses: [{name}]}));
    await expect(
      page
        .getByRole('button', {name: `Edit ${name}`})
        .or(page.getByRole('heading', {name})),
    ).toBeVisible();
    await phone.tap('Settings');
    await phone.tap(/^Sign out/);
    await phone.answer('Sign out');
  }
});

test('the panel loads a ride from a file, refuses any other, and keeps its settings', async ({
  page,
}) => {
  const load = text =>
    page.getByLabel('Load a GPX file').setInputFiles({
      name: 'ride.gpx',
      mimeType: 'text/xml',
      buffer: Buffer.from(text),
    });
  const point = minute =>
    `<trkpt lat="50.88${minute}" lon="-1.68"><time>2026-09-12T08:0${minute}:00Z</time></trkpt>`;
  const route = page.getByRole('combobox', {name: /^Route/});
  await page.goto('/');

  await load('date,minutes\n2026-09-12,45');
  await expect(page.getByRole('alert')).toHaveText(
    'This is not a GPX, TCX or FIT file.',
  );
  await expect(route).toHaveValue('steady');

  await load(`<gpx><trk><trkseg>${point(0)}${point(2)}</trkseg></trk></gpx>`);
  await expect(route).toHaveValue('file');
  await page.getByLabel('Airplane mode').check();
  await page.reload();
  await expect(route).toHaveValue('file');
  await expect(page.getByLabel('Airplane mode')).toBeChecked();
});

test('a slider reads a tap right when it is not where it was first measured', async ({
  phone,
  page,
}) => {
  await phone.openHorse(await newRider());
  await phone.tap('Log manually');
  await phone.slide('Effort', 6);
  await page.addStyleTag({content: '#app {translate: 40px}'});
  await phone.slide('Effort', 2);
  await expect(page.getByText('2 / 10')).toBeVisible();
});
