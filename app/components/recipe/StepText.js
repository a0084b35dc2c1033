import { observer } from 'mobx-react-lite'
import { memo, useCallback, useMemo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { STEP_LINE_HEIGHT_RATIO } from '../../domain/layout/getStepFontSize'
import { buildStepSegments, joinSegments, splitStepWords } from '../../domain/step/textSegments'
import { getStepChips, listStepDurations } from '../../domain/timer/getStepChips'
import { useComputed } from '../../hooks/useComputed'
import { fontFamilies, LARGE_TARGET_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import DurationChip from './DurationChip'

const MAX_SCALED_FONT_SIZE = 56
const SPACE_WIDTH_RATIO = 0.24
// A scaled amount is set like those of the ingredient list, in a typeface that runs larger than the step's.
const SANS_SIZE_RATIO = 0.85
const CHIP_LINE_HEIGHT_RATIO = 1.6

// A dial step changes few of a step's words.
const WordText = memo(AppText)

function getTextProps(fontSize) {
  const textProps = {
    maxFontSizeMultiplier: Math.min(2, MAX_SCALED_FONT_SIZE / fontSize),
    style: [styles.text, { fontSize, lineHeight: Math.round(fontSize * STEP_LINE_HEIGHT_RATIO) }],
  }
  const scaledTextProps = {
    ...textProps,
    tone: 'accent',
    style: [textProps.style, styles.scaledText, { fontSize: Math.round(fontSize * SANS_SIZE_RATIO) }],
  }
  return { textProps, scaledTextProps }
}

/** A nested Text cannot have padding or a radius on a phone, so a step with chips is a wrapping row of words. */
function StepText({ recipe, stepIndex, fontSize }) {
  const { sessions, settings, timers, foodIndex } = useAppStores()
  const language = recipe.textLanguage ?? settings.language
  const { fontScale } = useWindowDimensions()
  const step = recipe.steps[stepIndex]
  const segments = useComputed(() =>
    buildStepSegments(step, {
      ...sessions.getSession(recipe.id).displayOptions,
      language,
      foodIndex,
    }),
  )
  const durations = useMemo(() => listStepDurations(step, language), [step, language])
  const pressChip = useCallback(
    chipKey => timers.pressChip(getStepChips(recipe, stepIndex, language).find(chip => chip.chipKey === chipKey)),
    [timers, recipe, stepIndex, language],
  )
  const sentence = joinSegments(segments)
  const { textProps, scaledTextProps } = useMemo(() => getTextProps(fontSize), [fontSize])

  if (durations.length === 0)
    return (
      <AppText testID='step-text' aria-label={sentence} {...textProps}>
        {segments.map(({ type, text }, index) =>
          type === 'scaled' ? (
            <AppText key={index} {...scaledTextProps}>
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
    )

  // A chip's target is taller than its pill and overlaps the neighboring lines instead of spreading them.
  // zIndex keeps the words of the next line from receiving its touches.
  const chipWordStyle = {
    zIndex: 1,
    marginVertical: Math.min(0, (fontSize * CHIP_LINE_HEIGHT_RATIO - LARGE_TARGET_SIZE) / 2),
  }
  const renderSegment = ({ type, text, chipIndex }, index) =>
    type === 'duration' ? (
      <DurationChip
        key={index}
        duration={durations[chipIndex]}
        text={text}
        fontSize={Math.max(15, Math.round(fontSize * 0.66))}
        onPress={pressChip}
      />
    ) : (
      <WordText key={index} aria-hidden {...(type === 'scaled' ? scaledTextProps : textProps)}>
        {text}
      </WordText>
    )

  function renderWord(word, index) {
    const chipSegment = word.find(segment => segment.type === 'duration')
    if (word.length === 1 && !chipSegment) return renderSegment(word[0], index)
    // An amount becomes one word when it is scaled, which changes the index of a later chip.
    const key = chipSegment ? `chip ${chipSegment.chipIndex}` : index
    return (
      <View key={key} style={[styles.word, chipSegment && chipWordStyle]}>
        {word.map(renderSegment)}
      </View>
    )
  }

  return (
    <View
      testID='step-text'
      style={[
        styles.words,
        { columnGap: fontSize * Math.min(fontScale, textProps.maxFontSizeMultiplier) * SPACE_WIDTH_RATIO },
      ]}
    >
      <View accessible aria-label={sentence} style={StyleSheet.absoluteFill} />
      {splitStepWords(segments).map(renderWord)}
    </View>
  )
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontFamily: fontFamilies.serif },
  scaledText: { fontFamily: fontFamilies.sansBold },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  word: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
})

export default observer(StepText)
