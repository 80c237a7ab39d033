import type { TopicVocabulary } from './topicVocabulary';

export const FOOD_VOCABULARY: TopicVocabulary = {
  aliases: ['recipes', 'recipe', 'cooking', 'meals', 'baking'],
  headings: `
    baking beer beers bread breakfast brunch cake cheese cheeses chicken cocktail coffee cooking
    dinner dinners dressing drinks eggs food freezer jam leftovers loaf lunch lunches meals menu
    pasta rice sauce snacks soup steak substitutes tea wine wines`,
  decisive: `
    air_fryer banana_bread batch_cook biryani bistro bolognese braise breakfast_idea carbonara
    casserole christmas_dinner cold_brew dinner_idea dinner_party dutch_oven for_dinner gas_mark
    high_heat home_cooking ingredient instant_pot knead lasagna lasagne low_heat lunch_idea
    lunchbox_idea marinade marinate meal_idea meal_plan meal_prep medium_heat michelin paella
    potluck preheat pressure_cooker recipe restaurant risotto saute serves_2 serves_4 shakshuka
    simmer slow_cooker sourdough_starter stir_fry sunday_roast tablespoon tasting_menu
    tasting_note tbsp teaspoon thanksgiving_menu tiramisu to_bake to_cook to_eat trattoria tsp
    until_golden until_soft vinaigrette weekly_menu wine_from wine_tasting`,
  specific: `
    add_salt adobo aeropress affogato aglio agrodolce aioli air_fry al_dente al_pastor albarino
    alfredo aloo amaretto amatriciana americano angostura antipasti aperitif aperol appetiser
    appetizer arancini arepa arrabbiata au_gratin autolyse baba_ganoush bagna bake bake_at
    bake_for baked_oats baked_potato bakehouse baking baking_sheet baking_tray baklava balti
    banh_mi banneton banoffee bao barbacoa barbecue barolo basmati_rice baste batter bbq bbq_sauce
    bearnaise beaujolais bechamel beef_wellington beignet bhaji bhuna bibimbap birria biscotti
    bisque blanch blind_bake blini blondie bloody_mary boil_for borscht bouillabaisse
    bouquet_garni bourguignon braised brasserie bratwurst bread_flour brewery brine brioche
    brisket broil broth brown_butter brown_the brownie brulee brunch bruschetta bucatini buffet
    bulgogi bulk_ferment bundt burger burrito butter_chicken buttercream cabernet cacciatore cacio
    caesar_salad cake cake_tin calamari calzone campari canape cannelloni cannoli caprese
    caramelise caramelize carnitas carpaccio carrot_cake cassoulet cast_iron ceviche chablis
    challah chana chapati char_siu charcuterie chardonnay cheesecake chef chemex chenin chianti
    chilaquiles chimichurri chopped_onion choux chow_mein chowder churros chutney clafoutis
    cobbler cocktail colander coleslaw compote con_carne confit congee cook cook_for cook_until
    cookbook cooking cooking_time coq_au cornbread cottage_pie coulis creme crepe crispy crock_pot
    crockpot croquette crostini crouton crumble cuisine cupcake curry daal daiquiri dal dashi
    dauphinoise deep_fry deglaze deli_counter delicious dessert deviled dhal diced dim_sum dish
    dolma dosa double_boiler dough dredge dry_rub dulce dumpling eatery eclair egg_fried egg_wash
    eggs_benedict empanada emulsify enchilada entree espresso_martini etouffee fajita falafel
    fattoush fettuccine finely_chop fish_pie fishcake flambe flan flapjack flat_white flatbread
    focaccia fold_in fondant fondue food_processor food_truck foodie frangipane french_press
    french_toast fried fried_chicken fried_rice frittata fritter frosting fry fry_the galette
    ganache garam_masala garlic_bread garlic_butter garnish gastropub gazpacho gelato gimlet
    gingerbread gnocchi golden_brown goose_fat goulash granita gratin green_curry gremolata
    grenache griddle grill grilled grits guanciale gumbo gyoza gyro haggis hash_brown hollandaise
    homebrew homemade hot_pan hot_pot hotpot huevos idli injera izakaya jalfrezi jambalaya japchae
    jerk_chicken jollof julienne karaage katsu kebab kedgeree key_lime kofta kombucha korma
    kung_pao laksa larb lassi latke levain linguine lo_mein loaf_tin lunch_spot mac_and macaron
    macaroon madeleine mai_tai malbec mandoline mapo margarita margherita margs marinara marinated
    martini masala mash_the meal meal_ideas meatball meatloaf medium_low medium_rare meringue
    merlot mezcal mezze minestrone mirepoix mochi mocktail mojito moka moussaka mousse mulled naan
    nachos nasi nebbiolo negroni nicoise nigiri okonomiyaki old_fashioned omakase omelet omelette
    onigiri orecchiette osso ottolenghi oven_at overcooked overnight_oats overproofed packed_lunch
    pad_thai pakora pan_fry pancake panna_cotta panzanella pappardelle paratha parboil parmigiana
    pasta_water pastry pavlova pho piccata pico_de pie pierogi pilaf pilau pilsner pinch_of pinot
    pizza pizza_dough pizza_place pizzeria poach poke_bowl polenta poolish pork_belly
    pork_shoulder porridge pot_pie pot_roast poutine pozole praline profiterole pudding
    pulled_pork puree puttanesca quesadilla quiche raclette ragu raita ramekin ramen ratatouille
    ravioli red_curry rendang rest_the ribeye ribollita riesling rigatoni rioja roast
    roast_chicken roast_dinner roast_for roasted roasties rogan rolling_pin romesco rosti roti
    roulade roux saag salad salsa_verde salt_and sambal samosa sancerre sandwich sangiovese
    sangria sashimi satay saucepan sauvignon savory savoury schnitzel scone scrambled_eggs sear
    season_with sencha serve_over serve_with serves_6 serves_8 shawarma sheet_pan shepherd_pie
    shiraz short_rib shortbread shortcrust side_dish skillet skin_down skin_side slaw slow_cook
    smoothie soak_overnight soba sofrito soft_peaks sommelier sorbet souffle soup sous_vide
    souvlaki spag_bol spanakopita spatchcock spicy sponge_cake spring_roll spritz stand_mixer
    steakhouse stew sticky_toffee stiff_peaks stir_in stollen street_food stroganoff strudel sushi
    syrah tabbouleh taco tadka tagine tagliatelle tamale tandoori tapas tapenade taqueria tartare
    tarte taste_test tasty tempranillo tempura teriyaki terrine tikka to_taste toad_in toastie
    tom_yum tonkatsu tonkotsu tortellini toss_with tostada traybake trifle tteokbokki tzatziki
    udon umami undercooked underproofed until_crisp until_smooth until_tender v60 vermouth
    vindaloo viognier vongole waffle whisk wine_bar wok wonton yakisoba yakitori yorkies
    yorkshire_pudding yummy zest zinfandel`,
  typical: `
    add_the ale aroma ate avocado_toast baked baker bakery barista beat_the bitters bland blender
    blitz boil boiled boiling bourbon bowl_of braising breakfast brew browned browning buttered
    buttery cappuccino caramel caramelised cauli chai char charred chewy chill_the chilli_crisp
    chop chopped chunks cider citrus coarse coat_the combine cooked cookie creamy crispier crumb
    crunchy crust crusty cubed curdle cured custard decant deli dice diner dinner dip dollop
    doneness donut doughnut dressing drizzle drizzled drizzling eat eaten espresso fattier ferment
    fillet filling flaky flavor flavorful flavour flip fluffy food fries fruity fry_up fudge
    garlicky gin glaze glazed gluten_free gooey grate grated gravy grease grilling grind ground
    guacamole halve handful hearty homecooked hops hot_honey hot_oven icing ipa jammy juicy
    kitchen_scale ladle lager latte leftover lid_on make_the marinating mash mashed matcha meat
    melt melted menu mince_pie mince_the minced mix_in mixture muffin oaky oily oolong oven
    overripe pairs_with pan peaty peeled peppery pickle pickled platter poached portion pour_in
    pour_over pud pureed reduce_the reheat ripe roasting rum rye salty sauce scramble scrambled
    seafood seasoned seasoning serve shred shredded sides sift simmered simmering sizzle skewer
    sliced smoked smokey smoky snack so_good soak soggy sour spice splash sprinkle starter steam
    steamed steep stir stout strain stuffed stuffing supper sweetness syrupy takeaway takeout
    tangy tannin tart taste tasted tasting tender tequila thaw thicken tinned_fish toasted
    tomato_sauce top_with topping undercook use_up vegan vegetarian veggie vinegary wedges whip
    whipped whiskey whisky yolk zesty`,
  weak: `
    bar batch bite bitter blend bottle bowl cafe cover crisp cup drain drink fold freeze freezer
    fresh fridge golden heat hydration ice layers lid lunch mains min mins minutes_each mix moist
    order overnight pairing parts paste peel picnic pinch plate pot pour proof pub queue raw red
    rest_for ribs rich rise rub season serving shake side slice smoke spoon sweet table thick
    toast toss tray vintage warm wings`,
  patterns: [
    // The quantity of an ingredient.
    ['typical', /\b\d+ ?(?:g|ml|oz|cups?)\b/i],
    // An oven temperature.
    [
      'typical',
      /\b[1-4]\d[05] ?°? ?(?:[cf]|fan|degrees|for \d+ ?(?:m|mins?|minutes|h|hrs?|hours))\b/i,
    ],
  ],
};
