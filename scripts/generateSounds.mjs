// Writes the timer sounds to assets/sounds/. Usage: node scripts/generateSounds.mjs
import { writeFileSync } from 'node:fs'

const OUTPUT_DIRECTORY = new URL('../assets/sounds/', import.meta.url)
const SAMPLE_RATE_HZ = 22_050
const BYTES_PER_SAMPLE = 2
const WAV_HEADER_SIZE = 44
const CHIME_DURATION_SEC = 2
// iOS replaces a notification sound of 30 seconds or more with its default.
const ALARM_CHIME_COUNT = 11
const SILENCE_DURATION_SEC = 0.5
const ATTACK_SEC = 0.004
const FADE_OUT_SEC = 0.3
const PEAK_AMPLITUDE = 0.95

// A rising G major arpeggio (G5, B5, D6, G6). Phone speakers reproduce little below 700 Hz.
const NOTES = [
  { startSec: 0, frequencyHz: 783.99 },
  { startSec: 0.2, frequencyHz: 987.77 },
  { startSec: 0.4, frequencyHz: 1174.66 },
  { startSec: 0.66, frequencyHz: 1567.98 },
]

// The upper partials are audible over an extractor fan, and their fast decay keeps the tone soft.
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decaySec: 0.6 },
  { frequencyRatio: 2, amplitude: 0.35, decaySec: 0.3 },
  { frequencyRatio: 3.01, amplitude: 0.12, decaySec: 0.14 },
  { frequencyRatio: 4.2, amplitude: 0.06, decaySec: 0.05 },
]

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0)
}

function sampleNote({ startSec, frequencyHz }, timeSec) {
  const elapsedSec = timeSec - startSec
  if (elapsedSec < 0) return 0
  const phase = 2 * Math.PI * frequencyHz * elapsedSec
  const partialSamples = PARTIALS.map(
    ({ frequencyRatio, amplitude, decaySec }) =>
      amplitude * Math.exp(-elapsedSec / decaySec) * Math.sin(phase * frequencyRatio),
  )
  return Math.min(1, elapsedSec / ATTACK_SEC) * sumValues(partialSamples)
}

function synthesizeChime() {
  const samples = Array.from({ length: CHIME_DURATION_SEC * SAMPLE_RATE_HZ }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ
    const fadeGain = Math.min(1, (CHIME_DURATION_SEC - timeSec) / FADE_OUT_SEC)
    return fadeGain * sumValues(NOTES.map(note => sampleNote(note, timeSec)))
  })
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0)
  return samples.map(sample => (sample / peak) * PEAK_AMPLITUDE)
}

/** Encodes `samples` in the range -1 to 1 as 16-bit mono PCM, which both platforms accept as a notification sound. */
function encodeWav(samples) {
  const dataSize = samples.length * BYTES_PER_SAMPLE
  const buffer = Buffer.alloc(WAV_HEADER_SIZE + dataSize)
  buffer.write('RIFF', 0)
  buffer.writeUInt32LE(buffer.length - 8, 4)
  buffer.write('WAVEfmt ', 8)
  buffer.writeUInt32LE(16, 16) // Format chunk size
  buffer.writeUInt16LE(1, 20) // PCM
  buffer.writeUInt16LE(1, 22) // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24)
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28)
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32)
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34)
  buffer.write('data', 36)
  buffer.writeUInt32LE(dataSize, 40)
  samples.forEach((sample, index) => {
    buffer.writeInt16LE(Math.round(sample * 0x7fff), WAV_HEADER_SIZE + index * BYTES_PER_SAMPLE)
  })
  return buffer
}

const silence = new Array(SILENCE_DURATION_SEC * SAMPLE_RATE_HZ).fill(0)
const chime = synthesizeChime()
const alarm = new Array(ALARM_CHIME_COUNT).fill([...chime, ...silence]).flat()
writeFileSync(new URL('timer_chime.wav', OUTPUT_DIRECTORY), encodeWav(chime))
writeFileSync(new URL('timer_alarm.wav', OUTPUT_DIRECTORY), encodeWav(alarm))
writeFileSync(new URL('timer_silent.wav', OUTPUT_DIRECTORY), encodeWav(silence))
