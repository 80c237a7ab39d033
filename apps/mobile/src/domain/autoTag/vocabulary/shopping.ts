import type { TopicVocabulary } from './topicVocabulary';

export const SHOPPING_VOCABULARY: TopicVocabulary = {
  aliases: ['groceries', 'shopping list', 'to buy', 'purchases'],
  decisive: `
    aldi argos asda asos best_buy big_shop birthday_gift birthday_present black_friday boxing_day
    buy_list christmas_gift christmas_present coles compare_price corner_shop costco cyber_monday
    discount_code farmers_market food_shop gift_for gift_idea gift_list gifts_for groceries
    grocery hardware_store kroger lidl morrisons party_supplies pharmacy_run present_for
    present_idea presents_for price_comparison primark prime_day promo_code safeway sainsbury
    school_supplies secret_santa sephora shop_list shopping shopping_list stocking_filler
    stocking_stuffer store_run supermarket target_run tesco things_needed to_buy trader_joe uniqlo
    waitrose walmart weekly_shop whole_foods wish_list wishlist woolworths zara`,
  typical: `
    adidas air_freshener airpods amazon balloons band_aid bargain basket batteries beanie belt
    bin_bag bin_liner birthday_card blazer bleach blouse board_game boots bose boxers bra bracelet
    buggy butcher buy buying candle car_seat cardigan cart cat_food cat_litter charity_shop
    cheaper cheapest checkout cleanser clearance cling_film coat concealer conditioner cotton_buds
    cotton_wool coupon craigslist crayons currys cvs decathlon deli dell deodorant detergent
    diapers discount dish_soap dishwasher_tablet dog_food dress drugstore dyson earbuds earrings
    ebay envelope etsy eyeliner fabric_softener fishmonger flowers foil free_delivery
    free_shipping garbage_bag gift gift_card gloves goggles gopro greengrocer gumtree half_price
    hand_soap handbag headphones heels home_depot hoodie ikea in_stock instacart ipad iphone
    jacket jeans jewellery jewelry john_lewis jumper keyboard kindle kitchen_roll
    laundry_detergent leggings lego lenovo light_bulb lipstick loafers loo_roll lotion low_on
    lowes lunchbox macbook mall marketplace mascara moisturiser moisturizer mouthwash nail_polish
    napkins nappies necklace need_more new_laptop new_phone nike nintendo ocado on_sale order_by
    order_number outlet pajamas paper_plates paper_towel parcel parchment pencil_case perfume
    pick_up plasters playstation pram preorder present ps5 purchase puzzle pyjamas raincoat
    ran_out razor refurbished registry reorder restock retailer reviews running_low samsung
    sandals scarf screwfix second_hand sellotape send_back serum shampoo shipping shirt shoes shop
    shorts shower_gel skirt slippers smartwatch sneakers soap socks sony speaker sponge stamps
    stationery stock_up store stroller sunblock sunglasses superdrug superglue sweater tampons
    the_sale thrift tights tissues toilet_paper toilet_roll toothbrush toothpaste toy
    tracking_number trainers trash_bag tripod trousers try_on underwear uniform up_liquid vinted
    voucher walgreens wallet washing_powder wayfair we_need wellies wellingtons wipes
    wrapping_paper xbox ziploc`,
  weak: `
    bag bottle bought box brand bunch cable camera carton charger cheap colour compare deal
    delivery dozen exchange get grab jar laptop large list loaf market medium model need new
    option order ordered pack pair phone price receipt refund return sale size supplies tape tin
    tv vs warranty`,
  pattern: /\b\d+ ?x\b(?! ?\d)|(?:^|\s)x ?\d+\b|\bsize (?:\d+|[sml]|xl)\b/gi,
};
