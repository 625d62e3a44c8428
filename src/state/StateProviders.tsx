import type { PropsWithChildren, ReactNode } from "react";

import { CatalogProvider, FeaturedObjectsProvider } from "./CatalogContext";
import { DatabasesProvider } from "./DatabasesContext";
import { EntitlementProvider } from "./EntitlementContext";
import { FavouritesProvider } from "./FavouritesContext";
import { ForecastProvider } from "./ForecastContext";
import { FramesProvider } from "./FramesContext";
import { NightProvider } from "./NightContext";
import { ProjectsProvider } from "./ProjectsContext";
import { RigsProvider } from "./RigsContext";
import { SchedulesProvider } from "./SchedulesContext";
import { SitesProvider } from "./SitesContext";

/** Outermost first. A provider may read the contexts before it. */
const PROVIDERS = [
  DatabasesProvider,
  EntitlementProvider,
  FeaturedObjectsProvider,
  SitesProvider,
  FavouritesProvider,
  RigsProvider,
  FramesProvider,
  ProjectsProvider,
  SchedulesProvider,
  // After the user's records, so that reading the whole catalogue does not delay the first screen.
  CatalogProvider,
  NightProvider,
  ForecastProvider,
];

export function StateProviders({ children }: PropsWithChildren): ReactNode {
  return PROVIDERS.reduceRight((content, Provider) => <Provider>{content}</Provider>, children);
}
