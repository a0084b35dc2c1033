import { View } from 'react-native'

import { preventBreakAfterNumbers } from '../../domain/text/preventBreakAfterNumbers'
import AppText from '../core/AppText'

/** The text column of a row or card with a picture. `children` go below the `caption`. */
export default function RowTexts({ title, description, caption, style, children }) {
  return (
    <View style={style}>
      <AppText variant='subtitle' maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      {description ? (
        <AppText variant='caption' numberOfLines={2}>
          {description}
        </AppText>
      ) : null}
      <AppText variant='caption' tone='secondaryText'>
        {preventBreakAfterNumbers(caption)}
      </AppText>
      {children}
    </View>
  )
}
