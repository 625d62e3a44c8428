import { openTab, pressButton, typeText } from "./renderApp";

/** Opens the Sky tab and selects a result of its search. */
export async function selectSearchResult(query: string, resultName: string | RegExp) {
  await openTab("Sky");
  await pressButton("Search the sky");
  await typeText("Name or catalogue number", query);
  await pressButton(resultName);
}
