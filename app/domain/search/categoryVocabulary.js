// What people type for a category besides its translated name. Each value is "English | Turkish | German", with
// commas between the names of one language.
import { LANGUAGES } from '../recipe/enums'
import { splitPhrases } from '../text/splitText'

const dishKinds = {
  main_dish: 'dinner, main course | akşam yemeği | Abendessen, Mittagessen, Hauptspeise',
  side_dish: '| yan yemek |',
  starter: 'appetizer | ara sıcak, aperatif |',
  snack: 'finger food | çay saati | Fingerfood, Imbiss',
  breakfast: 'brunch | kahvaltılık | Brunch',
  dessert: 'afters | | Nachtisch, Nachspeise, Süßspeise, Süßes',
  stew: '| sulu yemek, tencere yemeği | Eintöpfe, Schmorgericht',
  meze: 'mezze | | Mezze',
  casserole: '| | Aufläufe, Ofengericht',
  grill: 'barbecue, BBQ, grilling | mangal | Grillen, Grillrezept',
  pasta: '| | Nudeln, Nudelgericht',
  noodles: '| erişte |',
  rice: '| | Reis',
  dumpling: '| | Klöße',
  cake: '| | Torte',
  cookie: 'biscuit | bisküvi | Plätzchen, Cookies',
  ice_cream: '| | Eiscreme',
  candy: 'confectionery | | Süßigkeiten',
  sauce: '| | Soße',
  no_bake:
    'no-bake, no oven, without baking, without oven | fırınsız, pişmeyen | ohne Backen, ohne Ofen, ohne Backofen',
}

const chapters = {
  'baking-brunch': 'breakfast | kahvaltılık | Frühstück',
  desserts: dishKinds.dessert,
  'plant-forward': 'vegetables | | Gemüse',
  seafood: 'fish | balık |',
}

const cuisines = {
  af: 'Afghan | Afgan | afghanisch',
  ar: 'Argentinian | | argentinisch',
  at: 'Austrian | | österreichisch',
  au: 'Australian | | australisch',
  be: 'Belgian | | belgisch',
  br: 'Brazilian | | brasilianisch',
  ca: 'Canadian | | kanadisch',
  ch: 'Swiss | | schweizerisch',
  cl: 'Chilean | | chilenisch',
  cn: 'Chinese | | chinesisch',
  cu: 'Cuban | | kubanisch',
  cz: 'Czech | Çek | tschechisch',
  de: 'German | Alman | deutsch',
  dk: 'Danish | | dänisch',
  eg: 'Egyptian | | ägyptisch',
  es: 'Spanish | İspanyol | spanisch',
  et: 'Ethiopian | | äthiopisch',
  fr: 'French | Fransız | französisch',
  gb: 'British, English | İngiliz | britisch, englisch',
  ge: 'Georgian | Gürcü | georgisch',
  gr: 'Greek | Yunan | griechisch',
  hu: 'Hungarian | Macar | ungarisch',
  id: 'Indonesian | | indonesisch',
  ie: 'Irish | | irisch',
  il: 'Israeli | | israelisch',
  in: 'Indian | Hint | indisch',
  ir: 'Persian, Iranian | | persisch, iranisch',
  it: 'Italian | İtalyan | italienisch',
  jm: 'Jamaican | | jamaikanisch',
  jp: 'Japanese | Japon | japanisch',
  ke: 'Kenyan | | kenianisch',
  kr: 'Korean | | koreanisch',
  lb: 'Lebanese | | libanesisch',
  lk: 'Sri Lankan | | sri-lankisch',
  ma: 'Moroccan | | marokkanisch',
  mx: 'Mexican | | mexikanisch',
  my: 'Malaysian | | malaysisch',
  ng: 'Nigerian | | nigerianisch',
  nl: 'Dutch | | niederländisch, holländisch',
  pe: 'Peruvian | | peruanisch',
  ph: 'Filipino | | philippinisch',
  pk: 'Pakistani | | pakistanisch',
  pl: 'Polish | | polnisch',
  ps: 'Palestinian | | palästinensisch',
  pt: 'Portuguese | | portugiesisch',
  ro: 'Romanian | Rumen | rumänisch',
  rs: 'Serbian | Sırp | serbisch',
  ru: 'Russian | Rus | russisch',
  se: 'Swedish | | schwedisch',
  th: 'Thai | Tay | thailändisch, Thai',
  tn: 'Tunisian | | tunesisch',
  tr: 'Turkish | Türk | türkisch',
  tw: 'Taiwanese | | taiwanisch',
  ua: 'Ukrainian | | ukrainisch',
  us: 'American | Amerikan | amerikanisch',
  uz: 'Uzbek | Özbek | usbekisch',
  vn: 'Vietnamese | | vietnamesisch',
  za: 'South African | | südafrikanisch',
}

const regions = {
  africa: 'African | Afrika | afrikanisch',
  asia: 'Asian | Asya, Uzak Doğu | asiatisch',
  caribbean: 'Caribbean | Karayip | karibisch',
  mediterranean: 'Mediterranean | Akdeniz | mediterran',
  middleEast: 'Middle Eastern, Arabic | Orta Doğu, Arap | orientalisch, arabisch',
  scandinavia: 'Scandinavian, Nordic | İskandinav | skandinavisch',
}

export const CUISINES_BY_REGION = {
  africa: ['cm', 'eg', 'et', 'gh', 'ke', 'ly', 'ma', 'mz', 'ng', 'sn', 'tn', 'tz', 'ug', 'za'],
  asia: ['cn', 'id', 'jp', 'kh', 'kr', 'la', 'mm', 'my', 'ph', 'sg', 'th', 'tw', 'vn', 'in', 'lk', 'pk', 'np', 'bd'],
  caribbean: ['bb', 'cu', 'do', 'ht', 'jm', 'pr', 'tt'],
  mediterranean: ['cy', 'es', 'gr', 'it', 'lb'],
  middleEast: ['eg', 'il', 'iq', 'ir', 'jo', 'lb', 'ps', 'sa', 'ye'],
  scandinavia: ['dk', 'fi', 'se'],
}

const filters = {
  isQuick: 'fast | çabuk, pratik | schnell',
  isVegetarian: 'veggie, meatless | etsiz, vejeteryan | fleischlos, Veggie',
}

const diets = { vegan: 'vegan | vegan | vegan' }

const foodFamilies = { dairy: 'lactose | laktoz | Laktose', egg: '| | Eier' }

const foodGroups = {
  cheese: 'cheese | peynir | Käse',
  fish: 'fish | balık | Fisch',
  meat: 'meat | et | Fleisch',
  mushrooms: 'mushrooms | mantar | Pilze',
  nuts: 'nuts | kuru yemiş | Nüsse',
  pork: 'pork | domuz | Schwein, Schweinefleisch',
  shellfish: 'shellfish, seafood | deniz ürünleri | Meeresfrüchte',
}

const SYNONYMS = { dishKinds, chapters, cuisines, regions, filters, diets, foodFamilies, foodGroups }

/** `categoryKey` is a group and an id, such as "cuisines.it". */
export function listCategorySynonyms(categoryKey, language) {
  const [group, id] = categoryKey.split('.')
  const text = SYNONYMS[group]?.[id]?.split('|')[LANGUAGES.indexOf(language)] ?? ''
  return splitPhrases(text).filter(Boolean)
}
