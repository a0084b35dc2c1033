/** Returns the summaries that `library` lists for `criteria`, across all sections. */
export function findRecipes(library, criteria) {
  return library.getResults(criteria).sections.flatMap(section => section.summaries)
}
