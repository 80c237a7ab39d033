import { joinAlternatives } from './timeVocabulary';

/** Verbs that open a to-do. */
export const TASK_VERB = joinAlternatives(`
  add, answer, apply, approve, arrange, arrive, ask, attend, back up, bake, be, book, bring, buy, call,
  cancel, catch, change, charge, chase, check, clean, clear, close, collect, come, complete, confirm,
  contact, cook, create, decide, defrost, deliver, deploy, deposit, discuss, do, download, draft,
  drive, drop, e-?mail, edit, empty, enrol+, feed, fetch, file, fill, finali[sz]e, find, finish, fix,
  fly, follow[ -]up, get, give, go, grab, hand, head, hoover, install, invite, invoice, iron, join,
  leave, mail, make, meet, merge, message, move, mow, notify, order, organi[sz]e, pack, paint, pay, phone,
  pick, pickup, ping, plan, post, practi[cs]e, prep, prepare, present, print, proofread, publish, put,
  reach out, read, record, refill, register, rehearse, remove, renew, repair, replace, reply,
  reschedule, reserve, respond, restart, return, review, revise, ring, rsvp, run, schedule, see, sell,
  send, set, share, ship, sign, sort, speak, start, stop, study, submit, switch, take, talk, tell,
  text, tidy, top up, transfer, try, turn, update, upload, vacuum, visit, vote, wake, walk, wash,
  watch, water, wish, work on, wrap, write`);

export const OBLIGATION = joinAlternatives(`
  needs? to, ha(?:ve|s) to, got to, gotta, must, remember to, (?:don'?t|do not) forget, remind\\w*,
  make sure, to-?do, action(?: item)?:, task:`);

export const DEADLINE = joinAlternatives(`
  due(?! to), deadlines?, expires?, expiry, expiring, renews, closes?(?= +(?:on )?$), ends,
  valid (?:until|till?|to), last day (?:to|for), cut-?off, (?:homework|assignment|reading) for`);

/** Words that open a clause, can precede "the" and are not verbs. */
export const NON_VERB_OPENING = joinAlternatives(`
  and, but, for, from, with, about, after, before, during, since, until, over, under, near, into,
  around, across, through, behind, between, inside, outside, without, against, towards, despite, all,
  both, half, not, only, just, also, maybe, perhaps, then, now, here, there, where, why, how, what,
  that, this, are, got, have, love, like, hate, hope, think, enjoy, miss`);

/** Words that place a clause in the future. */
export const INTENTION = joinAlternatives(`
  will, \\w+'ll, shall, let'?s, going to, gonna, please, pls, should, (?:can|could) (?:you|we),
  (?:how|what) about, (?:want|plan|planning|like) to, leaving, arriving, coming, seeing, flying,
  picking, visiting, calling`);

export const EVENT_NOUN = joinAlternatives(`
  alarm, appointment, appt, bbq, breakfast, brunch, bus, call, catch-?up, ceremony, check-?in,
  check-?out, check-?up, church, cinema, class, coffee, concert, conference, delivery, demo, dentist,
  departure, dinner, doctor'?s?, dr, drinks, drop-?off, event, exam, ferry, film, flight, football,
  game, gig, gp, gym, haircut, interview, kick-?off, lab, lecture, lesson, lunch, match, meds, meeting,
  meetup, movie, mtg, party, physio, pick-?up, pills?, practice, presentation, quiz, rehearsal,
  reservation, retro, review, seminar, session, shift, show, stand-?up, swim, swimming, sync, taxi,
  therapy, train, training, tutorial, vet, webinar, wedding, workout, workshop, yoga`);

export const EVENT_VERB = 'starts?|begins?|leaves|departs?|arrives|lands|kicks off';

/** Present forms that state how something behaves. */
export const GENERAL_TRUTH_VERB = joinAlternatives(`
  peaks, rises, falls, drops, dips, reaches, crosses, happens, occurs, runs, cooks, bakes, boils, dries,
  sets, cures, hardens, melts, dissolves, charges, ships, grows, doubles, divides?,
  (?:is|are) (?:most \\w+|\\w{3,}est)`);

export const PAST_VERB = joinAlternatives(`
  (?:had|forgot|used|managed|tried|went|came) to, was(?:n'?t)?, were, had, did(?:n'?t)?, went, came,
  met, saw, ate, fed, woke, slept, took, ran, drove, flew, rode, spoke, won, bought, sold, began,
  fell, felt, sat, spent, wrote, rang, broke, drank, swam, heard, made, gave, found, caught, kept,
  forgot, born, sent, paid, arrived, called, started, ended, happened, talked, visited, watched,
  walked, worked, played, missed, landed, died, received, posted, emailed, logged, attended, discussed,
  left(?= (?:at|on|the|an?|for|home|work)\\b), (?<=^ *)left(?= *$),
  got (?:up|home|back|in|there|to (?:the|work|school|bed)), (?:hit|struck) at, written by,
  (?:picked|dropped|checked|clocked) (?:up|off|in|out)`);

/** Past forms that are adjectives in "send the signed form". */
export const ADJECTIVAL_PARTICIPLE = joinAlternatives(`
  finished, submitted, completed, created, updated, edited, recorded, published, delivered, signed,
  lost`);

/** Past forms that announce a future event. */
export const PLANNING_VERB = joinAlternatives(`
  booked, (?:re)?scheduled, moved, pushed, postponed, delayed, changed, planned, arranged, confirmed,
  reserved, signed up, registered, agreed, promised, invited, expected, needed, required, proposed, suggested`);
