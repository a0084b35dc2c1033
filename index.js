import { registerRootComponent } from 'expo'

import App from './App'
import { createDeviceServices } from './app/services/createDeviceServices'

const services = createDeviceServices()

registerRootComponent(function ProductionRoot() {
  return <App services={services} />
})
