import type { TopicVocabulary } from './topicVocabulary';

export const HOME_VOCABULARY: TopicVocabulary = {
  aliases: ['house', 'household', 'chores', 'diy'],
  decisive: `
    allotment apartment_hunting baseboard bin_day bleed_radiators boiler carpenter caulk chore
    cleaning_rota cleaning_schedule countertop declutter decorator deep_clean diy drywall
    electrician faucet flat_viewing furnace fuse_box garage_door gardener gardening grout gutter
    handyman heat_pump home_improvement home_maintenance house_jobs house_move house_sitter
    house_viewing houseplant housework hvac joiner landlord lawn lawnmower living_room locksmith
    meter_reading movers moving_house mow paint_color paint_colour pest_control plasterer plumber
    plumbing radiator raised_bed redecorate remodel removals renovate renovation repot roofer
    skirting smoke_alarm smoke_detector spring_clean spring_cleaning stopcock thermostat
    tumble_dryer veg_patch vegetable_garden wallpaper water_heater water_plants weekend_jobs
    window_cleaner worktop`,
  typical: `
    air_conditioning air_filter alarm_code alcove ants apartment aphids appliance architrave
    armchair attic back_door backyard balcony banister basement bathroom bathtub bedding bedroom
    bin bins bins_out blinds blocked bookcase bookshelf breaker broadband builder building_control
    cabinet cactus carpet ceiling cellar change_sheets chimney chimney_sweep clean cleaner
    cleaning clear_out closet coats_of cobwebs coffee_table compost conservatory contractor
    conveyancing couch coving cracked cupboard curtain cushion daffodil dahlia damp deck_stain
    decking defrost dehumidifier descale dimmer dining_room dining_table dishes dishwasher
    disposal door_handle doorbell double_glazing drain draught drawer dresser drill drip driveway
    dryer dulux dust dusting duvet emulsion ensuite estate_agent extension extractor farrow fence
    fern fertiliser fertilizer fiddle_leaf filler fireplace flatmate floor_plan floorboard
    flooring flower_bed fold_laundry front_door frost furniture fuse garage garden gloss grass
    gravel greenhouse guest_room hall hallway hamper hardwood headboard heating hedge hinge hoa
    hob hoover hoovering hose house household housemate hydrangea insulation ironing junk_drawer
    kettle keys_back kitchen ladder laminate lamp landing laundry lavender leak leaking lease
    letterbox letting_agent light_fitting light_switch limescale linen loft lounge mantel mattress
    mdf microwave mildew mirror mold monstera mop mould mulch mulching next_door nightstand
    nursery orchid overwater paint pantry party_wall patio paving perennial pergola picture_frame
    pillow pipe planning_permission plant plant_out planter plaster plasterboard plywood porch
    pothos power_wash pressure_wash primer prune rake rawl realtor recycling redirect regrout
    repaint repair reseal reseed roof roommate router rubbish rug sandpaper screw scrub sealant
    secateurs seedling seeds septic shed shelf shelves shower shrub silicone sink sitter slugs
    socket sofa solar_panel sow spare_key spare_room spirit_level sprinkler squeaky stain stairs
    stove strimmer stud_finder succulent sump sweep tap tenancy tenant termites tidy tile timber
    toilet toolbox trash trellis tulip unblock unclog undercoat underlay unpack utility
    utility_room vacuum van varnish vinyl_floor wardrobe wash_the washer washing_machine
    water_softener weed weeding wi_fi wifi wiring wobbly yard`,
  weak: `
    bath bed boxes broken bulb door error fan feed filter fix flat floor freezer fridge gate hang
    home indoors install inventory key layout lock loose measure meter move moving neighbor
    neighbour noisy outdoors oven pots quote quotes replace room roses seal sheets sizes soil
    storage towels viewing wall wash water window wipe`,
  pattern: /\b\d+(?:\.\d+)? ?(?:cm|mm|m) ?(?:x|×|wide|deep|high)|\bsq ?(?:ft|m)\b/gi,
};
