import {createVocabulary} from '../labels/vocabulary';

export type ReceiptLabelKind =
  /** Means the amount paid. */
  | 'total'
  | 'subtotal'
  /** Changes a total that was printed before it. */
  | 'adjustment'
  | 'tendered'
  | 'change'
  /** Makes a caption mean something other than the amount paid. */
  | 'excluded'
  /** Has no effect, except to keep a shorter phrase from matching. */
  | 'neutral';

const TAX = 'vat|gst|tax';
const EXCLUDING = 'ex|exc|excl|excluding|exclusive|before';

export const RECEIPT_VOCABULARY = createVocabulary<ReceiptLabelKind>([
  {
    kind: 'total',
    weight: 40,
    phrases: `grand|final|rounded|sale|order|transaction|invoice|booking|trip total, total rounded,
      total|amount|amt|balance|bal|total-amount|total-amt due|paid|payable|to-pay|charged|owing, to pay, you paid, you were charged,
      total after discount|discounts|savings|rounding|adj|adjustment, fee|fare|toll|price|charge paid`,
  },
  {
    kind: 'total',
    weight: 20,
    phrases: `total|totals amount|amt|sale|sales|fare|price|cost|charge|fee|gross|payment?, ttl, tot,
      tatal|fotal|jotal|lotal|totel|tota|otal`,
  },
  {
    kind: 'total',
    weight: 5,
    phrases:
      'amount, amt, sale, paid, payment, fare, price, fee, charge|charged, cost, toll, purchase, due, payable, sum of, received with thanks the-sum-of?',
  },
  {
    kind: 'total',
    weight: 2,
    phrases: `visa|mastercard|master|amex|maestro debit|credit|sale?, debit|credit? card payment|tendered?, contactless, debit|debited,
      apple|google pay, paypal, tariff, gross, balance`,
  },
  {
    kind: 'subtotal',
    weight: 0.2,
    phrases: `sub total|ttl, net|nett total|amount|amt?, total net|nett, goods total?, total sales? ${EXCLUDING} of? ${TAX}`,
  },
  {
    kind: 'adjustment',
    weight: 1,
    phrases: `discount|discounts|disc, total? saving|savings|saved|save, voucher, coupon, promo|promotion|promotions, offer, deal, off,
      rounding|round|rnd adj|adjustment?, adj|adjustment`,
  },
  {
    kind: 'tendered',
    weight: 1,
    phrases: 'cash, tender|tendered, received, accepted, inserted, given',
  },
  {kind: 'change', weight: 1, phrases: 'change due|given?'},
  {
    kind: 'excluded',
    weight: 1,
    phrases: `${TAX}, ${EXCLUDING}, taxable, item|items, qty|quantity, description, litre|litres|ltr|ltrs|volume, kwh, energy|energies,
      points|pts, worth, reward|rewards, loyalty, clubcard, nectar, qualifying, spend, cash back, pre auth|authorised|authorisation, limit, max|maximum, min|minimum,
      penalty, fine, up to, per, unit, rate, deposit, tip, gratuity, service|booking|admin|transaction|card|bag|delivery charge|fee,
      previous|remaining|opening|new|card|account|available balance, balance after|remaining|left, gift card, lost ticket, time, duration, distance, miles, this year|month`,
  },
  {
    kind: 'neutral',
    weight: 1,
    phrases: `inc|incl|including|inclusive|includes|with of? ${TAX}|tip, ${TAX} inc|incl|inclusive, off peak`,
  },
]);
