import type { TopicVocabulary } from './topicVocabulary';

export const TRAVEL_VOCABULARY: TopicVocabulary = {
  aliases: ['trips', 'trip', 'holiday', 'holidays', 'vacation', 'travelling'],
  decisive: `
    itinerary flight airport airline passport boarding_pass layover stopover hostel airbnb hotel
    vacation honeymoon sightseeing packing_list road_trip roadtrip day_trip city_break
    weekend_away getaway backpacking interrail eurostar amtrak shinkansen ryanair easyjet
    lufthansa heathrow gatwick stansted jfk lax luggage suitcase baggage carry_on jet_lag
    travel_insurance car_hire hire_car rental_car car_rental rail_pass ryokan campsite campground
    guesthouse esta schengen walking_tour travel_adapter travel_plan to_pack safari`,
  typical: `
    travel travelling traveling trip holiday visa ferry cruise terminal departure depart arrival
    fly plane tour tourist guidebook resort accommodation lodge cabin motel camping campervan tent
    sleeping_bag trek trailhead hike hiking national_park beach island coast museum cathedral
    temple shrine castle palace old_town viewpoint waterfall glacier fjord canyon volcano ruins
    snorkel snorkelling ski excursion souvenir abroad overseas customs embassy currency esim
    sunscreen swimsuit swimwear toiletries adapter shuttle metro tram check_in booking destination
    visit_the france spain italy portugal greece germany austria switzerland netherlands belgium
    croatia iceland norway sweden denmark finland ireland scotland wales poland hungary slovenia
    morocco egypt kenya tanzania india nepal china japan korea thailand vietnam cambodia indonesia
    malaysia singapore philippines sri_lanka australia new_zealand canada mexico cuba peru chile
    brazil argentina colombia costa_rica europe asia paris rome florence venice milan naples
    sicily tuscany amalfi barcelona madrid seville mallorca ibiza tenerife lisbon porto madeira
    algarve athens santorini crete berlin munich vienna prague budapest krakow amsterdam
    copenhagen stockholm oslo reykjavik dublin edinburgh istanbul dubai marrakech cairo cape_town
    tokyo kyoto osaka seoul beijing shanghai hong_kong taipei bangkok hanoi bali sydney melbourne
    new_york nyc vegas san_francisco chicago miami orlando hawaii vancouver toronto cancun
    patagonia alps dolomites highlands cornwall lake_district yosemite yellowstone banff
    disneyland`,
  weak: `
    train bus coach taxi station platform gate seat ticket pack packing book night stay visit
    arrive land drive route map explore guide lake mountain hut trail harbour village city weekend
    journey transfer reservation backpack london sunset pass overnight`,
  pattern: /\b[Dd]ay \d+\b|\b\d+ nights?\b|\b[A-Z]{3} ?(?:-|–|→|->|to) ?[A-Z]{3}\b/g,
};
