import type { LocationFailure, LocationResult, LocationSource } from "@/services/location";

export type FakeLocationState = "device" | "boulder" | LocationFailure;

export interface FakeLocationSource extends LocationSource {
  getState(): FakeLocationState;
  setState(state: FakeLocationState): void;
}

const BOULDER: LocationResult = {
  status: "found",
  position: { lat: 40.015, lon: -105.2705 },
  elevationM: 1624,
};

export function createFakeLocationSource(deviceSource: LocationSource): FakeLocationSource {
  let state: FakeLocationState = "device";
  return {
    async requestPosition() {
      if (state === "device") return deviceSource.requestPosition();
      return state === "boulder" ? BOULDER : { status: state };
    },
    getState: () => state,
    setState(nextState) {
      state = nextState;
    },
  };
}
