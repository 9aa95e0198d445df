import {target} from '../../../theme';

const SMALL = {figure: 36, control: target.glove, mainControl: 76, ring: 160};
const LARGE = {figure: 48, control: 72, mainControl: 92, ring: 270};

/** The sizes of what is read and pressed from the saddle: as large as the phone allows. */
export const saddleSizes = (window: {
  width: number;
  height: number;
}): typeof SMALL =>
  window.width >= 375 && window.height >= 720 ? LARGE : SMALL;
