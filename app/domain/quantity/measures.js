/** `names` is "singular/plural", or one name for both. `spellings` are further ways to write the measure. */
function defineMeasure(names, properties) {
  const [singular, plural = singular] = names.split('/')
  return { singular, plural, spellings: [], roundingClass: 'piece', milliliters: null, isPackage: false, ...properties }
}

function definePieces(nameList) {
  return nameList.map(names => defineMeasure(names))
}

function definePackages(nameList) {
  return nameList.map(names => defineMeasure(names, { isPackage: true }))
}

function defineVessel(names, properties) {
  return defineMeasure(names, { roundingClass: 'spoon', ...properties })
}

/** Returns whether the optional `measure` is a volume, such as a glass or a ladle, and not a number of things. */
export const isVessel = measure => measure?.roundingClass === 'spoon'

/** The measures outside the unit enum. A quantity stores one as the unit 'piece' with a `unitLabel`. */
export const MEASURES = {
  en: [
    ...definePieces(['clove/cloves', 'stick/sticks', 'slice/slices', 'sprig/sprigs', 'stalk/stalks', 'bunch/bunches']),
    ...definePieces(['head/heads', 'bulb/bulbs', 'ear/ears', 'sheet/sheets', 'strip/strips', 'rasher/rashers']),
    ...definePieces(['pinch/pinches', 'dash/dashes', 'splash/splashes', 'drop/drops', 'handful/handfuls']),
    ...definePieces(['knob/knobs', 'scoop/scoops', 'cube/cubes']),
    ...definePackages([
      'can/cans',
      'tin/tins',
      'jar/jars',
      'bottle/bottles',
      'carton/cartons',
      'tub/tubs',
      'tube/tubes',
    ]),
    ...definePackages([
      'packet/packets',
      'pack/packs',
      'sachet/sachets',
      'envelope/envelopes',
      'bag/bags',
      'box/boxes',
    ]),
    ...definePackages(['container/containers', 'block/blocks']),
    defineMeasure('package/packages', { isPackage: true, spellings: ['pkg', 'pkgs', 'pkt'] }),
    defineVessel('glass/glasses'),
    defineVessel('ladle/ladles', { isLadle: true, spellings: ['ladleful', 'ladlefuls'] }),
    defineVessel('dessertspoon/dessertspoons'),
  ],
  de: [
    ...definePieces(['Zehe/Zehen', 'Scheibe/Scheiben', 'Zweig/Zweige', 'Stange/Stangen', 'Stiel/Stiele', 'Stängel']),
    ...definePieces(['Kopf/Köpfe', 'Knolle/Knollen', 'Blatt', 'Spritzer', 'Schuss', 'Tropfen', 'Handvoll']),
    defineMeasure('Prise/Prisen', { spellings: ['Pr'] }),
    defineMeasure('Bund', { spellings: ['Bd', 'Bünde'] }),
    defineMeasure('Msp.', { spellings: ['Msp', 'Messerspitze', 'Messerspitzen'] }),
    ...definePackages([
      'Dose/Dosen',
      'Glas/Gläser',
      'Flasche/Flaschen',
      'Briefchen',
      'Beutel',
      'Tüte/Tüten',
      'Tube/Tuben',
    ]),
    ...definePackages(['Päckchen', 'Packung/Packungen', 'Paket/Pakete', 'Tafel/Tafeln', 'Rolle/Rollen']),
    ...definePackages(['Fläschchen', 'Würfel', 'Kugel/Kugeln']),
    defineMeasure('Pck.', { isPackage: true, spellings: ['P', 'Pck', 'Pk', 'Pkg', 'Pkt', 'Päck'] }),
    defineMeasure('Becher', { isPackage: true, spellings: ['Bch'] }),
    defineMeasure('Fl.', { isPackage: true, spellings: ['Fl'] }),
    defineVessel('Tasse/Tassen'),
    defineVessel('Kelle/Kellen', { isLadle: true }),
  ],
  tr: [
    ...definePieces(['diş', 'dilim', 'dal', 'sap', 'demet', 'bağ', 'baş', 'yaprak', 'tutam', 'çimdik', 'fiske']),
    ...definePieces(['damla', 'avuç', 'parça']),
    ...definePackages(['kutu', 'kavanoz', 'şişe', 'poşet', 'kalıp']),
    defineMeasure('paket', { isPackage: true, spellings: ['pk', 'pkt'] }),
    defineVessel('su bardağı', { milliliters: 200, spellings: ['su bardak', 's. bardağı', 'su b', 's.b', 'sb'] }),
    defineVessel('çay bardağı', { milliliters: 100, spellings: ['çay bardak', 'ç. bardağı', 'çay b', 'ç.b', 'çb'] }),
    // Sources disagree twofold on the size of these two spoons, so they have no `milliliters`.
    defineVessel('çay kaşığı', { spellings: ['çay kaşık', 'ç. kaşığı', 'çay k', 'ç.k', 'çk'] }),
    defineVessel('tatlı kaşığı', { spellings: ['tatlı kaşık', 't. kaşığı', 'tatlı k', 't.k', 'tk'] }),
    defineVessel('kahve kaşığı'),
    defineVessel('kahve fincanı', { spellings: ['türk kahvesi fincanı'] }),
    ...['çay fincanı', 'fincan', 'bardak', 'kaşık', 'kase'].map(name => defineVessel(name)),
    defineVessel('kepçe', { isLadle: true }),
  ],
}
