import { useId } from "react";

/** Returns a unique id for an SVG definition, limited to the characters that `url(#id)` accepts. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, "")}`;
}
