/** Draws the launcher, splash and notification icons into assets/images. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import initializeCanvasKit, { type CanvasKit } from 'canvaskit-wasm';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const BLUE = '#0073B0';
const AMBER = '#FFC857';
const WHITE = '#FFFFFF';
const TRANSPARENT = '#00000000';

/** Sixty ticks blur at icon sizes, so the ring has 24 positions. */
const POSITION_COUNT = 24;
const FIRST_PIP_POSITION = POSITION_COUNT - 5;

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The ring's diameter as a fraction of `sizePx`. */
  ringFraction: number;
  background: string;
  pipColor: string;
}

// Android masks an adaptive icon to its central 61%, and a splash icon to its central 67%.
const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon', sizePx: 1024, ringFraction: 0.74, background: BLUE, pipColor: AMBER },
  {
    fileName: 'adaptive-icon',
    sizePx: 1024,
    ringFraction: 0.5,
    background: TRANSPARENT,
    pipColor: AMBER,
  },
  {
    fileName: 'monochrome-icon',
    sizePx: 1024,
    ringFraction: 0.5,
    background: TRANSPARENT,
    pipColor: WHITE,
  },
  {
    fileName: 'splash-icon',
    sizePx: 1024,
    ringFraction: 0.6,
    background: TRANSPARENT,
    pipColor: AMBER,
  },
  {
    fileName: 'notification-icon',
    sizePx: 96,
    ringFraction: 0.86,
    background: TRANSPARENT,
    pipColor: WHITE,
  },
];

function renderIcon(canvasKit: CanvasKit, spec: IconSpec): Uint8Array {
  const surface = canvasKit.MakeSurface(spec.sizePx, spec.sizePx);
  if (surface === null) {
    throw new Error(`Cannot create a surface of sizePx=${spec.sizePx}`);
  }
  const canvas = surface.getCanvas();
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(canvasKit.StrokeCap.Round);

  /** Radii and `width` are fractions of the ring's radius. Equal radii draw a dot. */
  function drawRadialLine(
    position: number,
    radii: [number, number],
    width: number,
    color: string,
  ): void {
    paint.setColor(canvasKit.parseColorString(color));
    paint.setStrokeWidth(width);
    canvas.save();
    canvas.rotate((360 * position) / POSITION_COUNT, 0, 0);
    canvas.drawLine(0, -radii[0], 0, -radii[1], paint);
    canvas.restore();
  }

  const radiusPx = (spec.sizePx * spec.ringFraction) / 2;
  canvas.clear(canvasKit.parseColorString(spec.background));
  canvas.translate(spec.sizePx / 2, spec.sizePx / 2);
  canvas.scale(radiusPx, radiusPx);

  drawRadialLine(0, [0.68, 0.98], 0.17, spec.pipColor);
  for (let position = 1; position < POSITION_COUNT; position += 1) {
    if (position >= FIRST_PIP_POSITION) {
      drawRadialLine(position, [0.93, 0.93], 0.155, spec.pipColor);
    } else {
      drawRadialLine(position, [position % 6 === 0 ? 0.78 : 0.87, 0.98], 0.07, WHITE);
    }
  }
  drawRadialLine(0, [0, 0.44], 0.12, WHITE);
  drawRadialLine(8, [0, 0.36], 0.12, WHITE);

  const png = surface.makeImageSnapshot().encodeToBytes();
  if (png === null) {
    throw new Error(`Cannot encode fileName=${spec.fileName} as PNG`);
  }
  return png;
}

void initializeCanvasKit().then((canvasKit) => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const spec of ICON_SPECS) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${spec.fileName}.png`), renderIcon(canvasKit, spec));
  }
});
