import { screen } from "@testing-library/react-native";

import { openPointMode } from "../support/pointing";

test("acceptance check 12: Point mode with motion permission denied shows the drag-only dome with a notice", async () => {
  const { motion } = await openPointMode({ states: { motion: "denied" } });

  expect(screen.getByLabelText("The sky. Drag to look around.")).toBeOnTheScreen();
  expect(screen.getByText(/^Motion access is off.* Drag to look around\.$/)).toBeOnTheScreen();
  expect(motion.getSubscriberCount()).toBe(0);
});
