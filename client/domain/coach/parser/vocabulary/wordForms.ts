import { splitWords } from './rule';

/** Parses comma- or line-separated `form form: replacement` entries. */
function parseReplacements(table: string): Map<string, string> {
  const replacements = new Map<string, string>();
  for (const entry of table.trim().split(/[,\n]/)) {
    const [forms = '', replacement = ''] = entry.split(':');
    for (const form of splitWords(forms)) replacements.set(form, replacement.trim());
  }
  return replacements;
}

/** Forms that splitting into words, or removing apostrophes, would change in meaning. */
export const COMPOUND_FORMS = new Map([
  ['w/o', 'without'],
  ["od'd", 'overdosed'],
  ['for ever', 'forever'],
]);

/** Contractions (without apostrophes), texting style, and misspellings that distance misses. */
export const EXPANSIONS = parseReplacements(`
  cant cannot couldnt cnt cannae unable: can not, wont wouldnt: will not, shouldnt: should not
  dont didnt doesnt dnt: do not, isnt arent wasnt werent aint: is not, havent hasnt hadnt: have not
  im: i am, ive: i have, id: i would, youre: you are, theyd: they would, its: it is
  whats wats: what is, hows: how is, whys: why is, thats: that is, theres: there is
  everyones everybodys: everyone is, lifes: life is, hes: he is, shes: she is
  wanna wana: want to, gonna gona: going to, imma ima: i am going to, gotta: have to
  tryna: trying to, dunno idk: do not know, outta: out of, alot: a lot, noone: no one
  u ya: you, ur: your, r: are, y wy: why, wat wht wut wot: what, hw: how, n nd: and, w: with
  abt bout: about, b4: before, bc cuz coz cos: because, shud shld: should
  wd wud: would, cud: could, wen: when
  rn: right now, nite nght: night, nites: nights, tonite: tonight, lst: last, ths: this
  lastnight lastnite: last night, lastweek: last week, yday: yesterday, wk wks: week
  hrs h: hours, min mins: minutes, avg: average, vs: versus, gud: good, enuf enuff: enough
  tmrw tmr: tomorrow, slp slep zzz: sleep, aslp: asleep, wrk: work, fone: phone, nvr: never
  thx thanx thnx thnks ty tysm thankyou: thanks, cantsleep: can not sleep
  fallasleep: fall asleep, wakeup wakeups: wake up, deepsleep: deep sleep, remsleep: rem sleep
  heartrate: heart rate, chestpain: chest pain, killmyself: kill myself, selfharm: self harm
  myslf meself mself: myself, kil: kill, ded: dead, dieing: dying, sewerslide: suicide
  nightshift nightshifts: night shift, jetlag jetlagged: jet lag, screentime: screen time
  timezone timezones: time zone, redbull: red bull, preworkout: pre workout, hungover: hangover
  weekly: this week, sleepaid: sleep aid, bluelight: blue light, breth: breath
  teh: the, cofee cofe coffe: coffee
`);

/** Irregular inflections, and words whose stem would collide with an unrelated word. */
export const BASE_FORMS = parseReplacements(`
  slept: sleep, woke woken: wake, awoke: awaken, fell fallen: fall, felt: feel, kept: keep
  got gotten: get, went: go, drank: drink, ate eaten: eat, ran: run, swam: swim, lay laid: lie
  drove driven: drive, flew flown: fly, dreamt: dream, overslept: oversleep, did does: do
  had has: have, are was were: is, gave given: give, made: make, shit: bad
  wrote written: write, lately: recent, medical: clinical, tablets: pills, hardly: barely
  thought: think, downed necked: swallow, earlies lates: rota, wakings: awakening, timing: schedule
  improvement improvements: progress, fasting: hunger, boxing rowing: sport, tabs: pills
  bedding: duvet, gaming: gamer, inhale inhaling: breathe, hopelessly: badly
`);

/** Articles, intensifiers and fillers. They are removed from questions and from phrases. */
export const IGNORED_WORDS = new Set(
  splitWords(`
    a an the so very really rly just literally actually honestly basically kinda sorta quite pretty
    super totally even ever fucking fkn effing freaking damn bloody please pls plz lol lmao tbh ugh
    um omg wtf soo genuinely ish lil seriously simply
  `),
);

/** Digits that texting uses for words. */
export const DIGIT_HOMOPHONES = parseReplacements('2: to, 4: for');

export const NUMBER_WORDS = parseReplacements(`
  one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10
  eleven: 11, twelve dozen: 12, fourteen: 14, fifteen: 15, twenty: 20, thirty: 30, forty: 40
  fifty: 50, sixty: 60, hundred: 100
`);
