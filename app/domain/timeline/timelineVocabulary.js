// These match folded text.
export const OVERNIGHT = /\b(?:overnight|uber nacht|bir gece|gece boyunca|geceden|aksamdan)\b/
export const OVEN_USE =
  /\b(?:bake|roast|(?:in|into|to) (?:the |an? )?(?:\w+ )?(?<!dutch )oven|(?:im|in den) (?:\w+ )?(?:back)?ofen|firind?a)\b/
export const STOVE_USE = /\b(?:pfanne|ausbacken|waffeleisen|skillet|griddle)/

// These match text as it is written.
export const MEANWHILE =
  /^(?:meanwhile|in the meantime|inzwischen|währenddessen|in der zwischenzeit|bu arada|bu sırada),?\s+/i
export const PREHEATING = /^(?:pre)?heat (?:the |your )?oven|ofen\b.*(?:vor|auf)heizen|^fırını .*(?:ısıt|ayarla)/i

/** Work after which the food cannot wait: heating, whipping, proving and dressing. */
export const TIME_CRITICAL_WORK = {
  en: /\b(?:heat(?! the oven)|hot |flame|warm |boil|simmer|cook|fry|sear|saut|brown |grill|broil|toast|steam|melt|poach|blanch|scald|charcoal|whip|stiff|peaks|rise|proof|prove|dress|toss)/i,
  tr: /ısıt|ateş|kızdır|kayna|piş|kızar|kavur|sotele|haşla|erit|ızgara|mühürle|köpür|mayalan|harmanla/i,
  de: /hitz|koch|köchel|brat|dünst|schwitz|frittier|röst|grill|dämpf|schmelz|zerlass|garen|steif|gehen|anmachen/i,
}

/** Where the first instruction of a sentence ends. In Turkish and German that is after its verb. */
export const CLAUSE_ENDS = {
  // On Hermes, `^` inside a lookbehind does not match.
  en: /,? (?:and )?(?:then|until|so that) |(?<!(?:Give|Allow|Wait)\b.*|\b(?:an?|and|over|the|in|within|after|every|first|last|about|to)),? (?:for )?(?:about |at least |another |a further |just |only |up to )?[\d–½ ]+ (?:sec|min|hour)|(?<=°[CF]),? and |(?<=.{36}), /,
  tr: /(?<=\p{L}{2}[ıiuü]n)(?<!tarçın|zeytin|tahin|jelatin|için|uzun|kalın|yoğun|bütün|derin)(?:,| ve) /u,
  de: /(?<= (?!den |einen )\p{Ll}+[elr]n)(?:,| und) /u,
}
