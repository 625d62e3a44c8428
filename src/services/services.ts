import type { Billing } from "./billing";
import type { CameraAccess } from "./camera";
import type { Clock } from "./clock";
import type { DatabaseFiles } from "./databaseFiles";
import type { FileExchange } from "./fileExchange";
import type { ForecastSource } from "./forecastSource";
import type { LocationSource } from "./location";
import type { MotionSource } from "./motion";
import type { TextureImageSource } from "./textureImages";

/** Everything outside the app that an entry point supplies. */
export interface Services {
  billing: Billing;
  camera: CameraAccess;
  clock: Clock;
  databaseFiles: DatabaseFiles;
  fileExchange: FileExchange;
  forecast: ForecastSource;
  location: LocationSource;
  motion: MotionSource;
  textureImages: TextureImageSource;
}
