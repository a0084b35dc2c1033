export const ENGLISH_STEPS = `
3 tbsp olive oil | Heat [2 tbsp>4 tbsp] of the oil in a large skillet and brown the chicken in 2 batches.
4 cloves garlic | Mince [2 cloves>4 cloves] and leave the rest whole.
1 lb spaghetti | Before draining, scoop out [1 cup>2 cups] of the cooking water.
6 tbsp butter | Dot the top with the remaining [2 tbsp>4 tbsp] butter and bake for 25 minutes.
500 g flour | Knock back the dough, cut it into [12>24] equal pieces and arrange them in 3 rows.
2 cups flour | Line [18>36] muffin cups with paper liners and fill them 2/3 full.
2 cups flour | Drop by rounded tablespoonfuls, 2 inches apart, onto 2 baking sheets.
2 cups flour | Using about 2 tbsp of dough per cookie, roll into balls.
500 g ground beef | With damp hands, form the mixture into [4>8] patties, each about 2 cm thick.
4 eggs | Make [4>8] wells in the sauce and crack an egg into each.
4 eggs; 150 g sugar | Separate [3>6] of the eggs and beat the whites with [50 g>100 g] sugar.
2 lemons | Zest [1 lemon>2 lemons] and cut the other into 6 wedges.
9 lasagna noodles; 4 cups marinara | Spread [1 cup>2 cups] marinara in the dish and cover with [3>6] noodles.
8 slices bread; 4 slices cheddar | Butter [4 slices>8 slices] of bread and top each with 1 slice of cheddar.
1 l stock | Add the stock, 1 ladle at a time, stirring until it is absorbed.
2 tsp cornstarch | Whisk the cornstarch with [2 tbsp>4 tbsp] cold water to make a slurry.
250 g butter | Give the dough 3 more turns, chilling for 30 minutes between each.
4 salmon fillets | Tear off [4>8] sheets of foil and set a fillet on each.
4 chicken thighs | Make 3 deep slashes in each thigh.
1 whole chicken | Cut the chicken into 8 pieces and season well.
500 g shrimp | Thread 4 shrimp onto each of [6>12] skewers.
1 cup powdered sugar | If the glaze is too thick, thin it with [1-2 tsp>2–4 tsp] milk.
300 g rice | Rinse the rice 3 times, then cover with [450 ml>900 ml] water.
300 g rice | Use 2 parts water to 1 part rice.
200 g chocolate | Melt two thirds of the chocolate and chop the remaining [70 g>140 g].
12 corn tortillas; 2 cups cheese | Fill each tortilla with about ⅓ cup chicken and 2 tbsp cheese.
3 cups flour | Turn the mixer to speed 2 and add the flour ½ cup at a time.
500 ml cream | Pour the custard into [six>12] 150 ml ramekins.
2 sprigs rosemary; 2 bay leaves | Tuck in [2 sprigs>4 sprigs] of rosemary and both bay leaves.
1 kg strawberries | Ladle into sterilized jars; you will need about [5>10] jars.
400 g puff pastry | Cut the pastry into a 4 by 3 grid.
2 cups flour | For each pancake, pour ¼ cup onto the griddle and cook until bubbly.
24 wonton wrappers | Working with 6 wrappers at a time, brush the edges with water.
60 ml gin | Shake with ice, add [2 dashes>4 dashes] of bitters and strain.
3 bananas | Mash [two>4] of the bananas and slice the third.
500 g flour | Weigh the dough and divide by [8>16]; each piece should be about 100 g.
1 tsp salt | Season with [½ tsp>1 tsp] salt and 10 grinds of pepper.
4 tbsp oil | Pour off all but [1 tbsp>2 tbsp] of the fat.
200 g oats | Press into the pan, chill, and slice into [16>32] bars. They keep for 5 days.
600 g potatoes | Fry 3 or 4 latkes per batch, about 4 minutes a side.
`
