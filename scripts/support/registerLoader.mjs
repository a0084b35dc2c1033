// Lets Node scripts import from app/: node --import ./scripts/support/registerLoader.mjs SCRIPT
import { register } from 'node:module'

register('./appModuleLoader.mjs', import.meta.url)
