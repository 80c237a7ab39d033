/** In the format of the lists of a `TopicVocabulary`. */
export const GROCERY_TERMS = `
  milk egg bread butter cheese cheddar mozzarella parmesan feta halloumi ricotta yoghurt yogurt
  cream margarine flour sugar salt pepper oil olive vinegar rice pasta spaghetti penne noodle
  couscous quinoa oat cereal granola muesli bagel baguette sourdough tortilla pitta pita
  croissant cracker biscuit crisps chips popcorn chocolate cocoa vanilla honey jam syrup peanut
  almond walnut cashew nut raisin yeast baking_powder baking_soda ketchup mustard mayo
  mayonnaise pesto salsa hummus soy tofu passata stock_cube bean lentil chickpea pea corn
  sweetcorn chicken beef pork lamb turkey bacon ham sausage chorizo salami mince steak fish
  salmon tuna cod prawn shrimp apple banana orange lemon lime grape pear peach plum mango
  pineapple melon watermelon kiwi berries strawberries blueberries raspberries cherries avocado
  tomato tomatoes potato potatoes onion shallot scallion leek garlic ginger chilli chili carrot
  celery cucumber lettuce spinach kale cabbage broccoli cauliflower courgette zucchini aubergine
  eggplant mushroom asparagus squash pumpkin beetroot basil parsley coriander cilantro mint dill
  herb fruit veg vegetable veggies coconut coffee tea juice soda cola lemonade beer wine
  prosecco sparkling_water ice_cream frozen`;
