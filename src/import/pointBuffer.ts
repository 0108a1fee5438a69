import type { FilePoint } from "@/exchange/filePoint";

const BLOCK_LENGTH = 4096;

/** A sparse array of numbers. A block is allocated on its first write, so an unused column takes no memory. */
class Column {
  private readonly blocks: (Float64Array | undefined)[] = [];

  set(index: number, value: number): void {
    const block = (this.blocks[Math.floor(index / BLOCK_LENGTH)] ??= new Float64Array(BLOCK_LENGTH).fill(
      NaN,
    ));
    block[index % BLOCK_LENGTH] = value;
  }

  get(index: number): number | null {
    const value = this.blocks[Math.floor(index / BLOCK_LENGTH)]?.[index % BLOCK_LENGTH] ?? NaN;
    return Number.isNaN(value) ? null : value;
  }
}

/** All the track points of a file, in columns: a 50 MB file holds up to 2 million, too many to keep as objects. */
export class PointBuffer {
  length = 0;
  readonly times = new Column();
  readonly speeds = new Column();
  private readonly latitudes = new Column();
  private readonly longitudes = new Column();
  private readonly elevations = new Column();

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
