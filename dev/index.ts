import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import { createDeviceDatabaseFiles } from "@/services/databaseFiles";
import { createDeviceFileExchange } from "@/services/fileExchange";

import { createBrowserDatabaseFiles, createBrowserFileExchange } from "./browserServices";
import { createBrowserTextureImageSource } from "./browserTextureImages";
import { DevApp } from "./DevApp";
import { createFakeServices, type FakeServices } from "./fakeServices";
import type { Scenario } from "./scenario";

declare global {
  /** Set by a browser test before the page loads. */
  var devScenario: Scenario | undefined;
  /** Lets a browser test change the fakes while the app runs. */
  var devServices: FakeServices;
}

const services =
  Platform.OS === "web"
    ? createFakeServices(
        createBrowserDatabaseFiles(),
        createBrowserFileExchange(),
        createBrowserTextureImageSource(),
      )
    : createFakeServices(createDeviceDatabaseFiles(), createDeviceFileExchange());
globalThis.devServices = services;

registerRootComponent(() => createElement(DevApp, { services, scenario: globalThis.devScenario }));
