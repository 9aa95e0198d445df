import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Tag from '../../../components/badges/Tag';
import UnreadTag from '../../../components/badges/UnreadTag';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import {useStable} from '../../../contexts/StableContext';
import {useSyncStatus} from '../../../contexts/SyncContext';
import {useToday} from '../../../contexts/TodayContext';
import {useLiveQuery} from '../../../contexts/useLiveQuery';
import type {Navigation} from '../../../routes';
import {getLastSession} from '../../../store/sessions';
import {countUnread} from '../../../store/unread';
import {isArriving} from '../../../tasks/sync/status';
import {space} from '../../../theme';
import type {Day} from '../../../training/days';
import {readableHorseIds} from '../../../training/premium';
import type {StabledHorse} from '../../../training/premium';
import {capitalised, showDay, showDuration} from '../../../training/readouts';
import type {Session} from '../../../training/records/session';
import {openHorse} from '../../frame/moves';
import HorsePhoto from '../HorsePhoto';

const unbroken = (words: string): string => words.replace(/ /g, '\u00a0');

const showLast = (session: Session | null, today: Day): string =>
  session
    ? `${showDay(session.day, today)}: ${session.discipline}, ${unbroken(showDuration(session.durationSec))}`
    : 'Nothing logged yet';

const HorseRow = ({horse}: {horse: StabledHorse}): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const {choose} = useStable();
  const today = useToday();
  const {id: horseId, name, share, access} = horse;
  const last = useLiveQuery(getLastSession, horseId);
  const arriving = isArriving(useSyncStatus(), horseId) && !last;
  const unread = useLiveQuery(countUnread, readableHorseIds([horse]));
  const news = unread ? unread.sessions + unread.comments : 0;

  return (
    <Row
      leading={<HorsePhoto horse={horse} />}
      title={name}
      detail={
        share?.ownerName ??
        [capitalised(horse.mainDiscipline), horse.breed]
          .filter(Boolean)
          .join(' · ')
      }
      onPress={() => {
        choose(horseId);
        openHorse(navigation, share !== null);
      }}
      action={
        <IconButton
          icon={share ? 'account-multiple-outline' : 'pencil-outline'}
          tone={share ? 'teal' : 'navy'}
          label={share ? `Sharing of ${name}` : `Edit ${name}`}
          onPress={() =>
            navigation.navigate(share ? 'Sharing' : 'HorseForm', {horseId})
          }
        />
      }>
      {access !== 'paused' && (
        <AppText variant="small">
          {last === undefined || arriving ? ' ' : showLast(last, today)}
        </AppText>
      )}
      <View style={styles.tags}>
        {share && <Tag label="Shared" tone="teal" />}
        {access === 'paused' && (
          <Tag label="Sharing paused" tone="amber" icon="pause" />
        )}
        {access === 'lapsed' && (
          <Tag label="Read-only" tone="amber" icon="lock-outline" />
        )}
        {news > 0 && <UnreadTag label={`${news} new`} />}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
});

export default HorseRow;
