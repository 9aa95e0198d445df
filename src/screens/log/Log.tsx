import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import type {ReactElement} from 'react';
import Loading from '../../components/feedback/Loading';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import {useChosenHorse, useStable} from '../../contexts/StableContext';
import type {ScreenProps} from '../../routes';
import TabActions from '../frame/TabActions';
import EmptyLog from './EmptyLog';
import LogFilters from './LogFilters';
import type {LogChoices} from './LogFilters';
import LogList from './LogList';
import {useLogLines} from './useLogLines';
import type {LogLine} from './useLogLines';

const UNFILTERED = {discipline: null, days: null, search: ''};

const Log = ({navigation}: ScreenProps<'Log'>): ReactElement => {
  const chosen = useChosenHorse();
  const readable = useStable().horses.filter(({access}) => access !== 'paused');
  const list = useRef<FlashListRef<LogLine>>(null);
  const [choices, setChoices] = useState<LogChoices>({
    ...UNFILTERED,
    horseId: chosen.id,
  });
  const {horseId, ...filter} = choices;
  const only = readable.find(({id}) => id === horseId);
  const horseIds = (only ? [only] : readable).map(({id}) => id);
  const {lines, more} = useLogLines({...filter, horseIds});

  const change = (changes: Partial<LogChoices>): void => {
    setChoices({...choices, ...changes});
    list.current?.scrollToOffset({offset: 0, animated: false});
  };
  const filtered = Object.values(filter).some(Boolean);

  return (
    <Screen
      fixed
      title="Log"
      subtitle={only?.name ?? 'All horses'}
      actions={
        <>
          {chosen.access === 'write' && (
            <IconButton
              icon="tray-arrow-down"
              label="Import"
              onPress={() => navigation.navigate('ImportFiles')}
            />
          )}
          <TabActions />
        </>
      }>
      <LogFilters horses={readable} choices={choices} onChange={change} />
      {lines === undefined ? (
        <Loading />
      ) : lines.length === 0 ? (
        <EmptyLog
          horseIds={horseIds}
          mayAdd={chosen.access === 'write' && (only ?? chosen) === chosen}
          onClearFilters={filtered ? () => change(UNFILTERED) : undefined}
        />
      ) : (
        <LogList
          ref={list}
          lines={lines}
          namesHorses={!only}
          onNearEnd={more}
        />
      )}
    </Screen>
  );
};

export default Log;
