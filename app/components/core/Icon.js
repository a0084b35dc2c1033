import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'

import { usePalette } from '../../context/PaletteContext'

export default function Icon({ name, size = 20, tone = 'secondaryText', color }) {
  const palette = usePalette()
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? palette[tone]} />
}
