import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export interface TextAction {
  label: string;
  role?: "button" | "link";
  onPress(): void;
}

/** A small gold action without a surface, for notices and section labels. */
export function TextButton({ label, role = "button", onPress }: TextAction): ReactNode {
  return (
    <Touchable role={role} aria-label={label} onPress={onPress}>
      <AppText variant="detailStrong" color="accent" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}
