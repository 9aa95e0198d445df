import type {ReactElement} from 'react';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import TrendChart from '../../../components/charts/TrendChart';
import type {FitnessRecords} from '../../../store/reports/fitness';
import {MIN_TREND_RIDES, trendOf} from '../../../training/analysis/trends';
import type {Trend} from '../../../training/analysis/trends';
import {showDate} from '../../../training/readouts';
import {showNumber} from '../../../training/typedNumbers';
import MissingData from './MissingData';
import type {TrendTopic} from './trendTopics';

type Props = {topic: TrendTopic; season: FitnessRecords['season']};

const movement = ({way, early, late}: Trend, {show}: TrendTopic): string =>
  ({
    up: `rose from about ${show(early)} to ${show(late)}`,
    down: `fell from about ${show(early)} to ${show(late)}`,
    level: `began and ended near ${show(late)}`,
    unclear: 'varied with no clear direction',
  })[way];

const TrendCard = ({topic, season}: Props): ReactElement => {
  const rides = season.flatMap(({day, [topic.figure]: value}) =>
    value === null ? [] : [{day, value}],
  );
  const trend = trendOf(rides);
  if (!trend) {
    return (
      <Card title={topic.title}>
        <MissingData
          icon={topic.icon}
          have={rides.length}
          need={MIN_TREND_RIDES}
          counted={topic.counted}
          hint={`A trend needs ${MIN_TREND_RIDES} within six months. ${topic.howToMeasure}`}
        />
      </Card>
    );
  }
  const sentence = `${topic.subject} ${movement(trend, topic)} over ${rides.length} rides since ${showDate(rides[0].day)}.`;
  return (
    <Card title={topic.title} tinted>
      <AppText>{sentence}</AppText>
      <TrendChart
        points={trend.points.map(({day, value}) => ({
          day,
          value: topic.inUnit(value),
        }))}
        name={topic.unit}
        showValue={value => showNumber(value, 1)}
        summary={`${sentence} The latest was ${topic.show(rides[rides.length - 1].value)}.`}
      />
      <AppText variant="small">
        {trend.weekly && "Each point is a week's average. "}
        {topic.meaning}
      </AppText>
    </Card>
  );
};

export default TrendCard;
