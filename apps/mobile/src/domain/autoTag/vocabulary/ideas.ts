import type { TopicVocabulary } from './topicVocabulary';

export const IDEAS_VOCABULARY: TopicVocabulary = {
  aliases: ['idea', 'brainstorm', 'inspiration', 'brainstorming'],
  decisive: `
    airbnb_for already_exists app_concept app_idea app_that app_where band_name be_cool blog_idea
    brainstorm brainstorming business_concept business_idea character_sketch device_that
    extension_that game_concept game_idea game_where idea invention moonshot name_idea novel_about
    novel_idea photo_project picture_book pitch_for platform_where plot_twist podcast_about
    podcast_where premise product_idea project_idea random_thought service_that short_story
    shower_thought side_hustle side_income side_project site_where song_idea startup_idea
    story_concept story_idea story_where subscription_box this_exist thought_experiment tinder_for
    tool_that uber_for video_idea website_that what_if worldbuilding writing_prompt`,
  typical: `
    a_world animation antagonist art_project backstory blog blog_post brain_dump business_model
    card_game chorus co_op collage comic concept could_add could_also could_be could_build
    could_call could_charge could_do could_even could_have could_let could_make could_put
    could_sell could_start could_try could_turn could_use could_work could_write creative
    crowdfund crowdsourced detective documentary dystopian experiment_with fantasy_world
    first_line freemium gadget gamify heroine how_about illustration imagine imagine_a inspiration
    inspired installation invent kickstarter lets_people lets_you low_cost lyric maybe_a mechanic
    melody might_be monetise monetize mood_board moodboard multiplayer musing mvp names_for niche
    novel one_player opening_line patent peer_to people_would photo_series players plot podcast
    poem_about pop_up possible_name protagonist prototype puzzle_game riff roguelike sci_fi
    screenplay sculpture someday someone_should something_that speculative startup story_about
    storyline tagline target_audience thing_that time_travel twist verse video_series villain
    wearable webcomic why_not working_title worth_exploring would_be would_pay youtube zine`,
  weak: `
    angle app audience automatically build channel character cool could create custom episode
    exist explore fun game maybe original people pitch project scene series sketch song story
    theme thought title unique users validate vision weird wonder`,
  pattern:
    /(?:^|[.?!\n] ?)could (?!you|not)|\bwouldn['’]t it be\b|\b(?:like|think) \w+,? but for\b|\ban? (?:\w+ )?(?:app|tool|game|site|service|device|gadget|platform|book|film|show|series|newsletter|bot) (?:that|where|which|for|about|to|\w+ing)\b/gi,
};
