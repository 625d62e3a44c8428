import {
  changeCoordinateText,
  changeHemisphere,
  coordinateFormSchema,
  createCoordinateFormInput,
} from "@/formats/coordinateForm";

const BLANK_FORM = createCoordinateFormInput();

function parseTypedText(latText: string, lonText: string) {
  return coordinateFormSchema.safeParse({
    lat: changeCoordinateText("lat", BLANK_FORM.lat, latText),
    lon: changeCoordinateText("lon", BLANK_FORM.lon, lonText),
  });
}

test.each([
  ["52,23", "21,01", 52.23, 21.01],
  ["-33.45", "−70.67", -33.45, -70.67],
  ["33.45 s", "70.67 West", -33.45, -70.67],
  ["33.45 south", "151.21 east", -33.45, 151.21],
  ["-0.18", "-0.13", -0.18, -0.13],
  ["40° 30′", "105° 15′ W", 40.5, -105.25],
])("parses latitude %s and longitude %s", (latText, lonText, lat, lon) => {
  expect(parseTypedText(latText, lonText).data).toEqual({ lat, lon });
});

test("parses a pair pasted into the latitude field", () => {
  expect(parseTypedText("40.015, -105.27", "").data).toEqual({ lat: 40.015, lon: -105.27 });
});

test.each([
  ["blank fields", "", "", ["lat", "lon"]],
  ["a latitude above 90", "90.1", "10", ["lat"]],
  ["a longitude above 180", "10", "181", ["lon"]],
  ["a decimal-comma latitude without a longitude", "52,23", "", ["lon"]],
])("rejects %s", (_, latText, lonText, expectedAxes) => {
  const { error } = parseTypedText(latText, lonText);

  expect(error?.issues.flatMap(({ path }) => path)).toEqual(expectedAxes);
});

test("keeps the selected hemisphere when the text has no sign", () => {
  expect(changeCoordinateText("lon", { text: "", isNegative: true }, "70.67").isNegative).toBe(
    true,
  );
});

test("removes a typed sign when the hemisphere control changes", () => {
  expect(changeHemisphere({ text: "-33.45", isNegative: true }, false)).toEqual({
    text: "33.45",
    isNegative: false,
  });
});

test("round-trips an initial position", () => {
  const position = { lat: -33.4569, lon: 151.2073 };

  expect(coordinateFormSchema.parse(createCoordinateFormInput(position))).toEqual(position);
});

test("returns to the positive hemisphere when the minus sign is deleted", () => {
  const southernInput = changeCoordinateText("lat", BLANK_FORM.lat, "-33");

  expect(changeCoordinateText("lat", southernInput, "33").isNegative).toBe(false);
});
