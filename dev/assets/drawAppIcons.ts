import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { createCanvas, Path2D, type SKRSContext2D } from "@napi-rs/canvas";

import { fillPath, strokePath } from "../../charts/render/paintFeature";

/** The circle that encloses the artwork, in the coordinates of the paths below. */
const ARTWORK_CIRCLE = { x: 500, y: 548, diameter: 900 };

const COLORS = {
  background: "#0A6B7C",
  plumage: "#F7F2E2",
  wing: "#0F3B4C",
  bill: "#F7B538",
  ripples: ["#1C839B", "#3B9CBB", "#62B4D6"],
};

const BODY =
  "M648 190C630 160 606 144 576 146C536 149 516 186 522 232C529 286 560 336 536 378C523 400 492 402 458 408" +
  "C340 432 248 520 168 644C224 641 268 632 308 619C360 646 430 656 492 638C584 610 648 544 650 456" +
  "C651 384 606 326 594 270C589 243 606 228 640 228Z";
const BILL = "M640 179C716 192 790 232 842 292Q846 301 836 299C772 258 704 234 628 228L616 200Z";
const WING =
  "M574 462C540 420 460 420 392 452C318 488 254 548 204 620C304 614 404 612 486 578C556 549 602 498 574 462Z";
const EYE = "M584 174a12 12 0 1 0 0.1 0Z";
const LEGS = "M520 615L512 724L556 828M436 635L408 732L432 836";
const LEG_WIDTH = 24;

const SPECKLE_POSITIONS = ["530 466", "456 466", "498 522", "386 496", "422 534", "344 560"];
const SPECKLES = SPECKLE_POSITIONS.map((position) => `M${position}a12 12 0 0 1 11 21l-49 11Z`).join("");

/** Nested like the depth bands of a chart, outermost first. */
const RIPPLES = [
  "M160 816C176 762 290 742 400 748C520 754 580 730 696 744C800 757 856 794 828 834C796 880 700 886 612 912C520 939 400 932 310 906C226 882 147 862 160 816Z",
  "M248 820C262 784 340 774 420 778C510 782 580 764 658 776C730 787 764 810 742 836C716 866 644 870 580 886C510 903 440 898 374 882C308 866 236 852 248 820Z",
  "M340 828C350 806 402 804 448 806C500 808 548 796 600 804C646 810 666 824 648 841C630 857 586 858 546 866C500 874 460 872 420 864C378 856 331 848 340 828Z",
];

function drawColorArtwork(context: SKRSContext2D): void {
  RIPPLES.forEach((ripple, index) => fillPath(context, new Path2D(ripple), COLORS.ripples[index]!));
  strokePath(context, new Path2D(LEGS), COLORS.plumage, LEG_WIDTH);
  fillPath(context, new Path2D(BODY), COLORS.plumage);
  fillPath(context, new Path2D(BILL), COLORS.bill);
  fillPath(context, new Path2D(WING + EYE), COLORS.wing);
  fillPath(context, new Path2D(SPECKLES), COLORS.plumage);
}

/** Android tints these icons, and uses only their opacity. The heavier lines survive at 24 points. */
function drawSilhouette(context: SKRSContext2D): void {
  context.globalAlpha = 0.35;
  for (const ripple of RIPPLES.slice(0, 2)) fillPath(context, new Path2D(ripple), "white");
  context.globalAlpha = 1;
  strokePath(context, new Path2D(LEGS), "white", LEG_WIDTH * 1.4);
  for (const part of [BODY, BILL]) {
    fillPath(context, new Path2D(part), "white");
    strokePath(context, new Path2D(part), "white", LEG_WIDTH / 2);
  }
  context.globalCompositeOperation = "destination-out";
  fillPath(context, new Path2D(SPECKLES + EYE), "black");
}

interface IconImage {
  fileName: string;
  sizePx: number;
  /** The diameter of the artwork as a fraction of the image. */
  scale: number;
  isOpaque?: true;
  draw(context: SKRSContext2D): void;
}

/** A launcher mask is certain to show a circle of 66 of an adaptive icon's 108 units. */
const ADAPTIVE_SCALE = 66 / 108;

const ICON_IMAGES: IconImage[] = [
  { fileName: "icon.png", sizePx: 1024, scale: 0.9, isOpaque: true, draw: drawColorArtwork },
  { fileName: "adaptive-icon.png", sizePx: 1024, scale: ADAPTIVE_SCALE, draw: drawColorArtwork },
  { fileName: "monochrome-icon.png", sizePx: 1024, scale: ADAPTIVE_SCALE, draw: drawSilhouette },
  { fileName: "splash-icon.png", sizePx: 1024, scale: 0.92, draw: drawColorArtwork },
  { fileName: "notification-icon.png", sizePx: 96, scale: 1.02, draw: drawSilhouette },
];

/** Draws the limpkin as the launcher, splash screen and notification icons. */
export function drawAppIcons(outputDirectory: string): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const { fileName, sizePx, scale, isOpaque, draw } of ICON_IMAGES) {
    const canvas = createCanvas(sizePx, sizePx);
    const context = canvas.getContext("2d");
    if (isOpaque) {
      context.fillStyle = COLORS.background;
      context.fillRect(0, 0, sizePx, sizePx);
    }
    const pixelsPerUnit = (sizePx * scale) / ARTWORK_CIRCLE.diameter;
    context.translate(sizePx / 2, sizePx / 2);
    context.scale(pixelsPerUnit, pixelsPerUnit);
    context.translate(-ARTWORK_CIRCLE.x, -ARTWORK_CIRCLE.y);
    draw(context);
    writeFileSync(path.join(outputDirectory, fileName), canvas.toBuffer("image/png"));
  }
}
