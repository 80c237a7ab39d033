import type { TopicVocabulary } from './topicVocabulary';

export const TRAVEL_VOCABULARY: TopicVocabulary = {
  aliases: ['trips', 'trip', 'holiday', 'holidays', 'vacation', 'travelling'],
  headings: `
    booking bookings bring camp camping cruise ferry hike holiday pack packing places places_to
    points route tour train trains travel trip visa`,
  decisive: `
    airbnb airline airport airport_parking amtrak backpacking baggage boarding_pass campground
    camping_trip campsite car_hire car_rental carry_on city_break day_trip days_in duty_free
    easyjet esta eurostar flight fly_to gatwick getaway getting_there guesthouse hand_luggage
    heathrow hire_car honeymoon hostel hotel hotel_booking interrail itinerary jet_lag jfk lax
    layover lufthansa luggage night_train nights_in pack_for packing_for packing_list passport
    rail_pass rental_car road_trip roadtrip ryanair ryokan safari schengen shinkansen sightseeing
    ski_trip sleeper_train stansted stopover suitcase to_pack travel_adapter travel_card
    travel_day travel_insurance travel_notes travel_plan trip_to vacation walking_tour week_in
    weekend_away weekend_in`,
  specific: `
    aberdeen abroad abu_dhabi acadia accommodation acropolis adelaide aegean aer_lingus agoda agra
    air_canada air_france air_miles airasia airfare airport_transfer aisle_seat alaska albania
    albergue algarve algiers alhambra alicante all_inclusive alps alsace amalfi amalfi_coast amman
    amsterdam anchorage andalusia andes andorra angkor ankara annapurna annecy antalya antarctica
    antigua antwerp appalachian arches argentina armenia aruba asheville asia aspen atacama athens
    auckland aurora australia austria avignon avios avis azerbaijan azores b_b bag_drop bahamas
    baht baja baku bali balkans baltic banff bangkok barbados barcelona bari basel bavaria
    beach_house beijing belfast belgium belgrade belize ben_nevis benidorm bergamo bergen berlin
    bermuda bhutan biarritz big_sur bilbao blue_lagoon boarding boat_trip bodrum bogota bolivia
    bologna bondi book_flights book_hotel booking_com booking_ref bora_bora border_crossing borneo
    bosnia botswana bratislava brazil brecon brisbane british_airways brittany brno bruges
    brussels bryce bucharest bucket_list budapest buenos_aires bulgaria bullet_train bus_tour
    busan butlins cabin_bag cable_car cabo cadiz cairngorms cairns cairo calabria calais calgary
    california cambodia camino camp_site campervan camping canada canaries canary_islands cancun
    cannes cape_cod cape_town cape_verde cappadocia capri car_ferry caravan carcassonne caribbean
    cartagena casablanca cascais catania cdg cebu center_parcs chamonix charleston checked_bag
    chiang_mai chile china cinque_terre city_pass city_tour coach_trip coimbra colmar colombia
    colombo colosseum connecting_flight consulate copenhagen cordoba corfu cornwall corsica
    costa_rica cotswolds crete croatia cruise cruise_ship cuba curacao currency_exchange cusco
    cyprus czech dalmatia dartmoor day_pass day_tour death_valley delhi denali denmark
    departure_lounge dingle dirham disney_world disneyland doha dolomites dominican donegal
    dordogne dorset douro dover dresden dubai dublin dubrovnik e_visa ecuador edinburgh egypt ehic
    eiffel embassy emirates epcot esim essaouira estonia ethiopia etias etihad etna eurail
    eurocamp europcar europe eurotunnel everest everglades evisa excursion expedia family_holiday
    faro faroe ferry fez fiji finland fiordland fjord flight_times flixbus florida fly_back
    fly_home fly_into fly_out food_tour france frankfurt free_cancellation frequent_flyer
    fuerteventura fuji funchal funicular galapagos galicia galway gap_year garda gate_closes
    gdansk geneva genoa germany ghana ghent ghic gibraltar girona giza glamping global_entry goa
    golden_circle gothenburg gozo gran_canaria granada grand_canyon greece greenland greyhound
    gstaad guadalajara guatemala guidebook guided_tour ha_long hakone half_board hallstatt hamburg
    hamptons haneda hanoi havana hawaii hebrides heidelberg helsinki hertz highlands hiking_trip
    hilton himalayas hiroshima ho_chi hoi_an hokkaido holiday holiday_cottage holiday_ideas
    holiday_inn holiday_let holiday_packing hong_kong honolulu hop_on hotel_room hungary hvar
    hyatt ibis ibiza iceland india indonesia innsbruck interlaken inverness ireland ischia
    island_hopping isle israel istanbul italy izmir jaipur jakarta jamaica japan jasper jeju
    jerusalem jet2 jetblue johannesburg joshua_tree jr_pass kanazawa kandy kathmandu kauai
    kefalonia kenya kerala keswick key_west kilimanjaro killarney klm ko_samui kobe koh korea kos
    kotor krabi krakow kruger kuala_lumpur kyoto lagos laguardia lake_como lake_district
    lake_garda lake_house langkawi lanzarote laos lapland las_vegas latvia lecce left_luggage
    leipzig lgw lhr lift_pass liguria lille lisbon lithuania ljubljana loch lofoten loire lombok
    lonely_planet long_haul long_weekend lounge_access louvre luang lucca lucerne luton luxembourg
    luxor lyon macau machu_picchu madagascar madeira madrid magic_kingdom majorca malaga malaysia
    maldives mallorca malta manila marbella marche marrakech marrakesh marriott marseille matera
    matterhorn maui mauritius medellin megabus mekong melbourne menorca menton meteora mexico
    mexico_city milos moab monaco mongolia mont_blanc montenegro monterey monteverde montmartre
    montreal morocco moscow mostar motel motorhome mumbai munich muscat must_see myanmar mykonos
    nagoya nairobi namibia nantes nantucket napa naples nara narita national_express national_park
    naxos nc500 neck_pillow nepal netherlands new_orleans new_york new_zealand newark newquay
    niagara nicaragua night_bus night_market nikko normandy northern_lights northumberland norway
    noto nova_scotia nuremberg nyc oahu oaxaca offline_maps okinawa oktoberfest old_quarter
    old_town oman onsen orkney orlando ortigia osaka oslo outer_banks pack_light package_holiday
    packing_cubes padua palawan palermo palm_springs palma panama paphos paris paros patagonia
    peak_district pembrokeshire penang perth peru perugia petra philippines phnom_penh phuket pisa
    places_in places_to plane_ticket playa plitvice pokhara poland pompeii porto portugal positano
    prague premier_inn priority_pass provence puerto puglia punta pyrenees qantas qatar quebec
    queenstown quito railcard rajasthan ravenna red_eye renfe resort rest_stop return_flight
    reykjavik rhodes riad riga rishikesh river_cruise riviera rockies romania rome ronda rotorua
    rotterdam round_trip route_66 rovinj rwanda sagrada sahara saigon salamanca salzburg san_diego
    san_francisco san_juan san_sebastian santa_fe santiago santorini sapa sapporo sarajevo
    sardinia savannah scenic_route scotland sea_view sedona segovia self_catering seoul serbia
    serengeti sevilla seville seychelles shanghai shetland shore_excursion sicily siem_reap siena
    singapore sintra sitges ski_pass ski_resort skye skyscanner sleeper sleeping_bag slovakia
    slovenia smokies sncf snorkel snorkeling snorkelling snowdon snowdonia sorrento souk
    south_africa southwest souvenir spain sri_lanka st_ives st_lucia st_pancras st_petersburg
    stavanger staycation stockholm stonehenge strasbourg suica summer_holiday sun_hat svalbard
    sweden switzerland tahiti tahoe taipei taiwan taj_mahal tallinn tangier tanzania taormina
    tasmania tbilisi tel_aviv tenerife tetons tgv thailand theme_park thessaloniki tibet tirana
    to_visit tokyo toledo toulouse tour_guide tourist tourist_visa trailhead train_from
    train_ticket train_times trainline travel travel_cot travel_money travel_pillow traveler
    traveling traveller travelling travelodge trenitalia trieste trip tripadvisor tromso tsa tui
    tulum tunisia turin tuscany ubud udaipur uffizi uganda uluru umbria uruguay utah utrecht
    uzbekistan valencia valletta vancouver varanasi varna vatican vegas venice verona vienna
    vietnam vilnius visa_application visitor_centre vrbo vueling waikiki wales warsaw weekend_trip
    whistler whitby window_seat wizz yellowstone yerevan yokohama yosemite yucatan zadar zagreb
    zakynthos zambia zanzibar zaragoza zermatt zion zurich`,
  typical: `
    abbey africa albuquerque america aquarium archipelago arizona atlanta attractions backpacker
    baltimore bangalore basilica baths bazaar beach beach_towel beaches beachfront bikini
    birmingham blackpool boardwalk boat boat_from bordeaux boston brighton bristol brooklyn
    bug_spray bunkhouse bus_to cabin cambridge camp campfire canal canyon cardiff carriage castle
    cathedral central_park chalet change_at check_in checkin checkin_time chennai chicago
    city_center city_centre coast coastal coastline colorado connection_in cork cottage
    countryside cove customs dallas daypack delta denver depart departure desert destination
    detroit devon disney diving drive_down dunes england euros euston exchange_rate expedition
    fare firewood flights flip_flops fly flying foreign fortress geyser glacier glasgow
    golden_gate gondola gorge guesthouses harbor harbour head_torch highway hike hiking hostels
    hot_spring hotels houston hyderabad idaho inbound insect_repellent island itineraries journey
    kayak kent kings_cross lagoon lakes landing_at landmark lighthouse lima liverpool locals
    lockbox london lookout los_angeles luggage_tag maine manchester manhattan marina memphis miami
    midges milan minneapolis moma monastery montana monument mosque motorway mountain museum
    nashville nevada newcastle norfolk off_peak onward oregon ottawa outbound overnight_stay
    overseas oxford packing palace passenger peninsula pesos philadelphia philly phoenix piazza
    pier piste pitch_tent plane portland postcard promenade pyramids rafting railway rainforest
    reef rio roaming roundtrip rucksack ruins rv sailing scenic scuba seafront seaside seattle
    shuttle sights sightsee ski skiing snowboarding somerset souvenirs stay_at stay_in stay_near
    staying_at stop_in stopovers suffolk sun_cream sunscreen surf sussex swimmers swimsuit
    swimwear taxi_from temple tent texas tickets_for times_square timezone toiletries tolls
    toronto tour touring tourist_tax train train_to tram trek tuk_tuk vermont viewpoint vignette
    villa villages vineyard visa visit visit_the waterfall waterfront whale_watching wyoming yen
    york yorkshire`,
  weak: `
    adapter arrival arrive austin backpack bay book booked booking border bus centre checkout city
    coach conf connection currency day_one departing drive drive_to east explore florence gallery
    gate guide half_term hire hours_drive hut inn jordan lake land leave leaves leeds local lodge
    map medina metro miles night north ny overnight pack paddington pass platform plaza pool rent
    reservation return ridge room route sea seat seats see sf shore shrine south station stay
    subway summit sunrise sunset sydney taxi terminal ticket tips town trail transfer valley view
    village volcano weekend west`,
  patterns: [
    // An itinerary.
    ['typical', /\b[Dd]ay \d:|\b\d+ ?(?:nights?|nts|n)\b/],
    // Airport codes or a flight number.
    [
      'specific',
      /\b[A-Z]{3} ?(?:-|–|→|->|>|to) ?[A-Z]{3}\b|\b(?:BA|AA|UA|DL|FR|EZY|LH|AF|KL|EK|QF|VS) ?\d{2,4}\b/,
    ],
    ['typical', /\b(?:seats? \d+[a-k]?|gate [a-e]\d+|platform \d+|coach [a-m]|terminal \d)\b/i],
  ],
};
