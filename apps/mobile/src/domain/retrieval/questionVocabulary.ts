import { parseWordList } from '../ai/words';

/** Words that address the assistant or refer to the notes themselves. */
export const REQUEST_WORDS = new Set(
  parseWordList(`note notes noted write wrote written jot jotted say says said tell told show find
  remind remember recall mention mentioned know please summarise summarize summary explain describe
  anything something everything anyone someone thing things stuff info information details regarding
  whats wheres whens whos hows according exactly supposed much many hi hello hey thanks thank ok okay`),
);

/** Words that frame a question. The note that answers it often lacks them. */
export const GENERIC_WORDS = parseWordList(`time date day week month year today tomorrow yesterday
  tonight next last first latest recent recently new old long often far big soon late early name
  called number amount kind type sort way place list plan idea need want like get got give gave go
  going went come came make made take took put keep kept use try pick choose chose decide agree think
  thought happen start begin end finish leave left arrive open close due cost price pay paid spend
  spent charge recommend suggest ask talk discuss look see saw meet bring set good best main important
  still really one mean work help check total current usual right available responsible
  people person exact actually currently normally usually ago back away around live daily weekly
  monthly yearly`);

/** Capitalized, but not the subject of a question in the way that a name is. */
export const CALENDAR_WORDS = new Set(
  parseWordList(`monday tuesday wednesday thursday friday saturday sunday january february march
  april may june july august september october november december`),
);

/** Words that people use for one thing. */
export const SYNONYM_GROUPS = parseWordGroups(`
  buy bought purchase shopping; groceries supermarket shopping to_buy;
  cost price quote fee charge paid pay;
  owe debt lent lend borrow loan; salary wage income; subscription subs membership;
  insurance insurer policy; warranty guarantee; receipt invoice; savings saved; discount voucher coupon;

  doctor gp dr doc physician clinic; dentist dental teeth tooth; appointment appt;
  medicine medication meds pill tablet drug prescription dose dosage; blood_pressure bp;
  vaccine vaccination jab booster immunisation; glasses specs spectacles optician eye;
  physio physiotherapy physiotherapist; therapist therapy counsellor; operation surgery;
  ill sick unwell; pain ache hurt sore; headache migraine; allergy allergic intolerant;
  exercise workout gym training; run ran jog; swim swam; sleep slept; vet veterinarian;

  flight fly flew plane airline; hotel hostel airbnb accommodation stay guesthouse;
  trip holiday vacation travel itinerary; leave depart departure; arrive arrival land;
  booking reservation booked; reference ref confirmation conf; luggage baggage suitcase;
  train rail; taxi cab uber; boat ferry; car vehicle; bike bicycle; tyre tire; petrol fuel diesel;
  mileage miles; registration reg number_plate;

  wifi wi-fi wireless network router internet broadband; phone mobile tel telephone landline;
  password passcode pw pwd code pin combination combo; login username; email e-mail;
  call ring contact phone; computer laptop pc macbook; tv television telly; website site url link;
  photo photograph picture pic;

  mum mom mother; dad father; grandma grandmother gran granny nan nana; sister sis; brother bro;
  grandpa grandfather grandad; kid child children; partner boyfriend girlfriend husband wife spouse;
  neighbour neighbor; birthday bday born; christmas xmas; wedding marry marriage; gift present;
  guest invite; dog puppy; cat kitten;

  film movie; book novel read; song music playlist album; concert gig; football soccer;
  restaurant cafe eat ate; recipe ingredient cook bake; temperature temp oven degrees hot;
  bread loaf; dinner supper; coffee espresso latte; vegetable veg veggie;

  flat apartment; house home; lease tenancy; hall hallway; lounge living_room; garden yard;
  toilet loo; sofa couch; tap faucet; fridge refrigerator; boiler heating furnace;
  washer washing_machine; fix repair mend; break broke broken; colour color paint;
  rubbish trash garbage bin recycling; collect pick_up pickup;

  width wide; height high tall; depth deep; weight weigh heavy kg lbs; size measurement dimension;
  favourite favorite; licence license; deadline due hand_in submit; target goal aim;
  expire expiry renew renewal runs_out valid; delay postpone slip; idea concept; floor level;

  meeting mtg standup sync; boss manager; colleague coworker; client customer; job role vacancy;
  launch release ship; presentation slides deck; cv resume; task todo to-do to_do;
  annual_leave time_off pto; one_to_one 1:1;

  exam test midterm quiz; homework assignment coursework essay; thesis dissertation;
  lecture class lesson; teacher professor prof tutor lecturer; university uni college;
  grade mark score; maths math mathematics; biology bio; chemistry chem; statistics stats;
  economics econ; psychology psych; vocabulary vocab; first_world_war ww1 wwi;
  second_world_war ww2 wwii;

  january jan; february feb; april apr; august aug; september sep sept; october oct; november nov;
  december dec; monday mon; tuesday tue tues; wednesday weds; thursday thu thurs; friday fri`);

/** A general word, then words that a note about it has. The relation holds in that direction only. */
export const RELATED_WORD_GROUPS = parseWordGroups(`
  buy groceries supermarket; car mot tyre parking mileage; dog vet flea; cat vet flea; pet dog cat vet;
  supermarket tesco aldi lidl asda sainsbury waitrose walmart costco kroger;
  groceries tesco aldi lidl asda sainsbury waitrose walmart costco kroger;
  flight airport gatwick heathrow stansted jfk ryanair easyjet boarding;
  airport gatwick heathrow stansted jfk terminal; subscription netflix spotify icloud;
  plant monstera fern orchid cactus succulent seedling; race marathon 10k 5k triathlon;
  address street road avenue lane postcode; money lent owe paid; film watch; movie watch;
  medicine ibuprofen paracetamol antibiotic inhaler; painkiller ibuprofen paracetamol aspirin;
  exercise squat stretch yoga; feet shoe; clothes shirt coat dress jeans trousers;
  parents mum mom dad; kid son daughter; drink wine beer cocktail; bill electricity gas broadband`);

/** A semicolon ends a group, and an underscore stands for a space. */
function parseWordGroups(groups: string): string[][] {
  return groups
    .split(';')
    .map((group) => parseWordList(group).map((word) => word.replace(/_/g, ' ')));
}
