import type { TopicVocabulary } from './topicVocabulary';

export const FINANCE_VOCABULARY: TopicVocabulary = {
  aliases: ['money', 'finances', 'budget', 'bills', 'banking'],
  decisive: `
    1099 401k accountant apr apy balance_transfer bank_account bank_statement bills_due bitcoin
    bookkeeping brokerage budget_for capital_gain car_insurance car_loan car_payment cash_flow
    cashflow checking_account compound_interest credit_card credit_score crypto current_account
    debt direct_debit dividend emergency_fund etf ethereum fidelity finance finances hmrc i_owe
    iban index_fund interest_rate iou ira irs isa life_insurance money_owed money_plan
    monthly_bills monthly_budget mortgage mutual_fund net_worth overdraft owe_me owes p60 pay_back
    pay_bills pay_rent pension premium_bond refinance remortgage roth savings savings_account
    savings_goal self_assessment settle_up sinking_fund sipp sort_code spending_log standing_order
    stock_market student_loan tax tax_return taxes vanguard vat w2`,
  typical: `
    aapl afford allowance amex annuity arrears asset atm auto_pay autopay balance bank banking
    barclays bear_market beneficiary bill bond borrow broker budget budgeting cash cashback
    cd_ladder chargeback cheque child_benefit coinbase contribution costs council_tax debit
    deductible deduction deposit dispute down_payment earnings eating_out electric_bill
    electricity employer_match energy_bill equities equity escrow excess executor expense fee
    financial fiscal fixed_rate fraud frugal fsa ftse fuel fund gilts gross hsa hsbc in_credit
    income inflation inheritance installment instalment insurance invest investing investment
    investor invoice late_fee left_over lender lent loan ltv mastercard mileage minimum_payment
    money monzo msft nasdaq national_insurance natwest net_pay netflix no_spend nvda outgoings
    overdue overpay overpayment overspent owe owed paid pay_off paycheck payday payment payoff
    payout paypal per_month phone_bill pocket_money portfolio premium principal probate put_aside
    put_away rebalance rebate refund_due reimburse remittance remortgaging rent repay repayment
    retirement revolut robinhood rsu salary santander schwab set_aside shares social_security
    spending spent spotify stamp_duty stock stock_option subscription tariff tariffs ticker top_up
    trading transaction treasury tsla universal_credit unpaid utilities valuation venmo vesting
    voo vti wage watchlist water_bill wire_transfer withdraw write_off yield ynab zelle`,
  weak: `
    account amount annual bonus cancel card charge claim clothes cost credit donation due electric
    gain gas interest loss market month monthly pay percent policy price profit quote rate receipt
    refund renew renewal save saving sell spend split statement total transfer`,
  pattern:
    /[$£€₹¥] ?\d|\b\d+ ?(?:usd|gbp|eur|dollars|pounds|euros|quid)\b|\b\d+k\b|\b\d+\.(?:99|49)\b|\d ?(?:\/|a |per )(?:mo|month|year|yr)\b|(?:[a-z]:? \d{2,4}[,\n][a-z ]{2,20}){2}/gi,
};
