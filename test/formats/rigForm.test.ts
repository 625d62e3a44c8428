import { createRigFormInput, rigFormSchema } from "@/formats/rigForm";

import { createRig } from "../support/rigs";

const VALID_INPUT = createRigFormInput(createRig());

function listInvalidFields(input) {
  return rigFormSchema.safeParse(input).error?.issues.map((issue) => issue.path[0]) ?? [];
}

describe("rigFormSchema", () => {
  it("restores a rig from its form input", () => {
    expect({ ...rigFormSchema.parse(VALID_INPUT), id: "fra400", isActive: true }).toEqual(
      createRig(),
    );
  });

  it("parses a decimal comma and a thousands separator", () => {
    const output = rigFormSchema.parse({ ...VALID_INPUT, pixelUm: "3,76", sensorWpx: "6,248" });
    expect(output).toMatchObject({ pixelUm: 3.76, sensorWpx: 6248 });
  });

  it("reports every field of a blank form except the reducer", () => {
    expect(listInvalidFields(createRigFormInput())).toEqual([
      "name",
      "focalMm",
      "apertureMm",
      "sensorWpx",
      "sensorHpx",
      "pixelUm",
    ]);
  });

  it.each([
    ["name", "  "],
    ["focalMm", "49"],
    ["focalMm", "4001"],
    ["apertureMm", "0"],
    ["reducer", "0.29"],
    ["reducer", "2.1"],
    ["sensorWpx", "99"],
    ["sensorWpx", "100.5"],
    ["sensorHpx", "20001"],
    ["pixelUm", "0.9"],
    ["pixelUm", "21"],
  ])("rejects %s %j", (fieldName, text) => {
    expect(listInvalidFields({ ...VALID_INPUT, [fieldName]: text })).toEqual([fieldName]);
  });
});
