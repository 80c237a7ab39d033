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
  still really one mean work help check total current usual right available`);

/** Capitalized, but not the subject of a question in the way that a name is. */
export const CALENDAR_WORDS = new Set(
  parseWordList(`monday tuesday wednesday thursday friday saturday sunday january february march
  april may june july august september october november december`),
);

/** Each line holds words that people use for one thing. An underscore stands for a space. */
export const SYNONYM_GROUPS = `
  buy bought purchase shopping groceries supermarket
  cost price quote fee charge paid pay
  owe debt lent borrow
  salary wage income
  doctor gp dr physician clinic
  dentist dental teeth tooth
  medicine medication meds pill tablet prescription dose dosage
  appointment appt
  exercise workout gym training
  run ran jog
  sleep slept
  allergy allergic
  vet veterinarian
  flight fly flew plane airline
  hotel hostel airbnb accommodation stay guesthouse
  trip holiday vacation travel itinerary
  leave depart departure
  arrive arrival land
  booking reservation booked
  reference ref confirmation
  car vehicle
  bike bicycle
  wifi wi-fi wireless network router
  password passcode pw pwd code pin combination
  phone mobile tel telephone
  email e-mail
  mum mom mother
  dad father
  grandma grandmother gran granny nan
  grandpa grandfather grandad
  kid child children
  birthday bday born
  gift present
  film movie
  book novel read
  restaurant cafe eat ate
  recipe ingredient cook bake
  temperature temp oven degrees
  flat apartment
  fix repair mend
  rubbish trash garbage bin recycling
  colour color paint
  favourite favorite
  licence license
  tyre tire
  deadline due
  expire expiry renew
  meeting standup sync
  boss manager
  task todo to-do to_do
  exam test midterm quiz
  homework assignment coursework essay
  lecture class lesson
  teacher professor prof tutor
  university uni college
  maths math mathematics`
  .trim()
  .split('\n')
  .map((line) => parseWordList(line).map((word) => word.replace('_', ' ')));
