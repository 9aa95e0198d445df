import {z} from 'zod';
import {DISCIPLINES} from '../disciplines';
import {day, id, textUpTo, underHorse} from './fields';

/** Only `training` counts as planned time. */
export const PLAN_KINDS = ['training', 'rest', 'farrier', 'vet'] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];

const MINUTES_RANGE = 'Plan from 1 min to 24 h.';

export const planSchema = z
  .object({
    ...underHorse,
    kind: z.enum(PLAN_KINDS),
    day,
    discipline: z.enum(DISCIPLINES).nullable(),
    plannedMin: z
      .int(MINUTES_RANGE)
      .min(0, MINUTES_RANGE)
      .max(1440, MINUTES_RANGE),
    note: textUpTo(500),
    status: z.enum(['planned', 'done', 'skipped']),
    sessionId: id.nullable(),
    /** Shared by the plans that one "repeat weekly" made. */
    seriesId: id.nullable(),
  })
  .refine(plan => (plan.kind === 'training') === (plan.discipline !== null), {
    path: ['discipline'],
    error: 'Choose a discipline.',
  })
  .refine(plan => (plan.kind === 'training') === plan.plannedMin > 0, {
    path: ['plannedMin'],
    error: MINUTES_RANGE,
  })
  .refine(plan => (plan.status === 'done') === (plan.sessionId !== null), {
    path: ['sessionId'],
    error: 'A plan is done by linking a session to it.',
  });
export type Plan = z.infer<typeof planSchema>;

/** The fields of a plan that is neither done nor skipped. */
export const OPEN = {status: 'planned', sessionId: null} as const;
