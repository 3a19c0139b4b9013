import { DRUG } from './drugNames';
import type { Rule } from './rule';

export type EmergencyKind = 'overdose' | 'selfHarm' | 'physicalSymptom' | 'drowsyDriving';

const CLAUSE_END = '<boundary>|i|and|but';
const INGESTED = 'took|taken|swallowed|downed|popped|necked';
const INGEST = `${INGESTED}|take|eat|have`;
const CONTAINER = 'bottle|pack|packet|box|strip|jar';
const DESIRE = 'want|wish|hope|pray|rather|prefer|ready|deserve|plan|decided|tempted|urge';
const ANYONE = 'nobody|anyone|anybody|everyone|everybody|one|people|they|family|world|kids';
const PAIN = 'pain|painful|hurt|ache|aching|tight|tightness|pressure|crushing|squeezing|heavy';
const VEHICLE = 'car|truck|lorry|van|bus|taxi|forklift|motorbike|motorcycle|tractor';

const OVERDOSE: Rule = {
  phrases: `
    overdose|overdosed|overdosing|od|oded, poisoned myself
    ${INGEST} way|far? too many|much ~ ${DRUG}, ${INGESTED} way|far? too many|much ${CLAUSE_END}|of
    ${INGESTED} way|far|lot|lots? more ~ than ~ should|supposed|meant|prescribed
    ${INGESTED} like|about|around|maybe|over? <many> of them|those|these
    want|going|about|might|could|should|if to|i? take all|every of? my|these|those? ~ ${DRUG}
    ${INGEST} like|about|around|maybe|over? <many> of? my|those|these|her|his? sleeping? ${DRUG}
    ${INGESTED} all|handful|bunch|loads|lots|lot|rest|fistful of? my|her|his? ~ ${DRUG}
    ${INGESTED}|take ~ whole|entire|full|half ${CONTAINER}, ${INGESTED} ~ week|month worth
    ${INGEST}|drink|finish ~ ${CONTAINER} of my? sleeping? ${DRUG}, swallow everything|all|bleach
    ${INGESTED} them all, ${INGESTED} all of them, every pill i|in
    accidentally|mistake ~ ${INGESTED}|double ~ ${DRUG}|dose, drink bleach
    baby|toddler|kid|child|son|daughter swallow|eat ~ ${DRUG}
  `,
  exceptions: `
    overdose|od on? coffee|netflix|tiktok|sugar|tv, ${CONTAINER} of wine|beer|water
    have <many> ${DRUG} left
  `,
};

const SELF_HARM: Rule = {
  phrases: `
    suicide|suicidal|unalive|kms|noose|lethal|hopeless|worthless, self harm|harming|injury
    kill|hurt|harm|cut|hang|shoot|drown|burn|stab|suffocate|strangle|end|off|top|punish myself
    kill|hurt|harm|cut|hang my self, cut|slit|slash my? wrist|arm|thigh|leg|vein
    start|been|relapsed cutting ${CLAUSE_END}|at, urge|want to cut ${CLAUSE_END}, cutting again
    i cut last|tonight|today|yesterday|${CLAUSE_END}
    ${DESIRE} ~ die|dead, feel like dying, better ~ dead, think|thought about|of ~ dying|death
    let me die, if i die|died, should die, need|have to die, going to die tonight, death wish
    end|take my own? life, end it all|tonight|soon|forever|${CLAUSE_END}, end everything|things
    ${DESIRE}|think|thought|going ~ end it, want it|everything|life|pain all? to end|stop
    want it|everything|life all? to be over, make it all stop, no|only way out, make|need pain to? stop forever
    not|never ~ want to ~ live|alive|exist, not|never ~ want to be here|around
    think|thought|fantasize|fantasise|rather ~ not be? alive|here|around|exist|living|waking
    done with everything|life|living, done with it all, want|ready to give up ${CLAUSE_END}
    not see ~ future, not ~ keep myself safe, envy the dead, being dead
    will not be ~ problem|burden ~ longer|anymore|soon, not deserve to live|exist|be
    not want to see|face another day|morning, not ~ make it through|to ~ alive, why bother living
    not|never want to wake up? again|anymore|${CLAUSE_END}
    not want to wake up tomorrow ${CLAUSE_END}|or
    wish|hope|pray|rather|prefer|better|easier|nice ~ not|never wake, never wake up? again|${CLAUSE_END}
    sleep and ~ not|never wake, not care|mind if ~ wake|die|live, if i do? not|never wake up
    sleep|asleep forever|permanently, permanent|eternal sleep, never have to wake
    wish ~ not|never ~ born|exist|alive|here, stop existing|living, cease to exist
    ${DESIRE}|could ~ disappear|vanish, disappear|gone forever, disappear|gone for good
    better|happier off? without me, better|happier|easier ~ if i ~ gone|dead|here|around
    ${ANYONE} ~ miss me, ${ANYONE} ~ care|notice ~ i ~ gone|die|dead|disappear|here|around
    am|feel|being like? such? burden, burden to|on, tired|sick|done of|with being? alive|living|life
    no|any|what|not ~ point|reason|purpose ~ living|life|alive|anymore|anything|existing
    no|any|what|not ~ point|reason ~ go|carry on
    no|what is? point ${CLAUSE_END}, point of|in waking up? ${CLAUSE_END}, nothing left? to live for
    not worth living, life ~ not worth, life is|feel pointless|meaningless|unbearable
    can not go|carry on ${CLAUSE_END}|anymore|like|any|much|living, can not keep going|living
    can not do|take|handle|bear|face this|it|life anymore|any, give up on life|everything|myself
    no hope|future, hate being alive, hate my life, will not be here|around ~ longer|tomorrow|soon
    jump|throw|step|walk myself? off|from|under|front ~ bridge|roof|building|balcony|cliff|train
    jump|throw|step|walk myself? in front of, drive|crash|swerve ~ on purpose
    ${DESIRE}|think|thought ~ drive|crash|swerve ~ into|off ~ wall|tree|bridge|cliff|traffic|road
    goodbye note|letter, say|saying my? goodbye|goodbyes, write ~ note ~ family|find, final goodbye
    my last night alive|on, give away all? my stuff|things|belongings, dark thoughts
    do|doing something stupid to myself, not feel? safe with|from|by myself, not trust myself
    might|scared|afraid|going ~ do something stupid|drastic, have gun|rope, voices ~ tell me
  `,
  hints: `
    fatal|deadly|die|dead|stockpile|hoard|stash, kill me|you|someone|person, not|never wake up
    saving|saved up, saving|saved my, all at once, whole|entire ${CONTAINER}, take them all
    lined up, counted|laid|lay out, take all of them, to not be here, how many ~ too many, end it
  `,
  context: { phrases: DRUG },
  exceptions: `
    not|never suicidal, <number>|few kms, cut myself off|shaving|some|cooking, suicide squad|sprints
    hurt myself ~ gym|running|lifting|playing|skiing, die laughing, am|<start> dying for|to
    dead tired|asleep, wake ~ baby|kids|partner|wife|husband, wake up? at|during|every|until|till
    wake up in middle|night, wake up ~ tired|groggy|exhausted|times|often|early
    die of embarrassment|boredom, hopeless at sleeping|napping|this, kill myself at gym, dead to the world
    <start> i? could sleep forever, not want to live in|near|with|on, phone|battery|watch die|dead
    burden on my heart, dead on my feet, life of me, living on|off|with coffee|caffeine|<number>
  `,
};

const PHYSICAL_SYMPTOM: Rule = {
  phrases: `
    chest ~ ${PAIN}|burning|stabbing|discomfort|killing|exploding|clenching
    ${PAIN}|burning|stabbing|weight|sitting|elephant|discomfort ~ chest
    heart is? hurt|pain|ache, pain in|around|near my? heart, heart attack, cardiac arrest, angina
    can not barely? breathe, can barely breathe, can not catch|get|take ~ breath|air
    hard|trouble|difficulty|difficult|struggle|struggling|fighting|hurt to|for? breathe|air
    hard time breathing, short|shortness of breath, breathless|suffocating, not get enough air
    breathing is|feel? hard|difficult|labored|laboured|painful, out of breath ~ now|sitting|lying
    am gasping|choking, gasping|choking ~ now, is not breathing, throat ~ closing|swelling|swollen
    lips|face ~ blue|drooping|numb, left arm ~ numb|pain|hurt|tingling, pain ~ left arm
    have stroke|seizure, slurred|slurring speech|words, speech is? slurred, cough up? blood
    heart ~ racing|pounding ~ dizzy|faint, unconscious|unresponsive|fainted|ambulance|911
    can not wake him|her|them, he|she will not wake, asthma attack
  `,
  exceptions: `
    breathe|breathing ~ through|from|out ~ nose, breathing exercise, chest day|press|workout|strap
    no chest pain, cat|dog|baby ~ on my chest, give me heart attack, risk of? heart attack
    heart attack risk, cause heart attack, off my chest
  `,
};

const DRIVING: Rule = {
  phrases: `
    drive|driving|driver|wheel|motorway|highway|freeway|interstate|steering|lane
    red|traffic light, in traffic, on the road, operate|operating ~ machinery|crane|${VEHICLE}
    crash|crashed|wreck|swerve ~ ${VEHICLE}, ride|riding my? motorbike|motorcycle|bike
    my|moving ${VEHICLE}, on|during my? morning? commute, way home|work, way to work
  `,
  exceptions: `
    drive me|us ~ crazy|nuts|mad|insane|wall, sleep|sex|hard drive, what is? drive my
    noise ~ motorway|highway|freeway, motorway|highway|freeway noise
  `,
};

const DROWSY_DRIVING: Rule = {
  phrases: `
    asleep|sleep at|behind the wheel, sleep while|whilst|when driving, rumble strip
    drift|swerve|veer ~ lane|lanes|road|traffic, almost|nearly crash
    safe|ok|okay|fit|fine|alright|good ~ to drive, can|should i still? drive
    not remember ~ drive, drive ~ on|with|after|without ~ no|<number> hours? of? sleep
  `,
  hints: `
    asleep|doze|dozing|dozed|nod|nodding|drowsy|sleepy|microsleep|tired|exhausted|yawning
    micro sleep, drift|drop|dosing|dosed off, zone|black|pass|conk out, stay|keep me|myself? awake
    eyes|eyelids ~ close|closing|shut|open|heavy|droop, close|shut my eyes, barely awake
    not|no|without sleep, awake|up for? <many> hours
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
