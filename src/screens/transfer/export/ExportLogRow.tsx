import type {ReactElement} from 'react';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import type {PressHandler} from '../../../components/usePress';
import {useLiveQuery} from '../../../contexts/useLiveQuery';
import {countSessions} from '../../../store/exports';
import {showCount} from '../../../training/readouts';
import type {Horse} from '../../../training/records/horse';
import HorsePhoto from '../../horses/HorsePhoto';

type Props = {horse: Horse; disabled: boolean; onExport: PressHandler};

const ExportLogRow = ({horse, disabled, onExport}: Props): ReactElement => {
  const total = useLiveQuery(countSessions, horse.id, 'all');
  return (
    <Row
      leading={<HorsePhoto horse={horse} />}
      title={horse.name}
      detail={
        total === undefined ? 'CSV' : `CSV · ${showCount(total, 'session')}`
      }
      action={
        <IconButton
          filled
          icon="tray-arrow-up"
          label={`Export the log of ${horse.name}`}
          disabled={disabled}
          onPress={onExport}
        />
      }
    />
  );
};

export default ExportLogRow;
