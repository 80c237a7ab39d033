import type { TopicVocabulary } from './topicVocabulary';

export const WORK_VOCABULARY: TopicVocabulary = {
  aliases: ['job', 'office', 'career', 'business'],
  decisive: `
    standup stand_up sprint retro retrospective stakeholder okr kpi roadmap deliverable onboarding
    offboarding offsite all_hands headcount timesheet appraisal performance_review pull_request
    code_review postmortem post_mortem jira confluence salesforce hubspot crm action_item
    meeting_note meeting_minute team_meeting staff_meeting board_meeting client_meeting
    client_call sales_call team_sync weekly_sync line_manager cover_letter job_interview
    job_application job_offer job_search job_description job_hunt recruiter linkedin coworker
    co_worker colleague kickoff rfp sow sla nda b2b qbr eod cob ooo wfh pto annual_leave
    slide_deck status_update status_report press_release release_note on_call oncall
    purchase_order work_order backlog scrum kanban handover rota expense_report project_plan
    self_review direct_report notice_period user_story user_stories design_review tech_debt
    trade_show work_todo work_task work_stuff`,
  typical: `
    meeting client customer manager boss agenda deadline project team presentation slides proposal
    quarterly q1 q2 q3 q4 launch deploy deployment rollout rollback staging production prod hotfix
    bug api backend frontend database server migration refactor repo endpoint latency outage
    incident kubernetes docker aws ci qa sdk pipeline prospect vendor supplier contract
    procurement compliance hr hire hiring candidate interview resume cv promotion promo employee
    employer staff intern internship ceo cto cfo coo vp director exec executive leadership
    department marketing sales campaign branding seo newsletter webinar conference keynote demo
    revenue churn retention conversion funnel metric analytics dashboard forecast strategy
    milestone blocker scope spec requirement figma mockup wireframe slack workflow escalate
    escalation overtime shift office workplace workload career payroll signoff sign_off follow_up
    next_step attendee delegate partnership competitor pricing upsell renewal quota audit
    warehouse stocktake briefing freelance consultant agency at_work for_work sync feedback
    standups engineer engineering developer designer mentor probation payslip redline deposition
    pitch_deck`,
  weak: `
    work job report review email call deck draft update release ticket feature lead budget
    priority approval approve legal ops product design test merge branch config user account
    invoice training workshop schedule spreadsheet memo role company business deal target estimate
    brief discuss decision owner minutes zoom ship risk process policy support task admin summary
    pitch pr salary org`,
  pattern: /\b1(?::|-on-)1s?\b|\bone[- ](?:on|to)[- ]one\b|\bFY ?\d{2}\b/gi,
};
