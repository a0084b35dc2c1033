export const EN_NOTES = `
=== a card with an oven setting
T Nan's rice pudding
I 100g pudding rice
I 50g sugar
I 700ml milk
I nutmeg
S Oven 150
S All in a buttered dish
S 2 hours, stir once
=== a pie in two parts
T # Plum pie

- ## Crust
- ### Ingredients
I - 250 g flour
I - 125 g butter
- ### Method
S 1. Rub the butter into the flour.
S 2. Chill for 30 minutes.

- ## Filling
- ### Ingredients
I - 800 g plums
I - 4 cloves
I - 2 anise stars
- ### Method
S 1. Stone the plums and pile them in with the spices.
S 2. Bake for 45 minutes at 190°C.
=== steps between lists
T Soft eggs
S Melt for 1 minute:
I - 1 tbsp butter
S Stir in and cook 3 minutes:
I - 3 eggs
I - chives
S Eat on toast.
=== a letter
- Hi Jo,

T Marmalade chicken
I 6 chicken thighs
I 3 cloves
I honey
I 2 spoons marmalade

S Smear it all over the chicken and roast 40 mins at 200.
S It catches easily so keep an eye on it.

- Love,
- Mum
=== instructions that resemble buttons
T Whole fish
- Ingredients
I 1 sea bream
I 1 salmon side
- Method
S Scale and gut the fish
S Pin bone the salmon
- Tip: ask the fishmonger to do it.
S Boil the bones for stock and save this for later.
S Grill for 12 minutes.
=== a paragraph after the numbered steps
T Oat bars
I 200 g oats
I 100 g butter
I 3 tbsp syrup
S 1. Melt the butter.
S 2. Add the syrup.
S 3. Stir in the oats.
S 4. Press into a tin.

S They need 25 minutes in the oven at 170°C.
=== a baking section
T Cheese scones
- Ingredients
I - 225 g flour
I - 100 g cheddar
- Method
S - Mix and cut into rounds
- Baking
S Temperature: 200°C
S Time: 20 minutes
=== groups in capitals and in bold
T Crunchy slaw
I 1 cabbage
I 2 carrots
- DRESSING
I 3 tbsp yogurt
I 1 tsp mustard
- **Topping**
I toasted seeds
S Shred, dress and leave for an hour.
=== front matter and a table
- ---
- layout: post
T title: "Pea soup"
- tags:
-   - quick
-   - green
- ---
- | Ingredient | Amount |
- | --- | --- |
I | peas | 500 g |
I | stock | 1 l |
I | mint | |

S Simmer *gently* for 5 minutes and blend.
=== an org file with equipment
T #+TITLE: Flatbread
- #+AUTHOR: me
- * Equipment
- - 1 heavy pan
- - rolling pin
- * Ingredients
I - 300 g flour
I - 200 g yogurt
- * Directions
S Knead, rest 20 minutes, roll thin.
S Dry pan, very hot, a minute a side.
=== two parts without markup
T lemon squares
- base
I 150g flour
I 100g butter
S rub together, press in tin
S bake 15 min

- top
I 3 eggs
I 200g sugar
I juice of 2 lemons
S whisk and pour over
S another 20 min at 170
=== one bulleted list for everything
T Tuna pasta
I • 300g penne
I • tin of tuna
I • sweetcorn
I • 2 tbsp mayo
S • Boil the pasta
S • Cool it under the tap
S • Stir in the rest
=== notes above the list
T Gravy
- Notes
- Grandad never measured, so these amounts are a guess.

I 2 tbsp dripping
I 2 tbsp flour
I 500 ml stock

S Brown the flour in the dripping, then whisk in the stock.
=== an e-mail
- From: Dad
- Subject: Re: stew

T Beef stew
I 500g shin
I a big spoon of mustard
S Leave on a low heat for at least 2 hours.
- Hope that helps
- Sent from my phone
=== a scanned page below a chapter header
- CHAPTER THREE
- Soups and Stews
T Leek and Potato Soup
- Serves 4
I 2 leeks
I 500 g potatoes
S Simmer both for 20 minutes.
=== a web page whose second part has the longer list
- Home
- Recipes
- Search
- Log in
T Rhubarb custard tart
- Print this recipe
- Prep time: 30 min
- Cook time: 40 min
- We make this rhubarb tart every April.
- Ingredients for the pastry
I 200 g flour
I 100 g butter
I 1 yolk
- Method
S Rub together and chill.
S Bake blind for 15 minutes.
- Ingredients for the custard
I 400 g rhubarb
I 300 ml cream
I 80 g sugar
I 3 eggs
- Method
S Whisk, pour over the rhubarb and bake for 25 minutes.
- 2 Comments
- I would add 1 tsp ginger and bake it longer.
- Reply
=== shorthand with a fan oven setting
T mums crumble
I 4 big bramleys
I 6oz flour
I 3oz butter
I 3oz sugar
I cinnamon if you like
S apples in dish w/ a bit of sugar
S rub the rest to crumbs
S 180 fan 35-40 mins
=== steps that are statements
T Yorkshire puds
I eggs - 3
I flour - 140g
I milk - 200ml
I dripping

S Batter needs to rest an hour
S Fat must be smoking hot
S 220, 20 mins, DON'T open the door
=== a list with no numbers
T egg fried rice
I leftover rice
I couple of eggs
I frozen peas
I soy sauce
I spring onion
S scramble eggs first and take out
S rice in on high heat
S peas, soy, eggs back in
=== a step with no verb
T hummus
I can chickpeas
I 3 tbs tahini
I juice of 1 lemon
I garlic clove
I ice water
S food processor 5 whole minutes
S more lemon if it needs it
=== a bare temperature and time
T meatloaf
I 2 lb ground beef
I 1 sleeve saltines crushed
I 2 eggs
I 1 pkt onion soup mix
- glaze
I ketchup
I brown sugar
S 350 1 hr
S glaze last 15 min
=== a forwarded e-mail with a preamble and a signature
- From: Gwen
- Subject: that tart
- Dear all,

- Good to see you at the weekend.

T Treacle tart

I 300g golden syrup
I 100g breadcrumbs

S Warm the syrup, stir in the crumbs and bake for 30 minutes.

- See you at half term
- Gwen
=== a post whose author stands above the dish
- Nora Finch
- 3h ·
T Smoky lentils
I 200 g lentils
I 1 tsp paprika
S Simmer the lentils for 25 minutes.
- My other dinners: https://example.com/nora
=== a collection's name above the dish
- Parish Suppers
T Fish Pie
- Serves 6
I 600 g haddock
I 1 kg potatoes
S Poach the haddock, top with mash and bake for 30 minutes.
- (Best with peas)
=== lists among the steps under one method heading
T Garlic toast
- Method
S Melt in a small pan:
I - 30 g butter
I - 2 cloves garlic
S Brush on the bread and grill for 2 minutes.
=== an ad with no promotion word
T Lemonade
I 4 lemons
I 100 g sugar
S Squeeze the lemons.
- Advertisement
- Garden chairs at half price!
S Stir in the sugar.
`
