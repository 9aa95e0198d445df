import type {Navigation, Routes, TabRoute} from '../../routes';

/** Empties the stack, so that Back does not lead to another horse's screens. */
export const startOver = (
  navigation: Pick<Navigation, 'reset'>,
  name: 'Horses' | 'HorseHome',
): void => navigation.reset({routes: [{name}]});

/** An instructor goes from pupil to pupil, so Back from a shared horse leads to the list as it was left. */
export const openHorse = (navigation: Navigation, shared: boolean): void => {
  const list = navigation.getState().routes.at(-1);
  navigation.reset({
    routes: [
      ...(shared ? [{name: 'Horses' as const, key: list?.key}] : []),
      {name: 'HorseHome'},
    ],
  });
};

/** Every other tab lies directly on Horse Home, so Back leads there. */
export const openTab = <Tab extends TabRoute>(
  navigation: Pick<Navigation, 'reset' | 'getState'>,
  tab: Tab,
  params?: Routes[Tab],
): void => {
  const keyOf = (name: TabRoute): string | undefined =>
    navigation.getState().routes.find(route => route.name === name)?.key;
  const home = {name: 'HorseHome' as const, key: keyOf('HorseHome')};
  const [first] = navigation.getState().routes;
  const base =
    first.name === 'Horses'
      ? [{name: first.name, key: first.key}, home]
      : [home];
  navigation.reset({
    routes:
      tab === 'HorseHome'
        ? base
        : [...base, {name: tab, key: keyOf(tab), params}],
  });
};
