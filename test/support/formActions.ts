import { act, fireEvent, screen } from "@testing-library/react-native";

import { typeText } from "./renderApp";

/** Types each value of `textByLabel` into the field that has its key as the label. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await typeText(label, text);
}

/** Presses a button twice before React renders again. */
export async function doublePressButton(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
