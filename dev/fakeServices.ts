import { createDeviceClock } from "@/services/clock";
import type { DatabaseFiles } from "@/services/databaseFiles";
import type { FileExchange } from "@/services/fileExchange";
import { createDeviceLocationSource } from "@/services/location";
import type { Services } from "@/services/services";

import { createFakeBilling, type FakeBilling } from "./fakeBilling";
import { createFakeCameraAccess, type FakeCameraAccess } from "./fakeCameraAccess";
import { createFakeClock, type FakeClock } from "./fakeClock";
import { createFakeFileExchange, type FakeFileExchange } from "./fakeFileExchange";
import { createFakeLocationSource, type FakeLocationSource } from "./fakeLocationSource";
import { createFakeMotionSource, type FakeMotionSource } from "./fakeMotionSource";

export interface FakeServices extends Services {
  billing: FakeBilling;
  camera: FakeCameraAccess;
  clock: FakeClock;
  fileExchange: FakeFileExchange;
  location: FakeLocationSource;
  motion: FakeMotionSource;
}

/** Creates the services of the dev entry and of the screen tests. */
export function createFakeServices(
  databaseFiles: DatabaseFiles,
  fileExchange?: FileExchange,
): FakeServices {
  return {
    billing: createFakeBilling(),
    camera: createFakeCameraAccess(),
    clock: createFakeClock(createDeviceClock()),
    databaseFiles,
    fileExchange: createFakeFileExchange(fileExchange),
    location: createFakeLocationSource(createDeviceLocationSource()),
    motion: createFakeMotionSource(),
  };
}
