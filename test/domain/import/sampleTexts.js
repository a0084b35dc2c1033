// Each sample pairs a text with the title, ingredient lines and steps that it holds.
export const SAMPLE_TEXTS = {
  'an English blog page': {
    text: `Home
Recipes
About
Subscribe to our newsletter
Rainy Day Pear Cake
Jump to Recipe
It rained for nine days, and the pears on the windowsill would not wait. This pear cake was the result.
Ingredients
Pears: choose firm ones.
Butter: the better it is, the better the cake.
Advertisement
Rainy Day Pear Cake
4.8 from 12 votes
Print Pin
Prep Time 15 minutes
Total Time 1 hour hr 5 minutes mins
Servings: 8
Ingredients
1x 2x 3x
For the batter
▢
200 g flour
▢
3 pears, sliced
▢
Salt and nutmeg
Topping
▢
2 tbsp sugar
Cook Mode Prevent your screen from going dark
Instructions
Fold the pears into the flour mixture.
Share the batter between two pans and bake 25 minutes.
Advertisement
Finish
Sprinkle with sugar while warm.
Notes
Keep it covered for three days.
Nutrition
Calories: 310kcal
12 Comments
I added 2 eggs and baked it longer.`,
    title: 'Rainy Day Pear Cake',
    ingredients: ['200 g flour', '3 pears, sliced', 'Salt and nutmeg', '2 tbsp sugar'],
    steps: [
      'Fold the pears into the flour mixture.',
      'Share the batter between two pans and bake 25 minutes.',
      'Finish: Sprinkle with sugar while warm.',
    ],
  },
  'a German page with an ingredient table': {
    text: `Startseite
Anmelden
Zwiebelkuchen vom Blech
Rezept drucken
30 Min.
Arbeitszeit
1 Std. 10 Min.
Gesamtzeit
Zutaten für 6 Personen
Für den Teig:
1.000 g
Mehl
2
Eier
Für den Belag:
500 g
Zwiebeln
Salz und Kümmel
Auf die Einkaufsliste setzen
Nährwerte pro Portion
640 kcal
Zubereitung
Schritt 1
Mehl und Eier zu einem Teig verkneten.
Schritt 2
2 EL Öl erhitzen und die Zwiebeln darin dünsten.
Ähnliche Rezepte
Flammkuchen ganz einfach selber backen.`,
    title: 'Zwiebelkuchen vom Blech',
    ingredients: ['1.000 g Mehl', '2 Eier', '500 g Zwiebeln', 'Salz und Kümmel'],
    steps: ['Mehl und Eier zu einem Teig verkneten.', '2 EL Öl erhitzen und die Zwiebeln darin dünsten.'],
  },
  'a Turkish page': {
    text: `Ana sayfa
Yoğurtlu Havuç Salatası
Paylaş
Kaç kişilik: 4 kişilik
Hazırlık süresi: 10 dakika
Pişirme süresi: 5 dakika
Yoğurtlu Havuç Salatası İçin Malzemeler
4 adet havuç
Tuz
Sos için:
1,5 su bardağı yoğurt
Yarım demet dereotu
Yoğurtlu Havuç Salatası
Nasıl Yapılır?
Havuçları rendeleyip 5 dakika soteleyelim.
Servis: Yoğurtla karıştırıp dereotuyla süsleyin.
Afiyet olsun!
Yorumlar`,
    title: 'Yoğurtlu Havuç Salatası',
    ingredients: ['4 adet havuç', 'Tuz', '1,5 su bardağı yoğurt', 'Yarım demet dereotu'],
    steps: ['Havuçları rendeleyip 5 dakika soteleyelim.', 'Servis: Yoğurtla karıştırıp dereotuyla süsleyin.'],
  },
  Markdown: {
    text: `# 3 Bean Salad
![A bowl of salad](salad.jpg)
## Ingredients
- [ ] **2 cans** beans
* [ ] 1 tbsp [cider vinegar](https://example.com/vinegar)
## Method
1. Drain the beans
2. Toss with the vinegar
## Notes
Serve it cold.`,
    title: '3 Bean Salad',
    ingredients: ['2 cans beans', '1 tbsp cider vinegar'],
    steps: ['Drain the beans', 'Toss with the vinegar'],
  },
  'a note without headings or punctuation': {
    text: 'pancakes\n2 eggs\nmilk 250 ml\npinch of salt\nwhisk everything\nfry 2 min per side',
    title: 'pancakes',
    ingredients: ['2 eggs', 'milk 250 ml', 'pinch of salt'],
    steps: ['whisk everything', 'fry 2 min per side'],
  },
  'a German note': {
    text: 'Milchreis\n1 l Milch\n250 g Reis\nZimt zum Bestreuen\nMilch aufkochen\n30 Min. quellen lassen',
    title: 'Milchreis',
    ingredients: ['1 l Milch', '250 g Reis', 'Zimt zum Bestreuen'],
    steps: ['Milch aufkochen', '30 Min. quellen lassen'],
  },
  'a Turkish note without Turkish letters': {
    text: 'Menemen\nYarim demet maydanoz\n3 yumurta\n2 domates\ntuz\ndomatesleri dogra\n10 dakika pisir',
    title: 'Menemen',
    ingredients: ['Yarim demet maydanoz', '3 yumurta', '2 domates', 'tuz'],
    steps: ['domatesleri dogra', '10 dakika pisir'],
  },
  'a note without amounts': {
    text: 'Summer salad\ntomatoes\ncucumber\nfeta\nChop everything and toss.',
    title: 'Summer salad',
    ingredients: ['tomatoes', 'cucumber', 'feta'],
    steps: ['Chop everything and toss.'],
  },
  'a note without ingredients': {
    text: 'Toast\nSlice the bread.\nGrill it on both sides.',
    title: 'Toast',
    ingredients: [],
    steps: ['Slice the bread.', 'Grill it on both sides.'],
  },
  'a note with unlisted verbs': {
    text: 'Quick oats\n50 g oats\n200 ml milk\nBung it all in a mug.\nNuke it for two minutes.\nEat at once.',
    title: 'Quick oats',
    ingredients: ['50 g oats', '200 ml milk'],
    steps: ['Bung it all in a mug.', 'Nuke it for two minutes.', 'Eat at once.'],
  },
  'a note with two numbered lists': {
    text: 'Ayran\nIngredients:\n1. 500 g yogurt\n2. Cold water\nSteps:\n1) Whisk the yogurt\n2) Add the water',
    title: 'Ayran',
    ingredients: ['500 g yogurt', 'Cold water'],
    steps: ['Whisk the yogurt', 'Add the water'],
  },
  'a note whose lines resemble buttons and headings': {
    text: `Beef Tips
Ingredients
500 g sirloin
Asparagus tips
Nutritional yeast
Directions
Sear the beef
Save the juices
Add to the pan
Top with the remaining ingredients
Share with friends and leave no comment unanswered while you serve.
Leave a comment and share this recipe!`,
    title: 'Beef Tips',
    ingredients: ['500 g sirloin', 'Asparagus tips', 'Nutritional yeast'],
    steps: [
      'Sear the beef',
      'Save the juices',
      'Add to the pan',
      'Top with the remaining ingredients',
      'Share with friends and leave no comment unanswered while you serve.',
    ],
  },
  'a table with the names first': {
    text: 'Biskuit\nZutaten\nMehl\n200 g\nZucker\n100 g\nEier\n4\nZubereitung\nOhne Kommentar 20 Minuten backen.',
    title: 'Biskuit',
    ingredients: ['200 g Mehl', '100 g Zucker', '4 Eier'],
    steps: ['Ohne Kommentar 20 Minuten backen.'],
  },
  'a Markdown table': {
    text: 'Dal\n| Amount | Ingredient |\n|---|---|\n| 200 g | lentils |\n| 1 | onion |\nSimmer for 20 minutes.',
    title: 'Dal',
    ingredients: ['200 g lentils', '1 onion'],
    steps: ['Simmer for 20 minutes.'],
  },
  'a list inside a sentence': {
    text: 'banana fritters\nyou need 2 bananas, 1 egg and 50g oats\nmash it all together and fry',
    title: 'banana fritters',
    ingredients: ['2 bananas', '1 egg', '50g oats'],
    steps: ['mash it all together and fry'],
  },
  'inline headings': {
    text: 'Rührei\nZutaten: 3 Eier, 1,5 EL Butter, Salz\nZubereitung: Alles in der Pfanne stocken lassen.',
    title: 'Rührei',
    ingredients: ['3 Eier', '1,5 EL Butter', 'Salz'],
    steps: ['Alles in der Pfanne stocken lassen.'],
  },
  'a one-line message': {
    text: 'Crepes: 2 eggs, 100 g flour and 300 ml milk. Whisk and fry thinly.',
    title: 'Crepes',
    ingredients: ['2 eggs', '100 g flour', '300 ml milk'],
    steps: ['Whisk and fry thinly.'],
  },
  'copied chat messages': {
    text: `[03/02/26, 18:04] Gran: *Flapjacks*
[03/02/26, 18:04] Gran: 250 g oats
🧈 125 g butter
[03/02/26, 18:05] Gran: Melt the butter, stir in the oats and bake 20 mins 😊`,
    title: 'Flapjacks',
    ingredients: ['250 g oats', '125 g butter'],
    steps: ['Melt the butter, stir in the oats and bake 20 mins 😊'],
  },
  'a scanned page without headings': {
    text: `84 SOUPS
Barley Broth
Serves 4
100 g pearl barley
2 carrots, scrubbed, trimmed and
diced
I tsp thyme
11 vegetable stock
Rinse the barley and simmer it in the
stock for 40 minutes, skimming occa-
sionally.
Add the carrots and thyme, pour in
200 ml water and cook until tender.
85`,
    title: 'Barley Broth',
    ingredients: ['100 g pearl barley', '2 carrots, scrubbed, trimmed and diced', '1 tsp thyme', '1 l vegetable stock'],
    steps: [
      'Rinse the barley and simmer it in the stock for 40 minutes, skimming occasionally.',
      'Add the carrots and thyme, pour in 200 ml water and cook until tender.',
    ],
  },
  'a scanned page with a column of amounts': {
    text: `Ofenkürbis
Zutaten
800 g
2 EL
1
Hokkaido
Olivenöl
Zitrone
Salz
Zubereitung
1 Den Backofen auf 200 Grad Ober-
und Unterhitze vorheizen.
2 Den Kürbis in Spalten schneiden und
52
25 Minuten backen.`,
    title: 'Ofenkürbis',
    ingredients: ['800 g Hokkaido', '2 EL Olivenöl', '1 Zitrone', 'Salz'],
    steps: [
      'Den Backofen auf 200 Grad Ober- und Unterhitze vorheizen.',
      'Den Kürbis in Spalten schneiden und 25 Minuten backen.',
    ],
  },
  'a scanned page with interleaved columns': {
    text: `Bulgur Pilavı
2 su bardağı bulgur
Soğanı yemeklik doğrayıp tereyağında
1 adet soğan
pembeleşinceye kadar kavurun.
50 g tereyağı
Bulguru ve sıcak suyu ekleyip kısık
4 su bardağı su
ateşte 15 dakika pişirin.`,
    title: 'Bulgur Pilavı',
    ingredients: ['2 su bardağı bulgur', '1 adet soğan', '50 g tereyağı', '4 su bardağı su'],
    steps: [
      'Soğanı yemeklik doğrayıp tereyağında pembeleşinceye kadar kavurun.',
      'Bulguru ve sıcak suyu ekleyip kısık ateşte 15 dakika pişirin.',
    ],
  },
}
