import type { TopicVocabulary } from './topicVocabulary';

export const TRAVEL_VOCABULARY: TopicVocabulary = {
  aliases: ['trips', 'trip', 'holiday', 'holidays', 'vacation', 'travelling'],
  decisive: `
    airbnb airline airport amtrak backpacking baggage boarding_pass campground camping_trip
    campsite car_hire car_rental carry_on city_break day_trip days_in duty_free easyjet esta
    eurostar flight fly_to gatwick getaway guesthouse hand_luggage heathrow hire_car honeymoon
    hostel hotel hotel_booking interrail itinerary jet_lag jfk lax layover lufthansa luggage
    night_train nights_in packing_list passport rail_pass rental_car road_trip roadtrip ryanair
    ryokan safari schengen shinkansen sightseeing ski_trip sleeper_train stansted stopover
    suitcase to_pack travel_adapter travel_card travel_insurance travel_notes travel_plan trip_to
    vacation walking_tour week_in weekend_away weekend_in`,
  typical: `
    abbey abroad accommodation acropolis adapter aisle_seat alaska albania algarve alps amalfi
    amsterdam argentina arizona arrival arrives asia athens auckland australia austria b_b baht
    bali banff bangkok barcelona basilica bay bazaar beach beach_towel beijing belgium berlin
    bikini boat_trip bolivia bologna booking bordeaux boston botswana brazil bruges brussels
    budapest buenos_aires bug_spray bulgaria cabin cable_car cairo cambodia campervan camping
    canada cancun canyon cape_town caravan caribbean castle cathedral chalet check_in chiang_mai
    chicago chile china coast colombia colosseum copenhagen cornwall costa_rica cove crete croatia
    cruise cuba currency cusco customs cyprus czech daypack delhi denmark depart departs departure
    desert destination devon dirham disneyland diving dolomites dubai dublin dubrovnik ecuador
    edinburgh egypt eiffel embassy esim estonia europe euston exchange_rate excursion ferry fiji
    finland fjord flip_flops florence fly fortress france funicular gallery geneva germany geyser
    glacier glamping glasgow goa gondola granada greece guatemala guidebook hanoi hawaii
    head_torch helsinki highlands hike hiking holiday hong_kong hot_spring hungary ibiza iceland
    inbound india indonesia insect_repellent ireland island israel istanbul italy jaipur jamaica
    japan jordan kayak kenya kerala kings_cross korea krakow kyoto lagoon lake_district landmark
    laos latvia lift_pass lima lisbon lodge lookout los_angeles lounge_access louvre lyon
    machu_picchu madeira madrid malaga malaysia maldives mallorca malta marrakech marseille medina
    melbourne metro mexico miami milan montenegro montreal monument morocco mosque motel mumbai
    munich museum namibia naples nashville national_park neck_pillow nepal netherlands new_orleans
    new_york new_zealand night_market northern_lights norway nyc oaxaca old_town oman onsen
    orlando osaka oslo outbound overseas paddington palace panama paris patagonia peninsula peru
    pesos philippines phuket piazza piste plane plaza poland porto portugal prague promenade
    provence qatar queenstown rainforest reef resort return_flight reykjavik ridge rio roaming
    romania rome rucksack ruins rv sagrada saigon salzburg san_francisco santorini scenic scotland
    seattle seoul seville shanghai shrine shuttle sicily singapore ski skye sleeping_bag slovenia
    snorkel snorkelling snowdonia souk souvenir spain sri_lanka stockholm summit sunscreen surf
    sweden swimsuit swimwear switzerland sydney taipei taiwan tallinn tanzania temple tenerife
    tent terminal thailand toiletries tokyo tolls toronto tour tourist trailhead tram travel
    traveling travelling trek trip tuscany utah valencia vancouver vatican vegas venice vienna
    vietnam viewpoint vignette villa visa visit_the volcano wales warsaw waterfall window_seat
    yellowstone yen yorkshire yosemite zurich`,
  weak: `
    arrive backpack book booked bus city coach drive drive_to explore flying gate guide harbour
    hire hours_drive hut journey lake land london map miles mountain night overnight pack packing
    pass platform rent reservation return route seat see station stay sunset taxi ticket tickets
    trail train transfer village visit weekend`,
  pattern: /\b[Dd]ay \d+\b|\b\d+ nights?\b|\b[A-Z]{3} ?(?:-|–|→|->|to) ?[A-Z]{3}\b/g,
};
