import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Segments from '../../components/choices/Segments';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import {useStable} from '../../contexts/StableContext';
import {useStore} from '../../contexts/StoreContext';
import type {ScreenProps} from '../../routes';
import {markAllRead} from '../../store/unread';
import {space} from '../../theme';
import {NEWS_WEEKS} from '../../training/news';
import {readableHorseIds} from '../../training/premium';
import FeedComments from './feed/FeedComments';
import FeedSessions from './feed/FeedSessions';
import {useUnreadCounts} from './feed/useUnreadCounts';

const withCount = (label: string, unread: number): string =>
  unread > 0 ? `${label} (${unread})` : label;

const Feed = ({navigation}: ScreenProps<'Feed'>): ReactElement => {
  const store = useStore();
  const {horses} = useStable();
  const unread = useUnreadCounts();
  const [tab, setTab] = useState('sessions');
  const horseIds = readableHorseIds(horses);
  const isViewer = horses.some(horse => horse.share);
  const List = isViewer && tab === 'sessions' ? FeedSessions : FeedComments;
  const open = useCallback(
    (sessionId: string): void =>
      navigation.navigate('SessionDetail', {sessionId}),
    [navigation],
  );

  return (
    <Screen
      fixed
      title="Feed"
      subtitle={`Last ${NEWS_WEEKS} weeks`}
      onBack={navigation.goBack}
      actions={
        unread.sessions + unread.comments > 0 && (
          <IconButton
            icon="check-all"
            label="Mark all read"
            filled
            tone="teal"
            onPress={() => store.write(db => markAllRead(db, horseIds))}
          />
        )
      }>
      {isViewer && (
        <View style={styles.tabs}>
          <Segments
            label="Show"
            tone="teal"
            value={tab}
            onChange={setTab}
            options={[
              {
                value: 'sessions',
                label: withCount('Sessions', unread.sessions),
              },
              {
                value: 'comments',
                label: withCount('Comments', unread.comments),
              },
            ]}
          />
        </View>
      )}
      <List
        horseIds={horseIds}
        horseOf={horseId => horses.find(({id}) => id === horseId)}
        onOpen={open}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: space.gutter, paddingBottom: space.s},
});

export default Feed;
