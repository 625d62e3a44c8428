import { screen } from "@testing-library/react-native";

import { fillFields } from "../support/formActions";
import { openTab, pressButton, renderApp } from "../support/renderApp";

test("acceptance check 5: Gear shows the image scale of a created rig", async () => {
  await renderApp();
  await openTab("Menu");
  await pressButton(/^Gear/);
  await pressButton("Add a rig");

  await fillFields({
    "Focal length": "800",
    Aperture: "200",
    Reducer: "0.8",
    "Sensor width": "6248",
    "Sensor height": "4176",
    "Pixel size": "3.76",
    "Rig name": "Newtonian",
  });
  await pressButton("Save rig");

  expect(await screen.findByLabelText("Image scale: 1.21″/px")).toBeOnTheScreen();
});
