import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import {exportRide} from '../../../tasks/transfer/exportFiles';
import type {NamedHorse} from '../../../tasks/transfer/exportFiles';
import type {Session} from '../../../training/records/session';
import {useExport} from './useExport';

type Props = {horse: NamedHorse; session: Session};

const ExportGpxButton = ({horse, session}: Props): ReactElement => {
  const {run} = useExport();
  return (
    <Button
      label="Export GPX"
      icon="tray-arrow-up"
      look="outlined"
      onPress={() => run(exporting => exportRide(exporting, horse, session))}
    />
  );
};

export default ExportGpxButton;
