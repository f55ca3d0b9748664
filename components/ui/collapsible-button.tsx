import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { SIZES } from "@/constants/theme";

import { Button, IconButton, type ButtonProps } from "./button";
import type { IconName } from "./icon";

type CollapsibleButtonProps = Pick<ButtonProps, "label" | "onPress" | "icon" | "style"> & { collapsedIcon: IconName };

/** A text button that shrinks to an icon where a narrow window or large text leaves no room for its label. */
export function CollapsibleButton({ collapsedIcon, label, onPress, ...props }: CollapsibleButtonProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SIZES.narrowWindowWidth ? (
    <IconButton icon={collapsedIcon} color="primary" label={label} onPress={onPress} />
  ) : (
    <Button {...props} isCompact variant="text" label={label} onPress={onPress} />
  );
}
