import { useState, type ReactNode } from "react";

import { clamp } from "@/utils/math";

import type { FakeMotionSource } from "./fakeMotionSource";
import { OptionRow, StateControl } from "./PanelControls";

const TURNS = ["left", "right", "up", "down"] as const;
const TURN_SIGNS = { left: [-1, 0], right: [1, 0], up: [0, 1], down: [0, -1] };

/** Steers the fake motion source of Point mode. */
export function MotionControls({ motion }: { motion: FakeMotionSource }): ReactNode {
  const [stepDeg, setStepDeg] = useState(10);

  function turnDevice(turn: (typeof TURNS)[number]): void {
    const [azSign, altSign] = TURN_SIGNS[turn];
    const { azDeg, altDeg } = motion.getDirection();
    motion.setDirection({
      azDeg: azDeg + azSign * stepDeg,
      altDeg: clamp(altDeg + altSign * stepDeg, -90, 90),
    });
  }

  return (
    <>
      <StateControl
        title="Motion"
        fake={motion}
        states={["granted", "denied", "blocked", "unavailable", "silent"]}
      />
      <OptionRow title="Turn the phone" options={TURNS} onSelect={turnDevice} />
      <OptionRow
        title="Degrees per turn"
        options={["1", "10", "45"]}
        selectedOption={String(stepDeg)}
        onSelect={(option) => setStepDeg(Number(option))}
      />
      <StateControl
        title="Magnetic disturbance in degrees"
        fake={{
          getState: () => String(motion.getDisturbance()),
          setState: (option) => motion.setDisturbance(Number(option)),
        }}
        states={["0", "8", "40"]}
      />
    </>
  );
}
