import type { TopicVocabulary } from './topicVocabulary';

export const FOOD_VOCABULARY: TopicVocabulary = {
  aliases: ['recipes', 'recipe', 'cooking', 'meals', 'baking'],
  decisive: `
    recipe ingredient preheat simmer marinate marinade saute knead tbsp tsp tablespoon teaspoon
    meal_plan meal_prep meal_idea dinner_idea lunch_idea breakfast_idea dinner_party batch_cook
    slow_cooker air_fryer instant_pot pressure_cooker dutch_oven stir_fry sourdough_starter
    restaurant bistro trattoria tasting_menu tasting_note wine_tasting michelin lasagne lasagna
    risotto carbonara bolognese paella biryani shakshuka tiramisu banana_bread casserole braise
    vinaigrette potluck to_eat to_cook pour_over`,
  typical: `
    cook cooking bake baking roast fry grill boil poach whisk stir chop dice sear blanch
    caramelise caramelize drizzle garnish season_with serve_with serves serving oven skillet
    saucepan wok pan dough batter frosting icing ganache glaze broth gravy dressing dinner lunch
    breakfast brunch supper dessert appetiser appetizer meal menu dish cuisine chef cafe bakery
    takeaway takeout leftovers bbq barbecue picnic delicious tasty flavour flavor spicy crispy
    creamy savoury savory umami vegan vegetarian gluten_free soup stew curry dal dhal salad
    sandwich burger pizza taco burrito fajita enchilada quesadilla ramen pho sushi dumpling gyoza
    pad_thai tikka masala falafel gnocchi ragu tapas omelette omelet frittata quiche pancake
    waffle porridge smoothie cake cheesecake brownie cookie muffin scone pie tart crumble pudding
    pastry focaccia guacamole kimchi ferment pickle brine cocktail margarita negroni espresso brew
    cumin paprika turmeric oregano thyme rosemary cinnamon nutmeg miso tahini zest clove pinch
    al_dente hydration food foodie`,
  weak: `
    eat taste mix blend heat melt drain slice fold rise proof golden tender fresh sweet sour cup
    bowl pot tray starter side snack drink serve sauce spice fridge freezer portion grind`,
  pattern: /\b\d+ ?(?:g|ml|oz|cups?)\b|\b\d{3} ?°? ?[CF]\b/g,
};
