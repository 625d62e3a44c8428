import { useCatalog } from "@/state/CatalogContext";
import { useFavourites } from "@/state/FavouritesContext";
import { useFrames } from "@/state/FramesContext";
import { useProjects } from "@/state/ProjectsContext";
import { useSchedules } from "@/state/SchedulesContext";

/** True once every object that user data refers to has loaded, usually with the featured ones. */
export function useAreSavedObjectsLoaded(): boolean {
  const { isComplete, featuredObjects, findObject } = useCatalog();
  const { favourites } = useFavourites();
  const { frames } = useFrames();
  const { projects } = useProjects();
  const { schedules } = useSchedules();
  if (isComplete) return true;

  const records = [
    ...favourites,
    ...frames,
    ...projects,
    ...schedules.flatMap(({ blocks }) => blocks),
  ];
  return featuredObjects.length > 0 && records.every(({ dsoId }) => findObject(dsoId));
}
