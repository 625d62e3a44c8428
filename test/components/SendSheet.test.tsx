import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { SendSheet } from "@/components/SendSheet";

import { createTestServices, pressButton } from "../support/renderApp";
import { renderScreen } from "../support/renderScreen";
import { createSavedFrame } from "../support/rigs";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

function createTarget(name, paDeg) {
  const frame = createSavedFrame({ paDeg });
  return { name, frame, fieldOfView: frame };
}

const M31 = createTarget("M 31", 30);
const M33 = createTarget("M 33", 75);

async function renderSheet(targets, scenario?) {
  const services = await createTestServices(scenario);
  await renderScreen(() => <SendSheet targets={targets} onClose={jest.fn()} />, services);
  await screen.findByRole("button", { name: "Copy" });
  return services;
}

describe("SendSheet", () => {
  it("shares a file in the selected format", async () => {
    const { fileExchange } = await renderSheet([M31]);
    await pressButton("N.I.N.A.");
    await pressButton("Share file");
    expect(fileExchange.sharedFiles).toMatchObject([
      {
        fileName: "m-31-nina.csv",
        mimeType: "text/csv",
        text: expect.stringContaining(", 30.00,"),
      },
    ]);
  });

  it("remembers the last format", async () => {
    await renderSheet([M31]);
    await pressButton("ASIAIR");
    screen.unmount();
    await renderSheet([M31]);
    expect(screen.getByRole("button", { name: "ASIAIR" })).toBeSelected();
  });

  it("falls back to plain text when the remembered format cannot hold the targets", async () => {
    await renderSheet([M31]);
    await pressButton("KStars/Ekos");
    screen.unmount();
    await renderSheet([M31, M33]);
    expect(screen.queryByText("KStars/Ekos")).toBeNull();
    expect(screen.getByRole("button", { name: "Plain text" })).toBeSelected();
  });

  it("shows each position angle for a format that omits them", async () => {
    await renderSheet([M31, M33]);
    await pressButton("ASIAIR");
    expect(screen.getByLabelText("M 31: 30°")).toBeOnTheScreen();
    expect(screen.getByLabelText("M 33: 75°")).toBeOnTheScreen();
  });

  it("offers Copy when sharing fails", async () => {
    await renderSheet([M31], { states: { fileExchange: "failing" } });
    await pressButton("Share file");
    expect(screen.getByText(/Copy the text instead/)).toBeOnTheScreen();
    await pressButton("Copy");
    expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining("PA 30°"));
  });
});
