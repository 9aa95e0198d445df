import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import IconDisc from '../../components/badges/IconDisc';
import UnsyncedTag from '../../components/badges/UnsyncedTag';
import Card from '../../components/Card';
import {DISCIPLINE_ICONS} from '../../components/disciplineIcons';
import FigureGrid from '../../components/figures/FigureGrid';
import {space} from '../../theme';
import {capitalised, showPercent} from '../../training/readouts';
import type {Figures} from '../../training/records/session';
import {measuredSeconds} from '../../training/zones';
import {listedFigures} from './listedFigures';
import type {Shown} from './Shown';

const heartShare = ({bpmSeconds, durationSec}: Figures): string =>
  bpmSeconds
    ? `Heart rate for ${showPercent(measuredSeconds(bpmSeconds), durationSec)} of the ride`
    : 'No heart rate was recorded';

const SummaryCard = ({session, horse, units}: Shown): ReactElement => {
  const {kind, source, discipline} = session;
  const origin = [
    kind && capitalised(kind),
    source === 'manual' ? 'Logged by hand' : 'Recorded',
    horse.share && `Shared by ${horse.share.ownerName}`,
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <IconDisc icon={DISCIPLINE_ICONS[discipline]} />
        <View style={styles.words}>
          <AppText variant="strong">{horse.name}</AppText>
          <View style={styles.origin}>
            <AppText variant="small" style={styles.wrapping}>
              {origin.filter(Boolean).join(' · ')}
            </AppText>
            {session.unsynced && <UnsyncedTag />}
          </View>
        </View>
      </View>
      <FigureGrid
        figures={listedFigures(session, 'session', discipline, units)}
      />
      {source === 'gps' && (
        <AppText variant="caption" centred>
          {heartShare(session)}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.m},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  words: {flex: 1},
  wrapping: {flexShrink: 1},
  origin: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
});

export default SummaryCard;
