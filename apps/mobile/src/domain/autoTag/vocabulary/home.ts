import type { TopicVocabulary } from './topicVocabulary';

export const HOME_VOCABULARY: TopicVocabulary = {
  aliases: ['house', 'household', 'chores', 'diy'],
  decisive: `
    plumber plumbing electrician handyman joiner carpenter roofer locksmith plasterer decorator
    landlord boiler furnace hvac thermostat radiator gutter chore housework declutter renovation
    renovate remodel redecorate diy drywall grout caulk skirting baseboard wallpaper worktop
    countertop faucet water_heater smoke_alarm smoke_detector fuse_box stopcock mow lawn lawnmower
    spring_clean spring_cleaning deep_clean cleaning_schedule cleaning_rota bin_day moving_house
    house_move movers removals pest_control meter_reading houseplant repot raised_bed gardening
    home_improvement home_maintenance house_sitter living_room`,
  typical: `
    house apartment household kitchen bathroom bedroom hallway lounge dining_room spare_room
    guest_room nursery attic loft basement cellar garage shed porch patio balcony driveway garden
    yard backyard fence roof chimney ceiling stairs carpet rug flooring laminate tile curtain
    blinds shelf shelves cabinet cupboard wardrobe closet drawer furniture sofa couch mattress
    bedding lamp sink tap toilet shower bathtub drain pipe leak leaking drip mould mold damp
    insulation socket wiring dishwasher washing_machine washer dryer appliance extractor heating
    air_conditioning laundry ironing vacuum hoover mop dust sweep scrub tidy clean cleaning
    cleaner descale defrost bins recycling trash rubbish repair repaint paint primer varnish
    sealant plaster drill screw hinge hedge prune weed weeding compost mulch fertiliser fertilizer
    seedling sow greenhouse monstera plant tenancy tenant lease housemate flatmate roommate
    contractor builder router wifi wi_fi hoa`,
  weak: `
    home flat room door window wall floor bed fix replace install hang measure filter bulb sheets
    towels fridge freezer oven key lock water soil roses neighbour neighbor quote move moving
    boxes wash wipe storage meter gate seal`,
  pattern: /\b\d+(?:\.\d+)? ?(?:cm|mm|m) ?(?:x|×|wide|deep|high)|\bsq ?(?:ft|m)\b/gi,
};
