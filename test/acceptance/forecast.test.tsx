import { screen } from "@testing-library/react-native";

import { launchApp, openTab, renderApp } from "../support/renderApp";

test("acceptance check 7: shows the cached hours with their age when offline", async () => {
  const services = await renderApp();
  screen.unmount();
  services.forecast.setState("offline");
  services.clock.setNow("2027-10-07T20:00:00-06:00");
  await launchApp(services);

  await openTab("Conditions");

  expect(await screen.findByText("Updated 3 h ago")).toBeOnTheScreen();
  expect(screen.getByText(/^Could not update/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^\d\d:00: (not )?clear, cloud \d+%/)).toHaveLength(14);
});
