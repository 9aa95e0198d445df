import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {colors} from '../theme';

export type IconName = MaterialDesignIconsIconName;

type Props = {name: IconName; size?: number; color?: string};

/** Decoration only: the control or text beside it carries the meaning. */
const Icon = ({name, size = 24, color = colors.navy}: Props): ReactElement => (
  <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
);

export default Icon;
