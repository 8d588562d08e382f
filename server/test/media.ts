import { readFile } from 'node:fs/promises';
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  type Rotation,
} from 'mediabunny';

export function fileForm(bytes: Buffer<ArrayBuffer>, name: string) {
  const form = new FormData();
  form.set('file', new Blob([bytes]), name);
  return form;
}

export async function bytesAt(url: string) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

const FRAME_RATE = 30;
const SOUND = {
  codec: 'mp4a.40.2',
  sampleRate: 48_000,
  numberOfChannels: 2,
  description: Uint8Array.of(0x11, 0x90),
};
const SILENCE = Uint8Array.of(0x21, 0x00, 0x49, 0x90, 0x02, 0x19, 0x00, 0x23, 0x80);
const SILENCE_SECONDS = 1024 / SOUND.sampleRate;

/** An H.264 video that repeats one frame, padded with filler to about `bytes`. */
export async function makeVideo({
  format = 'mp4',
  seconds = 2,
  bytes = 0,
  rotation = 0 as Rotation,
  sound = false,
} = {}) {
  const clip = new Input({
    source: new BufferSource(await readFile(new URL('inputs/clip-with-gps.mp4', import.meta.url))),
    formats: [MP4],
  });
  const track = (await clip.getPrimaryVideoTrack())!;
  const decoderConfig = (await track.getDecoderConfig())!;
  const filler = Buffer.alloc(Math.max(8, Math.floor(bytes / (seconds * FRAME_RATE))), 0xff);
  filler.writeUInt32BE(filler.length - 4);
  [filler[4], filler[filler.length - 1]] = [12, 0x80];
  const frame = Buffer.concat([(await new EncodedPacketSink(track).getFirstPacket())!.data, filler]);

  const output = new Output({
    format: format === 'mov' ? new MovOutputFormat() : new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
  const [video, audio] = [new EncodedVideoPacketSource('avc'), new EncodedAudioPacketSource('aac')];
  output.addVideoTrack(video, { rotation });
  if (sound) output.addAudioTrack(audio);
  await output.start();
  for (let index = 0; index < seconds * FRAME_RATE; index++) {
    await video.add(new EncodedPacket(frame, 'key', index / FRAME_RATE, 1 / FRAME_RATE), { decoderConfig });
  }
  for (let time = 0; sound && time < seconds; time += SILENCE_SECONDS) {
    await audio.add(new EncodedPacket(SILENCE, 'key', time, SILENCE_SECONDS), { decoderConfig: SOUND });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
