import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { useAppStores } from '../../context/AppContext'
import UnmountedRows from '../layout/UnmountedRows'
import CuisineCarousel from './CuisineCarousel'
import { Favorites, UserRecipes } from './RecipeSections'
import TagCarousel from './TagCarousel'

/** The end of the Library. Most sections above it can be absent, so its offset is measured instead of estimated. */
function LastSections({ mountLength, onShowResults }) {
  const { height } = useAppStores().layout.windowSize
  const [isMounted, setMounted] = useState(false)
  if (!isMounted && mountLength > height) setMounted(true)

  function handleLayout({ nativeEvent: { layout } }) {
    const isHidden = layout.width === 0
    if (!isHidden && layout.y < height) setMounted(true)
  }

  if (!isMounted) return <UnmountedRows onLayout={handleLayout} />
  return (
    <>
      <CuisineCarousel onShowResults={onShowResults} />
      <Favorites />
      <UserRecipes />
      <TagCarousel onShowResults={onShowResults} />
    </>
  )
}

export default observer(LastSections)
