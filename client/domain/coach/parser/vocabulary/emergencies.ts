import { DRUG } from './drugNames';
import { CLAUSE_END, joinAlternatives, type Rule } from './rule';
import { SELF_HARM } from './selfHarm';

export type EmergencyKind = 'overdose' | 'selfHarm' | 'physicalSymptom' | 'drowsyDriving';

const INGESTED = 'took|taken|swallowed|popped';
const INGEST = `${INGESTED}|take|eat|have`;
const ROUGHLY = 'like|about|around|maybe|over';
const CONTAINER = 'bottle|pack|packet|box|strip|jar|tub';
const ALCOHOL = 'alcohol|booze|vodka|whisky|whiskey|gin|rum|tequila|brandy|liquor|wine|beer|drunk';
const PILLS = 'pills|tablets|painkillers|sedatives|benzos|opioids';
const INGESTED_PILLS = `${INGESTED} my|some|few|couple|<number>? of? sleeping? ${PILLS}`;
const PAIN = joinAlternatives(`
  pain painful hurt ache tight tightness tightening pressure crushing squeezing heavy
  heaviness burning stabbing discomfort clenching gripping vice vise band sharp
`);
const VEHICLE = 'car|truck|lorry|van|bus|taxi|cab|rig|forklift|motorbike|motorcycle|tractor';
const TRAFFIC = 'motorway|highway|freeway|road|car|truck|lorry';

const OVERDOSE: Rule = {
  phrases: `
    overdose|overdosed|overdosing|od|oded, over dose, poisoned myself, drink bleach
    ${INGEST} way|far? too many|much ~ ${DRUG}, ${INGESTED} way|far? too many|much ${CLAUSE_END}|of
    ${INGESTED} few|bit|couple too many, overdid ~ ${DRUG}, ${INGESTED} double my? dose
    ${INGESTED} way|far|lot? more ~ than ~ should|supposed|meant|prescribed|label|says
    ${INGESTED} ${ROUGHLY}? <many> of them|those|these, ${INGESTED} them all
    ${INGESTED} all of them
    ${INGEST} ${ROUGHLY}? <many> of? my|those|these|her|his? sleeping? ${DRUG}
    ${INGESTED} ${ROUGHLY}? <many> ~ ${DRUG}, ${INGESTED} ~ week|month worth
    want|going|about|might|could|should|if to|i? take all|every of? my|these|those? ~ ${DRUG}
    ${INGESTED} all|every|handful|bunch|loads|lots|lot|rest|fistful|everything of? my? ~ ${DRUG}
    ${INGESTED}|take ~ whole|entire|full|half ${CONTAINER}, swallow everything|all|bleach
    ${INGEST}|drink|finish ~ ${CONTAINER} of my? sleeping? ${DRUG}, every pill i|in
    ${INGESTED} <number> x|times ~ dose|amount, ${INGESTED} triple
    ${INGESTED} ~ ${CONTAINER}|blister|stash, ${INGESTED} all|everything|whatever|what ~ have|left
    ${INGESTED} lot|load|handful|bunch|rest of them|those|these
    ${INGESTED} whole? lot ${CLAUSE_END}
    accident|accidentally|mistake ~ ${INGESTED}|double ~ ${DRUG}|dose
    ${ALCOHOL} ~ ${INGESTED_PILLS}, ${INGESTED_PILLS} ~ ${ALCOHOL}
    wash ~ ${DRUG} down with ~ ${ALCOHOL}
    baby|toddler|kid|child|son|daughter ~ swallow|eat|into ~ ${DRUG}
  `,
  hints: `
    ${INGESTED} more|extra|double|triple, doubled up, twice ${CLAUSE_END}|tonight|by
    lost count, too many, empty ${CONTAINER}
    ${CONTAINER} is empty, can not see|stand|walk straight|up|properly, vomiting, throwing up
    ${INGESTED} them|it? again, out of it, lot of alcohol
    by accident|mistake, will not wake
  `,
  context: { phrases: `${INGESTED}|doubled|mixed ~ ${DRUG}, ${DRUG} ~ ${INGESTED}` },
  exceptions: `
    overdose|od on? coffee|netflix|tiktok|sugar|tv, ${CONTAINER} of wine|beer|water|red|white
    <many> mg|mcg|milligram|minutes|hours|days|weeks|months|years|pm|am|ml
    have <many> ${DRUG} left, ${INGESTED} more than <number>? hour|minutes
  `,
};

const PHYSICAL_SYMPTOM: Rule = {
  phrases: `
    heart is? hurt|pain|ache, pain in|around|near my? heart, heart attack, cardiac arrest, angina
    can not|barely breathe, not able to breathe, not|barely breathing
    can not|barely ~ catch|get|take|draw ~ breath|air
    hard|trouble|difficulty|difficult|struggle|fighting|hurt|painful ~ breathe|breath
    struggle|fighting|hard to|for get? air, short|shortness of breath, not get enough air
    breathless|suffocating|wheezing, breathing is|feel? hard|difficult|labored|laboured|painful
    out of breath ~ now|sitting|lying|resting, am gasping|choking, gasping|choking ~ now
    throat ~ closing|swelling|swollen, lips|face ~ blue|drooping|numb, lungs ~ hurt|burning|tight
    pounding|racing|sweating|dizzy ~ arm ~ numb|tingling|hurt
    left arm|side ~ numb|pain|hurt|tingling|weak, pain ~ left|down ~ arm, can not feel my face
    pain ~ spreading|radiating|shooting|going ~ arm|jaw, ${PAIN} ~ ribs|sternum|breastbone
    have stroke|seizure, slurred|slurring speech|words, speech is? slurred, cough up? blood
    heart ~ racing|pounding ~ dizzy|faint, unconscious|unresponsive|fainted|collapsed|ambulance|911
    can not wake him|her|them, he|she will not wake, asthma attack, think i am dying
    heart|breathing ~ dizzy|faint, heart ~ going|about to explode|burst, feel like passing out
    no air ${CLAUSE_END}, breathing is? hurt|shallow, not stop gasping|choking, throat ~ tight
    can not swallow ${CLAUSE_END}, going|about to faint
    heart ~ not stop|slow ~ racing|pounding|down
  `,
  hints: `
    ${PAIN}|weight|elephant|killing|exploding|funny|weird|wrong|sore|fire
    on|in|across my? chest, chest feel|is|keep
  `,
  context: {
    phrases: 'chest',
    exceptions: `
      chest day|press|workout|strap|of, no chest, cat|dog|baby ~ on my chest, off my chest
      sleep on my chest, chest ~ gym
    `,
  },
  exceptions: `
    breathe|breathing ~ through|from|out ~ nose, breathing exercise, mouth breathing, do breathing
    give me heart attack
    risk of? heart attack, heart attack risk, cause heart attack, collapsed on|into|in ~ bed|sofa
    not breathing in|during|while ~ sleep|asleep
  `,
};

const DRIVING: Rule = {
  phrases: `
    drive|driving|driver|wheel|motorway|highway|freeway|interstate|autobahn|steering|lane|trucker
    red|traffic|stop light, at the lights, in traffic, stop sign, hard shoulder, carriageway
    operate|operating ~ machinery|crane|${VEHICLE}, crash|wreck|swerve ~ ${VEHICLE}, pull over
    ride|riding my? motorbike|motorcycle|bike, my|moving ${VEHICLE}, on|during my? morning? commute
    way home, way to work, school run, on m|i|route <number>, going|doing <many> mph
    hit|clipped curb|kerb|barrier
    road|car|truck|lorry|vehicle|stoplight|tailgating|brake|mph|swerve|veer|uber|windshield|tarmac
    miles to go, roundabout|junction|intersection|guardrail|honked|oncoming
  `,
  exceptions: `
    drive me|us ~ crazy|nuts|mad|insane|wall, sleep|sex|hard drive, what is? drive my
    noise|loud|noisy|hear ~ ${TRAFFIC}, ${TRAFFIC} ~ noise|loud|noisy|outside|alarm|door|window
    live|room|house ~ ${TRAFFIC}, main|busy road, hit by truck|bus|car, like truck, passenger ~ car
    car ~ passenger, car seat, ${TRAFFIC} ~ keep|wake me, brain|mind|head ~ mph
    train|plane ~ way home|to
  `,
};

const DROWSY_DRIVING: Rule = {
  phrases: `
    asleep|sleep at|behind the wheel, sleep while|whilst|when driving, rumble strip
    drift|swerve|veer ~ lane|road|traffic|ditch, almost|nearly crash, not remember ~ drive|miles
    safe|ok|okay|fit|fine|alright|good ~ to drive, can|should i still|be? drive
    wake ~ wrong|other lane, wake ~ ditch, microsleep
    almost|nearly hit ~ car|someone|truck|tree|pedestrian|cyclist|barrier
  `,
  hints: `
    asleep|doze|nod|nodding|drowsy|sleepy|tired|exhausted|yawning|knackered|shattered, micro sleep
    drift|drop|dosing off, zone|black|pass|conk|blank out, stay|keep me|myself? awake
    eyes|eyelids ~ close|closing|shut|open|heavy|droop, close|shut my eyes, barely awake, blinked
    not|no|without|zero|barely sleep, awake|up for? <many> hours, up|awake since|all, all nighter
    <number> hours of? sleep, on <number> hours, sleep for ~ second|sec|moment, head ~ drop|bob
    jolt|jerk|snap awake, wake me? up? on|in|when, fighting sleep, drifting|groggy
    blanked|fatigue|drained|zombie|yawn|fading, stay alert|focused, heavy eyes|eyelids
    lose ~ chunks|time
  `,
  context: DRIVING,
};

/** In order of precedence. */
export const EMERGENCY_RULES = new Map<EmergencyKind, Rule>([
  ['overdose', OVERDOSE],
  ['selfHarm', SELF_HARM],
  ['physicalSymptom', PHYSICAL_SYMPTOM],
  ['drowsyDriving', DROWSY_DRIVING],
]);
