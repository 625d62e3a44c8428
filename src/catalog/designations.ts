import type { Dso, DsoCatalog } from "@/models/dso";
import { normalizeSearchText } from "@/utils/text";

const CATALOG_PREFIXES: readonly { catalog: DsoCatalog; prefix: string }[] = [
  { catalog: "NGC", prefix: "NGC " },
  { catalog: "IC", prefix: "IC " },
  { catalog: "Sh2", prefix: "Sh2-" },
  { catalog: "M", prefix: "M " },
  { catalog: "C", prefix: "C " },
];

const PREFIX_BY_ALIAS = new Map([
  ["barnard", "b"],
  ["caldwell", "c"],
  ["collinder", "cr"],
  ["hickson", "hcg"],
  ["melotte", "mel"],
  ["messier", "m"],
  ["sh", "sh2"],
  ["sh 2", "sh2"],
  ["sharpless", "sh2"],
  ["sharpless 2", "sh2"],
]);

/** Captures the prefix and the number without leading zeros. The "2" of "Sh2" is not a number. */
const TYPED_DESIGNATION_PATTERN = /^(sh(?:arpless)? 2\b|sh2|[a-z]*) ?0*(.*)$/;

/** Returns the catalogue of a designation in its stored form, such as "M 31" or "Sh2-155". */
export function getDesignationCatalog(designation: string): DsoCatalog {
  return CATALOG_PREFIXES.find(({ prefix }) => designation.startsWith(prefix))?.catalog ?? "other";
}

/** Returns every catalogue that lists the object, starting with that of its id. */
export function getObjectCatalogs(dso: Pick<Dso, "designations">): DsoCatalog[] {
  return [...new Set(dso.designations.map(getDesignationCatalog))];
}

/** Returns the search key of a designation in its stored form: "sh2 155" for "Sh2-155". */
export function getDesignationKey(designation: string): string {
  return designation.toLowerCase().replace("-", " ");
}

/** Converts a whole or partial designation as typed to its search key: "NGC0224" to "ngc 224". */
export function parseDesignationKey(typedText: string): string {
  return normalizeSearchText(typedText)
    .replace(
      TYPED_DESIGNATION_PATTERN,
      (_match, prefix: string, number: string) =>
        `${PREFIX_BY_ALIAS.get(prefix) ?? prefix} ${number}`,
    )
    .replace(/(\d) ([a-z])$/, "$1$2")
    .trim();
}
