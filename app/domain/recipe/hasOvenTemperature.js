/** Returns whether a step of a built-in `recipe` names the temperature at which the dish is in the oven. */
export function hasOvenTemperature({ steps }) {
  const writtenDegrees = steps.flatMap(step => step.amountSpans?.en ?? []).map(span => span.degrees)
  return steps.some(({ timing }) => timing?.ovenCelsius && writtenDegrees.includes(timing.ovenCelsius))
}
