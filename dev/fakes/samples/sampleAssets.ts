import corniche from './corniche.png';
import keys from './keys.png';
import park from './park.png';
import phone from './phone.png';
import pothole from './pothole.png';
import recording from './recording.m4a';
import repairedRoad from './repaired-road.png';
import type { SampleName } from './sampleNames';
import streetlight from './streetlight.png';
import video from './video.mp4';
import wallet from './wallet.png';
import waste from './waste.png';
import waterLeak from './water-leak.png';

export const SAMPLE_ASSETS: Record<SampleName, number | string> = {
  corniche,
  keys,
  park,
  phone,
  pothole,
  recording,
  'repaired-road': repairedRoad,
  streetlight,
  video,
  wallet,
  waste,
  'water-leak': waterLeak,
};
