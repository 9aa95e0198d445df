import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import {useCallback} from 'react';
import type {ReactElement, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import SessionRow from '../../components/SessionRow';
import {useStable} from '../../contexts/StableContext';
import {useToday} from '../../contexts/TodayContext';
import type {Navigation} from '../../routes';
import {space} from '../../theme';
import {isWeek} from './useLogLines';
import type {LogLine} from './useLogLines';
import WeekHeading from './WeekHeading';

type Props = {
  ref: Ref<FlashListRef<LogLine>>;
  lines: LogLine[];
  namesHorses: boolean;
  onNearEnd: () => void;
};

const keyOf = (line: LogLine): string => (isWeek(line) ? line.monday : line.id);
const typeOf = (line: LogLine): string => (isWeek(line) ? 'week' : 'session');

/** By default the list would keep its place, and hide a new session above its top. */
const FOLLOWS_NEW_SESSIONS = {disabled: true};

const LogList = ({ref, lines, namesHorses, onNearEnd}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const today = useToday();
  const {horses, profile} = useStable();
  const {units} = profile;

  const open = useCallback(
    (sessionId: string): void =>
      navigation.navigate('SessionDetail', {sessionId}),
    [navigation],
  );
  const drawLine = useCallback<ListRenderItem<LogLine>>(
    ({item}) => (
      <View style={styles.line}>
        {isWeek(item) ? (
          <WeekHeading week={item} today={today} units={units} />
        ) : (
          <SessionRow
            session={item}
            today={today}
            units={units}
            horseName={
              namesHorses
                ? horses.find(({id}) => id === item.horseId)?.name
                : undefined
            }
            onOpen={open}
          />
        )}
      </View>
    ),
    [today, units, horses, namesHorses, open],
  );

  return (
    <FlashList
      ref={ref}
      data={lines}
      renderItem={drawLine}
      keyExtractor={keyOf}
      getItemType={typeOf}
      onEndReached={onNearEnd}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={FOLLOWS_NEW_SESSIONS}
      keyboardShouldPersistTaps="handled"
    />
  );
};

const styles = StyleSheet.create({
  line: {paddingHorizontal: space.gutter, paddingBottom: 10},
});

export default LogList;
