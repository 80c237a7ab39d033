import type { TopicVocabulary } from './topicVocabulary';

export const WORK_VOCABULARY: TopicVocabulary = {
  aliases: ['job', 'office', 'career', 'business'],
  headings: `
    ads agenda application bug catch_up client closing conference cv deck feedback follow_up
    hiring interview job launch leads meeting minutes office opening pitch presentation priorities
    project promotion proposal raise release report resume review sales shift sync talking_points
    ticket work`,
  decisive: `
    action_item all_hands annual_leave appraisal b2b backlog board_meeting business_case
    client_call client_meeting co_worker cob code_review cold_call colleague confluence
    cover_letter coworker crm customer_interview deliverable design_crit design_review
    direct_report eod expense_report for_client go_live handover headcount hubspot jira
    job_application job_description job_fair job_hunt job_interview job_offer job_search kanban
    kickoff kpi layoff leaving_do lesson_observation line_manager linkedin meeting_minute
    meeting_note my_boss my_manager nda new_hire new_starter notice_period offboarding offsite okr
    on_call onboarding oncall ooo org_chart pay_rise performance_review phone_screen post_mortem
    postmortem press_release project_plan pto pull_request purchase_order qbr recruiter
    release_note reorg restructure retro retrospective rfp risk_register roadmap rota sales_call
    sales_target salesforce scrum self_review short_staffed sla slide_deck sprint sprint_planning
    staff_meeting stakeholder stand_up standup status_report status_update team_meeting team_sync
    tech_debt tender_submission the_ceo the_client timesheet trade_show user_stories user_story
    weekly_sync wfh with_client work_email work_laptop work_list work_note work_order work_stuff
    work_task work_todo`,
  specific: `
    ab_test acceptance_criteria account_executive account_manager account_plan accounts_team
    action_points ad_campaign ad_copy ad_spend adwords agency_brief agenda agile airtable
    all_staff annual_report annual_review ansible aob api api_key app_release applicant
    architecture_review arr asana assignee at_work attendee audit_trail away_day b2c back_end
    back_office backend bamboohr bank_shift basecamp bdr best_practices bid_deadline billable
    bitbucket blocker board_deck board_pack board_report boss brand_guidelines brand_refresh
    briefing brown_bag budget_meeting bug_bash bug_fix bug_report bugfix burn_rate burndown
    business_card business_development business_review business_trip cac call_center call_centre
    call_sheet campaign_brief candidate capacity_planning capex career career_change career_goal
    career_path case_load case_notes caseload cash_up ceo cfo change_management change_request
    changelog churn cio circle_back ciso clickup client client_brief clock_in close_rate
    closed_won cmo code_freeze cold_email comms comms_plan comp_review comp_time company_car
    company_policy competitor competitor_analysis conference_call conference_room content_calendar
    contract_renewal conversion_rate coo core_hours corporate cost_centre cover_shift cpc cpd cpm
    cross_functional csat csm cta cto ctr customer_call customer_complaint customer_feedback
    customer_success customer_support cv dashboard data_migration data_pipeline databricks datadog
    day_rate day_shift dbt deloitte department_meeting deploy deployment design_doc design_sprint
    design_system dev_team developer devops disciplinary discovery_call discovery_phase docusign
    double_shift dpa due_diligence early_shift email_blast employee employee_handbook employer
    end_users engineering_manager eom eoq eow escalation exec exec_team exit_interview
    feature_flag feature_freeze feature_request figma final_round finance_team focus_group
    for_work freelance front_end frontend fte gantt gdpr github gitlab glassdoor google_ads
    grafana grant_application grievance gtm handoff head_office headhunter help_desk helpdesk
    hiring hiring_manager hiring_plan hot_desk hotfix hr hr_meeting impact_assessment
    incident_report intake_form intern internship interview_prep interview_question interviewer
    it_support it_ticket jd jenkins job_ad job_board job_posting job_site job_spec job_title k8s
    key_account key_result kick_off knowledge_base kpmg kubernetes landing_page late_shift
    launch_date launch_plan lead_gen lead_time leadership_team leave_request legal_team
    lessons_learned line_management load_balancer looker loop_in mailchimp management_meeting
    manager market_research marketing marketing_plan marketing_team maternity_cover media_kit
    media_plan meeting meeting_agenda meeting_prep meeting_room merge_request microservice miro
    mixpanel mockup monday_com monthly_report mql mrr msa my_team netsuite new_client new_grad
    new_job new_joiner night_shift nps null_pointer offer_letter office office_move okta one_pager
    open_rate opex opposing_counsel out_sick outage overtime pagerduty paid_social pain_points
    parental_leave payment_terms payroll pdp peer_feedback perf_review performance_plan pitch_deck
    planning_meeting planogram pmo power_bi powerpoint prd pre_read pricing_page probation
    procurement prod product_demo product_launch product_manager product_owner product_review
    product_team production_bug progress_report project_manager project_update prospecting
    purchase_ledger pwc q1 q2 q3 q4 qa quarterly quarterly_goals quarterly_report quarterly_review
    quota raci rate_card rate_limit rebrand recruiting recruitment redline redundancy refactor
    reference_check regional_manager release_candidate repo repro resign resignation resourcing
    resume_update retainer revenue rfc rfi rfq risk_assessment roi rollback rollout root_cause
    runbook saas salary_negotiation sales sales_deck sales_figures sales_meeting sales_pipeline
    sales_rep sales_report sales_team scope_creep sdr second_interview send_deck send_invoice
    send_proposal sentry seo service_desk servicenow shared_drive sharepoint shift_notes
    shift_swap shop_floor sick_day sick_leave sign_off signoff site_meeting site_visit skip_level
    sku slack slide_review smoke_test snowflake soc2 soc_2 sop spreadsheet sre staff
    staff_training staffing stakeholder_map star_format status_meeting steerco steering_committee
    steering_group stockroom stocktake story_point subcontractor succession_plan supplier
    support_ticket tableau talent_acquisition talking_point team_building team_goals team_lead
    team_lunch team_offsite team_update teams_call tech_spec technical_debt terraform test_plan
    the_intern the_team time_sheet time_tracking toil toolbox_talk touch_base town_hall townhall
    training_day trello uat unit_test upsell usability user_flow user_interview user_research
    user_testing value_prop vendor vendor_call vp webex webinar weekly_report weekly_update
    white_paper whitepaper wireframe work_call work_meeting work_party work_phone work_project
    work_schedule work_trip workday workload workplace workstream year_review yoy zendesk
    zoom_call`,
  typical: `
    accounts accounts_payable activation admin_panel advertising agency agreed_to alerting
    alignment analytics apprentice approval approve approver attrition audit auditor auth
    autoscaling aws azure backfill backroom bandwidth benchmark boardroom branding brief brochure
    bug business campaign canteen canva champion ci circulate cli click_through closing_date
    cloudflare codebase cohort collateral commit committee company competency compliance
    conference consultancy consultant consulting contract conversion coordinator copywriting
    creatives cron css customer database deadline debrief debug decision_maker delegate
    deliverables demo demo_day department dependency deposition depot designer dev
    development_plan directors distributor dns docker downtime draft_email drafts ebitda
    email_campaign endpoint engagement_letter engineer engineering enterprise escalate estimate
    eta excel exec_summary executive expo facilitator faq feedback figures filing final_files
    finalise finalize firm firmware follow_up forecast foreman forklift framework freelancer
    funding fundraising funnel gcp git go_ahead graphql handbook head_of headline heads_up
    holiday_cover hybrid impressions inbound_leads inbox incident induction industry infra
    infrastructure initiative interview intranet invoicing ios keynote labour lanyard latency
    launch leader leadership leads legal licence_key licence_renewal licensing load_test
    localisation logging logistics logo management memo mentee mentor mentoring merchandising
    merger method_statement metric mfa mid_year middleware migration milestone monitoring
    month_end mtg negotiate negotiation networking newsletter next_step nginx npm oauth objectives
    office_365 office_manager on_leave onboard openings operations ops org organisation outreach
    outsourcing pallet paralegal partnership payables payslip pen_test persona pipeline
    pipeline_review pitch pitching pm_sync pms pos postgres postings pr presentation press_kit
    pricing prioritise prioritize production productivity professional project promotion proposal
    prospect prs push_back pushed_back qtr quarter raise_with receptionist reconciliation recruit
    recruiters redis referral_bonus regional regression_test release_date remote renewal
    reorganisation rep reply_all report reporting reports_to requirement reseller respond_to
    resume retention reviewer role rollouts roster rostered runway safeguarding scalability schema
    scope scoping sdk secondment secretary security_review sem send_over shareholder shift
    shipment sign_ups signoffs signups slide snagging social_media software spec sponsor
    sponsorship sprint_goal sso stack_trace staging standups strategy subcontract subject_line
    supervisor supplier_call support_team sync sysadmin teammate tech_lead temp_agency testimonial
    the_board the_office their_team throughput time_off timeline tooling trainee trainer triage
    trial_user trustees turnover ui union_rep uptime users utilisation ux vacancy venue_booking
    versioning vpn warehouse webhook wholesale wordpress work_from workflow workforce workshop
    workspace year_end zoom`,
  weak: `
    account admin agreed announce appendix application apply architecture assign attend attendees
    badge beta bid blocked booth branch budget budget_review cache calendar call capacity cc chase
    comments commission config copy cover coverage crash crew data deal decision deck dept design
    desk director discuss doc document draft draft_letter edits email engagement epic export
    feature files flag goals group hire hours inventory invoice job junior lead leave login logs
    manage merge metrics minutes notice notion numbers offer outlook overdue owner panel partner
    pending pilot plan planning platform policy prep present press print priorities priority
    process product progress promo proofs queue quit quitting quote release replacement reply
    request responsible review revisions risk round salary scale schedule screen seats segment
    send senior server service ship shortlist signature signed site sql status submit summary
    support system takeaways target task team template tender territory test thurs ticket till
    training trial unsigned update urgent user version vm volunteers wins work`,
  patterns: [
    [
      'specific',
      /^1:1s?(?! ?[\d:.])|\b1:1 w|\b1(?:-on-|-2-)1s?\b|\bone[- ](?:on|to)[- ]one\b|\bFY ?\d{2}\b|\bH[12] (?:goals|plan|targets)/i,
    ],
    // A version, a ticket number or a priority.
    ['typical', /\bv\d+\.\d|\b[A-Z]{2,5}-\d{2,5}\b|\bP[01]\b/],
  ],
};
