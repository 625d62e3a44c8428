import { goalFormSchema, logFormSchema } from "@/formats/projectForms";

describe("logFormSchema", () => {
  test("reads a decimal comma, a unit and a blank panel", () => {
    expect(logFormSchema.parse({ panelHours: ["2,5", "1 h", ""] })).toEqual({
      panelHours: [2.5, 1, 0],
    });
  });

  test.each([
    [["", "0"], "Enter the hours you imaged"],
    [["13", "12"], "The panels add up to more than 24 h"],
    [["-1"], "Hours must be from 0 to 24 h"],
    [["lots"], "Hours must be a number"],
  ])("rejects %j", (panelHours, expectedMessage) => {
    expect(logFormSchema.safeParse({ panelHours }).error?.issues).toMatchObject([
      { message: expectedMessage, path: ["panelHours", 0] },
    ]);
  });
});

test("goalFormSchema rejects a goal of zero", () => {
  expect(goalFormSchema.safeParse({ goalHours: "0" }).error?.issues[0].message).toBe(
    "Goal must be from 0.5 to 1000 h",
  );
});
