import {openHorse, openTab} from '../../../src/screens/frame/moves';

const stackOf = (...names) => {
  let state = {routes: names.map(name => ({name, key: name}))};
  return {
    getState: () => state,
    reset: next => {
      state = next;
    },
  };
};

test.each([
  ['own', false, ['HorseHome', 'Goals']],
  ['shared', true, ['Horses', 'HorseHome', 'Goals']],
])("the way back from the tabs of a rider's %s horse", (_, shared, names) => {
  const stack = stackOf('HorseHome', 'Log', 'Horses');
  openHorse(stack, shared);
  openTab(stack, 'Log');
  openTab(stack, 'Goals');
  expect(stack.getState().routes.map(({name}) => name)).toEqual(names);
});
