export const SAMPLE_BLOG_TEXT = `Home
Recipes
Subscribe to the newsletter
Lemon Barley Soup
Jump to Recipe
The winter our heating gave out, we lived in the kitchen for three weeks, and this soup lived there with us. It began as a way to use up half a bag of barley and the last lemon in the bowl, and by the time the repair van finally found our lane it had become the thing that everyone asked for. I have tried to improve it since, with better stock and fancier herbs, and every time I come back to the plain version below.
Advertisement
Lemon Barley Soup
Serves 4
Total time: 50 minutes
Ingredients
▢ 2 tbsp olive oil
▢ 1 onion, chopped
▢ 2 carrots, diced
▢ 150 g pearl barley
▢ 1200 ml vegetable stock
▢ 1 lemon
▢ Salt and pepper
Instructions
Warm the olive oil in a pot and soften the onion and carrots for 8 minutes.
Add the barley and 1200 ml stock, then simmer for 35 minutes, until tender.
Squeeze in the lemon, season with salt and pepper and serve.
Share this recipe
Leave a comment`

export const SAMPLE_PAGE_TEXT = `Plum Skillet Cake
Serves 8
3 eggs
150 g sugar
125 g butter, melted
200 g flour
2 tsp baking powder
6 plums, halved
Heat the oven to 180 °C. Whisk the eggs and
sugar for 4 minutes, then fold in the but-
ter, flour and baking powder.
Scrape into a buttered skillet, press in the
plums and bake for 35 minutes.
112`
