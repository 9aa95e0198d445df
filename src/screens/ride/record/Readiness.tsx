import type {ReactElement} from 'react';
import StatTiles from '../../../components/figures/StatTiles';
import type {Stat} from '../../../components/figures/StatTiles';
import type {Fix} from '../../../device/Location';
import type {LinkState} from '../../../tasks/sensor/sensorLink';
import {showPulse} from '../../../training/readouts';
import {showLink} from '../strapWords';

type Props = {indoor: boolean; fix: Fix | null; link: LinkState};

/** Whether the GPS and the strap are ready for Start. */
const Readiness = ({indoor, fix, link}: Props): ReactElement => {
  const gps: Stat = {
    icon: fix ? 'crosshairs-gps' : 'crosshairs-question',
    value: fix ? 'Ready' : 'Searching',
    label: 'GPS',
  };
  const pulse: Stat = {
    icon: link.bpm === null ? 'heart-outline' : 'heart-pulse',
    value: showPulse(link.bpm),
    label: link.bpm === null ? showLink(link) : 'Heart rate',
  };
  return <StatTiles stats={indoor ? [pulse] : [gps, pulse]} />;
};

export default Readiness;
