const WIDTH = 900;
const HEIGHT = 1200;
const HORIZON_Y = 640;
/** The top of the sky, the horizon and the near water, at dawn, noon and dusk. */
const PALETTES = [
  ["#3D5A98", "#FBC687", "#1D3557"],
  ["#3E9BDC", "#DDF1F6", "#14567A"],
  ["#41295A", "#F5793B", "#23163A"],
] as const;

function drawSkyAndWater(context: CanvasRenderingContext2D, variant: number): void {
  const [sky, horizon, water] = PALETTES[variant % PALETTES.length] ?? PALETTES[0];
  const gradient = context.createLinearGradient(0, 0, 0, HEIGHT);
  gradient.addColorStop(0, sky);
  gradient.addColorStop(HORIZON_Y / HEIGHT, horizon);
  gradient.addColorStop(1, water);
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  const sunX = 280 + 170 * (variant % PALETTES.length);
  context.fillStyle = "#FFF6DCD9";
  context.beginPath();
  context.arc(sunX, HORIZON_Y - 130, 64, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = "#FFF6DC66";
  for (let row = 1; row < 14; row++) {
    const halfWidth = 60 + row * 5 + 30 * Math.sin(row * 2.3);
    context.fillRect(sunX - halfWidth, HORIZON_Y + 24 + row * 26, 2 * halfWidth, 6);
  }
}

function drawShore(context: CanvasRenderingContext2D, variant: number): void {
  context.fillStyle = context.strokeStyle = "#12241F";
  for (let x = 0; x < WIDTH; x += 3) {
    const treeHeight = 44 + 14 * Math.sin(x / 70 + variant) + 8 * Math.abs(Math.sin(x / 13));
    context.fillRect(x, HORIZON_Y - treeHeight, 3, treeHeight * 1.4);
  }
  context.lineWidth = 6;
  context.lineCap = "round";
  for (let x = 0; x < 330; x += 13) {
    const tipY = HEIGHT - 380 + x * 0.6 + 70 * Math.sin(x);
    context.beginPath();
    context.moveTo(x, HEIGHT);
    context.quadraticCurveTo(x, tipY + 90, x + 46 * Math.sin(x * 1.7), tipY);
    context.stroke();
  }
}

/** Returns a lake scene as a JPEG data URL. */
export function drawSamplePhoto(variant: number): string {
  const canvas = Object.assign(document.createElement("canvas"), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The browser has no 2D canvas context");
  drawSkyAndWater(context, variant);
  drawShore(context, variant);
  return canvas.toDataURL("image/jpeg", 0.8);
}
