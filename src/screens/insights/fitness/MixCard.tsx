import type {ReactElement} from 'react';
import {sum} from 'simple-statistics';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ShareBars from '../../../components/charts/ShareBars';
import {mixOf} from '../../../training/analysis/load';
import type {LoadSession} from '../../../training/analysis/load';
import {
  capitalised,
  showDuration,
  showPercent,
} from '../../../training/readouts';

const MixCard = ({sessions}: {sessions: LoadSession[]}): ReactElement => {
  const mix = mixOf(sessions);
  const wholeSec = sum(mix.map(({seconds}) => seconds));
  const main = mix.at(0);
  return (
    <Card title="Mix of work">
      {main ? (
        <>
          <AppText>
            {`${capitalised(main.name)} took ${showPercent(main.seconds, wholeSec)} of the ${showDuration(wholeSec)} logged in the last 5 weeks.`}
          </AppText>
          <ShareBars
            parts={mix.map(({name, seconds}) => ({
              label: capitalised(name),
              figure: `${showDuration(seconds)} · ${showPercent(seconds, wholeSec)}`,
              amount: seconds,
            }))}
          />
        </>
      ) : (
        <AppText variant="small">
          Nothing is logged in the last 5 weeks. Log sessions to see how the
          time divides.
        </AppText>
      )}
    </Card>
  );
};

export default MixCard;
