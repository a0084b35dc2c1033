import { formatStepText } from './formatStepText'
import { LABELLED_STEPS } from './labelledSteps/parseLabelledSteps'

test.each(LABELLED_STEPS.filter(step => !step.isKnownFailure).map(step => [step.text, step]))(
  'a doubled step matches its label: %s',
  (text, { options, expected }) => {
    expect(formatStepText(text, options)).toBe(expected)
  },
)
