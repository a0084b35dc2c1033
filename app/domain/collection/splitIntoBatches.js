export function splitIntoBatches(elements, batchSize) {
  const batches = []
  for (let index = 0; index < elements.length; index += batchSize) {
    batches.push(elements.slice(index, index + batchSize))
  }
  return batches
}
