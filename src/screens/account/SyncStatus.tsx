import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import IconDisc from '../../components/badges/IconDisc';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Banner from '../../components/feedback/Banner';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import {useSync, useSyncStatus} from '../../contexts/SyncContext';
import {useToday} from '../../contexts/TodayContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {ScreenProps} from '../../routes';
import {getContact} from '../../store/sync/contact';
import {getRefusedWork} from '../../store/sync/refused';
import {getSkipped} from '../../store/sync/skipped';
import {countUnsynced} from '../../store/sync/unsynced';
import type {UnsyncedCounts} from '../../store/sync/unsynced';
import {countWaiting} from '../../store/sync/uploads';
import {space} from '../../theme';
import {capitalised, showCount, showMoment} from '../../training/readouts';
import DownloadProgress from './DownloadProgress';
import LostAccount from './LostAccount';
import RefusedCard from './RefusedCard';
import {showContents} from './refusedWords';
import {headlineOf} from './syncWords';

const Summary = ({unsynced}: {unsynced: UnsyncedCounts}): ReactElement => {
  const status = useSyncStatus();
  const today = useToday();
  const pulledAt = useLiveQuery(getContact)?.pulledAt;
  const {title, icon, tone} = headlineOf(status, unsynced);
  return (
    <Card style={styles.summary}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <AppText variant="heading" role="heading" centred>
        {title}
      </AppText>
      {status.state === 'offline' && (
        <AppText centred>{status.failure}</AppText>
      )}
      {pulledAt ? (
        <AppText variant="small" centred>
          Last synced: {showMoment(pulledAt, today)}
        </AppText>
      ) : null}
    </Card>
  );
};

const SyncStatus = ({navigation}: ScreenProps<'SyncStatus'>): ReactElement => {
  const sync = useSync();
  const {state} = useSyncStatus();
  const unsynced = useLiveQuery(countUnsynced);
  const waiting = useLiveQuery(countWaiting) ?? [];
  const refused = useLiveQuery(getRefusedWork) ?? [];
  const skipped = useLiveQuery(getSkipped) ?? [];
  const lost = state === 'signedOut' || state === 'deleted';
  return (
    <Screen
      title="Sync"
      onBack={navigation.goBack}
      footer={
        !lost && <Button label="Sync now" icon="sync" onPress={sync.syncNow} />
      }>
      {unsynced && <Summary unsynced={unsynced} />}
      {lost && <LostAccount deleted={state === 'deleted'} />}
      <DownloadProgress />
      {refused.map(work => (
        <RefusedCard key={work.refusal + work.subjectId} work={work} />
      ))}
      {waiting.length > 0 && (
        <Row
          icon="cloud-upload-outline"
          tone="amber"
          title="Waiting to upload"
          detail={capitalised(showContents(waiting))}
        />
      )}
      {skipped.length > 0 && (
        <Banner
          message={`${showCount(skipped.length, 'record')} on the server could not be read. Updating Canterline may help.`}
          action={{label: 'Read again', onPress: sync.rereadSkipped}}
        />
      )}
      {!lost && (
        <AppText variant="small" centred>
          All that you save is kept on this phone first, and syncs by itself
          when there is a signal. A ride from another phone downloads when you
          first open it.
        </AppText>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {alignItems: 'center', paddingVertical: space.gutter},
});

export default SyncStatus;
