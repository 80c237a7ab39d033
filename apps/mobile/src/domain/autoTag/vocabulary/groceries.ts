/** In the format of the lists of a `TopicVocabulary`. */
export const GROCERY_TERMS = `
  almond apple asparagus aubergine avocado bacon bagel baguette baking_powder baking_soda banana
  basil bean beef beer beetroot berries biscuit blueberries bread broccoli butter cabbage carrot
  cashew cauliflower celery cereal cheddar cheese cherries chicken chickpea chili chilli chips
  chocolate chorizo cilantro cocoa coconut cod coffee cola coriander corn courgette couscous
  cracker cream crisps croissant cucumber dill egg eggplant feta fish flour frozen fruit garlic
  ginger granola grape halloumi ham herb honey hummus ice_cream jam juice kale ketchup kiwi lamb
  leek lemon lemonade lentil lettuce lime mango margarine mayo mayonnaise melon milk mince mint
  mozzarella muesli mushroom mustard noodle nut oat oil olive onion orange parmesan parsley
  passata pasta pea peach peanut pear penne pepper pesto pineapple pita pitta plum popcorn pork
  potato potatoes prawn prosecco pumpkin quinoa raisin raspberries rice ricotta salami salmon
  salsa salt sausage scallion shallot shrimp soda sourdough soy spaghetti sparkling_water
  spinach squash steak stock_cube strawberries sugar sweetcorn syrup tea tofu tomato tomatoes
  tortilla tuna turkey vanilla veg vegetable veggies vinegar walnut watermelon wine yeast
  yoghurt yogurt zucchini`;
