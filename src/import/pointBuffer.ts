import type { FilePoint } from "@/exchange/filePoint";

const BLOCK_LENGTH = 4096;
const ABSENT = -(2 ** 31);

/** A sparse array of scaled integers. A block is allocated on its first write, so an unused column takes no memory. */
class Column {
  private readonly blocks: (Int32Array | Float64Array | undefined)[] = [];

  constructor(
    private readonly scale: number,
    private readonly BlockType: Int32ArrayConstructor | Float64ArrayConstructor = Int32Array,
  ) {}

  set(index: number, value: number | null): void {
    const blockIndex = Math.floor(index / BLOCK_LENGTH);
    const block = (this.blocks[blockIndex] ??= new this.BlockType(BLOCK_LENGTH).fill(ABSENT));
    block[index % BLOCK_LENGTH] = value === null ? ABSENT : Math.round(value * this.scale);
  }

  get(index: number): number | null {
    const value = this.blocks[Math.floor(index / BLOCK_LENGTH)]?.[index % BLOCK_LENGTH] ?? ABSENT;
    return value === ABSENT ? null : value / this.scale;
  }
}

/**
 * All the track points of a file, in columns with the database's precision. A 50 MB file holds up to 2 million,
 * too many to keep as objects.
 */
export class PointBuffer {
  length = 0;
  readonly times = new Column(1, Float64Array);
  readonly speeds = new Column(100);
  private readonly latitudes = new Column(1e7);
  private readonly longitudes = new Column(1e7);
  private readonly elevations = new Column(100);

  append({ lat, lon, elevationM, time, speedMs }: FilePoint): void {
    const index = this.length++;
    this.latitudes.set(index, lat);
    this.longitudes.set(index, lon);
    if (elevationM !== null) this.elevations.set(index, elevationM);
    if (time !== null) this.times.set(index, time);
    if (speedMs !== null) this.speeds.set(index, speedMs);
  }

  get(index: number): FilePoint {
    return {
      lat: this.latitudes.get(index) ?? NaN,
      lon: this.longitudes.get(index) ?? NaN,
      elevationM: this.elevations.get(index),
      time: this.times.get(index),
      speedMs: this.speeds.get(index),
    };
  }
}
