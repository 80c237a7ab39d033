import type { TopicVocabulary } from './topicVocabulary';

export const IDEAS_VOCABULARY: TopicVocabulary = {
  aliases: ['idea', 'brainstorm', 'inspiration', 'brainstorming'],
  headings: `
    app art blog board_game business character comic concept content costume design film game
    hack_day hackathon inspiration inspo invention kids_book lyrics mural names_for novel painting
    plot podcast poem premise product project_ideas reel scene script side_gig sketch someday song
    startup story tattoo theme thought video world`,
  decisive: `
    airbnb_for already_exists app_concept app_for app_idea app_that app_to app_where band_name
    be_cool blog_idea book_about bot_that brainstorm brainstorming browser_plugin business_concept
    business_idea but_for character_sketch device_that extension_that gadget_that game_about
    game_concept game_idea game_where how_might idea idea_for ideas_for imagine_if invention
    machine_that marketplace_for million_dollar moonshot name_idea novel_about novel_idea
    photo_project picture_book pitch_for platform_for platform_where plot_twist plugin_that
    podcast_about podcast_where premise product_idea project_idea random_thought service_that
    short_story shower_thought side_hustle side_project site_that site_where somebody_should
    someone_should song_idea startup_idea story_concept story_idea story_where subscription_box
    this_exist thought_experiment tinder_for tool_that uber_for video_idea website_that what_if
    world_where worldbuilding writing_prompt`,
  specific: `
    a_device a_game a_novel a_podcast a_service a_tool a_website ai_that an_app app_matching
    art_idea art_project blog_post book_idea business_ideas business_model channel_about
    character_who children_book choose_your comic_strip concept content_idea cool_if costume_idea
    could_build could_make could_sell could_start could_turn could_write crowdfund crowdsourced
    dating_app design_idea dystopian elevator_pitch etsy_shop fan_fiction fanfic fantasy_world
    film_about film_idea flash_fiction freemium game_design game_jam game_mechanic gamified gamify
    graphic_novel hack_day hackathon imagine imagine_a indie_game inspo invent kickstarter
    lets_people lets_you logline magic_system main_character mashup mockumentary monetise monetize
    mood_board moodboard movie_idea nanowrimo new_idea novella opening_line opening_scene
    party_theme passion_project passive_income patent people_would photo_series podcast_idea
    poem_about poem_idea possible_name possible_title post_idea roguelike screenplay sell_them
    series_about short_film show_about side_business sitcom sketch_idea song_about story_prompt
    storyboard storyline subscription_for subscription_service tagline talk_idea tattoo_idea
    theme_idea there_no thing_that told_backwards told_from unreliable_narrator video_essay
    video_series web_series webcomic working_title worth_building worth_exploring would_pay
    you_play youtube_channel zine`,
  typical: `
    a_world ai_powered alien animation antagonist anthology arduino augmented_reality
    automatically backstory blog brain_dump card_game chatbot chorus collage comic could_add
    could_also could_become could_call could_charge could_even could_grow could_let could_put
    could_try could_use could_work creative crowdfunding cyberpunk dungeon entrepreneur
    experiment_with fiction fictional first_line franchise futuristic gadget ghost haunted heist
    heroine illustration imaginary innovation innovative inspiration inspired invented inventor
    kids_book lyric melody memoir multiplayer mural musing mvp names_for narrated newsletter_about
    niche novel one_player original_idea parody peer_to players plot plotline plugin poem pop_up
    prompt protagonist prototype puzzle_game raspberry_pi reimagine reimagined reinvent
    replaceable retelling riff robot sci_fi sculpture self_cleaning sequel side_income
    smart_mirror someday something_that speculative spy startup steampunk story_about substack
    superhero target_audience themed time_travel trilogy vending_machine verse villain vr wearable
    wizard`,
  weak: `
    angle anonymous app audience bot build channel character co_op community connect cool could
    could_be could_do could_have create custom design detective diy_kit documentary episode every
    exist explore fun game generate generator hero how_about installation instead interactive
    local low_cost made_of magic matches maybe maybe_a mechanic members might_be modular original
    people pitch podcast portable project rent reusable scene self sell sensor series share should
    sketch smart solar song story suggests swap theme thought title tracks twist unique users
    validate vision weird why_not wonder would_be youtube`,
  patterns: [
    // Speculation.
    [
      'decisive',
      /(?:^|[.?!] )could (?!you|not)|\bwouldn['’]t it be\b|\bwhy (?:is there no|isn['’]t there|does(?:n['’]t)? (?:no|any) ?(?:one|body))\b|\bthere should be\b/im,
    ],
    // A product and what it does.
    [
      'decisive',
      /\b(?:app|tool|game|site|website|service|device|gadget|platform|book|film|show|series|newsletter|bot|channel|club|kit|map|shop|caf[eé]) (?:that|where|which|about|with no)\b/i,
    ],
    // A line that defines a thing, such as "umbrella that tells you…".
    [
      'decisive',
      /^(?:an? )?(?:(?!(?:the|i|you|he|she|we|they|it|is|was|ask|tell|check|remember|find|get|try|buy|to|in|of|at|for)\b)[\w-]+ ){1,3}(?:(?:that|which|who) (?:only |never |also )?(?:(?!was\b|is\b|has\b)\w+s|can|you)|where (?:you|people|every\w*|nobody|each|the))\b/im,
    ],
    ['typical', /^an? (?:[\w-]+ ){1,3}(?:that|who|whose|where|for|about|made)\b/im],
  ],
};
