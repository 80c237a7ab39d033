import type { TopicVocabulary } from './topicVocabulary';

export const SHOPPING_VOCABULARY: TopicVocabulary = {
  aliases: ['groceries', 'shopping list', 'to buy', 'purchases'],
  headings: `
    amazon b_q bakery basket boots butcher buy cart chemist christmas clothes electronics
    essentials furniture get gifts hardware ikea list_for makeup market need needed order orders
    out_of pharmacy presents returns shoes shop shopping sizes skincare store supplies target
    toiletries tv want wants xmas`,
  decisive: `
    aldi argos asda asos best_buy big_shop birthday_gift birthday_present black_friday boxing_day
    buy_list christmas_gift christmas_present coles compare_price corner_shop costco cyber_monday
    discount_code farmers_market food_shop gift_for gift_idea gift_list gifts_for grocer groceries
    grocery hardware_store kroger lidl morrisons party_supplies pharmacy_run present_for
    present_idea presents_for price_comparison primark prime_day promo_code safeway sainsbury
    school_supplies secret_santa sephora shop_list shopping shopping_list stocking_filler
    stocking_stuffer store_run supermarket target_run tesco things_needed to_buy trader_joe uniqlo
    waitrose walmart weekly_shop whole_foods wish_list wishlist woolworths zara`,
  specific: `
    ace_hardware albertsons aliexpress amazon anthropologie apple_store asian_market b_q
    back_order bargain barnes bed_bath bestbuy big_w bin_bag bin_liner birkenstock blundstone
    bogof book_token bunnings buy carrefour cat_food cat_litter charity_shop cheapest clearance
    click_and cling_film compare_prices converse coupon craigslist crocs currys cvs decathlon
    delivery_slot depop dfs discount dish_soap dishwasher_tab dishwasher_tablet dog_food
    dollar_store dollar_tree drugstore dunelm ebay fabric_softener facebook_marketplace flipkart
    foot_locker for_sale free_delivery free_returns free_shipping garbage_bag garden_center
    garden_centre gift_card gift_ideas gift_receipt gift_voucher goodwill greengrocer grocery_run
    gumtree h_m half_price harbor_freight hardware_shop heb hobby_lobby hobbycraft home_bargains
    home_depot homebase homegoods ikea in_stock in_store instacart j_crew jd_sports john_lewis
    kitchen_roll kmart kohl laundry_detergent levis liquor_store loblaws loo_roll low_on lowes
    lululemon m_s macy madewell marshalls meijer menards michaels need_more need_new new_balance
    new_boots new_coat new_jacket new_shoes new_tv newegg nordstrom north_face ocado off_licence
    old_navy on_offer on_sale online_order order_more order_number order_online paper_towel
    pet_shop pet_store petco petsmart pound_shop poundland pre_order preorder price_check
    price_drop price_match price_range price_watch publix purchase ran_out refurbished rei reorder
    restock return_by return_label return_window rrp running_low sam_club screwfix second_hand
    selfridges send_back shein shoe_size shopping_trip shoprite size_down size_up sold_out
    sports_direct staples stock_up store_credit superdrug temu the_sale the_shops the_store
    thrift_store tj_maxx tk_maxx to_order to_return toilet_paper toilet_roll toolstation
    tracking_number trade_in trash_bag try_on ulta under_budget up_liquid used_car vinted voucher
    walgreens washing_powder waterstones wayfair wedding_gift wedding_registry wegmans wickes
    wilko wirecutter wrapping_paper zalando zappos`,
  typical: `
    a4 aa aaa accessories acer acrylics adaptor adidas aeron aftershave air_freshener airpods
    airpods_pro allbirds anker anorak apple_watch apron aptamil asics asus baby_monitor baby_wipes
    backpack balloons band_aid barbie bath_bomb bath_towels bathrobe batteries battery beanie
    beats bedding_set bedsheets bib binder birthday_candles birthday_card blanket blazer bleach
    blouse blush board_game bobby_pins body_lotion body_wash bodysuit boot bosch bose
    bottle_opener bought bouquet bowls boxer_shorts boxers bra bracelet briefs brita bronzer
    brooks brow_gel brushes bubble_bath bubble_wrap bugaboo buggy bunting butcher buying caddy
    candle canned canon cap car_seat cardigan cardstock carhartt cart cashmere cerave cetaphil
    chapstick charcoal charger cheap cheaper checkout chinos chocolates chromebook clarks
    cleaning_spray cleanser clinique clogs clorox clothes clothing cloths coasters coats
    coffee_filter colgate cologne comb command_hooks command_strips concealer conditioner
    contact_solution cookware cosmetics cot cotton_buds cotton_pads cotton_wool crayola crayons
    crib cufflinks cushion_covers cutlery deals deli dell denim deodorant detergent dettol dewalt
    diaper dishcloths dispatched doc_martens doll doona dove dress dresses dressing_gown
    dry_shampoo dryer_sheets drying_rack duct_tape dungarees duracell duvet_cover dyson earbuds
    earphones earring envelope eraser espresso_machine etsy eufy expensive extension_cable
    extension_cord extension_lead eye_cream eyeliner eyeshadow fabric face_mask face_wash
    fairy_lights febreze felt_tips fishmonger flannel fleece floss_picks foil folders formula_milk
    foundation fragrance frames freezer_bags fridge_magnet fujifilm gadgets galaxy gaming_chair
    garment garmin_watch gift gift_wrap gilet gillette gloves glue_gun glue_stick goggles gopro
    gouache gpu hair_dye hair_gel hair_ties hairband hairbrush hairdryer hairspray hand_cream
    hand_sanitiser hand_sanitizer hand_soap hand_wash handbag hangers hardback hdmi headphones
    headset heels helmet highlighters hoka hoodie hosiery hot_wheels hp huggies imac ink
    inner_tube instant_camera ipad iphone jacket jbl jeans jersey jewellery jewelry jigsaw joggers
    jumper jumpsuit kettle kibble kindle kitchen_towel kitchenaid kleenex knickers knife knives
    kobo lamp_shade lampshade laptop le_creuset leggings lego lenovo lg light_bulb lightbulbs
    lighter liner lingerie lint_roller lip_balm lip_gloss lipstick listerine litter loafers
    logitech lotion lunch_box lunchbox lysol macbook macbook_air makeup makeup_remover makita mall
    markers mascara masking_tape memory_card miele mittens moisturiser moisturizer monitor
    mouse_pad mouthwash msi mug muslin nail_polish nail_varnish napkins nappies nappy nars
    necklace nerf nespresso new_laptop new_phone night_light nightgown nightie nike nikon ninja
    nintendo nintendo_switch nivea notebook oculus oled oneplus onesie order_by order_from outfit
    pacifier pajamas pampers pans pants paper_plates paperback parchment parka party_bags pegs
    pencil_case pencils pens perfume persil philips phone_case picture_frames pillowcases pixel
    placemats plasters plastic_wrap plates playmobil playstation plush pods polish polo poo_bags
    post_its power_bank pram prices pricey pricier printer_ink printer_paper ps4 ps5 puffer
    pullover purse pyjamas q_tips raincoat razer razor razor_blades record_player refills refurb
    registry retailer retinol reviews_say ribbon ring_doorbell robe roku rtx rubber_gloves ruler
    sale samsung sandals sandwich_bags sanitary saucepans scented scissors scooter scourer
    screen_protector scrunchie sd_card sellotape sennheiser serum setting_spray shampoo shark
    sharpie shaving shaving_cream shin_pads shipping shirt shoe shoelaces shop shorts shower_cap
    shower_curtain shower_gel size sketchbook skincare skirt sleepsuit slime sling slippers
    smartwatch snacks sneaker soap sock sonos sony soundbar spf sponge sports_bra ssd stamps
    stapler stationery steam_deck stickers sticky_notes storage_bin store store_brand stroller
    sudocrem sunblock sunglasses sunscreen superglue surface_pro sweater sweatpants sweatshirt
    swiffer swim_cap t_shirt tablecloth tampax tampons tank_top tea_towel teddy thermals thermos
    thinkpad thrift tie tights tin_foil tinned tissues toaster toner tongs toothbrush toothpaste
    toothpicks tote toy tp tracksuit trainers tripod trousers tshirt tumbler tupperware turntable
    turtleneck tweezers ugg underwear undies usb used_bike vans vase vaseline vest vitamix
    waistcoat watch_strap water_bottle waterproof wd_40 webcam wellies wellingtons wetsuit windex
    wipes wool wristband xbox xiaomi yarn yeti zip_ties ziploc`,
  weak: `
    bag basket belt black bottle box brand bunch cable camera card cards carton coat colour
    compare cost cups deal delivered delivery dozen dummy exchange fit flowers formula get glue
    grab hat jar keyboard labels large list listing loaf market marketplace medium model navy need
    new offer online option order ordered out_of outlet pack pads pair parcel phone pick_up
    present price puzzle receipt refund return reviews scarf shipped small spare speaker stock
    suit supplies tape tee tin to_get treats tv under uniform used vs wallet warranty we_need
    white wide`,
  patterns: [
    // A quantity or a size.
    [
      'typical',
      /\b\d+ ?x\b(?! ?\d)|(?:^|\s)x ?\d+\b|\bsize (?:\d+|[sml]|xl)\b|\b\d+[- ]?(?:pack|pk)\b|\d% off\b/i,
    ],
    // A line that starts with a request for goods.
    [
      'typical',
      /^(?:need(?! to)|get(?! (?:back|to|up|the|it|in|rid))|grab|order|out of|pick up (?:some|an?|more))\b/im,
    ],
  ],
};
