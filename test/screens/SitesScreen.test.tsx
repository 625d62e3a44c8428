import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "../support/renderApp";
import { createSite } from "../support/sites";

test("activates a site and returns to Tonight on one press", async () => {
  const otherSite = createSite({ id: "pawnee", name: "Pawnee", isActive: false });
  await renderApp({ rows: { sites: [createSite(), otherSite] } });
  await pressButton("Site: Boulder");

  await pressButton(/^Pawnee/);

  expect(await screen.findByLabelText("Site: Pawnee")).toBeOnTheScreen();
});
