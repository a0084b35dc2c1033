import { registerRootComponent } from 'expo'
import { Suspense, use } from 'react'
import { Platform } from 'react-native'

import App from '../App'
import { createBrowserServices } from './browser/createBrowserServices'
import DeveloperFrame from './DeveloperFrame'
import { createFakePosture } from './fakes/createFakePosture'
import { createFakePurchases } from './fakes/createFakePurchases'

async function createDevelopmentServices() {
  // The device's adapters have no browser implementation. An export for the web drops this branch, and the import with it.
  if (Platform.OS !== 'web') {
    const { createDeviceServices } = await import('../app/services/createDeviceServices')
    const deviceServices = createDeviceServices()
    return { ...deviceServices, purchases: createFakePurchases(), posture: createFakePosture(deviceServices.posture) }
  }
  return createBrowserServices()
}

const servicesPromise = createDevelopmentServices()

function DevelopmentApp() {
  const services = use(servicesPromise)
  return (
    <DeveloperFrame services={services}>
      <App services={services} />
    </DeveloperFrame>
  )
}

registerRootComponent(function DevelopmentRoot() {
  return (
    <Suspense>
      <DevelopmentApp />
    </Suspense>
  )
})
