import { observer } from 'mobx-react-lite'

import { getColumnGap } from '../components/layout/PageColumns'
import ScreenFrame from '../components/layout/ScreenFrame'
import RecipeView from '../components/recipe/RecipeView'
import { useAppStores } from '../context/AppContext'

function RecipeDetailScreen({ navigation, route }) {
  const { layout } = useAppStores()
  const columnGap = layout.isWide ? getColumnGap(layout.verticalCrease) : null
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
