import type { TopicVocabulary } from './topicVocabulary';

export const FOOD_VOCABULARY: TopicVocabulary = {
  aliases: ['recipes', 'recipe', 'cooking', 'meals', 'baking'],
  decisive: `
    air_fryer banana_bread batch_cook biryani bistro bolognese braise breakfast_idea carbonara
    casserole christmas_dinner cold_brew dinner_idea dinner_party dutch_oven for_dinner gas_mark
    high_heat home_cooking ingredient instant_pot knead lasagna lasagne low_heat lunch_idea
    lunchbox_idea marinade marinate meal_idea meal_plan meal_prep medium_heat michelin paella
    potluck pour_over preheat pressure_cooker recipe restaurant risotto saute serves_2 serves_4
    shakshuka simmer slow_cooker sourdough_starter stir_fry sunday_roast tablespoon tasting_menu
    tasting_note tbsp teaspoon thanksgiving_menu tiramisu to_bake to_cook to_eat trattoria tsp
    until_golden until_soft vinaigrette weekly_menu wine_from wine_tasting`,
  typical: `
    add_the aeropress aioli al_dente antipasti appetiser appetizer autolyse bake baked bakery
    baking balsamic banh_mi banneton bao barbecue baste batch batter bay_leaf bbq bibimbap bisque
    bitters blanch bland blender boil boiled bourbon braised breadcrumb breakfast brew brine
    brioche brisket broth brownie brunch bruschetta bulgogi bulk_ferment burger burrata burrito
    buttercream buttermilk cafe cake cannoli cappuccino caramel caramelise caramelize cardamom
    cayenne ceviche chardonnay cheesecake chef chop chopped chowder chutney ciabatta cinnamon
    clove coat_the cocktail coleslaw cook cookie cooking cornflour cornstarch creamy crepe crispy
    crumb crumble crunchy crust cuisine cumin cupcake curry custard dal deglaze delicious dessert
    dhal dice diced dim_sum diner dinner dish donut dosa dough doughnut dressing drizzle dumpling
    eatery empanada enchilada espresso fajita falafel ferment flapjack flatbread flavor flavour
    fluffy focaccia food food_truck foodie french_press fried fries frittata frosting fry fudge
    ganache garam_masala garnish gazpacho gelato gin glaze gluten_free gnocchi gochujang goulash
    grate grated gravy grill grilled guacamole gumbo gyoza harissa hydration icing ipa jambalaya
    juicy katsu kebab kimchi korma laksa latte leftover leftovers levain linguine loaf_tin lunch
    mains malbec margarita marinated masala mash mashed matcha meal meatball meatloaf menu
    meringue merlot mezze minced miso mix_in moussaka mousse muffin naan nachos negroni nutmeg
    oaky omelet omelette oregano orzo oven overcooked pad_thai pairing pairs_with pan pancake
    paneer paprika pastry pavlova peel pho pickle pickled picnic pie pierogi pinch pinot pizza
    poach poached polenta porridge portions pour_in pudding quesadilla quiche ragu ramen ravioli
    reduce_the rendang ribs riesling rioja roast roasted rosemary roti roux rub rum saffron salad
    samosa sandwich sashimi satay saucepan sauvignon savory savoury schnitzel scone scrambled sear
    season_with serve_with serves serving sesame shawarma shortbread sift simmering skewer skillet
    sliced smoked smoky smoothie soba soggy sorbet souffle soup souvlaki spicy sponge_cake
    sriracha steamed stew stir stir_in street_food supper sushi tabbouleh taco tagine tagliatelle
    tahini takeaway takeout tangy tannin tapas tart tasted tasty tempura tequila teriyaki thicken
    thyme tikka toast toasted toastie top_with trifle turmeric udon umami undercooked use_up v60
    vegan vegetarian vermouth vintage waffle whisk whiskey whisky wings wok wraps yummy zest`,
  weak: `
    ate bar bitter blend bottle bowl cover cup drain drink eat fold freeze freezer fresh fridge
    golden grind heat melt mix parts paste portion pot pour proof pub red reheat rest_for rich
    rise salty sauce serve shake side slice smoke snack sour spice starter sweet table taste
    tender toss tray`,
  pattern: /\b\d+ ?(?:g|ml|oz|cups?)\b|\b\d{3} ?°? ?[CF]\b/g,
};
