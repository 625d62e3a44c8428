import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { openTab, pressButton, renderApp } from "../support/renderApp";
import { createSite } from "../support/sites";

async function switchSiteAfterVisiting(tabName) {
  const otherSite = createSite({ id: "pawnee", name: "Pawnee", isActive: false });
  await renderApp({ rows: { sites: [createSite(), otherSite] } });
  await openTab(tabName);
  await openTab("Tonight");
  await pressButton("Site: Boulder");
  await pressButton(/^Pawnee/);
  await screen.findByLabelText("Site: Pawnee");
}

function listAncestors({ parent }) {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

test("an inactive tab does not render for a change of site", async () => {
  await switchSiteAfterVisiting("Conditions");

  expect(screen.getByText("Boulder", { includeHiddenElements: true })).not.toBeVisible();
});

test.each(["Conditions", "Plan"])("%s shows the new site once it is selected", async (tabName) => {
  await switchSiteAfterVisiting(tabName);

  await openTab(tabName);

  expect(screen.getByText("Pawnee")).toBeOnTheScreen();
  expect(screen.queryByText("Boulder")).toBeNull();
});

test("the target list keeps its layout while another tab is selected", async () => {
  await renderApp();

  await openTab("Menu");

  const list = screen.getByTestId("target-list", { includeHiddenElements: true });
  const displayValues = listAncestors(list).map(
    ({ props }) => StyleSheet.flatten(props.style)?.display,
  );
  expect(displayValues).not.toContain("none");
});
