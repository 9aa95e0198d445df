import {missingKeys} from '../../src/cloud/missingKeys';

test('absent and blank keys are named', () => {
  expect(missingKeys({apiKey: ' ', projectId: 'stable'})).toEqual([
    'apiKey',
    'appId',
  ]);
  expect(
    missingKeys({apiKey: 'key', projectId: 'stable', appId: 'app'}),
  ).toEqual([]);
});
