import { consumeTranscript, EMPTY_SEGMENT } from '../../../app/domain/voice/consumeTranscript'

/** Each of `transcripts` is followed by silence. One that ends with a period is a final result. */
function collectCommands(transcripts) {
  let segment = EMPTY_SEGMENT
  return transcripts.flatMap(transcript => {
    const result = consumeTranscript(segment, { transcript, isFinal: transcript.endsWith('.') }, 'en')
    segment = result.segment
    return result.command ?? []
  })
}

test.each([
  ['a final result that repeats the interim one', ['next', 'Next.'], ['nextStep']],
  ['a final result that appends a word', ['next', 'next step.'], ['nextStep']],
  ['a final result that prepends a word', ['back', 'go back.'], ['previousStep']],
  ['a final result that prepends a filler', ['next', 'okay next.'], ['nextStep']],
  ['a final result that corrects a word', ['text', 'next.'], ['nextStep']],
  ['a pause inside a command', ['start', 'start timer'], ['startTimer']],
  ['the same command in two segments', ['next.', 'next.'], ['nextStep', 'nextStep']],
  ['the same command twice in a growing transcript', ['next', 'next next'], ['nextStep', 'nextStep']],
  ['a command after conversation', ['smells good', 'smells good next'], ['nextStep']],
  ['a pause inside a later command', ['next', 'next start', 'next start timer'], ['nextStep', 'startTimer']],
  ['a revision of a later command', ['next', 'next back', 'next go back.'], ['nextStep', 'previousStep']],
  ['conversation that ends in a command word', ['what comes next', 'what comes next.'], []],
])('%s: %j gives %j', (_, transcripts, expected) => {
  expect(collectCommands(transcripts)).toEqual(expected)
})
