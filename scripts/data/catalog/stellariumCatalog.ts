import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

import type { EquatorialPosition } from "@/models/coordinates";
import type { DsoType } from "@/models/dso";
import { DEGREES_PER_RADIAN } from "@/utils/math";

const SOURCE_PATH = "stellarium-data/usr/share/stellarium/nebulae/default/catalog.dat";

/** A record of Stellarium's catalogue. An unknown size, redshift or distance is 0. */
export interface StellariumRecord extends EquatorialPosition {
  designations: string[];
  nebulaType?: DsoType;
  majArcmin: number;
  redshift: number;
  distanceKpc: number;
}

const NEBULA_TYPE_BY_CODE: Partial<Record<number, DsoType>> = {
  11: "planetary nebula",
  12: "dark nebula",
  13: "reflection nebula",
  15: "emission nebula",
  16: "emission nebula",
  17: "emission nebula",
  18: "supernova remnant",
  20: "emission nebula",
};

/** The catalogue number fields that end each record, in file order. */
const NUMBER_FIELDS = (
  "NGC IC M C B Sh2 vdB RCW LDN LBN Cr Mel PGC UGC Ced Arp VV " +
  "PK PNG SNRG ACO HCG ESO vdBH DWB Tr St Ru vdB-Ha"
).split(" ");
const STRING_FIELDS = new Set(["Ced", "PK", "PNG", "SNRG", "ACO", "HCG", "ESO", "vdBH"]);

const NULL_STRING_LENGTH = 0xffffffff;
const UNKNOWN_REDSHIFT = 99;

/** Reads the big-endian values of a Qt `QDataStream` in sequence. */
class DataStreamReader {
  private offset = 0;

  constructor(private readonly bytes: Buffer) {}

  get isAtEnd(): boolean {
    return this.offset >= this.bytes.length;
  }

  readUint32(): number {
    return this.readBytes(4).readUInt32BE();
  }

  readDoubles(count: number): number[] {
    return Array.from({ length: count }, () => this.readBytes(8).readDoubleBE());
  }

  readString(): string {
    const byteLength = this.readUint32();
    if (byteLength === NULL_STRING_LENGTH) return "";
    return this.readBytes(byteLength).swap16().toString("utf16le");
  }

  private readBytes(byteLength: number): Buffer {
    this.offset += byteLength;
    return this.bytes.subarray(this.offset - byteLength, this.offset);
  }
}

function readDesignations(reader: DataStreamReader): string[] {
  return NUMBER_FIELDS.flatMap((prefix) => {
    const number = STRING_FIELDS.has(prefix) ? reader.readString() : reader.readUint32();
    const separator = prefix === "Sh2" ? "-" : " ";
    return number ? [prefix + separator + number] : [];
  });
}

function readRecord(reader: DataStreamReader): StellariumRecord {
  reader.readUint32(); // Record id.
  const [raRad, decRad] = reader.readDoubles(4); // Followed by the B and V magnitudes.
  const typeCode = reader.readUint32();
  reader.readString(); // Morphology.
  const [majorAxisDeg] = reader.readDoubles(2); // Followed by the minor axis.
  reader.readUint32(); // Position angle.
  const [redshift] = reader.readDoubles(4); // Followed by its error, the parallax and its error.
  const [distanceKpc] = reader.readDoubles(2); // Followed by its error.
  return {
    designations: readDesignations(reader),
    nebulaType: NEBULA_TYPE_BY_CODE[typeCode],
    raDeg: raRad * DEGREES_PER_RADIAN,
    decDeg: decRad * DEGREES_PER_RADIAN,
    majArcmin: majorAxisDeg * 60,
    redshift: redshift === UNKNOWN_REDSHIFT ? 0 : redshift,
    distanceKpc,
  };
}

export function readStellariumRecords(sourceDirectory: string): StellariumRecord[] {
  const reader = new DataStreamReader(gunzipSync(readFileSync(join(sourceDirectory, SOURCE_PATH))));
  reader.readString(); // Format version.
  reader.readString(); // Edition.
  const records: StellariumRecord[] = [];
  while (!reader.isAtEnd) records.push(readRecord(reader));
  return records;
}
