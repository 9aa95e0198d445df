import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Meter from '../../../components/figures/Meter';
import Row from '../../../components/Row';
import {useStable} from '../../../contexts/StableContext';
import type {Navigation} from '../../../routes';
import type {
  ImportFile,
  ImportState,
} from '../../../tasks/transfer/ImportState';
import {colors, space, tones} from '../../../theme';
import {showCount} from '../../../training/readouts';
import LongList from '../LongList';
import {statusOf} from './fileStatus';
import {showFound} from './showFound';

type Props = {
  file: ImportFile;
  state: ImportState;
  onExplain: (key: number) => void;
};

const FileRow = ({file, state, onExplain}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const {units} = useStable().profile;
  const {key, picked, findings, saved} = file;
  const {problems = [], unusedHeadings = [], openPoint, kind} = findings ?? {};
  const {message, tone, icon} = statusOf(file, state);
  const detail = useMemo(
    () => findings && showFound(findings.sessions, units),
    [findings, units],
  );
  const sessionId =
    state.stage === 'done' && problems.length === 0
      ? saved?.sessionId
      : undefined;
  return (
    <Row
      icon={icon}
      tone={tone}
      title={picked.name}
      detail={detail}
      onPress={
        sessionId
          ? () => navigation.navigate('SessionDetail', {sessionId})
          : undefined
      }>
      <AppText variant="label" color={tones[tone].ink}>
        {message}
      </AppText>
      {state.working?.key === key && (
        <Meter
          label={`${message} ${picked.name}`}
          share={state.working.share}
        />
      )}
      {problems.length > 0 && (
        <>
          <AppText variant="label" color={colors.amber}>
            {showCount(problems.length, kind === 'csv' ? 'row' : 'ride')} left
            out
          </AppText>
          <LongList key={key} lines={problems} />
        </>
      )}
      {unusedHeadings.length > 0 && !openPoint && (
        <AppText variant="small" numberOfLines={3}>
          Columns not read: {unusedHeadings.join(', ')}
        </AppText>
      )}
      {kind === 'csv' && state.stage === 'preview' && (
        <Button
          label={openPoint ? 'Answer' : 'Check columns'}
          look={openPoint ? 'filled' : 'link'}
          style={openPoint ? styles.answer : styles.link}
          onPress={() => onExplain(key)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  answer: {marginTop: space.s},
  link: {alignSelf: 'flex-start'},
});

export default FileRow;
