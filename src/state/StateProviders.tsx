import type { PropsWithChildren, ReactNode } from "react";

import { CatalogProvider } from "./CatalogContext";
import { DatabasesProvider } from "./DatabasesContext";
import { EntitlementProvider } from "./EntitlementContext";
import { FavouritesProvider } from "./FavouritesContext";
import { FramesProvider } from "./FramesContext";
import { NightProvider } from "./NightContext";
import { RigsProvider } from "./RigsContext";
import { SitesProvider } from "./SitesContext";

/** Outermost first. A provider may read the contexts before it. */
const PROVIDERS = [
  DatabasesProvider,
  EntitlementProvider,
  CatalogProvider,
  SitesProvider,
  FavouritesProvider,
  RigsProvider,
  FramesProvider,
  NightProvider,
];

export function StateProviders({ children }: PropsWithChildren): ReactNode {
  return PROVIDERS.reduceRight((content, Provider) => <Provider>{content}</Provider>, children);
}
