import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";

import { fillPath, strokePath } from "../../../charts/render/paintFeature";
import { TILE_SIZE_PX, type TileAddress } from "../../../charts/render/tileGrid";
import { createPath } from "../../../charts/render/tileIndex";
import { createFractalNoise } from "../noise";
import { BASE_LAYERS, type BaseLayer, type BaseTile } from "./baseMapIndex";

export type RasterMapName = "satellite" | "roads";

interface LayerPaint {
  fill?: string;
  /** Colour and width at zoom 13, bottom stroke first. */
  strokes?: [color: string, widthPx: number][];
}

const JPEG_QUALITY = 85;
const ROADS_LAND = "#EEEDEA";
const TEXTURE_SIZE_PX = 256;
/** Noise periods across the width of the world. */
const VEGETATION_FREQUENCY = 9000;
const FIELD_FREQUENCY = 110_000;
const TREE_FREQUENCY = 900_000;
const DARK_GROUND = [38, 62, 36];
const LIGHT_GROUND = [150, 142, 100];

const LAYER_PAINTS: Record<RasterMapName, Partial<Record<BaseLayer, LayerPaint>>> = {
  satellite: {
    wood: { fill: "#1E3A2080", strokes: [["#1E3A2030", 10]] },
    road: { strokes: [["#C9C2AC90", 1.5]] },
    highway: { strokes: [["#D8D3C4C0", 3]] },
    sea: {
      fill: "#0F3550",
      strokes: [
        ["#3F8C9660", 14],
        ["#D9D0B0", 1.5],
      ],
    },
    lake: {
      fill: "#14282B",
      strokes: [
        ["#3C573650", 16],
        ["#3C573690", 6],
      ],
    },
    marsh: { fill: "#4A5A34" },
  },
  roads: {
    wood: { fill: "#CFE8C4" },
    county: { strokes: [["#B4B0C8", 2]] },
    road: {
      strokes: [
        ["#C9CBD4", 8],
        ["#FFFFFF", 5.5],
      ],
    },
    highway: {
      strokes: [
        ["#E08E3C", 11],
        ["#FFB761", 8],
      ],
    },
    sea: { fill: "#8FCBF5" },
    lake: { fill: "#8FCBF5" },
    marsh: { fill: "#BFE2C4" },
  },
};

const getVegetationNoise = createFractalNoise("vegetation", 4);
const getDetailNoise = createFractalNoise("detail", 1);

/** A patchwork of fields and scrub, as seen from above. */
function paintGround(context: SKRSContext2D, tile: TileAddress): void {
  const texture = createCanvas(TEXTURE_SIZE_PX, TEXTURE_SIZE_PX);
  const textureContext = texture.getContext("2d");
  const image = textureContext.createImageData(TEXTURE_SIZE_PX, TEXTURE_SIZE_PX);
  for (let index = 0; index < TEXTURE_SIZE_PX ** 2; index++) {
    const x = (tile.x + (index % TEXTURE_SIZE_PX) / TEXTURE_SIZE_PX) / 2 ** tile.z;
    const y = (tile.y + Math.floor(index / TEXTURE_SIZE_PX) / TEXTURE_SIZE_PX) / 2 ** tile.z;
    const vegetation = getVegetationNoise(x * VEGETATION_FREQUENCY, y * VEGETATION_FREQUENCY);
    const field = getDetailNoise(Math.floor(x * FIELD_FREQUENCY), Math.floor(y * FIELD_FREQUENCY * 0.6));
    const trees = getDetailNoise(x * TREE_FREQUENCY, y * TREE_FREQUENCY);
    const dryness = vegetation > 0.1 ? 0.5 + 0.2 * field + 0.06 * trees : 0.27 + 0.2 * (vegetation + trees);
    DARK_GROUND.forEach((dark, channel) => {
      image.data[index * 4 + channel] = dark + (LIGHT_GROUND[channel]! - dark) * dryness;
    });
    image.data[index * 4 + 3] = 255;
  }
  textureContext.putImageData(image, 0, 0);
  context.drawImage(texture, 0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
}

export function renderRasterTile(
  name: RasterMapName,
  tile: TileAddress,
  features: BaseTile,
): Promise<Buffer> {
  const canvas = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX);
  const context = canvas.getContext("2d");
  context.fillStyle = ROADS_LAND;
  context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  if (name === "satellite") paintGround(context, tile);

  const widthScale = Math.min(2, 1.35 ** (tile.z - 13));
  for (const layer of BASE_LAYERS) {
    const { fill, strokes = [] } = LAYER_PAINTS[name][layer] ?? {};
    const paths = features[layer].map(createPath);
    if (fill) paths.forEach((path) => fillPath(context, path, fill));
    for (const [color, widthPx] of strokes) {
      paths.forEach((path) => strokePath(context, path, color, widthPx * widthScale));
    }
  }
  return canvas.encode("jpeg", JPEG_QUALITY);
}
