import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { pressButton, typeText } from "./renderApp";

export function findTargetCards() {
  return screen.findAllByTestId("target-card");
}

export async function findCardScores() {
  const cards = await findTargetCards();
  return cards.map((card) =>
    Number(within(within(card).getByLabelText(/^Score/)).getByText(/\d/).props.children),
  );
}

/** Opens Object detail from Tonight's search. `title` is the object's name as a result shows it. */
export async function openObject(title: string) {
  await pressButton("Search");
  await typeText("Name or catalogue number", title);
  const [result] = await within(screen.getByTestId("sheet")).findAllByText(title);
  await act(async () => fireEvent.press(result));
}
