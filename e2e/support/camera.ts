import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import QRCode from 'qrcode';

/** The text of a QR code, a PNG such as a screenshot, or null for a blank wall. */
export type Scene = string | Buffer | null;

const SIDE = 720;
const WALL = 200;
const HEADER = `YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
const NO_COLOUR = Buffer.alloc((SIDE * SIDE) / 2, 128);

/** The picture in grey, as large as fits and centred on the wall. */
function frameOf(picture: PNG): Buffer {
  const frame = Buffer.alloc(SIDE * SIDE, WALL);
  const scale = SIDE / Math.max(picture.width, picture.height);
  const [width, height] = [Math.floor(picture.width * scale), Math.floor(picture.height * scale)];
  const [left, top] = [(SIDE - width) >> 1, (SIDE - height) >> 1];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const pixel = Math.floor(y / scale) * picture.width + Math.floor(x / scale);
      const green = picture.data.readUInt8(pixel * 4 + 1);
      frame[(top + y) * SIDE + left + x] = green;
    }
  }
  return frame;
}

async function draw(scene: Scene): Promise<Buffer> {
  if (scene === null) return Buffer.alloc(SIDE * SIDE, WALL);
  return frameOf(PNG.sync.read(typeof scene === 'string' ? await qrPicture(scene) : scene));
}

export function qrPicture(text: string): Promise<Buffer> {
  return QRCode.toBuffer(text, { margin: 12, width: SIDE });
}

/** Chromium's flags for a camera that plays `film`. */
export function cameraFlags(film: string): string[] {
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`];
}

/** Writes a one-frame film. It is overwritten in place, since a running camera has it open. */
export async function writeFilm(film: string, scene: Scene): Promise<void> {
  const bytes = Buffer.concat([Buffer.from(HEADER), await draw(scene), NO_COLOUR]);
  await writeFile(film, bytes, { flag: existsSync(film) ? 'r+' : 'w' });
}
