// These match folded text.
export const OVERNIGHT = /\b(?:overnight|uber nacht|bir gece|gece boyunca|geceden|aksamdan)\b/
// A range counts as its lower bound. "Up to 3 days" and "2 days old" are no waits.
export const DAY_COUNT =
  /(?<!(?:up to|within|bis zu|innerhalb von|en fazla) |[\d.,–-])\b(?<count>\d{1,2})(?: ?(?:[–-]|to|bis|ila) ?\d{1,2})? (?:days?|tage?n?|gun)\b(?! (?:old|alt|ahead|vorher|icinde|once))/g
export const OVEN_USE =
  /\b(?:(?<!(?:the|with|your|pasta|pot) |-)(?:bake|roast)(?!-)|schiene|firinlayin|(?:in|into|to) (?:the |an? )?(?:\w+ )?(?<!dutch )oven|(?:im|in den) (?:\w+ )?(?:back)?ofen|firind?a)\b/
export const OVEN_HEATING =
  /preheat|heat (?:the |your )?oven|oven and heat|(?:vor|auf)heizen|\bfirini [^.]*(?:isit|ayarla)/
export const STOVE_USE =
  /\b(?:pfanne|ausbacken|waffeleisen|skillet|griddle|(?:dry|frying) pan|(?:over|on) (?:a )?(?:low|medium|high)|ateste|tavada)/
export const CONSTANT_WORK = /\b(?:constantly|continuously|standig|ununterbrochen|surekli|durmadan)/

/** Waits that a step can describe without a duration. */
export const UNTIMED_WAITS = [
  { pattern: /\b(?:doubled|verdoppelt|iki katina)\b/, minutes: 60 },
  {
    pattern: /\bcool completely|\b(?:vollstandig|komplett|ganz) (?:aus|ab)kuhlen|\btamamen sogu/,
    minutes: 60,
  },
  { pattern: /\b(?:chill|refrigerate|freeze)\b[^.]* until (?:set|firm)|\bfest werden lassen/, minutes: 120 },
  { pattern: /\b(?:uber)?backen(?:[.,]|$)/, minutes: 30, canBeInOven: true },
  {
    pattern: /according to (?:the )?pack|pack\w* (?:instr|direc)|al dente|packungsan|paket\w* (?:tarif|talimat)/,
    minutes: 15,
  },
]

// These match the folded text of a sentence before or after a duration.
export const SHELF_LIFE = {
  prefix: /\b(?:keeps|will keep|leftovers|stored?|kept|halt(?:en)? sich)\b[^,]*$|\bkeep\b[^,]*up to $/,
  suffix: /^[^,]*\b(?:haltbar|aufbewahr|sakla(?:y|n)abil|dayanir)/,
}
export const CHECKPOINT = { prefix: /\b(?:after|nach) (?:about |ca\.? |etwa )?$/, suffix: /^ sonra\b/ }
export const SUBINTERVAL_PREFIX = /\b(?:every|the (?:first|last|final)|alle|ersten|letzten|her|son) $/
export const ALTERNATIVE_PREFIX =
  /\b(?:or|oder|veya|ya da) (?:(?:on|at|in|bei|im) [^,]{1,25}|for )?$|\b(?:and|or|und|oder) (?:for )?(?:up to|bis zu) $/

// These match text as it is written.
export const MEANWHILE =
  /^(?:meanwhile|in the meantime|while [^,.]{1,60}(?=,)|inzwischen|währenddessen|in der zwischenzeit|bu arada|bu sırada),?\s+/i
export const PREHEATING = /^(?:pre)?heat (?:the |your )?oven|ofen\b.*(?:vor|auf)heizen|^fırını .*(?:ısıt|ayarla)/i

/** Work after which the food cannot wait: heating, whipping, proving and dressing. */
export const TIME_CRITICAL_WORK = {
  en: /\b(?:heat(?! the oven)|hot |flame|warm |boil|simmer|cook|fry|sear|saut|brown |grill|broil|toast|steam|melt|poach|blanch|scald|charcoal|whip|stiff|peaks|rise|proof|prove|dress|toss)/i,
  tr: /ısıt|ateş|kızdır|kayna|piş|kızar|kavur|sotele|haşla|erit|ızgara|mühürle|köpür|mayalan|harmanla/i,
  de: /hitz|koch|köchel|brat|dünst|schwitz|frittier|röst|grill|dämpf|schmelz|zerlass|garen|steif|gehen|anmachen/i,
}

/** Where the first instruction of a sentence ends. In Turkish and German that is after its verb. */
export const CLAUSE_ENDS = {
  // On Hermes, `^` inside a lookbehind does not match. A comma before a short item is inside a list of foods.
  en: /,? (?:and )?(?:then|until|so that) |(?<!(?:Give|Allow|Wait)\b.*|After[^,]*|\b(?:an?|and|over|the|in|within|after|every|first|last|about|to)),? (?:for )?(?:about |at least |another |a further |just |only |up to )?[\d–½ -]+ (?:sec|min|hour)\w*|(?<=°[CF]|[Hh]eat (?:the |your )?oven.*),? and |(?<=.{36})(?<!(?:After|When|Once|As soon|With|For) [^,]*), (?!(?!\w+ing\b)[\p{L}-]+(?: (?!the |it |them )[\p{L}-]+){0,2}(?:,| and ))/u,
  tr: /(?<= \p{L}{2,}[ıiuü]n)(?<!l[ae]r[ıi]n|kızgın|tarçın|zeytin|tahin|jelatin|için|uzun|kalın|yoğun|bütün|derin)(?:,| ve) /u,
  // After an article, a word with a verb's ending is an adjective: "in einem hohen, weiten Topf".
  de: /(?<=(?<! (?:eine[mnr]|d(?:e[mnr]|ie)|im|mit|in)) (?!den |einen )\p{Ll}+[elr]n)(?:,| und) /u,
}
