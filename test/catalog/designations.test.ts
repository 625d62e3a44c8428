import {
  getDesignationCatalog,
  getDesignationKey,
  getObjectCatalogs,
  parseDesignationKey,
} from "@/catalog/designations";

test.each([
  ["M 31", "M"],
  ["NGC 5866B", "NGC"],
  ["IC 1805", "IC"],
  ["C 20", "C"],
  ["Sh2-155", "Sh2"],
  ["Mel 15", "other"],
  ["CTB 1", "other"],
  ["Markarian's Chain", "other"],
])("getDesignationCatalog maps %s to %s", (designation, expectedCatalog) => {
  expect(getDesignationCatalog(designation)).toBe(expectedCatalog);
});

test("getObjectCatalogs lists each catalogue once", () => {
  expect(getObjectCatalogs({ designations: ["M 76", "NGC 650", "NGC 651"] })).toEqual(["M", "NGC"]);
});

test.each([
  ["  m.31 ", "M 31"],
  ["MESSIER031", "M 31"],
  ["ngc-0224", "NGC 224"],
  ["NGC 5866 b", "NGC 5866B"],
  ["Sh 2-155", "Sh2-155"],
  ["sh2155", "Sh2-155"],
  ["Sharpless 2-155", "Sh2-155"],
  ["sharpless 240", "Sh2-240"],
  ["sh 240", "Sh2-240"],
  ["Barnard 33", "B 33"],
])("parseDesignationKey reads %j as %s", (typedText, designation) => {
  expect(parseDesignationKey(typedText)).toBe(getDesignationKey(designation));
});

test("parseDesignationKey reads a lone Sh2 as a prefix without a number", () => {
  expect(parseDesignationKey("Sh2")).toBe("sh2");
});
