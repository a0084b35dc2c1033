import { splitPhrases } from '../../text/splitText'

export const EN_VOCABULARY = {
  ingredientHeadings: splitPhrases(`
    Ingredients, ingredient list, what you need, what you'll need, you will need, you'll need, you need`),
  ungroupedHeadings: ['Other ingredients'],
  stepHeadings: splitPhrases(`
    Instructions, directions, method, preparation, steps, procedure, how to, let's make it, what to do`),
  endHeadings: splitPhrases(`
    notes, note, tips, tip, nutrition, nutritional, video, equipment, special equipment, tools, utensils, storage,
    variations, variation, option, top tip, pro tip, make ahead, leftovers, substitutions, comments, reviews,
    related, recommended, faq, faqs, frequently asked, tags, tagged, keyword, keywords, allergens, discussion,
    questions, categories, filed under, about the author, you may also, you might also, more recipes,
    similar recipes, other recipes, more from, serving suggestions, products, shop this, discover more, previous,
    next recipe, next post, ratings,
    leave a comment, leave a reply, leave a review, leave a rating`),
  nonHeadings: splitPhrases(`
    nutritional yeast, asparagus tips, beef tips, steak tips, sirloin tips, tri-tip, tip the, tip in, tip into,
    tip onto, tip out`),
  closings: splitPhrases(`
    did you make, did you try, did you love, did you like, did you enjoy, tried this, made this, have you tried,
    if you make this, if you try this, if you enjoyed, if you liked, if you loved, love this recipe,
    like this recipe, originally appeared, originally published, recipe by, recipe from, adapted from, reprinted,
    excerpted, posted, copyright, ©, this post, rate this`),
  controls: splitPhrases(`
    ad, add, remove, close, reply, saved, us, usa, usm, menu, home, search, recipes, amount, ingredient, loading,
    log in, log out, tweet, twitter, whatsapp, share, save, pin it, thanks, thank you, media omitted`),
  controlPrefixes: splitPhrases(`
    print, pin, save recipe, save to, share this, share on, share recipe, share tweet, email, rate, review, comment,
    add comment, sign up, sponsored, jump to, skip to, back to, scale, units, metric, us customary, us standard,
    imperial, convert, cook mode, cooking mode, keep screen, keep the screen, add to favorites, add to favourites,
    add to list, add to meal, shop, buy, order, get ingredients, get recipe, view, show, hide, see, read more,
    watch, photo, image, credit, copy, select, deselect, original recipe, amount measure, visit,
    amount ingredient, add to bag, add to basket`),
  boilerplate: splitPhrases(`
    subscribe, newsletter, advertisement, affiliate, your email, your inbox, email this, save this,
    share this, a comment, the comments, a rating, a review, follow me, follow us, tag me, tag us, instagram,
    facebook, pinterest, rights reserved, privacy policy, shopping list, grocery list, to cart, click here,
    photo credit, your screen, votes, amazon,
    comment below, with your friends`),
  factLabels: splitPhrases(`
    author, course, cuisine, category, diet, difficulty, cost, serving, serving size, per serving, updated,
    published, by`),
  nutrients: splitPhrases(`
    calories, kcal, cal, energy, fat, total fat, saturated fat, saturates, carbs, carbohydrates, carbohydrate,
    protein, fiber, fibre, sodium, cholesterol, sugars`),
  yieldLabels: splitPhrases('Yield, yields, serves, servings, makes, portions, feeds, number of servings, portion'),
  yieldVerbs: ['serves', 'makes'],
  valuePrefixes: ['for', 'about'],
  perWords: ['per'],
  degreeWords: ['degrees'],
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
  groupStarts: splitPhrases('for, to serve, to make, to finish, to garnish, to decorate, to assemble'),
  groupEnds: splitPhrases(`
    ingredients, sauce, dough, batter, filling, topping, toppings, crust, base, frosting, icing, glaze, dressing,
    marinade, garnish, garnishes, rub, brine, streusel, crumble, ganache, buttercream, cake, cupcakes, muffins,
    salad, slaw, vinaigrette, coating, assembly, layer, mixture, meatballs, soup, add-ins, mix-ins, seasonings,
    other, main, blend, stuffing, sponge`),
  staples: splitPhrases(`
    salt, pepper, oil, spray, water, ice, sugar, flour, soy, hot, worcestershire, fish, ranch, taste, or, favorite,
    choice, desired, juice, zest, cheese, butter, parsley, cilantro, herbs, seeds`),
  controlSuffixes: splitPhrases('reviews, review'),
  counters: splitPhrases('votes, vote, reviews, review, ratings, comments, comment, shares, stars, star, likes'),
  conjunctions: splitPhrases('and, or'),
  purposeWords: splitPhrases('to, for'),
  vagueAmounts: splitPhrases('pinch, a pinch, dash, handful'),
  itemWords: splitPhrases(`
    pinch, dash, handful, splash, juice, zest, few, some, a, half, one, two, three, four, bunch, fresh, chopped,
    grated, sprig`),
  genericWords: splitPhrases('recipe, recipes, the, and, with, for, this, you, your, our, all'),
  titlePrefixes: splitPhrases("title:, recipe:, recipe for, here's the recipe for, here is the recipe for"),
  creditLabels: splitPhrases('photo, photos, image'),
  canWords: splitPhrases('can, cans, tin, tins, canned, tinned'),
  liquids: splitPhrases('water, milk, stock, broth, oil'),
  connectives: splitPhrases(`
    and, or, of, the, a, an, to, into, in, with, for, plus, about, until, finely, roughly, thinly`),
  commonWords: splitPhrases(`
    the, and, with, until, of, to, cup, cups, tbsp, tsp, salt, flour, eggs, sugar, oil, milk, minutes`),
  verbs: splitPhrases(`
    add, adjust, allow, arrange, assemble, bake, baste, beat, blanch, blend, blitz, boil, bring, broil, brush,
    chill, chop, coat, combine, continue, cook, cool, cover, crack, crush, cut, decorate, dice, dip, discard,
    dissolve, divide, drain, drizzle, dust, enjoy, fill, finish, flip, fold, form, freeze, fry, garnish, grate,
    grease, grill, grind, heat, keep, knead, ladle, lay, leave, let, line, marinate, mash, melt, microwave, mix,
    pat, peel, place, poach, pour, preheat, prepare, press, process, pulse, puree, put, reduce, refrigerate, remove,
    repeat, rest, return, rinse, roast, roll, rub, saute, scatter, scoop, scrape, sear, season, serve, set, shake,
    shape, sift, simmer, slice, soak, spoon, spread, sprinkle, squeeze, steam, stir, store, strain, take, throw,
    toast, top, toss, transfer, trim, turn, wash, whip, whisk, wrap`),
  isVerbFinal: false,
  verbPrefixSource: '',
  verbSuffixSource: '',
}
