import { buildCatalog } from "./catalog/buildCatalog";
import { buildEquipment } from "./equipment/buildEquipment";
import { buildLandmarkAtlas } from "./pictures/buildLandmarkAtlas";
import { buildPictures } from "./pictures/buildPictures";
import { buildPlaces } from "./places/buildPlaces";
import { buildStars } from "./sky/buildStars";
import { buildTextures } from "./sky/buildTextures";

type BuildStep = (sourceDirectory: string) => Promise<void>;

const BUILD_STEPS: Record<string, BuildStep> = {
  catalog: buildCatalog,
  places: buildPlaces,
  pictures: buildPictures,
  landmarks: buildLandmarkAtlas,
  equipment: buildEquipment,
  stars: buildStars,
  textures: buildTextures,
};

async function buildData([sourceDirectory, selectedStep]: string[]): Promise<void> {
  const steps = Object.entries(BUILD_STEPS).filter(
    ([name]) => !selectedStep || name === selectedStep,
  );
  if (!sourceDirectory || steps.length === 0) {
    const stepNames = Object.keys(BUILD_STEPS).join("|");
    console.error(`Usage: npm run data -- <sourceDirectory> [${stepNames}]`);
    process.exitCode = 1;
    return;
  }
  for (const [name, runStep] of steps) {
    console.log(`Building ${name}`);
    await runStep(sourceDirectory);
  }
}

void buildData(process.argv.slice(2));
