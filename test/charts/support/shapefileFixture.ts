import { strToU8, zipSync } from "fflate";

const POLYGON_SHAPE_TYPE = 5;
const NAME_LENGTH = 50;

export interface ShapeFixture {
  name: string;
  /** Clockwise and closed. */
  ring: number[][];
}

function encodeShapes(shapes: ShapeFixture[]): Buffer {
  const records = shapes.map(({ ring }, index) => {
    const record = Buffer.alloc(56 + ring.length * 16);
    record.writeInt32BE(index + 1, 0);
    record.writeInt32BE((record.length - 8) / 2, 4);
    record.writeInt32LE(POLYGON_SHAPE_TYPE, 8);
    record.writeInt32LE(1, 44);
    record.writeInt32LE(ring.length, 48);
    ring.flat().forEach((value, valueIndex) => record.writeDoubleLE(value, 56 + valueIndex * 8));
    return record;
  });
  const header = Buffer.alloc(100);
  header.writeInt32BE(9994, 0);
  header.writeInt32LE(POLYGON_SHAPE_TYPE, 32);
  return Buffer.concat([header, ...records]);
}

/** A dBASE table with the one text column NAME. */
function encodeNames(shapes: ShapeFixture[]): Buffer {
  const header = Buffer.alloc(65);
  header.writeUInt8(3, 0);
  header.writeUInt32LE(shapes.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(NAME_LENGTH + 1, 10);
  header.write("NAME", 32);
  header.write("C", 43);
  header.writeUInt8(NAME_LENGTH, 48);
  header.writeUInt8(0x0d, 64);
  return Buffer.concat([header, ...shapes.map(({ name }) => Buffer.from(` ${name.padEnd(NAME_LENGTH)}`))]);
}

export function createZippedShapefile(shapes: ShapeFixture[], projection: string | null): Buffer {
  const projectionFile = projection === null ? undefined : { "lakes.prj": strToU8(projection) };
  return Buffer.from(
    zipSync({ "lakes.shp": encodeShapes(shapes), "lakes.dbf": encodeNames(shapes), ...projectionFile }),
  );
}
