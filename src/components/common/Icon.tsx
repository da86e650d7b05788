import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { colors, iconSizes } from '../../config/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: string;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 'md', color = colors.text }: IconProps) {
  return <MaterialDesignIcons aria-hidden name={name} size={iconSizes[size]} color={color} />;
}
