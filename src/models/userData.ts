import type { Favourite } from "./favourite";
import type { SavedFrame } from "./frame";
import type { ProjectWithLog } from "./project";
import type { Rig } from "./rig";
import type { Schedule } from "./schedule";
import type { HorizonProfile, Site } from "./site";

/** Everything in `user.db` that the user made. The forecast cache is not part of it. */
export interface UserData {
  sites: Site[];
  horizons: HorizonProfile[];
  rigs: Rig[];
  frames: SavedFrame[];
  favourites: Favourite[];
  projects: ProjectWithLog[];
  schedules: Schedule[];
}
