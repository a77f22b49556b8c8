import type { ICON_NAMES } from '@estate-pass/contract';
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

export type IconName = (typeof ICON_NAMES)[number];

/** Always beside words, so screen readers skip it. */
export const Icon = memo(function Icon({
  name,
  colour,
  size = 20,
}: {
  name: IconName;
  colour: string;
  size?: number;
}): ReactElement {
  return <Ionicons name={name} color={colour} size={size} aria-hidden />;
});
