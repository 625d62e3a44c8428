import type { ReactNode } from "react";

import type { Night } from "@/astronomy/night";

import { Notice } from "./Notice";

/** Renders nothing unless the window of `night` is nautical. */
export function NauticalNotice({ night }: { night: Night }): ReactNode {
  return (
    night.window?.kind === "nautical" && (
      <Notice
        icon="partly-sunny-outline"
        color="caution"
        message="The sky never gets fully dark on this night, so the window uses nautical twilight."
      />
    )
  );
}
