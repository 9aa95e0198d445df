import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Meter from '../../components/figures/Meter';

type Props = {label: string; share: number; onCancel: () => void};

/** Cancel lies above where the starting button was, so that a double tap does not reach it. */
const WorkFooter = ({label, share, onCancel}: Props): ReactElement => (
  <>
    <Button label="Cancel" look="outlined" onPress={onCancel} />
    <Card>
      <AppText variant="label" numberOfLines={1}>
        {label}
      </AppText>
      <Meter label={label} share={share} />
    </Card>
  </>
);

export default WorkFooter;
