import type { TopicVocabulary } from './topicVocabulary';

export const FOOD_VOCABULARY: TopicVocabulary = {
  aliases: ['recipes', 'recipe', 'cooking', 'meals', 'baking'],
  decisive: `
    air_fryer banana_bread batch_cook biryani bistro bolognese braise breakfast_idea carbonara
    casserole christmas_dinner cold_brew dinner_idea dinner_party dutch_oven for_dinner gas_mark
    high_heat ingredient instant_pot knead lasagna lasagne low_heat lunch_idea marinade marinate
    meal_idea meal_plan meal_prep medium_heat michelin paella potluck pour_over preheat
    pressure_cooker recipe restaurant risotto saute serves_2 serves_4 shakshuka simmer slow_cooker
    sourdough_starter stir_fry sunday_roast tablespoon tasting_menu tasting_note tbsp teaspoon
    thanksgiving_menu tiramisu to_bake to_cook to_eat trattoria tsp until_golden until_soft
    vinaigrette weekly_menu wine_tasting`,
  typical: `
    aeropress aioli al_dente antipasti appetiser appetizer bake baked bakery baking balsamic
    banh_mi bao barbecue baste batter bay_leaf bbq bibimbap bisque bitters blanch bland blender
    boil bourbon breadcrumb breakfast brew brine brioche brisket broth brownie brunch bruschetta
    bulgogi burger burrata burrito buttermilk cafe cake cannoli cappuccino caramel caramelise
    caramelize cardamom cayenne ceviche chardonnay cheesecake chef chop chopped chowder chutney
    ciabatta cinnamon clove cocktail coleslaw cook cookie cooking cornflour cornstarch creamy
    crepe crispy crumb crumble crunchy crust cuisine cumin cupcake curry custard dal deglaze
    delicious dessert dhal dice diced dim_sum diner dinner dish donut dosa dough doughnut dressing
    drizzle dumpling eatery empanada enchilada espresso fajita falafel ferment flapjack flatbread
    flavor flavour fluffy focaccia food food_truck foodie french_press fried fries frittata
    frosting fry fudge ganache garam_masala garnish gazpacho gelato gin glaze gluten_free gnocchi
    gochujang goulash grate grated gravy grill guacamole gumbo gyoza harissa hydration icing ipa
    jambalaya juicy katsu kebab kimchi korma laksa latte leftovers linguine lunch mains malbec
    margarita masala mash mashed matcha meal meatball meatloaf menu meringue merlot mezze minced
    miso moussaka mousse muffin naan nachos negroni nutmeg omelet omelette oregano orzo oven
    overcooked pad_thai pan pancake paneer paprika pastry pavlova pho pickle picnic pie pierogi
    pinch pinot pizza poach polenta porridge pudding quesadilla quiche ragu ramen ravioli rendang
    ribs riesling rioja roast roasted rosemary roti roux rum saffron salad samosa sandwich sashimi
    satay saucepan sauvignon savory savoury schnitzel scone sear season_with serve_with serves
    serving sesame shawarma shortbread sift skewer skillet sliced smoky smoothie soba soggy sorbet
    souffle soup souvlaki spicy sriracha steamed stew stir street_food supper sushi tabbouleh taco
    tagine tagliatelle tahini takeaway takeout tangy tannin tapas tart tasted tasty tempura
    tequila teriyaki thyme tikka toast toasted toastie trifle turmeric udon umami undercooked v60
    vegan vegetarian vermouth waffle whisk whiskey whisky wings wok yummy zest`,
  weak: `
    ate bar bitter blend bowl cover cup drain drink eat fold freeze freezer fresh fridge golden
    grind heat melt mix portion pot pour proof pub reheat rest_for rich rise salty sauce serve
    shake side slice snack sour spice starter sweet table taste tender toss tray`,
  pattern: /\b\d+ ?(?:g|ml|oz|cups?)\b|\b\d{3} ?°? ?[CF]\b/g,
};
