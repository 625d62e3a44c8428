import { screen } from "@testing-library/react-native";

import { FONT_FAMILY } from "@/theme/typography";

import { pressButton, renderApp, typeText } from "../support/renderApp";

const SEARCH_LABEL = "Name or catalogue number";

test("changes from the regular to the bold font when a value is typed in red mode", async () => {
  await renderApp({ settings: { isRedMode: true } });
  await pressButton("Search");
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveStyle({ fontFamily: FONT_FAMILY.regular });

  await typeText(SEARCH_LABEL, "M 31");

  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveStyle({ fontFamily: FONT_FAMILY.strong });
});
