import type { TopicVocabulary } from './topicVocabulary';

export const TRAVEL_VOCABULARY: TopicVocabulary = {
  aliases: ['trips', 'trip', 'holiday', 'holidays', 'vacation', 'travelling'],
  decisive: `
    airbnb airline airport airport_parking amtrak backpacking baggage boarding_pass campground
    camping_trip campsite car_hire car_rental carry_on city_break day_trip days_in duty_free
    easyjet esta eurostar flight fly_to gatwick getaway getting_there guesthouse hand_luggage
    heathrow hire_car honeymoon hostel hotel hotel_booking interrail itinerary jet_lag jfk lax
    layover lufthansa luggage night_train nights_in packing_list passport rail_pass rental_car
    road_trip roadtrip ryanair ryokan safari schengen shinkansen sightseeing ski_trip
    sleeper_train stansted stopover suitcase to_pack travel_adapter travel_card travel_day
    travel_insurance travel_notes travel_plan trip_to vacation walking_tour week_in weekend_away
    weekend_in`,
  typical: `
    abbey abroad accommodation acropolis adapter air_miles aisle_seat alaska albania algarve alps
    amalfi amsterdam argentina arizona arrival arrives asia athens auckland australia austria
    avios baht bali banff bangkok barcelona basilica bay bazaar beach beach_towel beijing belgium
    berlin big_sur bikini boat_trip bolivia bologna booking bordeaux boston botswana brazil
    brooklyn bruges brussels bucket_list budapest buenos_aires bug_spray bulgaria bunkhouse bus_to
    cabin cable_car cairo california cambodia campervan camping canada cancun canyon cape_town
    caravan caribbean castle cathedral central_park chalet check_in chiang_mai chicago chile china
    city_center city_centre coast colombia colorado colosseum copenhagen cornwall costa_rica
    cottage cove crete croatia cruise cuba currency cusco customs cyprus czech day_one daypack
    delhi denmark depart departs departure desert destination devon dirham disneyland diving
    dolomites drive_down dubai dublin dubrovnik ecuador edinburgh egypt eiffel embassy esim
    estonia europe euros euston exchange_rate excursion ferry fiji finland fjord flip_flops
    florence florida fly fly_back fly_home fly_out fortress france frequent_flyer funicular
    gallery gap_year geneva germany geyser glacier glamping glasgow goa golden_gate gondola
    granada grand_canyon greece guatemala guidebook half_term hanoi hawaii head_torch helsinki
    highlands hike hiking holiday hong_kong hot_spring hungary ibiza iceland inbound india
    indonesia inn insect_repellent ireland island israel istanbul italy jaipur jamaica japan
    jordan kayak kenya kerala kings_cross korea krakow kyoto lagoon lake_district landmark laos
    latvia lift_pass lima lisbon lockbox lodge long_weekend lookout los_angeles lounge_access
    louvre lyon machu_picchu madeira madrid maine malaga malaysia maldives mallorca malta
    manhattan marrakech marseille medina melbourne metro mexico miami milan moma montenegro
    montreal monument morocco mosque motel mumbai munich museum must_see namibia naples nashville
    national_park neck_pillow nepal netherlands new_orleans new_york new_zealand night_market
    northern_lights norway ny nyc oaxaca off_peak old_town oman onsen onward oregon orlando osaka
    oslo outbound overseas paddington palace panama paris patagonia peninsula peru pesos
    philippines phuket piazza piste plane plaza poland porto portugal prague promenade provence
    qatar queenstown rainforest reef resort return_flight reykjavik ridge rio roaming romania rome
    rucksack ruins rv sagrada saigon salzburg san_francisco santorini scenic scotland seattle
    seoul seville sf shanghai shore shrine shuttle sicily sights singapore ski skye sleeping_bag
    slovenia snorkel snorkelling snowdonia souk souvenir spain sri_lanka stay_in staying_at
    stockholm stop_in subway summit sun_cream sunscreen surf sweden swimsuit swimwear switzerland
    sydney taipei taiwan tallinn tanzania taxi_from temple tenerife tent terminal texas thailand
    times_square toiletries tokyo tolls toronto tour tourist trailhead train_to tram travel
    traveling travelling trek trip tuscany utah valencia vancouver vatican vegas venice vienna
    vietnam viewpoint vignette villa visa visit_the volcano wales warsaw waterfall window_seat
    yellowstone yen yorkshire yosemite zurich`,
  weak: `
    arrive backpack book booked border bus centre city coach drive drive_to explore flying gate
    guide harbour hire hours_drive hut journey lake land local london map miles mountain night
    overnight pack packing pass platform rent reservation return route seat see station stay
    sunset taxi ticket tickets town trail train transfer village visit weekend`,
  pattern: /\b[Dd]ay \d+\b|\b\d+ nights?\b|\b[A-Z]{3} ?(?:-|–|→|->|to) ?[A-Z]{3}\b/g,
};
