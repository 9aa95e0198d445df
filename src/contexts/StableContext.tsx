import {useCallback, useMemo} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import Loading from '../components/feedback/Loading';
import {requiredContext} from '../components/requiredContext';
import {getStableRecords} from '../store/horses';
import {hasPremium, nextLapse, stableOf} from '../training/premium';
import type {StabledHorse} from '../training/premium';
import type {Profile} from '../training/records/profile';
import type {Share} from '../training/records/share';
import {useGoneHorseNotice} from './useGoneHorseNotice';
import {useLiveQuery} from './useLiveQuery';
import {useNow} from './useNow';
import {usePreference} from './usePreference';

type Stable = {
  profile: Profile;
  /** Whether this account has Premium now. */
  premium: boolean;
  horses: StabledHorse[];
  shares: Share[];
  /** The horse that the five tabs show. */
  chosen: StabledHorse | null;
  choose: (horseId: string) => void;
};

const [StableContext, useStable] = requiredContext<Stable>('StableProvider');

const StableProvider = ({children}: PropsWithChildren): ReactElement => {
  const records = useLiveQuery(getStableRecords);
  const [chosenId, choose] = usePreference('chosenHorse');

  const lapseAfter = useCallback(
    (now: number): number =>
      records ? nextLapse(records.profile, records.shares, now) : Infinity,
    [records],
  );
  // Any moment before the next lapse gives the same access. The last one is the same in each render.
  const asOf = useNow(lapseAfter, lapseAfter) - 1;

  const stable = useMemo((): Stable | null => {
    if (!records || chosenId === undefined) {
      return null;
    }
    const {profile, shares} = records;
    const horses = stableOf(records.horses, shares, profile, asOf);
    const chosen = horses.find(({id}) => id === chosenId) ?? null;
    return {
      profile,
      premium: hasPremium(profile, asOf),
      horses,
      shares,
      chosen,
      choose,
    };
  }, [records, chosenId, choose, asOf]);
  useGoneHorseNotice(stable?.horses);

  return stable ? (
    <StableContext value={stable}>{children}</StableContext>
  ) : (
    <Loading />
  );
};

/** The chosen horse, for the screens that the frame shows only when there is one. */
const useChosenHorse = (): StabledHorse => {
  const {chosen} = useStable();
  if (!chosen) {
    throw new Error('This screen needs a chosen horse.');
  }
  return chosen;
};

export {StableProvider, useChosenHorse, useStable};
