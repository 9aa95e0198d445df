import type {ReactNode} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Meter from '../../components/figures/Meter';
import {useSyncStatus} from '../../contexts/SyncContext';

/** Shows only while a log is arriving for the first time, when its totals are still short. */
const DownloadProgress = (): ReactNode => {
  const {download, failure} = useSyncStatus();
  if (!download) {
    return null;
  }
  const {done, total} = download;
  return (
    <Card>
      <AppText variant="label">
        {failure ? 'Download interrupted' : 'Downloading sessions'}
        {total > 0 && `: ${done} of ${total}`}
      </AppText>
      <Meter label="Sessions downloaded" share={total && done / total} />
    </Card>
  );
};

export default DownloadProgress;
