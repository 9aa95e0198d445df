import {mdiHorseHuman} from '@mdi/js';
import {colors} from '../../src/theme';

/** A horse and rider over a line with a heartbeat in it, on the icon set's grid of 24. */
const PULSE = 'M1,23.2 H10.1 L11.6,19.2 L13.5,26.4 L14.8,23.2 H23';
const PULSE_WIDTH = 1.2;
const CENTRE = {x: 12, y: 14.3};
/** The diameter of the circle that holds all of it. */
const SPAN = 31.5;

/** Centres the mark in a square of 108, filling a share of its width. */
const placed = (share: number): {scale: string; x: string; y: string} => {
  const scale = (108 * share) / SPAN;
  return {
    scale: scale.toFixed(3),
    x: (54 - CENTRE.x * scale).toFixed(2),
    y: (54 - CENTRE.y * scale).toFixed(2),
  };
};

export const markSvg = (pixels: number, shape: 'square' | 'disc'): Buffer => {
  const {scale, x, y} = placed(shape === 'disc' ? 0.82 : 0.88);
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 108 108">
    <rect width="108" height="108" rx="${shape === 'disc' ? 54 : 0}" fill="${colors.navy}"/>
    <g transform="translate(${x} ${y}) scale(${scale})">
      <path d="${mdiHorseHuman}" fill="${colors.white}"/>
      <path d="${PULSE}" fill="none" stroke="${colors.aqua}" stroke-width="${PULSE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>
    </g>
  </svg>`);
};

/** The mark alone, as an Android vector drawable. */
export const markDrawable = (dp: number, share: number): string => {
  const {scale, x, y} = placed(share);
  return `<!-- Made by \`npm run icons\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:scaleX="${scale}" android:scaleY="${scale}" android:translateX="${x}" android:translateY="${y}">
        <path android:fillColor="${colors.white}" android:pathData="${mdiHorseHuman}" />
        <path
            android:strokeColor="${colors.aqua}" android:strokeWidth="${PULSE_WIDTH}"
            android:strokeLineCap="round" android:strokeLineJoin="round"
            android:pathData="${PULSE}" />
    </group>
</vector>
`;
};
