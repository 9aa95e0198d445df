import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../theme';
import {startTimeOf} from '../training/days';
import type {Day} from '../training/days';
import type {Unread} from '../training/news';
import {
  capitalised,
  showDay,
  showDistance,
  showDuration,
} from '../training/readouts';
import type {Units} from '../training/records/profile';
import type {Session} from '../training/records/session';
import AppText from './AppText';
import UnreadTag from './badges/UnreadTag';
import UnsyncedTag from './badges/UnsyncedTag';
import {DISCIPLINE_ICONS} from './disciplineIcons';
import Row from './Row';

type Props = {
  session: Session & {unsynced: boolean; unread: Unread};
  today: Day;
  units: Units;
  /** For lists that mix horses. */
  horseName?: string;
  /** Heads the row, and the discipline moves under the date. */
  title?: string;
  onOpen: (sessionId: string) => unknown;
};

const showWork = ({discipline, kind}: Session): string =>
  [capitalised(discipline), kind].filter(Boolean).join(' · ');

const SessionRow = ({
  session,
  today,
  units,
  horseName,
  title,
  onOpen,
}: Props): ReactElement => (
  <Row
    icon={DISCIPLINE_ICONS[session.discipline]}
    title={title ?? showWork(session)}
    detail={`${showDay(session.day, today)}, ${startTimeOf(session)}`}
    onPress={() => onOpen(session.id)}
    trailing={
      <View style={styles.figures}>
        <AppText
          variant="strong"
          color={colors.navy}
          maxFontSizeMultiplier={1.2}>
          {showDuration(session.durationSec)}
        </AppText>
        {session.distanceM !== null && (
          <AppText variant="small" maxFontSizeMultiplier={1.2}>
            {showDistance(session.distanceM, units)}
          </AppText>
        )}
      </View>
    }>
    {title !== undefined && (
      <AppText variant="label">{showWork(session)}</AppText>
    )}
    {horseName !== undefined && (
      <AppText variant="label" numberOfLines={1}>
        {horseName}
      </AppText>
    )}
    {session.notes !== '' && (
      <AppText variant="small" numberOfLines={1}>
        {session.notes}
      </AppText>
    )}
    {session.unread === 'session' && <UnreadTag />}
    {session.unread === 'comment' && <UnreadTag label="New comment" />}
    {session.unsynced && <UnsyncedTag />}
  </Row>
);

const styles = StyleSheet.create({figures: {alignItems: 'flex-end', gap: 2}});

export default memo(SessionRow);
