import type { TopicVocabulary } from './topicVocabulary';

export const WORK_VOCABULARY: TopicVocabulary = {
  aliases: ['job', 'office', 'career', 'business'],
  decisive: `
    action_item all_hands annual_leave appraisal b2b backlog board_meeting business_case
    client_call client_meeting co_worker cob code_review cold_call colleague confluence
    cover_letter coworker crm deliverable design_crit design_review direct_report eod
    expense_report go_live handover headcount hubspot jira job_application job_description
    job_fair job_hunt job_interview job_offer job_search kanban kickoff kpi leaving_do
    lesson_observation line_manager linkedin meeting_minute meeting_note my_boss my_manager nda
    new_hire new_starter notice_period offboarding offsite okr on_call onboarding oncall ooo
    org_chart pay_rise performance_review post_mortem postmortem press_release project_plan pto
    pull_request purchase_order qbr recruiter release_note retro retrospective rfp risk_register
    roadmap rota sales_call sales_target salesforce scrum self_review sla slide_deck sprint
    sprint_planning staff_meeting stakeholder stand_up standup status_report status_update
    team_meeting team_sync tech_debt tender_submission the_client timesheet trade_show
    user_stories user_story weekly_sync wfh work_email work_laptop work_list work_note work_order
    work_stuff work_task work_todo`,
  typical: `
    a_b account_manager ad_spend agency agenda agreed_to alerting alignment analytics aob api
    applicant arr asana at_work attendee audit auth aws backend bandwidth bid billable blocker
    booth boss branding briefing bug cache campaign candidate capacity career ceo cfo changelog
    churn ci circle_back circulate client competitor compliance conference consultant
    content_calendar contract conversion coo copywriting cto ctr customer cv dashboard database
    deadline deck delegate demo demo_day department dependency deploy deployment deposition
    designer developer director discovery_call docker ebitda employee employer end_users endpoint
    engagement engineer engineering escalate escalation excel exec executive feedback figma
    follow_up for_work forecast freelance frontend funnel github gitlab head_office heads_up
    helpdesk hire hiring hotfix hr impressions incident initiative intern internship interview
    inventory it_support keynote kubernetes landing_page latency launch leadership leads logging
    logistics loop_in manager marketing maternity_cover meeting mentor metric microservice
    migration milestone minutes_from mockup monitoring mrr my_team negotiate negotiation
    networking newsletter next_step notion oauth office onboard operations outage outlook outreach
    overtime panel partnership payroll payslip persona pipeline pitch_deck postgres powerpoint
    presentation press pricing probation procurement prod product_manager production project
    project_manager promo promotion proposal prospect push_back pushed_back q1 q2 q3 q4 qa
    quarterly quota recruit recruitment redis redline redundancy refactor regional regression_test
    renewal repo requirement resign resignation resourcing resume retainer retention revenue roi
    rollback rollout sales schema scope sdk seo server shareholder sharepoint shift shipment
    shortlist sign_off signoff site_visit slack slides snagging social_media spec spreadsheet sql
    sso staff staging standups stocktake strategy subcontractor supplier sync takeaways team
    team_lead tender terraform the_board the_team their_team timeline touch_base trello unit_test
    upsell usability user_research utilisation vacancy vendor versioning vp warehouse webinar
    wireframe workflow workload workplace workstream yoy zendesk`,
  weak: `
    account admin approval approve branch brief budget business call chase company config data
    deal decision design desk discuss draft email estimate feature figures hours inbox invoice job
    lead legal manage meeting_room memo merge minutes numbers ops org owner pitch platform policy
    pr present priority process product progress quote release reply report review risk role
    salary schedule send service ship summary support system target task test ticket training
    update user work workshop zoom`,
  pattern: /\b1(?::|-on-)1s?\b|\bone[- ](?:on|to)[- ]one\b|\bFY ?\d{2}\b/gi,
};
