import type {ReactNode} from 'react';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import {useStable} from '../../../contexts/StableContext';
import {useToday} from '../../../contexts/TodayContext';
import {useLiveQuery} from '../../../contexts/useLiveQuery';
import {getPastImports} from '../../../store/imports';
import type {PastImport} from '../../../store/imports';
import {dayOf} from '../../../training/days';
import {showCount, showDay} from '../../../training/readouts';
import {useUndoImport} from './useUndoImport';

const filesOf = ({firstFileName, fileCount}: PastImport): string =>
  fileCount > 1 ? `${firstFileName} and ${fileCount - 1} more` : firstFileName;

const PastImports = (): ReactNode => {
  const past = useLiveQuery(getPastImports) ?? [];
  const {horses} = useStable();
  const today = useToday();
  const undo = useUndoImport();
  return (
    past.length > 0 && (
      <Section title="Earlier imports">
        {past.map(entry => {
          const horse = horses.find(({id}) => id === entry.horseId);
          return (
            <Row
              key={entry.id}
              icon="history"
              title={showCount(entry.sessionCount, 'session')}
              detail={`${showDay(dayOf(entry.importedAt), today)} · ${horse?.name ?? ''}`}
              action={
                horse?.access === 'write' && (
                  <IconButton
                    icon="undo"
                    tone="red"
                    label={`Undo the import of ${filesOf(entry)}`}
                    onPress={() => undo(entry.id, entry.sessionCount)}
                  />
                )
              }>
              <AppText variant="small" numberOfLines={2}>
                {filesOf(entry)}
              </AppText>
            </Row>
          );
        })}
      </Section>
    )
  );
};

export default PastImports;
