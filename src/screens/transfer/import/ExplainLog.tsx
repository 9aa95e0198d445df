import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import type {ScrollView} from 'react-native';
import Button from '../../../components/Button';
import Chips from '../../../components/choices/Chips';
import Banner from '../../../components/feedback/Banner';
import Loading from '../../../components/feedback/Loading';
import Field from '../../../components/form/Field';
import Screen from '../../../components/Screen';
import {openLog, openPoint} from '../../../formats/csv/readLog';
import type {Log, LogChoices} from '../../../formats/csv/readLog';
import {contentOf} from '../../../formats/fileContent';
import {unwatched} from '../../../formats/Progress';
import {bytesOf} from '../../../tasks/transfer/importer';
import type {ImportFile} from '../../../tasks/transfer/ImportState';
import {plainMessage} from '../../../training/PlainError';
import ColumnFields from './ColumnFields';
import SampleRows from './SampleRows';

type Props = {file: ImportFile; onDone: (choices: LogChoices) => Promise<void>};

/** The step at which the rider matches a log's columns and settles what it leaves open. */
const ExplainLog = ({file, onDone}: Props): ReactElement => {
  const navigation = useNavigation();
  const scroll = useRef<ScrollView>(null);
  const {picked} = file;
  const [choices, setChoices] = useState(file.choices);
  const [opened, setOpened] = useState<{log?: Log; refusal?: string}>({});
  const [tried, setTried] = useState(false);
  const {log, refusal} = opened;
  const {answers} = choices;
  const settled = log !== undefined && openPoint(log) === null;

  useEffect(() => {
    let wanted = true;
    bytesOf(picked)
      .then(bytes => contentOf(bytes, unwatched))
      .then(({bytes}) => wanted && setOpened({log: openLog(bytes, choices)}))
      .catch((error: unknown) => setOpened({refusal: plainMessage(error)}));
    return () => {
      wanted = false;
    };
  }, [picked, choices]);

  const showWhatIsOpen = (): void => {
    setTried(true);
    scroll.current?.scrollTo({y: 0});
  };

  return (
    <Screen
      title="Check the log"
      subtitle={picked.name}
      onBack={navigation.goBack}
      scrollRef={scroll}
      footer={
        <Button
          label="Continue"
          onPress={settled ? () => onDone(choices) : showWhatIsOpen}
        />
      }>
      {!log &&
        (refusal ? <Banner tone="red" message={refusal} /> : <Loading />)}
      {log?.questions.map(({key, text, options}) => (
        <Field
          key={key}
          label={text}
          error={
            tried && answers[key] === undefined
              ? 'Choose one to go on.'
              : undefined
          }>
          <Chips
            label={text}
            options={options}
            value={answers[key]}
            onChange={value =>
              setChoices({...choices, answers: {...answers, [key]: value}})
            }
          />
        </Field>
      ))}
      {settled && <SampleRows log={log} />}
      {log && (
        <ColumnFields
          log={log}
          onChange={mapping => setChoices({...choices, mapping})}
        />
      )}
    </Screen>
  );
};

export default ExplainLog;
