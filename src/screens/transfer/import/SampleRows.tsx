import type {ReactElement} from 'react';
import AppText from '../../../components/AppText';
import {DISCIPLINE_ICONS} from '../../../components/disciplineIcons';
import Banner from '../../../components/feedback/Banner';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import {useStable} from '../../../contexts/StableContext';
import {addRow} from '../../../formats/csv/readLog';
import type {Log} from '../../../formats/csv/readLog';
import type {Findings} from '../../../formats/FoundSession';
import {capitalised} from '../../../training/readouts';
import {showFoundFigures, showFoundStart} from './showFound';

const SAMPLE_ROWS = 3;

const SampleRows = ({log}: {log: Log}): ReactElement => {
  const {units} = useStable().profile;
  const sample: Findings = {sessions: [], problems: []};
  log.table.rows
    .slice(0, SAMPLE_ROWS)
    .forEach(row => addRow(sample, row, log, Date.now()));
  return (
    <Section title="How the first rows read">
      {sample.problems.map(problem => (
        <Banner key={problem} message={problem} />
      ))}
      {sample.sessions.map((found, index) => {
        const {discipline, remarks} = found;
        return (
          <Row
            key={index}
            icon={discipline ? DISCIPLINE_ICONS[discipline] : 'horse-variant'}
            title={showFoundStart(found)}
            detail={[
              discipline && capitalised(discipline),
              showFoundFigures(found, units),
              remarks.effort && `effort ${remarks.effort}`,
            ]
              .filter(Boolean)
              .join(' · ')}>
            {remarks.notes !== '' && (
              <AppText variant="small" numberOfLines={2}>
                {remarks.notes}
              </AppText>
            )}
          </Row>
        );
      })}
    </Section>
  );
};

export default SampleRows;
