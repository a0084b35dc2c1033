import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'
import { memo } from 'react'

import { usePalette } from '../../context/PaletteContext'

function Icon({ name, size = 20, tone = 'secondaryText', color }) {
  const palette = usePalette()
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? palette[tone]} />
}

export default memo(Icon)
