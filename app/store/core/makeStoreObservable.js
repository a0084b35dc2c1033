import { makeAutoObservable } from 'mobx'

/**
 * Makes the public members of `store` observable and binds its methods. Expo's Babel preset compiles #private members
 * to non-enumerable properties, which makeAutoObservable alone would try to annotate.
 */
export function makeStoreObservable(store, annotations) {
  const publicKeys = Object.keys(store)
  const privateKeys = Object.getOwnPropertyNames(store).filter(key => !publicKeys.includes(key))
  const exclusions = Object.fromEntries(privateKeys.map(key => [key, false]))
  makeAutoObservable(store, { ...exclusions, ...annotations }, { autoBind: true })
}
