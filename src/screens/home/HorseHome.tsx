import type {ReactElement} from 'react';
import Loading from '../../components/feedback/Loading';
import Screen from '../../components/Screen';
import {useChosenHorse} from '../../contexts/StableContext';
import {useToday} from '../../contexts/TodayContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import {getSessionsIn} from '../../store/reports/agenda';
import {getOverview} from '../../store/reports/overview';
import {weekOf} from '../../training/days';
import type {StabledHorse} from '../../training/premium';
import {capitalised} from '../../training/readouts';
import OnceDownloaded from '../account/OnceDownloaded';
import TabActions from '../frame/TabActions';
import HorsePhoto from '../horses/HorsePhoto';
import LapsedBanner from '../horses/LapsedBanner';
import StartButtons from '../session/StartButtons';
import HorseLinks from './HorseLinks';
import MonthGrid from './MonthGrid';
import OverviewSections from './OverviewSections';

const subtitleOf = ({share, mainDiscipline, breed}: StabledHorse): string =>
  share
    ? `Shared by ${share.ownerName}`
    : (breed ?? capitalised(mainDiscipline));

const HorseHome = (): ReactElement => {
  const horse = useChosenHorse();
  const today = useToday();
  const overview = useLiveQuery(getOverview, horse.id, today);
  const sessions = useLiveQuery(getSessionsIn, horse.id, weekOf(today));
  const writable = horse.access === 'write';
  return (
    <Screen
      title={horse.name}
      subtitle={subtitleOf(horse)}
      leading={<HorsePhoto horse={horse} />}
      actions={<TabActions />}>
      <LapsedBanner horse={horse} />
      {writable && <StartButtons />}
      {overview && sessions ? (
        <>
          <OnceDownloaded horseIds={overview.lastDay ? [] : [horse.id]}>
            <OverviewSections
              overview={overview}
              sessions={sessions}
              writable={writable}
            />
          </OnceDownloaded>
          {overview.lastDay && <MonthGrid horseId={horse.id} today={today} />}
          {!horse.share && <HorseLinks horse={horse} />}
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
};

export default HorseHome;
