import { crc32 } from 'node:zlib'

const MODULUS = 2 ** 31 - 1
const MULTIPLIER = 48271

/** Returns `random(minimum, maximum)`, a Lehmer generator whose sequence depends only on `seedText`. */
export function createRandom(seedText) {
  let state = (crc32(seedText) % (MODULUS - 1)) + 1
  return (minimum, maximum) => {
    state = (state * MULTIPLIER) % MODULUS
    return minimum + (state / MODULUS) * (maximum - minimum)
  }
}
