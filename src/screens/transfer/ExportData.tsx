import {useState} from 'react';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import type {Option} from '../../components/choices/options';
import Segments from '../../components/choices/Segments';
import Banner from '../../components/feedback/Banner';
import Field from '../../components/form/Field';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useAccount} from '../../contexts/AccountContext';
import {useStable} from '../../contexts/StableContext';
import {useSyncStatus} from '../../contexts/SyncContext';
import {useToday} from '../../contexts/TodayContext';
import type {LogStyle} from '../../formats/csv/writeLog';
import type {ScreenProps} from '../../routes';
import {isArriving} from '../../tasks/sync/status';
import {exportAccount} from '../../tasks/transfer/exportAccount';
import {exportLog} from '../../tasks/transfer/exportFiles';
import ExportLogRow from './export/ExportLogRow';
import {useExport} from './export/useExport';
import LongList from './LongList';
import WorkFooter from './WorkFooter';

type DecimalMark = LogStyle['decimalMark'];

const MARKS: Option<DecimalMark>[] = [
  {value: '.', label: '12.5'},
  {value: ',', label: '12,5'},
];

const localMark = (): DecimalMark =>
  (1.5).toLocaleString().includes(',') ? ',' : '.';

const ExportData = ({navigation}: ScreenProps<'ExportData'>): ReactElement => {
  const {horses, profile} = useStable();
  const email = useAccount().account?.email ?? '';
  const status = useSyncStatus();
  const arriving = profile.horseIds.some(id => isArriving(status, id));
  const today = useToday();
  const {working, run, cancel} = useExport();
  const [decimalMark, setDecimalMark] = useState(localMark);
  const [missing, setMissing] = useState<string[]>([]);
  const style = {units: profile.units, decimalMark};
  const own = horses.filter(horse => horse.share === null);

  const exportEverything = async (): Promise<void> => {
    const left = await run(exporting =>
      exportAccount(exporting, {email, today, style}),
    );
    setMissing(left ?? []);
  };

  return (
    <Screen
      title="Export"
      onBack={navigation.goBack}
      footer={working && <WorkFooter {...working} onCancel={cancel} />}>
      {(arriving || !status.horsesKnown) && (
        <Banner message="Your log has not finished downloading. An export holds only what is on this phone so far." />
      )}
      <Card title="Everything, to keep">
        <AppText variant="small">
          One zip with all your records, each horse's log as a spreadsheet, and
          each recorded ride as GPX.
        </AppText>
        <Button
          label="Export everything"
          icon="folder-zip-outline"
          disabled={working !== null}
          onPress={exportEverything}
        />
        {missing.length > 0 && (
          <>
            <Banner message="The zip lacks these, which are not on this phone and could not be fetched. Export again when you have a signal." />
            <LongList lines={missing} />
          </>
        )}
      </Card>
      {own.length > 0 && (
        <Section title="A log as a spreadsheet">
          <Field label="Your spreadsheet writes numbers as">
            <Segments
              label="Numbers"
              options={MARKS}
              value={decimalMark}
              onChange={setDecimalMark}
            />
          </Field>
          {own.map(horse => (
            <ExportLogRow
              key={horse.id}
              horse={horse}
              disabled={working !== null}
              onExport={() =>
                run(exporting => exportLog(exporting, horse, style))
              }
            />
          ))}
        </Section>
      )}
      <Card title="One ride" tinted>
        <AppText variant="small">
          Open a recorded session and tap Export GPX. A track shows where your
          horse is kept, so mind who gets it.
        </AppText>
      </Card>
    </Screen>
  );
};

export default ExportData;
