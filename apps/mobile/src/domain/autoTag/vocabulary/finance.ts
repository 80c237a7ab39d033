import type { TopicVocabulary } from './topicVocabulary';

export const FINANCE_VOCABULARY: TopicVocabulary = {
  aliases: ['money', 'finances', 'budget', 'bills', 'banking'],
  decisive: `
    tax taxes tax_return hmrc irs self_assessment mortgage remortgage refinance pension 401k roth
    ira isa sipp etf index_fund mutual_fund dividend brokerage vanguard fidelity capital_gain
    overdraft credit_card credit_score student_loan direct_debit standing_order savings
    emergency_fund sinking_fund net_worth monthly_budget interest_rate apr apy debt accountant
    bookkeeping vat p60 w2 1099 crypto bitcoin ethereum finance finances bank_account
    bank_statement balance_transfer sort_code iban cash_flow cashflow premium_bond owes iou
    settle_up take_home`,
  typical: `
    budget budgeting money bank banking loan lender borrow lent owe owed repay repayment payment
    pay_off payoff paid unpaid overdue bill invoice expense spending spent income salary wage
    paycheck payday earnings invest investment investing investor portfolio stock shares bond
    equity fund rebalance retirement annuity insurance premium deductible deduction allowance
    contribution subscription instalment installment balance deposit withdraw transaction
    reimburse rebate cashback cash fee financial fiscal inflation asset inheritance outgoings
    afford paypal venmo zelle monzo revolut amex barclays hsbc natwest santander mastercard
    council_tax utilities rent fixed_rate`,
  weak: `
    pay save saving spend cost total account transfer interest rate card statement receipt refund
    claim monthly annual amount charge cancel split bonus credit profit loss market policy renew
    percent donation`,
  pattern: /[$£€₹¥] ?\d|\b\d+ ?(?:usd|gbp|eur|dollars|pounds|euros|quid)\b/gi,
};
