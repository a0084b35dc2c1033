import { hashText } from '../text/hashText'

export const IDEA_COUNT = 8
export const MAX_EVENING_MINUTES = 60

const MAX_IDEAS_PER_GROUP = 2
// A prime larger than any catalog, so that stepping by it visits every index once.
const STRIDE = 1_000_003

const isEveningDish = ({ source, kinds, totalMinutes }) =>
  source === 'builtin' && totalMinutes <= MAX_EVENING_MINUTES && kinds.includes('main_dish')

function addsVariety(summary, ideas) {
  const hasRoom = field => ideas.filter(idea => idea[field] === summary[field]).length < MAX_IDEAS_PER_GROUP
  const previousIdea = ideas[ideas.length - 1]
  return ['chapter', 'cuisine'].every(field => summary[field] !== previousIdea?.[field] && hasRoom(field))
}

/**
 * Returns varied main dishes out of `summaries`, the same ones throughout `date`. Every other one is an everyday dish
 * for speakers of `language`. User recipes are left out, because adding one would change the day's ideas.
 */
export function pickIdeas(summaries, { date, language }) {
  const dishes = summaries.filter(isEveningDish)
  const ideas = []

  function findDish(isSuitable) {
    const startIndex = hashText(`${ideas.length} ${date} ${language}`)
    for (let offset = 0; offset < dishes.length; offset++) {
      const dish = dishes[(startIndex + offset * STRIDE) % dishes.length]
      if (isSuitable(dish) && !ideas.includes(dish)) return dish
    }
    return null
  }

  while (ideas.length < Math.min(IDEA_COUNT, dishes.length)) {
    const prefersEveryday = ideas.length % 2 === 0
    ideas.push(
      findDish(dish => dish.everydayIn.includes(language) === prefersEveryday && addsVariety(dish, ideas)) ??
        findDish(dish => addsVariety(dish, ideas)) ??
        findDish(() => true),
    )
  }
  return ideas
}
