import { observer } from 'mobx-react-lite'

import ScreenFrame from '../components/layout/ScreenFrame'
import RecipeView from '../components/recipe/RecipeView'
import { useAppStores } from '../context/AppContext'
import { GUTTER } from '../style/tokens'

function RecipeDetailScreen({ navigation, route }) {
  const { layout } = useAppStores()
  const columnGap = layout.isWide ? 2 * GUTTER + (layout.verticalCrease?.size ?? 0) : null
  return (
    <ScreenFrame>
      <RecipeView
        recipeId={route.params.recipeId}
        columnGap={columnGap}
        footerInset={layout.rightPageOffset}
        onBack={navigation.goBack}
        onDeleted={navigation.goBack}
      />
    </ScreenFrame>
  )
}

export default observer(RecipeDetailScreen)
