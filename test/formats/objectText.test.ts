import {
  formatAngularSize,
  formatDistance,
  formatObjectSize,
  formatObjectSubtitle,
  getObjectShortName,
  getObjectTitle,
} from "@/formats/objectText";

test.each([
  [{ designation: "M 31", commonName: "Andromeda Galaxy" }, "Andromeda Galaxy"],
  [{ designation: "M 106" }, "M 106"],
])("getObjectTitle maps %j to %s", (dso, expectedTitle) => {
  expect(getObjectTitle(dso)).toBe(expectedTitle);
});

test.each([
  ["Heart Nebula", "Heart"],
  ["Andromeda Galaxy", "Andromeda"],
  ["Cat's Eye Nebula", "Cat's Eye"],
  ["Bode's Galaxy", "Bode's Galaxy"],
  ["Cocoon Galaxy", "Cocoon Galaxy"],
  ["Double Cluster", "Double Cluster"],
  ["Saturn Nebula", "Saturn Nebula"],
])("getObjectShortName maps %s to %s", (commonName, expectedName) => {
  expect(getObjectShortName({ designation: "NGC 1", commonName })).toBe(expectedName);
});

test.each([
  ["NGC 3628", "Hamburger Galaxy", "galaxy", "NGC 3628 · Galaxy"],
  ["M 65", undefined, "galaxy", "Galaxy in Leo"],
  ["Leo Triplet", "Leo Triplet", "galaxy group", "Galaxy group in Leo"],
])(
  "formatObjectSubtitle does not repeat the title of %s",
  (designation, commonName, type, expected) => {
    expect(formatObjectSubtitle({ designation, commonName, type, constellation: "Leo" })).toBe(
      expected,
    );
  },
);

test.each([
  [0.8, "48″"],
  [1.4, "1.4′"],
  [7, "7′"],
  [11.2, "11′"],
  [59.7, "1.0°"],
  [840, "14°"],
])("formatAngularSize maps %d arcminutes to %s", (sizeArcmin, expectedText) => {
  expect(formatAngularSize(sizeArcmin)).toBe(expectedText);
});

test.each([
  [190, 60, "3.2° × 1.0°"],
  [11, 7, "11′ × 7′"],
  [120, 2, "2.0° × 2′"],
  [20, 20, "20′"],
  [20, undefined, "20′"],
  [0, undefined, "Unknown"],
])("formatObjectSize maps axes %p and %p to %s", (majArcmin, minArcmin, expectedText) => {
  expect(formatObjectSize({ majArcmin, minArcmin })).toBe(expectedText);
});

test.each([
  [444, "440 light-years"],
  [7500, "7,500 light-years"],
  [163_000, "160,000 light-years"],
  [999_000, "1 million light-years"],
  [2_540_000, "2.5 million light-years"],
  [1_230_000_000, "1.2 billion light-years"],
])("formatDistance maps %d to %s", (distanceLy, expectedText) => {
  expect(formatDistance(distanceLy)).toBe(expectedText);
});
