import {ACCESS} from './accessTable';
import {FIELDS} from './fieldTable';
import {GUARDS} from './guardTable';
import {openJudge} from './judge';

let judge;
beforeAll(async () => {
  judge = await openJudge('demo-rules');
});
afterAll(() => judge.close());

test.each([...ACCESS, ...FIELDS, ...GUARDS])(
  '$title',
  async ({requests, allowed}) => {
    expect(await judge.allowedAmong(requests)).toEqual(allowed);
  },
);

test.each(FIELDS)(
  "$title are those of the record's schema",
  ({takenBySchema, allowed}) => {
    expect(takenBySchema).toEqual(allowed);
  },
);
