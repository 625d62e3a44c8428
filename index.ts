import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { createDeviceCameraAccess } from "@/services/camera";
import { createDeviceClock } from "@/services/clock";
import { createDeviceDatabaseFiles } from "@/services/databaseFiles";
import { createDeviceMotionSource } from "@/services/deviceMotion";
import { createDeviceFileExchange } from "@/services/fileExchange";
import { createDeviceLocationSource } from "@/services/location";
import { createOpenMeteoSource } from "@/services/openMeteo";
import { OPEN_METEO_SETTINGS } from "@/services/openMeteoSettings";
import type { Services } from "@/services/services";
import { createStoreBilling } from "@/services/storeBilling";
import { createDeviceTextureImageSource } from "@/services/textureImages";

const services: Services = {
  billing: createStoreBilling(),
  camera: createDeviceCameraAccess(),
  clock: createDeviceClock(),
  databaseFiles: createDeviceDatabaseFiles(),
  fileExchange: createDeviceFileExchange(),
  forecast: createOpenMeteoSource(OPEN_METEO_SETTINGS),
  location: createDeviceLocationSource(),
  motion: createDeviceMotionSource(),
  textureImages: createDeviceTextureImageSource(),
};

registerRootComponent(() => createElement(App, { services }));
