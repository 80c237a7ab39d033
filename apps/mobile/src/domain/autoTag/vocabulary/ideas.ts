import type { TopicVocabulary } from './topicVocabulary';

export const IDEAS_VOCABULARY: TopicVocabulary = {
  aliases: ['idea', 'brainstorm', 'inspiration', 'brainstorming'],
  decisive: `
    idea brainstorm brainstorming what_if invention shower_thought random_thought side_project
    side_hustle app_that app_where app_concept game_concept game_where story_about story_where
    story_concept short_story novel_about podcast_about podcast_where tool_that device_that
    service_that website_that site_where extension_that platform_where marketplace_for uber_for
    airbnb_for tinder_for writing_prompt plot_twist premise worldbuilding moonshot be_cool
    thought_experiment subscription_box`,
  typical: `
    concept imagine inspiration inspired invent startup prototype mvp kickstarter crowdfund
    monetise monetize niche gamify protagonist villain plot storyline screenplay sci_fi novel
    comic zine lyric chorus podcast blog youtube video_series photo_series moodboard mood_board
    tagline working_title possible_name someday brain_dump could_make could_build could_sell
    could_call could_be could_work could_also could_even maybe_a how_about why_not someone_should
    experiment_with mechanic roguelike creative`,
  weak: `
    app story character scene twist game song sketch theme series episode channel pitch maybe
    could thought wonder build create vision validate audience angle`,
  pattern: /\bwouldn['’]t it be\b|\b(?:like|think) \w+,? but for\b/gi,
};
