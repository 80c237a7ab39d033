import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Draws a mountain landscape whose colours start at `hue`. */
export async function createImageFile(app, name, hue = 20) {
  const dataUrl = await app.page.evaluate((skyHue) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
    const context = canvas.getContext('2d');
    const sky = context.createLinearGradient(0, 0, 0, 600);
    sky.addColorStop(0, `hsl(${skyHue} 80% 66%)`);
    sky.addColorStop(1, `hsl(${skyHue + 20} 95% 86%)`);
    context.fillStyle = sky;
    context.fillRect(0, 0, 1200, 900);
    context.fillStyle = 'hsl(50 100% 94%)';
    context.arc(820 - skyHue * 2, 330, 100, 0, 2 * Math.PI);
    context.fill();
    const ridges = [
      '0 600 260 350 520 560 760 440 1200 660',
      '0 740 330 590 680 740 980 570 1200 700',
    ];
    ridges.forEach((points, index) => {
      context.fillStyle = `hsl(${skyHue - 40 - index * 30} 28% ${56 - index * 22}%)`;
      context.fill(new Path2D(`M${points}V900H0Z`));
    });
    return canvas.toDataURL('image/jpeg');
  }, hue);
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** Encodes an 8-second video with ffmpeg. */
export async function createVideoFile(app, name) {
  const directory = mkdtempSync(join(tmpdir(), 'inkfold-video-'));
  writeFileSync(join(directory, 'frame.jpg'), (await createImageFile(app, name, 170)).buffer);
  const options = '-v error -loop 1 -framerate 2 -i frame.jpg -t 8 -s 480x360 -c:v libvpx out.webm';
  execFileSync('ffmpeg', options.split(' '), { cwd: directory });
  const buffer = readFileSync(join(directory, 'out.webm'));
  rmSync(directory, { recursive: true });
  return { name, mimeType: 'video/webm', buffer };
}

export function createDocumentFile(name, sizeBytes = 64) {
  return { name, mimeType: 'application/pdf', buffer: Buffer.alloc(sizeBytes, name) };
}
