import type {ReactNode} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Meter from '../../components/figures/Meter';
import {useSyncStatus} from '../../contexts/SyncContext';

/** Shows only while a log is arriving for the first time, when its totals are still short. */
const DownloadProgress = (): ReactNode => {
  const {download} = useSyncStatus();
  return (
    download && (
      <Card>
        <AppText variant="label">
          Downloading sessions: {download.done} of {download.total}
        </AppText>
        <Meter
          label="Sessions downloaded"
          share={download.done / download.total}
        />
      </Card>
    )
  );
};

export default DownloadProgress;
