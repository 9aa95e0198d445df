import {useEffect, useMemo, useState} from 'react';
import {unpackSamples} from '../formats/packedSamples';
import type {SampledSession} from '../tasks/sync/downloads';
import {plainMessage} from '../training/PlainError';
import type {Samples} from '../training/samples';
import {useSync} from './SyncContext';

type LoadedSamples =
  | {state: 'none'}
  | {state: 'loading'}
  | {state: 'ready'; samples: Samples}
  | {state: 'missing'; message: string; retry: () => void};

const NONE = {state: 'none'} as const;
const LOADING = {state: 'loading'} as const;

/**
 * A session's samples, downloaded if this phone lacks them. They keep their identity until
 * the session gets new ones. Missing ones are tried again after the next sync.
 */
export const useSamples = ({
  id,
  samplesRevision,
}: SampledSession): LoadedSamples => {
  const sync = useSync();
  const wanted = useMemo(() => ({id, samplesRevision}), [id, samplesRevision]);
  const [loaded, setLoaded] = useState<[SampledSession, LoadedSamples]>();

  useEffect(() => {
    if (wanted.samplesRevision === null) {
      return;
    }
    let mounted = true;
    let missing = false;
    const show = (result: LoadedSamples): void => {
      missing = result.state === 'missing';
      if (mounted) {
        setLoaded([wanted, result]);
      }
    };
    const load = (): Promise<void> =>
      sync
        .fetchSamples(wanted)
        .then(packed => show({state: 'ready', samples: unpackSamples(packed)}))
        .catch((error: unknown) =>
          show({state: 'missing', message: plainMessage(error), retry}),
        );
    const retry = (): void => {
      show(LOADING);
      load();
    };
    load();
    const stop = sync.status.subscribe(() => {
      if (missing && sync.status.get().state === 'synced') {
        retry();
      }
    });
    return () => {
      mounted = false;
      stop();
    };
  }, [sync, wanted]);

  if (samplesRevision === null) {
    return NONE;
  }
  return loaded?.[0] === wanted ? loaded[1] : LOADING;
};
