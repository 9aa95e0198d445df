import type {Strap} from '../../device/HeartRateSensor';
import type {Preferences} from '../../device/Preferences';

export type KnownStrap = Strap & {lastConnectedAt: number | null};

export type StrapMemory = {
  recall(): Promise<KnownStrap | null>;
  keep(strap: KnownStrap | null): Promise<void>;
};

/** The strap that one horse wears, as this phone remembers it. */
export const strapMemory = (
  preferences: Preferences,
  horseId: string,
): StrapMemory => {
  const key = `strap/${horseId}`;
  return {
    recall: async () => JSON.parse((await preferences.getItem(key)) ?? 'null'),
    keep: strap =>
      strap
        ? preferences.setItem(key, JSON.stringify(strap))
        : preferences.removeItem(key),
  };
};
