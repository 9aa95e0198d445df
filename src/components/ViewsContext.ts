import type {Views} from '../device/Views';
import {requiredContext} from './requiredContext';

/** Hands components the views that only a platform can draw. It carries no data. */
export const [ViewsContext, useViews] = requiredContext<Views>('ViewsContext');
