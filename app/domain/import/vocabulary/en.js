import { splitPhrases } from '../../text/splitText'

export const EN_VOCABULARY = {
  ingredientHeadings: splitPhrases(`
    Ingredients …, … ingredients, … you'll need, … you will need, … you need, shopping, what you need, stuff you need`),
  stepHeadings: splitPhrases(`
    … Instructions …, … directions …, preparation, steps, … procedure, how to …, prep, what to do, … method …`),
  noteHeadings: splitPhrases(`
    notes, note, tips, tip, tips for …, hint, storage, variations, make ahead, leftovers, substitutions,
    serving suggestions, how to store …, source, sources, links, see also, serve with, PS, edit, update, next time,
    important, option, information, references, variation, modifications, ETA`),
  equipmentHeadings: splitPhrases('equipment …, special equipment, tools …, utensils …'),
  asideHeadings: splitPhrases(`
    nutrition …, video, videos, tags …, keywords …, allergens …, categories …, … products, keyword …, details,
    nutritional info, nutritional facts …, nutritional analysis …`),
  endHeadings: splitPhrases(`
    comments, reviews, ratings, questions, faq, frequently asked …, related …, recommended, you may also …,
    you might also …, more recipes …, similar recipes …, previous …, leave a reply …, leave a comment …, did you …,
    have you tried …, tried this …, if you make this …, love this recipe …, rate this …, copyright …`),
  sources: splitPhrases(`
    … adapted from …, recipe by …, recipe from …, recipe courtesy …, … originally published …, reprinted …, see notes …,
    from the kitchen of …, contributed by …, written by …, posted by …, keeps …, freezes …, next time …,
    can be frozen …, goes well with …, great with …, doubles …, submitted by …`),
  greetings: splitPhrases(`
    hi …, hey …, hello …, dear …, sure, ok …, okay …, thanks …, thank you …, … xx, cheers, … regards, good luck …,
    let me know …, hope …, bon appétit, … that's it, here you go …, here's …, here is …, sent from my …, happy …,
    … love to …, take care, call me …, love …, right so, forwarded …`),
  mailHeaders: splitPhrases('from, to, cc, subject, sent, date'),
  buttons: splitPhrases(`
    print, pin, save, share, email, rate, review, comment, reply, close, edit, copy, menu, home, search, recipes,
    log in, scale, units …, us, contact, metric, us customary, imperial, stars, star, votes, vote, likes, select all,
    amount, quantity, ingredient, media omitted, jump to …, skip to …, cook mode …, add to favorites, add to list,
    shop ingredients …, … buy now, get ingredients, view …, show …, hide …, convert …, photo …, image …, posts, member,
    comments, reviews, ratings, get started, get recipe …, deselect all, like, done, follow, cups, about, ingredients,
    volume, upvotes, grams, original recipe …, shop this …, local offers`),
  adLabels: splitPhrases('ad, advertisement …, sponsored …, read more …, … latest videos, views …'),
  promotions: splitPhrases(`
    subscribe, newsletter, affiliate, sponsored, your email, your inbox, save this, share this, a comment,
    comment below, a review, follow me, tag me, instagram, facebook, pinterest, amazon, rights reserved, privacy policy,
    shopping list, to cart, click here, your screen, discount, promo code, cookie policy, terms of use, grocery list,
    the comments, tag a friend, cookies policy`),
  fillers: splitPhrases(`
    recipe, the, this, my, our, your, it, all, and, to, on, from, per, more, top, chef's, extra, information, facts,
    needed, unit, measure, notes, you, you'll, need, required, what, list, info, pro, expert, additional`),
  ungroupedHeadings: splitPhrases('Other ingredients, recipe'),
  groupLabels: splitPhrases('for …, to serve …, to make …, to finish, to garnish, to decorate, optional, recipe'),
  partNames: splitPhrases(`
    sauce, dough, batter, pastry, filling, topping, toppings, crust, base, frosting, icing, glaze, dressing, marinade,
    garnish, rub, streusel, crumble, ganache, buttercream, cake, salad, vinaigrette, coating, assembly, layer, mixture,
    stuffing, sponge, mix, fry, wash, seasonings, main, wet, dry, other, ins`),
  staples: splitPhrases(`
    salt, pepper, oil, spray, water, ice, sugar, flour, soy, hot, worcestershire, fish, taste, favorite, choice,
    desired, juice, zest, cheese, butter, parsley, cilantro, herbs, seeds`),
  vagueAmounts: splitPhrases(`
    pinch, a pinch, a little, a dash, a handful, a splash, a knob, plenty of, a few, bit of, couple of, lots of,
    squeeze of, dash, handful, splash, knob, few, some, bunch, juice of, zest of, good pinch, a sprinkle, glug`),
  metadataLabels: splitPhrases(`
    author, course, cuisine, category, difficulty, serving, serving size, per serving, updated, published, by, calories,
    kcal, energy, fat, total fat, saturated fat, carbs, carbohydrates, protein, fiber, fibre, sodium, cholesterol,
    potassium, calcium, iron, vitamin a, vitamin c, dietary fiber, total fiber, easy, vegan, vegetarian, gluten-free`),
  yieldLabels: splitPhrases('Yield, yields, serves, servings, makes, portions, feeds, number of servings, portion'),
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
    resting: splitPhrases('rest time, resting time, chill time, rise time, additional time, inactive time'),
  },
  minuteUnit: 'min',
  stepWords: ['step'],
  listConjunctions: ['and'],
  purposeWords: splitPhrases('to, for'),
  chapterNames: splitPhrases('chapter …, starters, soups, stews, salads, desserts, … dishes, … recipes, … cookbook'),
  dishWords: splitPhrases(`
    soup, stew, salad, cake, pie, bread, cookies, muffins, pancakes, crumble, curry, chili, rice, pasta, chicken,
    casserole, pudding, tart, brownies, scones, biscuits, buns, chowder, lasagna, risotto, chutney, loaf, cobbler`),
  titleTemplates: splitPhrases(`
    subject: re:/fw:/fwd: _, title:/recipe:/subject: _, recipe for _, … the/my/this/our recipe for _,
    … here's/heres/is the/my/that _ recipe …, … for _ you/you'll/u … need, _ you/you'll/u … need,
    … here/here's/heres is/the/my _ you/u …, … here/here's/heres is/the/my _`),
  liquids: splitPhrases('water, milk, stock, broth, oil'),
  connectives: splitPhrases('and, or, of, the, a, an, to, into, in, with, for, plus, about, until, finely, roughly'),
  commonWords: splitPhrases('the, and, with, of, to, cup, cups, tbsp, tsp, eggs, milk, minutes, ingredients'),
  methodWords: splitPhrases(`
    until, till, then, meanwhile, when, while, everything in, all in, goes, together, overnight, oven, fridge, into the,
    in the, on top, at the end, it, them`),
  conversationWords: splitPhrases("I, I've, me, we, guys, lol, video, channel, link, today, he, she"),
  remarkWords: splitPhrases('for, or, if, optional, to taste, to serve, to garnish, as needed'),
  clauseWordSource:
    'the|in|on|out|up|over|is|be|must|should|needs?|dont|not|first|last|minutes|mins?|hours?|hrs?|before|after|onto|at|off|pan|bowl|pot',
  leadingVerbs: splitPhrases(`
    add, adjust, allow, arrange, assemble, bake, baste, beat, blanch, blend, blitz, boil, bring, broil, brush, check,
    chill, chop, coat, combine, continue, cook, cool, cover, crack, crush, cut, decorate, deglaze, dice, dip, discard,
    dissolve, divide, drain, drizzle, drop, dump, dust, eat, enjoy, fill, finish, flip, fold, form, freeze, fry,
    garnish, grate, grease, grill, grind, heat, keep, knead, ladle, lay, layer, leave, let, line, make, marinate, mash,
    melt, microwave, mix, pat, peel, place, poach, pop, pour, preheat, prepare, press, process, pulse, puree, put,
    reduce, refrigerate, remove, repeat, rest, return, rinse, roast, roll, rub, saute, scatter, scoop, scrape, sear,
    season, serve, set, shake, shape, shred, sift, simmer, slice, soak, soften, spoon, spread, sprinkle, squeeze, steam,
    stir, store, strain, stuff, take, throw, toast, top, toss, transfer, trim, turn, wait, wash, whip, whisk, wrap,
    scramble, bung, chuck, sweat, thicken, reheat, skim, flatten, scald, prick, halve`),
  approximations: splitPhrases(`
    about, approx., approx, around, up to, scant, heaping, heaped, generous, optional, plus, ~, ≈, approximately,
    roughly, at least, a scant`),
  unitModifiers: splitPhrases(`
    heaping, heaped, level, rounded, scant, generous, good, packed, lightly, loosely, firmly, tightly, large, big,
    medium, small, thin, thick, full, fat, or more, or so`),
  qualifiers: splitPhrases('each, heaped, level'),
  literalLabels: splitPhrases('piece, pieces, dozen, inch, inches, cm'),
  formatSizePerPiece: size => `${size} each`,
  portionCuts: splitPhrases(`
    fillet, filet, steak, chop, cutlet, breast, thigh, leg, shank, rack, loin, chickens, hens, lobster, fish, trout`),
  additionWords: ['plus', 'and', '&'],
  alternativeWords: splitPhrases('or, or use, or substitute, substitute, alternatively'),
  companionWords: splitPhrases(`
    with, in, mixed with, beaten with, whisked with, combined with, thinned with, dissolved in, soaked in`),
  connectors: splitPhrases('of, from, a, an'),
  foodParts: splitPhrases('juice, zest, rind'),
  identifierWords: splitPhrases('type, tipo, size, no, number, note, notes, page, step, grade, omega, day, part'),
  remarks: splitPhrases(`
    to taste, to serve, to garnish, to decorate, to finish, as needed, as required, if needed, if desired, for, plus,
    optional, divided, such as, at room temperature, cut into, or to taste, or more, about`),
}
