import {useRef} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ScrollView} from 'react-native';
import EmptyState from '../../components/feedback/EmptyState';
import Loading from '../../components/feedback/Loading';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import {useStable} from '../../contexts/StableContext';
import {useToday} from '../../contexts/TodayContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {ScreenProps} from '../../routes';
import {getSession} from '../../store/sessions';
import {space} from '../../theme';
import {startTimeOf} from '../../training/days';
import {capitalised, showDay} from '../../training/readouts';
import LapsedBanner from '../horses/LapsedBanner';
import NewCommentBanner from '../sharing/comments/NewCommentBanner';
import SessionComments from '../sharing/comments/SessionComments';
import Impressions from './Impressions';
import IntensityCard from './IntensityCard';
import RecordedParts from './RecordedParts';
import SessionActions from './SessionActions';
import SummaryCard from './SummaryCard';

const Unavailable = ({paused}: {paused: boolean}): ReactElement =>
  paused ? (
    <EmptyState
      icon="pause-circle-outline"
      title="Sharing paused"
      hint="This session comes back when its owner renews Premium."
    />
  ) : (
    <EmptyState
      icon="notebook-remove-outline"
      title="This session is no longer here"
      hint="It was deleted, or its log is no longer shared with you."
    />
  );

const SessionDetail = ({
  navigation,
  route,
}: ScreenProps<'SessionDetail'>): ReactElement => {
  const {sessionId} = route.params;
  const {horses, profile} = useStable();
  const page = useRef<ScrollView>(null);
  const commentsTop = useRef(0);
  const today = useToday();
  const session = useLiveQuery(getSession, sessionId);
  const horse = horses.find(({id}) => id === session?.horseId);
  const paused = horse?.access === 'paused';

  if (!session || !horse || paused) {
    return (
      // In a browser a ScrollView takes its ref only when it mounts, which is here.
      <Screen title="Session" onBack={navigation.goBack} scrollRef={page}>
        {session === undefined ? <Loading /> : <Unavailable paused={paused} />}
      </Screen>
    );
  }
  const shown = {session, horse, units: profile.units};
  const scrollTo = (y: number): void => page.current?.scrollTo({y});
  return (
    <Screen
      title={capitalised(session.discipline)}
      subtitle={`${showDay(session.day, today)}, ${startTimeOf(session)}`}
      onBack={navigation.goBack}
      scrollRef={page}
      actions={
        horse.access === 'write' && (
          <IconButton
            icon="pencil-outline"
            label="Edit session"
            onPress={() => navigation.navigate('EditSession', {sessionId})}
          />
        )
      }>
      <View
        style={styles.parts}
        onLayout={({nativeEvent}) => {
          commentsTop.current = nativeEvent.layout.height;
        }}>
        <LapsedBanner horse={horse} />
        <NewCommentBanner
          sessionId={sessionId}
          onRead={() => scrollTo(commentsTop.current)}
        />
        <SummaryCard {...shown} />
        <RecordedParts {...shown} scrollTo={scrollTo} />
        <Impressions session={session} />
        <IntensityCard {...shown} />
      </View>
      <SessionComments session={session} />
      <SessionActions {...shown} />
    </Screen>
  );
};

const styles = StyleSheet.create({parts: {gap: space.card}});

export default SessionDetail;
