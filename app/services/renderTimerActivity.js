import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui'
import {
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
  truncationMode,
} from '@expo/ui/swift-ui/modifiers'

/**
 * Babel compiles this function to a string that the widget extension evaluates. Only its parameters and the @expo/ui
 * imports exist there, so every constant and helper is declared inside it. Syntax that Babel compiles to a runtime
 * helper, such as array destructuring or spread, fails there too.
 */
export function renderTimerActivity({ timers, pausedText, doneText, staleAt }, environment) {
  'widget'
  const BACKGROUND_COLOR = '#211e1b'
  const TEXT_COLOR = '#fafaf7'
  // The Lock Screen clips at 160 pt: 3 × 38 + 2 × 8 + 24 = 154, and 6 × 19 + 5 × 4 + 24 = 158.
  const isCondensed = timers.length > 3
  const nearestTimer = timers[0]

  function renderTime(timer, size, width) {
    const modifiers = [
      font({ size, weight: 'semibold' }),
      monospacedDigit(),
      foregroundStyle(TEXT_COLOR),
      lineLimit(1),
      minimumScaleFactor(0.5),
      multilineTextAlignment('trailing'),
      // A countdown takes all available width unless it has a frame.
      frame({ width, alignment: 'trailing' }),
    ]
    if (timer.state === 'paused') return <Text modifiers={modifiers}>{timer.remainingText}</Text>
    if (environment.isStale && timer.endsAt <= staleAt) return <Text modifiers={modifiers}>{doneText}</Text>
    return <Text timerInterval={getInterval(timer)} countsDown modifiers={modifiers} />
  }

  function getInterval(timer) {
    return { lower: new Date(timer.endsAt - timer.durationSec * 1000), upper: new Date(timer.endsAt) }
  }

  function renderBar(timer, size) {
    const modifiers = [progressViewStyle('linear'), labelsHidden(), tint(timer.colorHex), frame(size)]
    if (timer.state === 'paused') {
      return <ProgressView value={1 - timer.remainingSec / timer.durationSec} modifiers={modifiers} />
    }
    return <ProgressView timerInterval={getInterval(timer)} countsDown={false} modifiers={modifiers} />
  }

  function renderIcon(timer) {
    if (timer.state === 'running') return <Image systemName='timer' size={14} color={timer.colorHex} />
    return (
      <Image systemName='pause.circle' size={14} color={timer.colorHex} modifiers={[accessibilityLabel(pausedText)]} />
    )
  }

  function renderHeading(timer, size, trailingContent) {
    return (
      <HStack spacing={6}>
        {renderIcon(timer)}
        <Text modifiers={[font({ size }), foregroundStyle(TEXT_COLOR), lineLimit(1), truncationMode('middle')]}>
          {timer.label}
        </Text>
        <Spacer />
        {trailingContent}
      </HStack>
    )
  }

  function renderRow(timer) {
    return (
      <VStack key={timer.id} spacing={4} modifiers={[frame({ height: 38 })]}>
        {renderHeading(timer, 16, renderTime(timer, 24, 104))}
        {renderBar(timer, { height: 4 })}
      </VStack>
    )
  }

  function renderCondensedRow(timer) {
    const progress = (
      <HStack spacing={6}>
        {renderBar(timer, { width: 44, height: 4 })}
        {renderTime(timer, 15, 64)}
      </HStack>
    )
    return (
      <VStack key={timer.id} modifiers={[frame({ height: 19 })]}>
        {renderHeading(timer, 14, progress)}
      </VStack>
    )
  }

  return {
    banner: (
      <VStack
        spacing={isCondensed ? 4 : 8}
        modifiers={[padding({ horizontal: 16, vertical: 12 }), activityBackgroundTint(BACKGROUND_COLOR)]}
      >
        {timers.map(isCondensed ? renderCondensedRow : renderRow)}
      </VStack>
    ),
    compactLeading: renderIcon(nearestTimer),
    compactTrailing: renderTime(nearestTimer, 14, 52),
    minimal: renderIcon(nearestTimer),
    // The camera cutout shares the Dynamic Island's 160 pt, which leaves four rows.
    expandedBottom: (
      <VStack spacing={4} modifiers={[padding({ horizontal: 8 })]}>
        {timers.slice(0, 4).map(timers.length > 2 ? renderCondensedRow : renderRow)}
      </VStack>
    ),
  }
}
