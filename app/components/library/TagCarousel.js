import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { LARGE_TARGET_SIZE } from '../../style/tokens'
import TagSheet from '../annotation/TagSheet'
import Chip from '../core/Chip'
import CardCarousel from './CardCarousel'

function TagCarousel({ onShowResults }) {
  const { t } = useTranslation()
  const { sortedTags } = useAppStores().tags
  const [isEditing, setEditing] = useState(false)

  return (
    <>
      {sortedTags.length > 0 && (
        <CardCarousel
          title={t('tags.title')}
          items={sortedTags}
          cardWidth={LARGE_TARGET_SIZE}
          actionLabel={t('common.edit')}
          onAction={() => setEditing(true)}
          renderCard={({ key, name }) => (
            <Chip key={key} icon='tag-outline' label={name} onPress={() => onShowResults({ tag: name })} />
          )}
        />
      )}
      {isEditing && <TagSheet onClose={() => setEditing(false)} />}
    </>
  )
}

export default observer(TagCarousel)
