import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AUDIO_FILE_NAME, encodeVideo } from './encoder';
import { renderFrame } from './frame';
import { synthesizeSoundtrack } from './soundtrack';
import { DURATION, FRAME_RATE } from './timeline';

const OUTPUT_PATH = 'src/assets/video/walking-tip.mp4';

async function generateVideo(): Promise<void> {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'trundle-video-'));
  const encodedPath = join(temporaryDirectory, 'video.mp4');
  try {
    for (let index = 0; index < DURATION * FRAME_RATE; index++) {
      await writeFile(join(temporaryDirectory, `${index}.png`), renderFrame(index / FRAME_RATE));
    }
    await writeFile(join(temporaryDirectory, AUDIO_FILE_NAME), synthesizeSoundtrack());
    encodeVideo(temporaryDirectory, encodedPath);
    await copyFile(encodedPath, OUTPUT_PATH);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

generateVideo();
