import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAppStores } from '../../context/AppContext'
import Material from '../core/Material'
import HingeShadow from '../layout/HingeShadow'
import CookControls from './CookControls'
import { getPaneStyles } from './getPaneStyles'
import PrepChecklist from './PrepChecklist'
import StepPane from './StepPane'

/** Every posture is these two panes with other styles, so folding remounts nothing. */
function CookPanes({ recipe, onSelectRecipe, onOpenDishes, onExit, onFinish }) {
  const { layout, sessions } = useAppStores()
  const insets = useSafeAreaInsets()
  const [isChecklistExpanded, setChecklistExpanded] = useState(false)
  const session = sessions.getSession(recipe.id)
  const { mode, direction, crease } = layout.panes
  const paneStyles = getPaneStyles(layout.panes, insets, isChecklistExpanded)
  const isCollapsible = mode === 'compact' || mode === 'cover'

  return (
    <View testID={`cook-layout-${mode}`} style={{ flex: 1, flexDirection: direction }}>
      <StepPane
        recipe={recipe}
        session={session}
        style={paneStyles.stepPane}
        onSelectRecipe={onSelectRecipe}
        onOpenDishes={onOpenDishes}
        onExit={onExit}
      />
      <Material kind='iron' testID='control-pane' style={paneStyles.controlPane}>
        <PrepChecklist
          recipe={recipe}
          session={session}
          columnCount={direction === 'column' && layout.isWide ? 2 : 1}
          isExpanded={isChecklistExpanded || !isCollapsible}
          onToggleExpanded={isCollapsible ? () => setChecklistExpanded(!isChecklistExpanded) : null}
        />
        <CookControls recipe={recipe} session={session} onFinish={onFinish} />
      </Material>
      {crease && <HingeShadow direction={direction} crease={crease} />}
    </View>
  )
}

export default observer(CookPanes)
