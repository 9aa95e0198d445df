import {runInThisContext} from 'node:vm';

/** Minutes ahead of UTC in January and in July 2026. */
const OFFSETS = {
  UTC: [0, 0],
  'Europe/Stockholm': [60, 120],
  'America/Los_Angeles': [-480, -420],
  // Its clocks change at midnight, so one day a year has no 00:00.
  'America/Santiago': [-180, -240],
  'Pacific/Auckland': [780, 720],
  'Pacific/Pago_Pago': [-660, -660],
};

// Jest gives tests a copy of process.env, and only the real one moves the clock.
const {env} = runInThisContext('process');

const offsetOn = day => 0 - new Date(day).getTimezoneOffset();

/** Runs the tests of the enclosing block in one of the zones above, and proves that it holds. */
export const inTimeZone = zone => {
  const original = env.TZ;
  beforeAll(() => {
    env.TZ = zone;
    expect(['2026-01-15', '2026-07-15'].map(offsetOn)).toEqual(OFFSETS[zone]);
  });
  afterAll(() => {
    if (original === undefined) {
      delete env.TZ;
    } else {
      env.TZ = original;
    }
  });
};

export const inEveryTimeZone = defineTests =>
  describe.each(Object.keys(OFFSETS))('in %s', zone => {
    inTimeZone(zone);
    defineTests();
  });
