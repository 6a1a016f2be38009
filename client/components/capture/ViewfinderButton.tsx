import type { ReactElement } from "react";

import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";

interface ViewfinderButtonProps {
  icon: IconName;
  label: string;
  /** When defined, the button is a switch. */
  isChecked?: boolean;
  onPress: () => void;
}

/** A round button that stays legible over any skin tone. */
export function ViewfinderButton({ isChecked, ...props }: ViewfinderButtonProps): ReactElement {
  return (
    <IconButton
      {...props}
      color={isChecked ? "onCameraAccent" : "onPhoto"}
      fill={isChecked ? "cameraAccent" : "photoScrim"}
      isChecked={isChecked}
    />
  );
}
