import type { TopicVocabulary } from './topicVocabulary';

export const SHOPPING_VOCABULARY: TopicVocabulary = {
  aliases: ['groceries', 'shopping list', 'to buy', 'purchases'],
  decisive: `
    shopping groceries grocery supermarket wishlist wish_list to_buy shopping_list weekly_shop
    big_shop food_shop tesco sainsbury asda aldi lidl waitrose morrisons costco walmart kroger
    safeway trader_joe whole_foods woolworths coles argos primark uniqlo zara asos sephora
    black_friday cyber_monday prime_day gift_list gift_idea present_idea christmas_present
    christmas_gift birthday_present birthday_gift stocking_filler stocking_stuffer farmers_market
    hardware_store school_supplies promo_code discount_code price_comparison compare_price
    best_buy target_run store_run`,
  typical: `
    buy purchase shop store mall amazon ebay etsy vinted ikea decathlon currys john_lewis
    home_depot lowes cvs walgreens drugstore cart basket checkout coupon voucher discount on_sale
    bargain restock stock_up in_stock reorder preorder pick_up running_low ran_out need_more gift
    present registry outlet retailer second_hand refurbished cheaper cheapest shoes trainers
    sneakers boots sandals jeans trousers leggings shirt dress skirt jumper sweater hoodie jacket
    coat socks underwear tights scarf gloves handbag earrings necklace perfume lipstick mascara
    moisturiser moisturizer shampoo conditioner deodorant toothpaste toothbrush razor soap
    shower_gel toilet_paper toilet_roll loo_roll kitchen_roll paper_towel tissues bin_bag
    bin_liner trash_bag garbage_bag detergent laundry_detergent dish_soap up_liquid
    dishwasher_tablet sponge bleach foil cling_film nappies diapers wipes batteries light_bulb
    headphones earbuds airpods cat_food dog_food cat_litter wrapping_paper candle lego stationery
    envelope nike adidas`,
  weak: `
    order return refund exchange receipt delivery size price sale deal brand pack bottle box bag
    tin jar dozen loaf carton bunch get grab need list market supplies cheap warranty charger
    cable tape model compare bought`,
  pattern: /\b\d+ ?x\b(?! ?\d)|(?:^|\s)x ?\d+\b|\bsize (?:\d+|[sml]|xl)\b/gi,
};
