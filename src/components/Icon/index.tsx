import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {type ColorName, colors, sizes} from '@/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control that contains it carries the accessibility label. */
export const Icon = memo(function IconView({
  name,
  color = 'text',
  size = sizes.icon,
}: IconProps) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
    />
  );
});
