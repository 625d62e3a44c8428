import { createDeviceClock } from "@/services/clock";
import type { DatabaseFiles } from "@/services/databaseFiles";
import type { FileExchange } from "@/services/fileExchange";
import { createDeviceLocationSource } from "@/services/location";
import { createOpenMeteoSource } from "@/services/openMeteo";
import { OPEN_METEO_SETTINGS } from "@/services/openMeteoSettings";
import type { Services } from "@/services/services";
import { createDeviceTextureImageSource, type TextureImageSource } from "@/services/textureImages";

import { createFakeBilling, type FakeBilling } from "./fakeBilling";
import { createFakeCameraAccess, type FakeCameraAccess } from "./fakeCameraAccess";
import { createFakeClock, type FakeClock } from "./fakeClock";
import { createFakeFileExchange, type FakeFileExchange } from "./fakeFileExchange";
import { createFakeLocationSource, type FakeLocationSource } from "./fakeLocationSource";
import { createFakeMotionSource, type FakeMotionSource } from "./fakeMotionSource";
import {
  createFakeForecastSource,
  type FakeForecastSource,
} from "../test/support/fakeForecastSource";

export interface FakeServices extends Services {
  billing: FakeBilling;
  camera: FakeCameraAccess;
  clock: FakeClock;
  fileExchange: FakeFileExchange;
  forecast: FakeForecastSource;
  location: FakeLocationSource;
  motion: FakeMotionSource;
}

/** Creates the services of the dev entry and of the screen tests. */
export function createFakeServices(
  databaseFiles: DatabaseFiles,
  fileExchange?: FileExchange,
  textureImages: TextureImageSource = createDeviceTextureImageSource(),
): FakeServices {
  const clock = createFakeClock(createDeviceClock());
  return {
    billing: createFakeBilling(),
    camera: createFakeCameraAccess(),
    clock,
    databaseFiles,
    fileExchange: createFakeFileExchange(fileExchange),
    forecast: createFakeForecastSource(clock, createOpenMeteoSource(OPEN_METEO_SETTINGS)),
    location: createFakeLocationSource(createDeviceLocationSource()),
    motion: createFakeMotionSource(),
    textureImages,
  };
}
