import type { TopicVocabulary } from './topicVocabulary';

export const SHOPPING_VOCABULARY: TopicVocabulary = {
  aliases: ['groceries', 'shopping list', 'to buy', 'purchases'],
  decisive: `
    aldi argos asda asos best_buy big_shop birthday_gift birthday_present black_friday boxing_day
    buy_list christmas_gift christmas_present coles compare_price corner_shop costco cyber_monday
    discount_code farmers_market food_shop gift_for gift_idea gift_list gifts_for grocer groceries
    grocery hardware_store kroger lidl morrisons party_supplies pharmacy_run present_for
    present_idea presents_for price_comparison primark prime_day promo_code safeway sainsbury
    school_supplies secret_santa sephora shop_list shopping shopping_list stocking_filler
    stocking_stuffer store_run supermarket target_run tesco things_needed to_buy trader_joe uniqlo
    waitrose walmart weekly_shop whole_foods wish_list wishlist woolworths zara`,
  typical: `
    acrylics adidas aftershave air_freshener airpods amazon back_order balloons band_aid bargain
    basket batteries beanie belt bib bin_bag bin_liner birthday_card blazer bleach blouse
    board_game body_wash bodysuit boots bose boxers bra bracelet brushes buggy butcher buy buying
    candle canned car_seat cardigan cart cat_food cat_litter charity_shop cheaper cheapest
    checkout cleanser clearance cling_film cloths coat coffee_filter cologne concealer conditioner
    cot cotton_buds cotton_wool coupon craigslist crayons crib currys cvs decathlon deli delivered
    dell deodorant detergent diapers discount dish_soap dishwasher_tablet dispatched dog_food
    dress drugstore dummy dyson earbuds earrings ebay envelope etsy eyeliner fabric_softener
    fishmonger fleece floss_picks flowers foil for_sale formula_milk free_delivery free_shipping
    garbage_bag gift gift_card gilet gloves glue goggles gopro gouache greengrocer gumtree
    hair_dye hairspray half_price hand_soap handbag hangers hat headphones heels home_depot hoodie
    ikea in_stock in_store instacart ipad iphone jacket jeans jewellery jewelry john_lewis jumper
    keyboard kindle kitchen_roll laundry_detergent leggings lego lenovo light_bulb lip_balm
    lipstick listing loafers loo_roll lotion low_on lowes lunchbox macbook mall markers
    marketplace mascara moisturiser moisturizer mouthwash muslin nail_polish napkins nappies
    necklace need_more new_laptop new_phone nightie nike nintendo ocado on_sale order_by
    order_number outlet pacifier pajamas paper_plates paper_towel parcel parchment parka
    pencil_case pens perfume pick_up plasters playstation pram preorder present price_match
    printer_ink ps5 purchase puzzle pyjamas raincoat ran_out razor refurbished registry reorder
    restock retailer reviews running_low samsung sandals scarf scourer screwfix second_hand
    sellotape send_back serum shampoo shaving shipped shipping shirt shoes shop shorts shower_gel
    sketchbook skirt sleepsuit slippers smartwatch snacks sneakers soap socks sold_out sony
    speaker sponge stamps stationery stock_up storage_bin store stroller suit sunblock sunglasses
    superdrug superglue sweater t_shirt tampons tape tee the_sale thrift tights tinned tissues
    to_get toilet_paper toilet_roll toothbrush toothpaste toy tracking_number trainers trash_bag
    treats tripod trousers try_on underwear uniform up_liquid used_bike vest vinted voucher
    walgreens wallet washing_powder wayfair we_need wellies wellingtons wipes wrapping_paper xbox
    yarn ziploc`,
  weak: `
    bag bottle bought box brand bunch cable camera carton charger cheap colour compare cost deal
    delivery dozen exchange get grab jar laptop large list loaf market medium model need new offer
    option order ordered pack pair phone price receipt refund return sale size spare supplies tin
    tv vs warranty`,
  pattern: /\b\d+ ?x\b(?! ?\d)|(?:^|\s)x ?\d+\b|\bsize (?:\d+|[sml]|xl)\b/gi,
};
