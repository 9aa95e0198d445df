import {onForeground} from '../../src/device/onForeground';
import type {Phone} from '../../src/device/Phone';
import type {Observed} from '../../src/tasks/Observed';
import {announce} from './phoneEvents';

export const browserPhone = (online: Observed<boolean>): Phone => ({
  openSettings: () => announce({kind: 'openSettings'}),
  openLink: url => announce({kind: 'openLink', detail: url}),
  vibrate: pattern => announce({kind: 'vibrate', detail: pattern.join()}),
  keepRunning: reason => {
    announce({kind: 'keepRunning', detail: reason});
    return () => announce({kind: 'stopRunning', detail: reason});
  },
  watchOnline: onChange => {
    onChange(online.get());
    return online.subscribe(() => onChange(online.get()));
  },
  onForeground,
});
