import type { TopicVocabulary } from './topicVocabulary';

export const HOME_VOCABULARY: TopicVocabulary = {
  aliases: ['house', 'household', 'chores', 'diy'],
  headings: `
    apartment attic balcony basement bathroom bedroom bins cleaning decorating fix flat garage
    garden hall hallway home house jobs kitchen laundry loft lounge maintenance measurements move
    moving nursery paint plants pool porch repairs shed snags to_fix viewing yard`,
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
  specific: `
    air_con air_conditioner air_filter air_vent airing_cupboard alcove allium aphid
    architect_drawings architrave artex attic back_bedroom back_garden backsplash backyard
    banister basement bath_mat bathroom bathroom_fan bathroom_sink bathtub bed_frame
    bedding_plants bedroom begonia benjamin_moore bifold bin_collection bindweed bins bins_out
    blackout_blind bleed_rads blight blinds blocked_drain boiler_pressure boiler_service boxwood
    brassicas brickwork broken_window builder building_control building_regs burglar_alarm
    calathea carbon_monoxide carpet carpet_cleaner carpet_fitter ceiling ceiling_fan change_filter
    change_sheets chimney chimney_sweep circuit_breaker cistern cladding clean_bathroom
    clean_fridge clean_gutters clean_house clean_kitchen clean_oven clean_windows cleaner_comes
    cleaning clear_out clematis clothesline cold_frame combi compost conservatory consumer_unit
    conveyancing cooker_hood cornice coving crawl_space crown_molding cupboard curtain
    curtain_pole curtain_rail curtain_rod cut_grass cuttings dado dahlia damp damp_proof deadbolt
    deadhead decking decorate decorating dehumidifier descale dimmer dishwasher door_handle
    door_lock doormat dormer double_glazing downlight downpipe downspout draft_excluder drain
    drainpipe draught driveway dry_rot dryer dryer_vent ductwork dulux eaves eggshell eicr
    elec_meter emulsion en_suite ensuite epc estate_agent extractor farrow fascia fence
    fence_panel fertiliser fertilizer ficus fiddle_leaf fireplace fix_door fix_tap flapper
    flat_pack floor_plan floor_tiles floorboard flooring flower_bed flue fold_laundry foxglove
    freehold fridge_freezer fridge_repair front_door front_garden fungus_gnats furniture garage
    garbage_disposal garden garden_waste gas_engineer gas_meter gas_safety geranium greenhouse
    grouting guest_room hallway hang_pictures hardwood heating hedge hedge_trimmer hellebore hoa
    home_repair hoover hose_bib hosta hot_water house_cleaning house_hunting house_keys
    house_plant house_rules household housekeeping hydrangea immersion_heater insulation ironing
    jet_wash joist junk_drawer kallax kitchen kitchen_cabinet kitchen_sink kitchen_tap
    kitchen_units laminate landlady landscaper landscaping laundry leaf_blower leak leaking leaky
    leasehold letting_agent light_fitting light_fixture light_switch limescale lino loft
    loft_conversion lvp mantel mantelpiece master_bedroom mdf mealybug mildew mold monstera mop
    mould mousetrap move_out moving_day mow_lawn mower mulch new_kitchen open_plan outlet_cover
    oven_clean overseed overwater paint paint_sample paint_the painting_the panelling party_wall
    patio patio_door paving peace_lily peony perennial pergola perlite philodendron pilot_light
    planning_permission plant_out planter plaster plasterboard plastering plunger plywood
    polyfilla polytunnel pothos potting power_wash pressure_wash prune raised_beds rawl realtor
    recycling regrout repaint repoint reseal reseed rewire rewiring rhododendron rightmove
    rising_damp roof roof_tile roofing roomba rubbish_out salvia sandpaper sash_window scaffold
    scaffolding scarify sealant secateurs security_deposit seedling septic shelves sherwin shiplap
    shower_head shower_screen shrub siding sink skylight snagging snake_plant sofa soffit
    solar_panel spackle spare_bed spare_key spare_room spider_plant spirit_level splashback
    sprinkler steel_beam storm_window strimmer stud_finder stud_wall subfloor succulent sump
    tenancy termite tidy tidy_up tile tiler tiling tip_run toilet topsoil towel_rail tradesman
    trash_day trellis tumble turf u_bend unblock unclog undercoat underfloor underlay upholstery
    utility_room vacuum veg_bed velux wainscoting wall_paint wardrobe wash_bedding washing_line
    washing_machine water_butt water_filter water_meter water_pressure water_softener weatherstrip
    weed_killer weeding wheelbarrow wheelie_bin window_frame window_sill windowsill winterize
    wiring wisteria wood_burner woodwork woodworm zillow zoopla`,
  typical: `
    ac air_conditioning airer alarm_code ants apartment aphids appliance armchair azalea back_door
    balcony bathmat bedding beds bedside bin bleach_the blind bookcase bookshelf bookshelves
    bricks broadband broom builders bulbs bungalow bunk_bed cabinet cactus cellar chores clean_the
    cleaner clog clogged closet clutter coats_of cobweb coffee_table condo contractor cooker
    counters crack crocus cushion daffodil deck_stain decluttering decor defrost dining
    dining_room dining_table dishes disposal door doorbell doorframe doorknob downstairs drainage
    drains dresser dripping dump_run dust dusting dustpan dusty duvet elec extension fern fitter
    fix_the fixtures flat flatmate floor flush freezer_door fridge fuse garbage granite grass
    gravel gutters hamper handles hang_the headboard heater hinge hob hooks hoovered hoovering
    hose house housemate housewarming indoor_plants keys_back kitchenette knob ladder lamps latch
    lease letterbox lightbulb lighting linens lock lock_change mattress microwave moths
    mould_spray mulching neighbours nightstand noise nursery orchid ottoman outdoor_lights
    oven_door painter pantry pests picture_frame pillows pipe plant planting plaster_board
    plug_socket plumbing_job pond porch pruning put_up quartz radiator_valve rads rake rats rental
    repair repotting roller room_layout roommate roses router rug sand_the sanding screw scrub
    shed shelf shelf_brackets shelving shower showerhead shutters sideboard silicone sill slugs
    socket sofa_bed soil sow sowing squeaky stair staircase stove tap_washer tenant termites
    tidying timber toilet_seat toolbox trash trim tulip unpack unpacking upstairs utility
    vacuuming valve vanity varnish vent vinyl_floor wall wardrobe_doors wash_the washer washing
    washing_up wasp_nest water_the watering weed window wood_filler yard`,
  weak: `
    bath bed blocked bolt boxes breaker brick broken bulb chair clean corner couch cracked desk
    drawer drill drip error fan feed filler filter fix frame freezer frost gate gloss hall hang
    height hole home indoors install inventory kettle key lamp landing lavender layout leaves
    light linen loose lounge measure meter mice mirror move moving neighbor neighbour nest
    next_door noisy outdoors oven panel pillow pot pots pressure primer quote quotes redirect
    replace room rubbish seal seeds shade sheets sitter sizes stain storage sweep table tank tap
    tools towels tree unit units van viewing wash water wi_fi width wifi wipe wobbly wood`,
  patterns: [
    // Dimensions.
    [
      'typical',
      /\b\d+(?:\.\d+)? ?(?:cm|mm|m) ?(?:x|×|wide|deep|high)|\bsq ?(?:ft|m)\b|\b\d{2,4} ?[x×] ?\d{2,4}(?!\d)|\bW ?\d+,? [DH] ?\d+/i,
    ],
  ],
};
