import { execFileSync } from 'node:child_process';

import { buildWaveformPeaks, resampleValues } from '../../src/domain/media/waveform';
import { exportAdtsRecording } from '../../src/platform/media/exportAdtsRecording';
import { createTestDevice } from '../support/testDevice';

/** 20 seconds each of loud, quiet, no and medium noise; larger than one read chunk. */
const SOURCE_FILTER =
  "anoisesrc=d=80:c=pink:r=16000:seed=1,volume='if(lt(t,20),1,if(lt(t,40),0.03,if(lt(t,60),0,0.2)))':eval=frame";

let device;
let capture;
beforeAll(() => {
  capture = runCommand(`ffmpeg -v error -f lavfi -i ${SOURCE_FILTER} -b:a 32k -f adts -`);
});
beforeEach(async () => {
  device = await createTestDevice();
});

function runCommand(command) {
  const [program, ...parameters] = command.split(' ');
  return execFileSync(program, parameters, { cwd: device?.adapters.disk.directory });
}

async function exportCapture(bytes) {
  await device.adapters.fileStore.writeBytes('capture.aac', bytes);
  return exportAdtsRecording(device.adapters.fileStore, 'capture.aac', 'memo.m4a');
}

test('writes an M4A file that ffmpeg decodes to the same samples', async () => {
  await exportCapture(capture);

  const hashSamples = (path) => String(runCommand(`ffmpeg -v error -xerror -i ${path} -f md5 -`));
  expect(hashSamples('memo.m4a')).toBe(hashSamples('capture.aac'));
});

test('declares the format and the duration in the M4A file', async () => {
  const { durationMs } = await exportCapture(capture);

  const { streams } = JSON.parse(runCommand('ffprobe -v error -show_streams -of json memo.m4a'));
  expect(streams).toMatchObject([{ codec_name: 'aac', sample_rate: '16000', channels: 1 }]);
  expect(Number(streams[0].duration)).toBeCloseTo(durationMs / 1000);
  expect(durationMs / 1000).toBeCloseTo(80, 0);
});

test('derives a waveform that follows the sound level', async () => {
  const { loudnessDecibels } = await exportCapture(capture);

  const [loud, quiet, silent, medium] = resampleValues(buildWaveformPeaks(loudnessDecibels), 4);
  expect(silent).toBeLessThan(0.05);
  expect(quiet).toBeGreaterThan(silent + 0.15);
  expect(medium).toBeGreaterThan(quiet + 0.15);
  expect(loud).toBeGreaterThan(medium + 0.15);
});

test('rejects a capture in another format instead of treating it as empty', async () => {
  await expect(exportCapture(Buffer.from('caff and more bytes'))).rejects.toThrow('ADTS header');
});
