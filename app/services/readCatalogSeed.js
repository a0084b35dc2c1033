import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'
import catalogSeedAsset from '../../assets/generated/catalog.seed'
import { parseCatalogSeed } from '../domain/catalog/catalogSeed'

export async function readCatalogSeed() {
  const [asset] = await Asset.loadAsync(catalogSeedAsset)
  return parseCatalogSeed(await new File(asset.localUri).text())
}
