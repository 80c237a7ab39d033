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
    air_conditioning air_filter alcove ants apartment aphids appliance armchair attic back_door
    backyard balcony basement bathroom bathtub bedding bedroom bin bins bins_out blinds blocked
    bookcase bookshelf breaker broadband builder cabinet carpet ceiling cellar change_sheets
    chimney clean cleaner cleaning closet coffee_table compost conservatory contractor
    conveyancing couch cracked cupboard curtain cushion daffodil dahlia damp deck_stain decking
    defrost dehumidifier descale dimmer dining_room dining_table dishwasher disposal door_handle
    doorbell double_glazing drain draught drawer dresser drill drip driveway dryer dulux dust
    dusting duvet emulsion ensuite estate_agent extractor farrow fence fern fertiliser fertilizer
    fireplace flatmate floor_plan floorboard flooring flower_bed front_door frost furniture fuse
    garage garden gloss grass gravel greenhouse guest_room hallway hardwood headboard heating
    hedge hinge hoa hob hoover hoovering hose house household housemate hydrangea insulation
    ironing kettle kitchen ladder laminate lamp landing laundry lavender leak leaking lease
    letterbox letting_agent light_fitting light_switch limescale loft lounge mantel mattress mdf
    mice microwave mirror mold monstera mop mould mulch nightstand nursery orchid paint pantry
    patio paving perennial pergola picture_frame pillow pipe plant plant_out planter plaster
    plasterboard plywood porch pothos primer prune rake rawl realtor recycling regrout repaint
    repair reseal roof roommate router rubbish rug sandpaper screw scrub sealant secateurs
    seedling seeds septic shed shelf shelves shower shrub silicone sink slugs socket sofa
    solar_panel sow spare_key spare_room spirit_level sprinkler squeaky stairs stove strimmer
    stud_finder succulent sump sweep tap tenancy tenant termites tidy tile timber toilet toolbox
    trash trellis tulip unblock unclog undercoat underlay unpack utility_room vacuum varnish
    vinyl_floor wardrobe wash_the washer washing_machine weed weeding wi_fi wifi wiring wobbly
    yard`,
  weak: `
    bath bed boxes broken bulb door error fan feed filter fix flat floor freezer fridge gate hang
    home indoors install inventory key lock loose measure meter move moving neighbor neighbour
    noisy outdoors oven pots quote replace room roses seal sheets soil storage towels viewing wall
    wash water window wipe`,
  pattern: /\b\d+(?:\.\d+)? ?(?:cm|mm|m) ?(?:x|×|wide|deep|high)|\bsq ?(?:ft|m)\b/gi,
};
