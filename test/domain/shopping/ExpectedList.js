export const FOODS = ['butter', 'sugar', 'flour']

const sumGrams = shares => shares.reduce((sum, share) => sum + share.grams, 0)
const getRecipeId = sourceId => sourceId.split(':')[0]

/**
 * The cook's own arithmetic, as a flat array of `{ food, sourceId, grams, checked }`. The source 'typed' holds typed
 * amounts, and the source 'edit' what the cook added by editing a line.
 */
export class ExpectedList {
  shares = []
  ratiosBySource = new Map()

  constructor(gramsByRecipe) {
    this.gramsByRecipe = { ...gramsByRecipe }
  }

  selectShares(fields) {
    return this.shares.filter(share => Object.entries(fields).every(([key, value]) => share[key] === value))
  }

  // An edit lasts only as long as its line.
  removeShares(removedShares) {
    this.shares = this.shares.filter(share => share.grams > 0 && !removedShares.includes(share))
    const hasLine = ({ food }) => this.selectShares({ food, checked: false }).some(share => share.sourceId !== 'edit')
    this.shares = this.shares.filter(share => share.sourceId !== 'edit' || hasLine(share))
  }

  getAmounts(food) {
    const [uncheckedTotal, checkedTotal] = [false, true].map(checked => sumGrams(this.selectShares({ food, checked })))
    return { unchecked: uncheckedTotal > 0 ? [uncheckedTotal] : [], checkedTotal }
  }

  getRequiredGrams(sourceId) {
    const gramsByFood = this.gramsByRecipe[getRecipeId(sourceId)]
    return FOODS.map(food => (gramsByFood[food] ?? 0) * (this.ratiosBySource.get(sourceId) ?? 0))
  }

  // The model does not tell checked lines apart, so it cannot attribute an edit to one of them.
  supportsAction({ type, food }) {
    return type !== 'setChecked' || this.selectShares({ food, sourceId: 'edit' }).length === 0
  }

  updateSource(sourceId, previousGrams, { keepsChecked = false } = {}) {
    this.getRequiredGrams(sourceId).forEach((requiredGrams, index) => {
      if (previousGrams?.[index] === requiredGrams && requiredGrams > 0) return
      const food = FOODS[index]
      const shares = this.selectShares({ food, sourceId })
      const clearedGrams = Math.max(0, (previousGrams?.[index] ?? 0) - sumGrams(shares))
      const listedGrams = Math.max(0, requiredGrams - clearedGrams)
      const basketGrams = sumGrams(shares.filter(share => share.checked))
      const checkedGrams = keepsChecked && requiredGrams > 0 ? basketGrams : Math.min(basketGrams, listedGrams)
      const edits =
        shares.some(share => !share.checked) && listedGrams > checkedGrams
          ? this.selectShares({ food, sourceId: 'edit' })
          : []
      this.shares.push(
        { food, sourceId, grams: checkedGrams, checked: true },
        { food, sourceId, grams: listedGrams - checkedGrams, checked: false },
      )
      this.removeShares([...shares, ...edits])
    })
  }

  addRecipe({ recipeId, ratio }) {
    const isListed = this.selectShares({ sourceId: recipeId }).length > 0
    this.ratiosBySource.set(recipeId, ratio + (isListed ? this.ratiosBySource.get(recipeId) : 0))
    for (const [food, grams] of Object.entries(this.gramsByRecipe[recipeId])) {
      this.shares.push({ food, sourceId: recipeId, grams: grams * ratio, checked: false })
    }
  }

  replaceRecipe({ recipeId, ratio }) {
    for (const share of this.shares) if (getRecipeId(share.sourceId) === recipeId) share.sourceId = recipeId
    this.ratiosBySource.set(recipeId, ratio)
    this.updateSource(recipeId, null)
  }

  saveRecipe({ recipeId, gramsByFood }) {
    const isListed = sourceId => getRecipeId(sourceId) === recipeId && this.selectShares({ sourceId }).length > 0
    const sourceIds = [...this.ratiosBySource.keys()].filter(isListed)
    const previousGrams = sourceIds.map(sourceId => this.getRequiredGrams(sourceId))
    this.gramsByRecipe[recipeId] = gramsByFood
    sourceIds.forEach((sourceId, index) => this.updateSource(sourceId, previousGrams[index]))
  }

  removeRecipe({ recipeId }) {
    this.removeShares(this.shares.filter(share => getRecipeId(share.sourceId) === recipeId))
    this.ratiosBySource = new Map([...this.ratiosBySource].filter(([sourceId]) => getRecipeId(sourceId) !== recipeId))
  }

  planRecipe({ recipeId, day, ratio }) {
    const sourceId = `${recipeId}:${day}`
    const previousGrams = this.getRequiredGrams(sourceId)
    this.ratiosBySource.set(sourceId, ratio)
    this.updateSource(sourceId, previousGrams, { keepsChecked: true })
  }

  unplanRecipe({ recipeId, day }) {
    this.removeShares(this.selectShares({ sourceId: `${recipeId}:${day}`, checked: false }))
    this.ratiosBySource.delete(`${recipeId}:${day}`)
  }

  typeItem({ food, grams }) {
    this.shares.push({ food, sourceId: 'typed', grams, checked: false })
  }

  raiseAmount({ food, grams }) {
    this.shares.push({ food, sourceId: 'edit', grams, checked: false })
    this.removeShares([])
  }

  setChecked({ food, checked }) {
    for (const share of this.selectShares({ food })) share.checked = checked
  }

  clearChecked() {
    this.removeShares(this.selectShares({ checked: true }))
  }

  removeAndUndo() {}
}
