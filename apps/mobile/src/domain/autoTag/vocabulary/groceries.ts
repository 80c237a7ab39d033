/** In the format of the lists of a `TopicVocabulary`. */
export const GROCERY_TERMS = `
  agave allspice almond almond_milk anchovies anchovy apple applesauce apricot artichoke arugula
  asparagus atta aubergine avo avocado bacon bagel baguette baked_beans baking_powder baking_soda
  balsamic banana baps barley basil basmati bay_leaf bay_leaves bean beansprout beef beer beet
  beetroot bell_pepper berries besan biscuit black_beans blackberries blueberries blueberry
  bok_choy bouillon bran bread breadcrumb brie broccoli broth brown_sugar brussels_sprout
  buckwheat bulgur bun burger_buns burrata butter buttermilk butternut cabbage camembert candy
  cantaloupe caper cardamom carrot cashew cauliflower cayenne celeriac celery cereal cereal_bars
  chard cheddar cheerios cheese cheese_slices cherries cherry chestnut chia chicken chicken_breast
  chicken_thigh chicken_wings chickpea chili chilli chipotle chips chive choc chocolate
  chocolate_chips chorizo ciabatta cilantro cinnamon clam clementine clove cocoa coconut
  coconut_milk cod coffee coffee_beans coke cola cold_cuts cold_meat collard condensed_milk
  cookies cordial coriander corn cornflakes cornflour cornmeal cornstarch cottage_cheese courgette
  couscous crab cracker cranberries cream cream_cheese creamer creme_fraiche crisps croissant
  crumpet cucumber cumin curd currant daikon deli_meat diet_coke digestives dijon dill doritos
  double_cream dried_fruit drumstick edamame egg egg_noodles eggplant emmental endive
  energy_drinks evoo fennel feta fig filo fish fish_cakes fish_fingers fish_sauce fizzy_water flax
  flaxseed flour frozen frozen_peas fruit fruit_juice gammon garlic gelatin ghee gherkin ginger
  goat_cheese gochujang gorgonzola gouda granola granola_bars grape grapefruit gravy_granules
  greek_yogurt green_beans greens ground_beef ground_coffee ground_turkey gruyere guac guava gum
  haddock half_and halibut halloumi ham haribo harissa hazelnut heavy_cream herb hoisin honey
  horseradish hot_dog hot_sauce houmous hummus ice_cream ice_lollies iceberg instant_noodles
  jalapeno jam jeera jelly juice juice_boxes kale kefir ketchup kewpie kidney_beans kimchi kiwi
  kombu la_croix lamb lard lardons leek lemon lemonade lemongrass lentil lettuce lime lobster
  lunch_meat lychee macaroni mackerel manchego mandarins mangetout mango maple margarine marmalade
  marmite marshmallow marzipan mascarpone mayo mayonnaise melon milk mince mint mirin miso
  mixed_veg molasses mozzarella muesli mushroom mussel mustard nectarine noodle nori nut nutella
  nutmeg oat oat_milk oatcake oatly oatmeal oil oj okra olive olive_oil onion orange orange_juice
  oregano oreo orzo oyster pak_choi pancetta paneer panko papaya paprika parm parmesan parsley
  parsnip passata passion_fruit pasta pasta_sauce pastrami pea peach peanut peanut_butter pear
  pecan pecorino penne pepper peppercorn pepperoni pepsi persimmon pesto pickles pine_nut
  pineapple pistachio pita pitta plantain plum poha pomegranate popcorn pork pork_chops potato
  potatoes prawn pretzel pringles prosciutto prosecco protein_bars provolone prunes puff_pastry
  pumpkin quinoa radish raisin rajma ranch raspberries raspberry ready_meals red_wine relish
  rhubarb rice rice_cake ricotta rocket rolls romaine rosemary rotisserie saffron sage
  salad_dressing salad_leaves salami salmon salsa salt sandwich_meat sardine satsuma sauerkraut
  sausage scallion scallop scotch_bonnet sea_bass seaweed seltzer semi_skimmed semolina sesame
  shallot shiitake shrimp sirloin skyr smoked_salmon soda sour_cream sourdough soy soy_milk
  soy_sauce spaghetti sparkling_water spinach spring_onion sprite sprouts spuds squash squid
  sriracha star_anise steak stilton stock_cube strawberries strawberry string_cheese sugar sultana
  sumac swede sweet_potato sweetcorn sweetener sweets syrup tabasco tahini tamari tamarind
  tangerine tarragon tea tea_bags teabags tempeh tenderloin thighs thyme tilapia tinned_tomatoes
  tofu tomato tomato_paste tomato_sauce tomatoes toms tonic toor tortilla tortilla_chips trail_mix
  trout tuna turkey turmeric turnip vanilla veal veg vegetable veggies venison vinegar walnut
  wasabi watercress watermelon weetabix whipping_cream white_wine whole_milk wholemeal wine
  worcestershire wraps yam yeast yoghurt yogurt zaatar zucchini`;
