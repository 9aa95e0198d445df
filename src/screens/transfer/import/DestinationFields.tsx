import type {ReactElement} from 'react';
import {horseOptions, optionsOf} from '../../../components/choices/options';
import PickerField from '../../../components/form/PickerField';
import type {ImportFile} from '../../../tasks/transfer/ImportState';
import type {Destination} from '../../../tasks/transfer/saveFound';
import {DISCIPLINES} from '../../../training/disciplines';
import type {Horse} from '../../../training/records/horse';

type Props = {
  horses: Horse[];
  files: ImportFile[];
  value: Destination;
  onChange: (change: Partial<Destination>) => void;
};

const DestinationFields = ({
  horses,
  files,
  value,
  onChange,
}: Props): ReactElement => {
  const hasSession = (named: boolean): boolean =>
    files.some(({findings}) =>
      findings?.sessions.some(
        ({discipline}) => (discipline !== null) === named,
      ),
    );
  return (
    <>
      {horses.length > 1 && (
        <PickerField
          label="Horse"
          options={horseOptions(horses)}
          value={value.horseId}
          onChange={horseId => onChange({horseId})}
        />
      )}
      {hasSession(false) && (
        <PickerField
          label="Discipline"
          hint={
            hasSession(true)
              ? 'Rows that name a discipline keep their own.'
              : undefined
          }
          options={optionsOf(DISCIPLINES)}
          value={value.discipline}
          onChange={discipline => onChange({discipline})}
        />
      )}
    </>
  );
};

export default DestinationFields;
