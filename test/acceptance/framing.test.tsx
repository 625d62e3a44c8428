import { renderNewFrame, sendFrame, slideAngle } from "../support/framing";

describe("Framing", () => {
  it("acceptance check 6: the export of a frame rotated to 45° contains PA 45", async () => {
    const services = await renderNewFrame("Andromeda Galaxy");
    await slideAngle(45);
    expect(await sendFrame(services)).toContain("PA 45");
  });
});
