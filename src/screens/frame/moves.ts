import type {Navigation, Routes, TabRoute} from '../../routes';

/** Empties the stack, so that Back does not lead to another horse's screens. */
export const startOver = (
  navigation: Pick<Navigation, 'reset'>,
  name: 'Horses' | 'HorseHome',
): void => navigation.reset({routes: [{name}]});

/** Every other tab lies directly on Horse Home, so Back leads there and then out of the app. */
export const openTab = <Tab extends TabRoute>(
  navigation: Pick<Navigation, 'reset' | 'getState'>,
  tab: Tab,
  params?: Routes[Tab],
): void => {
  const keyOf = (name: TabRoute): string | undefined =>
    navigation.getState().routes.find(route => route.name === name)?.key;
  const home = {name: 'HorseHome' as const, key: keyOf('HorseHome')};
  navigation.reset({
    routes:
      tab === 'HorseHome'
        ? [home]
        : [home, {name: tab, key: keyOf(tab), params}],
  });
};
