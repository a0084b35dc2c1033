import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'
import catalogSeedAsset from '../../assets/generated/catalog.seed'

export async function readCatalogSeed() {
  const [asset] = await Asset.loadAsync(catalogSeedAsset)
  return new File(asset.localUri).text()
}
