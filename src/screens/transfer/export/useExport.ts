import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../../contexts/ServicesContext';
import {useStore} from '../../../contexts/StoreContext';
import {useSync} from '../../../contexts/SyncContext';
import type {Exporting} from '../../../tasks/transfer/exportFiles';
import {pacer} from '../../../tasks/transfer/pacing';

type Export = {
  /** Null while no export runs. */
  working: {label: string; share: number} | null;
  /** Resolves to undefined if the export is cancelled. */
  run: <T>(
    work: (exporting: Exporting) => Promise<T>,
  ) => Promise<T | undefined>;
  cancel: () => void;
};

/** Runs one export at a time. Leaving the screen cancels it. */
export const useExport = (): Export => {
  const store = useStore();
  const {files} = useServices();
  const {fetchSamples} = useSync();
  const [working, setWorking] = useState<Export['working']>(null);
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);

  const run: Export['run'] = async work => {
    running.current?.abort();
    running.current = new AbortController();
    const {signal} = running.current;
    const show = (next: Export['working']): void => {
      if (!signal.aborted) {
        setWorking(next);
      }
    };
    const paced = pacer(signal);
    show({label: 'Preparing the file', share: 0});
    try {
      return await work({
        store,
        files,
        fetchSamples,
        stage: label => paced(share => show({label, share})),
      });
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      show(null);
    }
  };

  const cancel = (): void => {
    running.current?.abort();
    setWorking(null);
  };

  return {working, run, cancel};
};
