import { assert, jsonValue, nat, oneof, property, string } from "fast-check";

import { assertBackupSize, BackupError, formatBackup, parseBackup } from "@/formats/backup";

import { BACKUP_TEXT, createBackupText } from "../support/backup";
import { createRig } from "../support/rigs";
import { createSite } from "../support/sites";

test("writes every field that it reads", () => {
  expect(JSON.parse(formatBackup(parseBackup(BACKUP_TEXT)))).toEqual(JSON.parse(BACKUP_TEXT));
});

test("reads a file saved with a byte-order mark and CRLF", () => {
  expect(parseBackup(`\uFEFF${BACKUP_TEXT.replaceAll("\n", "\r\n")}`)).toEqual(
    parseBackup(BACKUP_TEXT),
  );
});

test.each([
  ["a truncated file", BACKUP_TEXT.slice(0, 500), "damaged"],
  ["another program's JSON", "[[1, 2]]", "not an Alidade backup"],
  ["a newer version", createBackupText({ version: 2, sites: null }), "newer version"],
  [
    "a value out of range",
    createBackupText({ rigs: [createRig({ focalMm: 0 })] }),
    "rigs, entry 1, focalMm",
  ],
  [
    "an unknown time zone",
    createBackupText({ sites: [createSite({ tz: "Mars/Gale" })] }),
    "does not know Mars/Gale",
  ],
])("names the cause for %s", (_, text, expectedMessage) => {
  expect(() => parseBackup(text)).toThrow(expectedMessage);
});

test("refuses a size over 20 MB", () => {
  expect(() => assertBackupSize(20_000_001)).toThrow("larger than 20 MB");
});

test("gives a backup or a BackupError for 10,000 corrupted files", () => {
  const tokens = BACKUP_TEXT.split(/("[^"]*"|[\d.-]+|true|false|null)/);
  const replacements = oneof(
    string(),
    jsonValue({ maxDepth: 1 }).map((value) => JSON.stringify(value)),
  );

  assert(
    property(nat(tokens.length - 1), replacements, (tokenIndex, replacement) => {
      try {
        return parseBackup(tokens.with(tokenIndex, replacement).join("")).sites.length > 0;
      } catch (error) {
        return error instanceof BackupError;
      }
    }),
    { seed: 1, numRuns: 10_000 },
  );
});
