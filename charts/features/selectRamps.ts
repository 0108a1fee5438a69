import type { Ramp } from "@/api/chartSchemas";
import { containsCoordinate, padBox } from "@/geo/boundingBox";
import { toCoordinate } from "@/geo/coordinate";
import { getDistanceToLinesM, getLinesBox, isInsideRings } from "@/geo/polygon";

import type { SourceLake, SourceRamp } from "../sources/sourceSchemas";

const MAX_SHORE_DISTANCE_M = 300;
/** Shorelines exclude fringing marsh, so a lake's ramp can be far up a canal. */
const MAX_NAMED_RAMP_DISTANCE_M = 3000;
const FEE_VALUES: Record<string, boolean> = { Yes: true, No: false };

function splitWords(name: string): string[] {
  return name.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

/** Publishers differ on word order: "Lake Lochloosa" and "Lochloosa Lake". */
function isNamedForLake(ramp: SourceRamp, lake: SourceLake): boolean {
  const waterBodyWords = splitWords(ramp.waterBody ?? "");
  return splitWords(lake.name).every((word) => waterBodyWords.includes(word));
}

function toRamp({ id, name, position, rampType, laneCount, hours, feeRequired }: SourceRamp): Ramp {
  return {
    id,
    name,
    position,
    rampType,
    laneCount,
    hours,
    isFeeRequired: FEE_VALUES[feeRequired ?? ""] ?? null,
  };
}

/** The ramps that give access to `lake`. A ramp between two lakes of a chain belongs to both. */
export function selectRamps(lake: SourceLake, ramps: readonly SourceRamp[]): Ramp[] {
  const rings = lake.shoreline.flat();
  const searchBox = padBox(getLinesBox(rings), MAX_NAMED_RAMP_DISTANCE_M);

  function isOnLake(ramp: SourceRamp): boolean {
    const coordinate = toCoordinate(ramp.position);
    if (!containsCoordinate(searchBox, coordinate)) return false;
    const maxDistanceM = isNamedForLake(ramp, lake) ? MAX_NAMED_RAMP_DISTANCE_M : MAX_SHORE_DISTANCE_M;
    return getDistanceToLinesM(rings, coordinate) <= maxDistanceM || isInsideRings(rings, coordinate);
  }

  return ramps.filter(isOnLake).map(toRamp);
}
