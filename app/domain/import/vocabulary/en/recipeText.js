import { splitPhrases } from '../../../text/splitText'

export const EN_RECIPE_TEXT = {
  ingredientHeadings: splitPhrases(`
    Ingredients …, … ingredients, ingredient list, what you need, what you'll need, … you'll need, … you will need,
    … you need`),
  stepHeadings: splitPhrases(`
    … Instructions …, … directions …, … method, preparation, prep, steps, … procedure, process, step by step, how to …,
    let's make it, what to do`),
  noteHeadings: splitPhrases(`
    notes, note, tips, tip, tips for …, hint, hints, storage, variations, variation, option, make ahead, leftovers,
    substitutions, modifications, serving suggestions, before you begin, how to store …, source, sources, references,
    links, see also, serve with, PS, NB, information`),
  equipmentHeadings: splitPhrases('equipment …, special equipment, tools …, utensils …'),
  asideHeadings: splitPhrases(`
    nutrition …, nutritional, nutritional analysis …, nutritional facts …, video, videos, recipe video,
    watch the video …, tags …, tagged …, keyword …, keywords …, allergens …, details, categories …, … products`),
  endHeadings: splitPhrases(`
    comments, reviews, ratings, discussion, questions, faq, faqs, frequently asked …, related …, recommended,
    filed under …, posted …, about the author, you may also …, you might also …, more recipes …, similar recipes …,
    other recipes …, more from …, previous …, next recipe …, next post …, leave a reply …, leave a comment …,
    leave a review …, no ratings …, did you …, have you tried …, tried this …, made this …, if you make this …,
    if you try this …, if you enjoyed …, if you liked …, if you loved …, love this recipe …, like this recipe …,
    rate this …, copyright …`),
  sources: splitPhrases(`
    … adapted from …, recipe by …, recipe from …, recipe found …, recipe created …, recipe courtesy …, inspired by …,
    … originally published …, … originally appeared …, reprinted …, excerpted …, see note …, see notes …,
    from the kitchen of …`),
  greetings: splitPhrases(`
    hi …, hey …, hello …, dear …, sure, ok …, okay …, thanks …, thank you …, love, love you …, lots of love …, … xx,
    … xxx, x, … xoxo, cheers, … regards, good luck …, let me know …, hope …, happy cooking, happy baking,
    bon appétit, … that's it, lol, here you go …, here it is …, here's …, here is …, sent from my …, see you …, lmk …`),
  mailHeaders: splitPhrases('from, to, cc, subject, sent, date'),
  buttons: splitPhrases(`
    print, pin, save, saved, share, tweet, email, rate, review, comment, reply, close, edit, copy, copy ingredients,
    menu, home, search, recipes, log in, log out, sign up, twitter, whatsapp, scale, units …, us, usa, about,
    contact, metric, us customary, us standard, imperial, cups, U.S., stars, star, votes, vote, shares, likes,
    loading, select all, deselect all, amount, quantity, ingredient, media omitted, latest videos, jump to …,
    skip to …, cook mode …, cooking mode …, add to favorites, add to favourites, add to list, add to meal …,
    add to bag, add to basket, shop ingredients …, shop recipe …, shop this …, get started, start cooking, … buy now,
    get ingredients, get recipe, view …, show …, hide …, convert …, original recipe …, photo …, image …`),
  adLabels: splitPhrases('ad, advertisement …, sponsored …'),
  promotions: splitPhrases(`
    subscribe, newsletter, affiliate, sponsored, your email, your inbox, email this, save this, share this, a comment,
    the comments, comment below, a rating, a review, follow me, follow us, tag me, tag us, instagram, facebook,
    pinterest, amazon, rights reserved, privacy policy, shopping list, grocery list, to cart, click here, photo credit,
    your screen, screen awake, your device, discount, coupon, promo code, with code, use code,
    cookie policy, cookies policy, terms of use, rss`),
  teasers: splitPhrases('read more …, also try …, try next …, watch how …'),
  fillers: splitPhrases(`
    recipe, the, this, my, our, your, it, all, and, to, on, from, per, more, top, pro, chef's, cook's, expert, extra,
    additional, kitchen, info, information, facts, needed, reader, unit, measure, notes, you, you'll, need, required`),
  ungroupedHeadings: ['Other ingredients'],
  groupLabels: splitPhrases('for …, to serve …, to make …, to finish, to garnish, to decorate, to assemble, optional'),
  partNames: splitPhrases(`
    sauce, dough, batter, pastry, filling, topping, toppings, crust, base, frosting, icing, glaze, dressing, marinade,
    garnish, garnishes, rub, brine, streusel, crumble, ganache, buttercream, cake, salad, slaw, vinaigrette, coating,
    assembly, layer, mixture, add-ins, mix-ins, stir-fry, seasonings, other, main, stuffing, sponge, egg wash, drizzle`),
  staples: splitPhrases(`
    salt, pepper, oil, spray, water, ice, sugar, flour, soy, hot, worcestershire, fish, taste, favorite, choice,
    desired, juice, zest, cheese, butter, parsley, cilantro, herbs, seeds`),
  vagueAmounts: splitPhrases(`
    pinch, a pinch, good pinch, a little, a sprinkle, a dash, a handful, a splash, a knob, plenty of, a few, bit of,
    a bit of, couple of, lots of, drizzle of, squeeze of, glug, dash, handful, splash, knob, few, some, bunch, sprig,
    juice of, zest of`),
  metadataLabels: splitPhrases(`
    author, course, cuisine, category, diet, difficulty, cost, serving, serving size, per serving, updated,
    published, by`),
  nutrients: splitPhrases(`
    calories, kcal, cal, energy, fat, total fat, saturated fat, saturates, carbs, carbohydrates, carbohydrate,
    protein, fiber, fibre, sodium, cholesterol, sugars, total fiber, dietary fiber, potassium, calcium, iron,
    vitamin a, vitamin c`),
  yieldLabels: splitPhrases('Yield, yields, serves, servings, makes, portions, feeds, number of servings, portion'),
  valuePrefixes: splitPhrases('for, about, around, approx., approximately'),
  perWords: ['per'],
  dozenWords: ['dozen'],
  dayWords: splitPhrases('days, weeks'),
  degreeWords: ['degrees'],
  ovenWords: splitPhrases('oven, temperature, gas mark, gas, fan'),
  panWords: splitPhrases('pan, tin, dish, tray'),
  yieldUnits: {
    serving: splitPhrases('servings, serving, portions, portion, people, persons, person'),
    piece: splitPhrases('pieces, piece'),
    slice: splitPhrases('slices, slice'),
    loaf: splitPhrases('loaves, loaf'),
    jar: splitPhrases('jars, jar'),
    batch: splitPhrases('batches, batch'),
  },
  timeLabels: {
    total: splitPhrases('Total time, total, ready in, ready, prep & cook time, takes'),
    unspecified: splitPhrases('time, duration'),
    preparation: splitPhrases('Prep time, preparation time, prep, active time, active, hands-on time'),
    cooking: splitPhrases('Cook time, cooking time, bake time, baking time, cook'),
    resting: splitPhrases(`
      rest time, resting time, chill time, chilling time, rise time, additional time, inactive time`),
  },
  minuteUnit: 'min',
  stepWords: ['step'],
  listConjunctions: ['and'],
  conjunctions: splitPhrases('and, or'),
  purposeWords: splitPhrases('to, for'),
  chapterNames: splitPhrases(`
    chapter …, starters, appetizers, soups, stews, salads, mains, main courses, main dishes, sides, side dishes, meat,
    poultry, fish, seafood, vegetables, desserts, puddings, cakes, baking, breads, breakfast, sauces, drinks`),
  titleTemplates: splitPhrases(`
    subject: re:/fw:/fwd: _, title:/recipe:/subject: _, recipe for _, … the/my/this/our recipe for the _,
    … the/my/this/our recipe for _, … here's/heres/is the/my/that _ recipe …, … for the _ you/you'll/u … need,
    … for _ you/you'll/u … need, _ you/you'll/u … need, … ok/so for the _`),
  creditLabels: splitPhrases('photo, photos, image'),
  liquids: splitPhrases('water, milk, stock, broth, oil'),
  connectives: splitPhrases(`
    and, or, of, the, a, an, to, into, in, with, for, plus, about, until, finely, roughly, thinly`),
  commonWords: splitPhrases(`
    the, and, with, until, of, to, cup, cups, tbsp, tsp, salt, flour, eggs, sugar, oil, milk, minutes, ingredients`),
  methodWords: splitPhrases(`
    until, till, til, then, meanwhile, when, while, everything in, all in, goes, together, overnight, oven, fridge,
    into a, into the, in the, on top, at the end, it, them`),
  firstPersonWords: splitPhrases("I, I'm, I've, my"),
  remarkWords: splitPhrases('for, or, if, optional, to taste, to serve, to garnish, as needed'),
  clauseWordSource:
    'the|in|on|out|up|over|is|be|must|should|needs?|dont|not|first|last|minutes|mins?|hours?|hrs?|before|after|onto|at|off|pan|bowl|pot',
  adverbs: splitPhrases('then, now, first, next, just, also'),
  leadingVerbs: splitPhrases(`
    add, adjust, allow, arrange, assemble, bake, baste, beat, blanch, blend, blitz, boil, bring, broil, brush, check,
    chill, chop, coat, combine, continue, cook, cool, cover, crack, crush, cut, decorate, deglaze, dice, dip,
    discard, dissolve, divide, drain, drizzle, drop, dump, dust, eat, enjoy, fill, finish, flip, fold, form, freeze,
    fry, garnish, grate, grease, grill, grind, heat, keep, knead, ladle, lay, layer, leave, let, line, make,
    marinate, mash, melt, microwave, mix, pat, peel, place, poach, pop, pour, preheat, prepare, press, process,
    pulse, puree, put, reduce, refrigerate, remove, repeat, rest, return, rinse, roast, roll, rub, saute, scatter,
    scoop, scrape, sear, season, serve, set, shake, shape, shred, sift, simmer, slice, soak, soften, spoon, spread,
    sprinkle, squeeze, steam, stir, store, strain, stuff, take, throw, toast, top, toss, transfer, trim, turn, wait,
    wash, whip, whisk, wrap, scramble, bung, chuck, sweat, thicken, reheat, skim, flatten, scald, prick, halve`),
}
