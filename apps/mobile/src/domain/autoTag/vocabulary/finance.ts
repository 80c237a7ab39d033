import type { TopicVocabulary } from './topicVocabulary';

export const FINANCE_VOCABULARY: TopicVocabulary = {
  aliases: ['money', 'finances', 'budget', 'bills', 'banking'],
  headings: `
    accounts balance balances bank bill bills bonus budget cash costs due_dates expenses holdings
    income insurance investing investments loan loans money owed payday payment payments payslip
    receipts refund rent shares spending stocks subscriptions will`,
  decisive: `
    401k accountant apr balance_transfer bank_account bank_statement bills_due bitcoin bookkeeping
    brokerage budget_for capital_gain car_insurance car_loan cash_flow cashflow checking_account
    compound_interest credit_card credit_score crypto current_account debt direct_debit dividend
    emergency_fund etf ethereum fidelity finance hmrc i_owe iban index_fund interest_rate iou ira
    irs isa life_insurance money_owed money_plan monthly_bills monthly_budget mortgage mutual_fund
    net_worth overdraft owe_me owes p60 pay_back pay_bills pay_rent pension premium_bond refinance
    remortgage roth savings savings_account savings_goal self_assessment settle_up sinking_fund
    sipp sort_code spending_log standing_order stock_market student_loan tax tax_return taxes
    vanguard vat w2`,
  specific: `
    403b 529 aapl account_number accounts_due adjustable_rate aer afterpay aj_bell ally_bank amex
    amortisation amortization amount_due amzn annual_budget annual_fee annuity arrears
    asset_allocation auto_loan auto_pay autopay back_pay bacs balance_due bank bank_balance
    bank_charge bank_details bank_fee bank_loan bank_transfer bankruptcy barclaycard barclays
    base_rate bear_market betterment bill_pay bills_to binance bond_fund borrowed_from btc budget
    budget_review budgeting bull_market capital_one car_finance car_payment car_tax card_balance
    card_bill card_payment cash_back cash_isa cashback cd_ladder cgt chargeback child_benefit
    child_support citibank claim_form closing_costs coinbase college_fund contents_insurance
    cost_basis council_tax covered_call cpa credit_check credit_karma credit_limit credit_report
    credit_union debit_card debt_free deductible deductions direct_deposit dogecoin dollar_cost
    dow_jones down_payment early_repayment electric_bill electricity_bill elss emi employer_match
    energy_bill equifax escrow estate_planning estimated_tax eth etoro etrade expense_tracker
    expenses experian fico financial financial_advisor first_direct fixed_deposit fixed_rate
    fixed_term free_trial freetrade fsa ftse fund fxaix gas_bill gift_aid gilts googl gross_pay
    hargreaves heloc high_yield home_insurance house_deposit hsa hsbc hysa in_credit income
    income_tax inheritance_tax insurance insurance_claim insurance_premium insurance_quote
    insurance_renewal interest_free interest_rates internet_bill invest investing investment
    investor joint_account junior_isa kiwisaver klarna late_fee late_payment lender lifetime_isa
    lloyds loan loan_payment ltv mastercard medicare_tax minimum_payment money money_back money_in
    money_market money_out monthly_cost monthly_expenses monthly_income monthly_payment
    monthly_spend monzo msft nasdaq national_insurance nationwide natwest nest_egg net_pay
    net_salary no_spend nvda outgoings overdraft_fee overdrawn overpay overpayment overspend
    overspent owe owed p11d p45 paid_back paid_me paid_off pay_amex pay_credit pay_down pay_me
    pay_off pay_visa paycheck paycheque payday paye payment payment_due payment_plan payoff paypal
    payslip paystub personal_allowance personal_loan pet_insurance phone_bill pocket_money
    portfolio ppf property_tax qqq quickbooks rebalance remittance rent_due rent_increase repay
    repayment retirement revolut road_tax robinhood routing_number rrsp rsu salary
    salary_sacrifice santander save_money save_up saving_for saving_up savings_rate schd schwab
    share_price social_security sofi solana spend_less spending spending_money split_bill
    splitwise stamp_duty starling state_pension stock_option stocks stop_loss store_card
    superannuation t_bill take_home tax_bill tax_code tax_deduction tax_free tax_refund tax_relief
    tax_year term_life tfsa ticker trading_212 transfer_money transunion tsla turbotax
    universal_credit upi utility_bill venmo vesting visa_bill voo vti vtsax vwrl vxus w4 w_2
    water_bill wealthfront wells_fargo wire_transfer withholding xero ynab zelle`,
  typical: `
    account_fees accrued admiral afford alimony allstate annual_allowance apy assessor atm aviva
    axa balance bank_app banking banknote beneficiary bill billed billing borrow borrowed broker
    capital cash cents charged charges chase_card cheque citi claim_back coins copay cost_cutting
    cost_of costs creditor cut_back dd debit debts deduction deposit direct_line dollars donation
    earned earnings eating_out electricity emergency_savings eob equities equity executor
    expenditure expense fee fine_paid fiscal fraud frugal gains geico halifax hedge_fund inflation
    inheritance installment instalment insurer interest investments invoice isa_limit itemized
    ledger left_over lend lent lent_to liabilities losses lump_sum maturity net_income overcharged
    overdue owing paid pay_day payee paying payout penalty pence per_month per_year pounds probate
    progressive put_aside put_away quid rates rebate receipts refinancing refund_due reimburse
    reimbursement remortgaging renewal_quote rent retire saved saver set_aside shareholding shares
    spend split_the state_farm statement subs subscription tariff taxable tithe top_up totals
    trades trading transaction transfer_to treasury underpaid unpaid utilities valuation wage
    wealth withdraw withdrawal write_off`,
  weak: `
    1099 account allowance amount annual asset audible bond bonus cancel card charge cheaper claim
    clothes contribution cost covered credit dispute due each earn electric excess expensive extra
    fixed fuel gain gas gross half left limit loss market mileage min minimum mo month monthly
    netflix owes_you pay percent policy premium price principal profit quarterly rate receipt
    refund renew renewal rest save saving sell sold spent split spotify stock tip total transfer
    watchlist year yearly yield`,
  patterns: [
    // An amount or a rate.
    [
      'typical',
      /[$£€₹¥] ?\d|\b\d+ ?(?:usd|gbp|eur|dollars|pounds|euros|quid)\b|\b\d+k\b|\b\d+\.(?:[49]9|[05]0)\b|\d\.\d+%/i,
    ],
    // A recurring amount or a list of amounts.
    [
      'typical',
      /\d ?(?:\/|a |per )(?:mo|month|year|yr)\b|(?:[a-z]:? [$£€]?\d[\d,.]{1,6}[,\n][a-z ]{2,20}){2}/i,
    ],
  ],
};
