import { useMemo, type PropsWithChildren, type ReactNode } from "react";

import type { Favourite } from "@/models/favourite";
import { deleteFavourite, listFavourites, saveFavourite } from "@/storage/favouriteRepository";

import { createRequiredContext } from "./createRequiredContext";
import { useServices } from "./ServicesContext";
import { useUserRecords } from "./useUserRecords";

interface FavouritesState {
  /** Newest first. */
  favourites: readonly Favourite[];
  addFavourite(dsoId: string): Promise<void>;
  removeFavourite(dsoId: string): Promise<void>;
}

const [FavouritesContext, useFavourites] = createRequiredContext<FavouritesState>("Favourites");
export { useFavourites };

export function FavouritesProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const [favourites, applyWrite] = useUserRecords(listFavourites);

  const state = useMemo<FavouritesState | undefined>(
    () =>
      favourites && {
        favourites,
        addFavourite(dsoId) {
          const addedAt = new Date(clock.getNowMs()).toISOString();
          return applyWrite((database) => saveFavourite(database, { dsoId, addedAt }));
        },
        removeFavourite: (dsoId) => applyWrite((database) => deleteFavourite(database, dsoId)),
      },
    [favourites, applyWrite, clock],
  );

  return state && <FavouritesContext value={state}>{children}</FavouritesContext>;
}
