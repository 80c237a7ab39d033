import type { TopicVocabulary } from './topicVocabulary';

export const WORK_VOCABULARY: TopicVocabulary = {
  aliases: ['job', 'office', 'career', 'business'],
  decisive: `
    action_item all_hands annual_leave appraisal b2b backlog board_meeting business_case
    client_call client_meeting co_worker cob code_review cold_call colleague confluence
    cover_letter coworker crm customer_interview deliverable design_crit design_review
    direct_report eod expense_report go_live handover headcount hubspot jira job_application
    job_description job_fair job_hunt job_interview job_offer job_search kanban kickoff kpi layoff
    leaving_do lesson_observation line_manager linkedin meeting_minute meeting_note my_boss
    my_manager nda new_hire new_starter notice_period offboarding offsite okr on_call onboarding
    oncall ooo org_chart pay_rise performance_review phone_screen post_mortem postmortem
    press_release project_plan pto pull_request purchase_order qbr recruiter release_note reorg
    restructure retro retrospective rfp risk_register roadmap rota sales_call sales_target
    salesforce scrum self_review short_staffed sla slide_deck sprint sprint_planning staff_meeting
    stakeholder stand_up standup status_report status_update team_meeting team_sync tech_debt
    tender_submission the_client timesheet trade_show user_stories user_story weekly_sync wfh
    work_email work_laptop work_list work_note work_order work_stuff work_task work_todo`,
  typical: `
    account_manager ad_spend agency agenda agreed_to alerting alignment analytics annual_review
    aob api applicant apprentice architecture arr asana assignee at_work attendee attendees audit
    auth aws backend badge bandwidth beta bid billable blocker booth boss branding briefing bug
    bug_report cache campaign candidate capacity career caseload cash_up ceo cfo changelog churn
    ci circle_back circulate click_through client commission committee comms competency competitor
    compliance conference consultant content_calendar contract conversion coo copywriting
    corporate crash crew cto ctr customer cv dashboard database deadline decision_maker deck
    delegate demo demo_day department dependency deploy deployment deposition design_doc designer
    developer development_plan director discovery_call distributor docker ebitda employee employer
    end_users endpoint engagement engineer engineering epic escalate escalation excel exec
    executive faq feature_flag feature_request feedback figma final_files follow_up for_work
    forecast foreman freelance frontend fundraising funnel github gitlab grant_application
    handbook head_office heads_up helpdesk hire hiring hiring_manager holiday_cover hotfix hr
    impressions incident induction initiative intern internship interview inventory it_support
    job_ad job_spec junior keynote kubernetes landing_page latency launch leadership leads
    load_test logging logistics logo logs loop_in manager marketing maternity_cover meeting mentor
    merchandising method_statement metric microservice mid_year migration milestone mockup
    monitoring month_end mrr my_team negotiate negotiation networking newsletter next_step notion
    oauth objectives office on_leave onboard open_rate operations outage outlook outreach overtime
    panel partnership payroll payslip pen_test persona pilot pipeline pipeline_review pitch_deck
    pitching postgres powerpoint presentation press pricing probation procurement prod
    product_manager production project project_manager promo promotion proofs proposal prospect
    prospecting purchase_ledger push_back pushed_back q1 q2 q3 q4 qa quarterly quota rebrand
    reconciliation recruit recruitment redis redline redundancy refactor referral_bonus regional
    regression_test release_date renewal repo reports_to repro requirement reseller resign
    resignation resourcing resume retainer retention revenue revisions risk_assessment roi
    rollback rollout safeguarding sales schema scope sdk security_review segment senior seo server
    shared_drive shareholder sharepoint shift shipment shop_floor shortlist sick_leave sign_off
    signoff site_visit sku slack slides snagging social_media spec spreadsheet sql sso stack_trace
    staff staging standups stockroom stocktake story_point strategy subcontractor subject_line
    supplier sync takeaways team team_lead teammates tender terraform territory the_board the_team
    their_team time_off timeline toolbox_talk touch_base trello trial_user trustees unit_test
    upsell usability user_research utilisation vacancy vendor versioning vp warehouse webinar
    wholesale wireframe workflow workload workplace workstream year_end yoy zendesk`,
  weak: `
    account admin application apply approval approve assign branch brief budget business call
    chase company config data deal decision design desk discuss draft email estimate feature
    figures files hours inbox invoice job lead leave legal manage meeting_room memo merge minutes
    numbers offer ops org owner pitch platform policy pr present priority process product progress
    quote release reply report review risk role round salary schedule screen send service ship
    summary support system target task test ticket training trial update user work workshop zoom`,
  pattern: /\b1(?::|-on-)1s?\b|\bone[- ](?:on|to)[- ]one\b|\bFY ?\d{2}\b/gi,
};
