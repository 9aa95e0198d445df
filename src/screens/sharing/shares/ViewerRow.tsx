import type {ReactElement} from 'react';
import Tag from '../../../components/badges/Tag';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import {dayOf} from '../../../training/days';
import {showDate} from '../../../training/readouts';
import type {Share} from '../../../training/records/share';
import PersonDisc from '../PersonDisc';
import {useRevoke} from './useRevoke';

type Props = {share: Share; paused: boolean};

const ViewerRow = ({share, paused}: Props): ReactElement => {
  const revoke = useRevoke();
  const name = share.viewerName ?? '';
  return (
    <Row
      leading={<PersonDisc name={name} />}
      title={name}
      detail={`Joined ${showDate(dayOf(share.createdAt))}`}
      action={
        <IconButton
          icon="account-remove-outline"
          tone="red"
          label={`Revoke ${name}`}
          onPress={() =>
            revoke(share.id, {
              title: `Stop sharing with ${name}?`,
              message: `The log of ${share.horseName} is removed from their phone. Their comments stay.`,
              yes: 'Revoke access',
            })
          }
        />
      }>
      {paused && <Tag label="Paused" tone="amber" icon="pause" />}
    </Row>
  );
};

export default ViewerRow;
