import { fireEvent, screen } from "@testing-library/react-native";

import { openTab, pressButton } from "./renderApp";

export async function openHorizonEditor() {
  await openTab("Menu");
  await pressButton(/Horizon/);
}

export async function setAllAltitudes(altDeg: number) {
  await pressButton("Set all");
  fireEvent(screen.getByLabelText("Skyline height all round"), "valueChange", altDeg);
  await pressButton(`Set all to ${altDeg}°`);
}
