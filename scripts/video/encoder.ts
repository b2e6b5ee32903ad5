import { execFileSync } from 'node:child_process';
import { SAMPLE_RATE } from './soundtrack';
import { FRAME_RATE } from './timeline';

export const AUDIO_FILE_NAME = 'soundtrack.pcm';

const FFMPEG_ARGUMENTS = [
  '-y -loglevel error -filter_threads 1',
  `-threads 1 -framerate ${FRAME_RATE} -i %d.png`,
  `-f f32le -ar ${SAMPLE_RATE} -ac 1 -i ${AUDIO_FILE_NAME}`,
  // The scale filter converts RGB with the BT.601 matrix by default.
  '-vf scale=out_color_matrix=bt709:flags=accurate_rnd+full_chroma_int,format=yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv',
  // Android requires a decoder for Main profile, but not for High profile.
  '-c:v libx264 -profile:v main -level:v 3.1 -preset veryslow -tune animation -g 450 -threads 2',
  // These bit rates keep the file under 600,000 bytes.
  '-b:v 274k -c:a aac -b:a 32k',
  '-movflags +faststart',
].flatMap(line => line.split(' '));

/** Encodes AUDIO_FILE_NAME and the frames `<index>.png` of `inputDirectory` in two passes. */
export function encodeVideo(inputDirectory: string, outputPath: string): void {
  const options = { cwd: inputDirectory, stdio: 'inherit' } as const;
  execFileSync('ffmpeg', [...FFMPEG_ARGUMENTS, '-pass', '1', 'first-pass.mp4'], options);
  execFileSync('ffmpeg', [...FFMPEG_ARGUMENTS, '-pass', '2', outputPath], options);
}
