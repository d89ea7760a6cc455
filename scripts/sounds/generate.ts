// Converts an adhan recording into the files in assets/sounds. It needs ffmpeg on PATH.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync } from 'node:fs';

const USAGE = 'Usage: npm run generate:sounds -- RECORDING START_SECONDS EXCERPT_END_SECONDS';
const STAGING_DIRECTORY = 'output/sounds';
const OUTPUT_DIRECTORY = 'assets/sounds';
// iOS replaces a notification sound of this length or more with its default tone.
const IOS_LIMIT_SECONDS = 30;
const FADE_SECONDS = 0.6;
// Mono, with no metadata or encoder version, so that equal input gives equal output.
const COMMON_OPTIONS = '-vn -ac 1 -map_metadata -1 -fflags +bitexact -flags:a +bitexact';

function runFfmpeg(inputArguments: string[], outputOptions: string, fileName: string): void {
  const outputArguments = `${COMMON_OPTIONS} ${outputOptions}`.split(' ');
  execFileSync(
    'ffmpeg',
    [
      '-y',
      '-v',
      'error',
      ...inputArguments,
      ...outputArguments,
      `${STAGING_DIRECTORY}/${fileName}`,
    ],
    { stdio: 'inherit' },
  );
}

function generateSounds([recordingPath, startText, endText]: string[]): void {
  if (recordingPath === undefined || startText === undefined || endText === undefined) {
    throw new Error(USAGE);
  }
  if (!existsSync(recordingPath)) {
    throw new Error(`RECORDING must be an existing file, received "${recordingPath}"`);
  }
  const excerptSeconds = Number(endText) - Number(startText);
  if (!(excerptSeconds > FADE_SECONDS && excerptSeconds < IOS_LIMIT_SECONDS)) {
    throw new RangeError(
      `EXCERPT_END_SECONDS - START_SECONDS must be above ${FADE_SECONDS} and below ${IOS_LIMIT_SECONDS}, received ${endText} - ${startText}`,
    );
  }

  const recording = ['-ss', startText, '-i', recordingPath];
  const fadeOut = `afade=t=out:st=${excerptSeconds - FADE_SECONDS}:d=${FADE_SECONDS}`;
  mkdirSync(STAGING_DIRECTORY, { recursive: true });
  runFfmpeg(recording, '-c:a libvorbis -q:a 1', 'adhan_full.ogg');
  // iOS cannot decode Vorbis, so the app's own player uses AAC.
  runFfmpeg(recording, '-c:a aac -b:a 48k', 'adhan.m4a');
  runFfmpeg(
    recording,
    `-t ${excerptSeconds} -af ${fadeOut} -ar 22050 -c:a pcm_s16le`,
    'adhan_short.wav',
  );
  runFfmpeg(['-f', 'lavfi', '-i', 'anullsrc=r=8000'], '-t 1 -c:a pcm_s16le', 'silence.wav');
  // A failed conversion leaves the bundled files as they were.
  cpSync(STAGING_DIRECTORY, OUTPUT_DIRECTORY, { recursive: true });
}

try {
  generateSounds(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
