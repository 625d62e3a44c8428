import { getTargetHorizontalPosition, type SkySnapshot } from "@/astronomy/solarSystem";
import type { SkyTarget } from "@/models/skyTarget";
import type { NamedStar } from "@/models/star";
import { computeClearanceDeg } from "@/planning/targetPass";

const MOON: SkyTarget = { kind: "body", name: "Moon" };
const SUN: SkyTarget = { kind: "body", name: "Sun" };
const BRIGHT_PLANET_NAMES = ["Venus", "Mars", "Jupiter", "Saturn"] as const;

const MAX_TARGET_COUNT = 4;
const FAINTEST_MAG = 2.1;
/** With the Sun higher than this, stars and planets are too hard to find by eye. */
const MAX_SUN_ALT_DEG = -4;
const MIN_ALT_DEG = 8;
/** Higher up, an aiming error of 1 degree becomes more than 3 degrees of azimuth. */
const MAX_ALT_DEG = 70;

export function isMoon(target: SkyTarget): boolean {
  return target.kind === "body" && target.name === "Moon";
}

/**
 * Lists what the user can align on: the Moon, then planets and stars by brightness. A Moon behind the
 * horizon profile comes last, since it may be visible from a few steps away.
 */
export function listAlignmentTargets(
  snapshot: SkySnapshot,
  namedStars: readonly NamedStar[],
  horizonAltitudesDeg: readonly number[],
): SkyTarget[] {
  function isWellPlaced(target: SkyTarget): boolean {
    const position = getTargetHorizontalPosition(target, snapshot);
    return (
      position.altDeg >= MIN_ALT_DEG &&
      position.altDeg <= MAX_ALT_DEG &&
      computeClearanceDeg(position, horizonAltitudesDeg) > 0
    );
  }

  const moonPosition = getTargetHorizontalPosition(MOON, snapshot);
  const moonTargets = moonPosition.altDeg > 0 && moonPosition.altDeg <= MAX_ALT_DEG ? [MOON] : [];
  if (getTargetHorizontalPosition(SUN, snapshot).altDeg > MAX_SUN_ALT_DEG) return moonTargets;

  const candidates: { target: SkyTarget; mag: number }[] = [
    ...BRIGHT_PLANET_NAMES.map((name) => ({
      target: { kind: "body", name } as const,
      mag: snapshot.bodies[name].mag,
    })),
    ...namedStars.map((star) => ({ target: { kind: "star", star } as const, mag: star.mag })),
  ];
  const brightTargets = candidates
    .filter(({ target, mag }) => mag <= FAINTEST_MAG && isWellPlaced(target))
    .sort((a, b) => a.mag - b.mag)
    .slice(0, MAX_TARGET_COUNT - moonTargets.length)
    .map(({ target }) => target);
  return computeClearanceDeg(moonPosition, horizonAltitudesDeg) > 0
    ? [...moonTargets, ...brightTargets]
    : [...brightTargets, ...moonTargets];
}
