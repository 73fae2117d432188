import type {LabeledPage} from '../labels/labeledPage';
import {createVocabulary} from '../labels/vocabulary';

export type JobLabelKind =
  | 'reg'
  | 'vin'
  | 'jobNumber'
  | 'authCode'
  | 'date'
  | 'coordinator'
  | 'pickup'
  | 'dropoff'
  /** Heads an address that is not on the route. */
  | 'otherAddress'
  /** Ends a message. The sender's name and address follow. */
  | 'signOff'
  /** Says that the vehicle is at the address in the letterhead. */
  | 'issuerSite'
  /** Heads an address without saying which end of the route it is. */
  | 'site'
  | 'addressPart'
  | 'contact'
  | 'mailHeader'
  | 'movedVehicle'
  | 'otherVehicle'
  /** Shows that the page is a card slip or a ticket, whose codes are not a job's. */
  | 'otherDocument'
  /** Its value is none of the job's fields. It also keeps a shorter phrase from matching. */
  | 'other';

export type JobPage = LabeledPage<JobLabelKind>;

const NUMBER =
  'no|nr|num|number|ref|reference|id|#|ref-no|reference-no|ref-number|reference-number';
const CODE = 'code|pin|no|number|ref|reference|id|#|key|password|passcode';
const PLACE =
  'address|addr|location|point|site|details|postcode|dealer|branch|depot';
const BUSINESS = 'dealer|dealership|branch|site|depot|retailer|centre|compound';
const COLLECT =
  'collect|collection|collecting|collected|pick-up|picking-up|uplift';
const DELIVER = 'deliver|delivery|delivering|delivered|drop-off|dropping-off';
const AUTH = 'auth|authorisation|authorization|authority';
const FORM =
  'sheet|note|order|instruction|request|docket|card|confirmation|form|report';

export const JOB_VOCABULARY = createVocabulary<JobLabelKind>([
  {
    kind: 'reg',
    weight: 300,
    phrases: `vehicle|veh|car|van? reg|regn|registration no|number|mark|plate|#?, vrm, vrn,
      number|licence|license plate, index no|number|mark?, plate no|number?`,
  },
  {kind: 'reg', weight: 8, phrases: 'vehicle|veh|asset id|no|details?'},
  {
    kind: 'vin',
    weight: 300,
    phrases: `vin|chassis|vin-chassis|chassis-vin|vin-chassis-frame no|number|#?, frame|serial no|number,
      vehicle identification no|number`,
  },
  {
    kind: 'jobNumber',
    weight: 150,
    phrases: `job|new-job|movement|move|booking ${NUMBER}, job|movement ${FORM} no|number|ref|id|#, job code`,
  },
  {kind: 'jobNumber', weight: 40, phrases: 'new? job'},
  {
    kind: 'jobNumber',
    weight: 20,
    phrases: `consignment|docket|transport|transfer|instruction|assignment|task|trip|dispatch|despatch|shipment|relocation|waybill ${NUMBER},
      work|works|transport|movement order no|number|ref|#?, wo no|number|#, booking, movement, consignment,
      job|booking|movement ${FORM}, our ref|reference`,
  },
  {
    kind: 'jobNumber',
    weight: 5,
    phrases: `order|ticket|run|load|request|case|delivery|collection|note|sheet|journey|manifest|confirmation|tracking|pod|cmr|uplift|recovery ${NUMBER},
      ref|reference no|number|#?, order, docket, assignment, task, trip, move, instruction, manifest`,
  },
  {kind: 'jobNumber', weight: 1, phrases: 'no, number, id, #'},
  {
    kind: 'jobNumber',
    weight: 0.3,
    phrases: `your|customer|cust|client|po|purchase-order ${NUMBER}, purchase order`,
  },
  {
    kind: 'authCode',
    weight: 150,
    phrases: `${AUTH}|release|rel ${CODE}, release|collection|movement|job? ${AUTH}, ${AUTH} to release|collect|move`,
  },
  {
    kind: 'authCode',
    weight: 20,
    phrases: `collection|pick-up|gate|gatehouse|security|approval|handover|verification|exit|clearance code|pin|password|passcode,
      approval|gate-pass no|number|ref, gate pass:, pin code|no|number?, pass code|word`,
  },
  {
    kind: 'authCode',
    weight: 3,
    phrases:
      'access|confirmation|entry|delivery? code, release, approval, otp, quote, quoting',
  },
  {
    kind: 'date',
    weight: 60,
    phrases: `collection|collect|pick-up|job|move|movement|scheduled|planned|required date,
      date of collection|move|movement|job, date required, collect|pick-up on, booked|scheduled for`,
  },
  {
    kind: 'date',
    weight: 15,
    phrases: 'date, date time, when, scheduled, ready|available from|on',
  },
  {
    kind: 'date',
    weight: 4,
    phrases: 'delivery|drop-off|due date, deliver|required by|on',
  },
  {
    kind: 'coordinator',
    weight: 60,
    phrases: `transport|job|logistics|movement|fleet? coordinator|controller|planner|dispatcher|despatcher|scheduler name?,
      booked|allocated|planned|arranged|assigned|dispatched|coordinated by`,
  },
  {
    kind: 'coordinator',
    weight: 4,
    phrases:
      'authorised|authorized|issued|raised|requested|approved|ordered by, office contact, account manager',
  },
  {
    kind: 'pickup',
    weight: 80,
    phrases: `${COLLECT} from|at|${PLACE}?, pick|picking it up, p/u|p/up ${PLACE}?, coll from?, origin ${PLACE}?,
      from|start|starting|source|loading|departure ${PLACE}, supplying|sending|releasing|selling|originating|holding ${BUSINESS},
      current|vehicle|present location, currently, located|stored|held|kept|sat|parked|ready|load|loading at, comes|coming out of,
      move|transfer|ship|moving|coming|dispatch|dispatched|despatch|despatched|recover|remove|leave|leaving from, consignor, place of collection|loading`,
  },
  {kind: 'pickup', weight: 20, phrases: 'from, frm'},
  {
    kind: 'pickup',
    weight: 6,
    phrases:
      'start, source, depart|departs|departure|departing, seller, vendor, sender, supplier, col, load|loading, fetch, is|its|vehicle|car at, lessee, hirer',
  },
  {
    kind: 'dropoff',
    weight: 80,
    phrases: `${DELIVER}|drop|dropping to|at|${PLACE}?, drop it, d/o, d/off, del to|${PLACE}, dely|deliv|delv ${PLACE}?, destination|dest ${PLACE}?,
      to|end|finish|return|unloading|arrival|onward|final ${PLACE}, receiving|buying|ordering|requesting|disposal ${BUSINESS},
      move|moving|transfer|ship|going|goes|drive|bring|take|take-it|deliver-it|return|returning|onward to, required|needed|wanted|unload|unloading|offload at, bound for, new location, handover address|location, be with, consignee, place of delivery`,
  },
  {kind: 'dropoff', weight: 20, phrases: 'to'},
  {
    kind: 'dropoff',
    weight: 6,
    phrases:
      'end, finish, arrive|arrives|arrival|arriving, buyer, purchaser, recipient, receiver, del, unload|unloading, into',
  },
  {kind: 'pickup', weight: 2, phrases: 'at|on collection'},
  {kind: 'dropoff', weight: 2, phrases: 'at|on delivery'},
  {
    kind: 'otherAddress',
    weight: 80,
    phrases: `registered|regd|reg|head office|address, invoice|invoices|bill|billing|charge|remit|accounts|correspondence to|address,
      dvla, sold to, po box, carrier|haulier name|address|details?, policy holder, driver|drivers home? address|postcode, home postcode,
      previous|former registered|keeper|registered-keeper|owner, fuel stop, paperwork|receipts|documents|pod|post|queries|plates to, registered in england|scotland|wales no?`,
  },
  {
    kind: 'signOff',
    weight: 8,
    phrases:
      'kind|best|warm? regards, many? thanks, cheers, best wishes, yours sincerely|faithfully',
  },
  {
    kind: 'issuerSite',
    weight: 4,
    phrases: `from? the? above site|address|premises, from? the? address|site above, from? our|this premises|site|compound|yard|branch,
      vehicle? release note|form, gate|exit pass, pass out`,
  },
  {
    kind: 'site',
    weight: 2,
    phrases: 'location, site, where, registered? keeper',
  },
  {
    kind: 'addressPart',
    weight: 1,
    phrases:
      'address, post code, town, city, county, company|site|business? name, company, customer, dealer',
  },
  {
    kind: 'contact',
    weight: 1,
    phrases: `tel|telephone|phone|mobile|mob|fax|contact no|number?, site? contact name?, e-mail, fao, attn, ask for,
      opening? hours, open`,
  },
  {kind: 'mailHeader', weight: 1, phrases: 'subject, sent, cc'},
  {
    kind: 'movedVehicle',
    weight: 15,
    phrases: `vehicle|car to be? delivered|deliver|collected|collect|moved|move, vehicle|car for|being delivery|collection|moved|delivered|collected,
      new|sold|outbound|outgoing vehicle|car`,
  },
  {
    kind: 'otherVehicle',
    weight: 80,
    phrases: `part exchange|ex|x vehicle|car?, p/x|p/ex vehicle|car?, trade in, swap,
      courtesy|loan|hire|chase|support|follow|shuttle|old|return|other|tow|towing|recovery|lift|third-party car|vehicle|van, transporter|trailer|truck reg|registration,
      third party, previous|former|old|original|cherished reg|registration|vrm|plate, previously, formerly, replaces, replacing, instead of, ignore, disregard, next|previous|last job`,
  },
  {kind: 'otherVehicle', weight: 5, phrases: 'not'},
  {
    kind: 'otherDocument',
    weight: 1,
    phrases: `merchant, card holder, pin verified, contactless, visa debit|credit, master card, change due,
      rail card, off peak, adult single|return, seat reservation, parcel`,
  },
  {
    kind: 'other',
    weight: 30,
    phrases: `vat|company|co|charity reg|registration? no|number?, trade plate|plates no|number?, t/p, plates,
      stock|lot|account|acct|agreement|contract|policy|invoice|engine|driver|fleet|key|tag|bay|claim|licence|document|doc|vendor|buyer|card|member|sale|part|page|receipt|unit|dealer|supplier ${NUMBER},
      sort|paint|colour|trim|model|radio|key|cost|dealer|fuel|discount|promo|tax|bar|qr|engine|account|site|branch|depot|customer code, fuel? card pin, type approval no|number?,
      sale|invoice|issue|print|order|booking|expiry|registration|reg|end|start date, date of? first? registration|registered|birth|issue|issued|printed,
      first registered|reg, printed|issued|acquired|expires|created vehicle? on?, valid from|until|to, contract end|start, end of contract, mot due|expiry?,
      make, model, make model, colour, mileage, odometer, fuel, type, variant, version, engine, body, lot, stock, bay, bin, batch, grade, year, keys, driver, time,
      notes, signature, status, previous|former keepers|owners, form, trim, derivative, price, fee, rate, buyer account, job type|notes|details|description|status|fee|rate|price,
      collection and|& delivery, delivery and|& collection, delivery|collection ${FORM}|driver|ltd|services, before|after|of delivery|collection, on|before arrival,
      received|signed|delivered|collected by, original, transporter, auto, photo, to follow|confirm|call|ring|arrange|whom, prior|due|up|speak|report|next to`,
  },
]);
