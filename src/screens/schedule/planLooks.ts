import {DISCIPLINE_ICONS} from '../../components/disciplineIcons';
import type {IconName} from '../../components/Icon';
import type {Tone} from '../../theme';
import {capitalised} from '../../training/readouts';
import type {Plan, PlanKind} from '../../training/records/plan';
import type {PlanState} from '../../training/schedule/planState';

export const KIND_ICONS: Record<PlanKind, IconName> = {
  training: 'horse-human',
  rest: 'sleep',
  farrier: 'anvil',
  vet: 'medical-bag',
};

/** A state with an icon is worth a tag. */
export const STATE_LOOKS: Record<PlanState, {tone: Tone; icon?: IconName}> = {
  planned: {tone: 'navy'},
  noted: {tone: 'teal'},
  done: {tone: 'green', icon: 'check-bold'},
  overdue: {tone: 'amber', icon: 'clock-alert-outline'},
  skipped: {tone: 'teal', icon: 'debug-step-over'},
};

export const planIcon = ({kind, discipline}: Plan): IconName =>
  discipline ? DISCIPLINE_ICONS[discipline] : KIND_ICONS[kind];

export const planTitle = ({kind, discipline}: Plan): string =>
  kind === 'rest' ? 'Rest day' : capitalised(discipline ?? kind);
