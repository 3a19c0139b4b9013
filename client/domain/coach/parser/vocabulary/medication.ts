import { DRUG } from './drugNames';
import { joinAlternatives, type Rule } from './rule';

const CLINICIAN = 'doctor|doc|dr|gp|psychiatrist|psych|pharmacist|nurse|specialist|shrink';
const TREATMENT = 'treatment|therapy|machine|mouthguard|splint|injection|patch';
const NON_MEDICINE = joinAlternatives(`
  nap shower bath walk break rest flight shift phone laptop trip day time stairs dog cat away
`);

export const MEDICATION_RULE: Rule = {
  phrases: `
    ${DRUG}
    dose|dosage|mg|mcg|milligram|microgram|prescribe|prescribed|rx|pharmacy|pharmacist|chemist
    cpap|apap|bipap, c pap, taper|wean|withdrawal, side effect, over the counter, beta blocker
    sleep|sleeping aid|tablet|tab|syrup|drops|patch|spray|remedy, night nurse, birth control
    muscle relaxant, cough syrup, nasal spray, john|johns wort, nicotine patch|gum, blood thinner
    fish oil, anti depressant|histamine, pain killer|relief|reliever, herbal remedy
    take|took iron|tablet|herbs, ${CLINICIAN} ~ put|start|switch me on|to, ${CLINICIAN} give me
    ${CLINICIAN} want me on, use my machine, extract, do|should i take it|them
    ask|get|see ~ ${CLINICIAN} for something|anything
    something|anything from ~ ${CLINICIAN}|shop|store
    buy|need|want|give me? something ~ to|for help? me? sleep
    stop|quit|skip|ditch|pause|discontinue ~ ${TREATMENT}, come|get|go off my? ${TREATMENT}
    give up on? my? ${TREATMENT}, still need|use ~ ${TREATMENT}, without my ${TREATMENT}
    stop|quit|skip|ditch wearing|using? my|this? mask, stop|quit|start|keep taking
    take|took|taken something|anything|smth, something|anything ~ can|could|should|to take
    what|which can|should|could|to i|you? take, safe|ok|okay to take|mix|combine
    can|should|could i take|mix|double, something to knock me out, how much|many ~ to|i take
    miss|forgot|skip|split|halve|crush ~ tablet, iron ~ good|help|restless|safe
    mushroom|reishi|shrooms, keep|need|have to? wear|use mask
    something|anything stronger|herbal|natural, half a tablet, my sleepers, herbal|homeopathic
    something|anything|stuff|things ~ knock|put me out|to, natural remedy, off the shelf, drugstore
    ${CLINICIAN} ~ upped|lowered|increased|changed|reduced my, my treatment|script|injection|jab
    breathing|apnea|apnoea|sleep machine, my mask, mouth guard|device, oral appliance
    hormone therapy
    take|took|taken <number>|half|another|extra|second more|one|tonight|instead|<boundary>|of
    take|took|taken ~ to help me? sleep, what ~ take for
    been taking|on ~ for sleep|anxiety|depression, safe|ok|okay with alcohol|wine|beer
    is ~ habit forming, dependent|hooked|addicted on|to them
  `,
  exceptions: `
    <start>|why|how dose, dose my|it|this|that|coffee|caffeine|alcohol|exercise|stress|rem|off
    caffeine withdrawal, dose of caffeine|coffee|exercise, mg of? caffeine|coffee
    take my|short|quick|long|hot|warm|cold|power|more|late|another? ${NON_MEDICINE}
    ${NON_MEDICINE}|steps ~ i|to take <boundary>|day|before
    take me? too? long|longer|ages|forever|hours|time, take <number> minutes|hours|day
    take to fall|get, keep take me, coffee|washing|noise|sound machine
    herbal tea, eye|sleep mask, my script ~ python|code
    light|massage therapy, rough|bad patch, sleep drops <number>|to|off|after|when|this|last|by
    my|deep|rem sleep drops, weed garden, do my? sleep drops
  `,
};

/** Wording that refers back to the medicine of the previous question. */
export const MEDICATION_REFERENCE: Rule = {
  phrases: `
    take|mix|combine|double|halve|stop|quit it|them|one|two|more|both|another|half
    safe|addictive|dangerous|interact, <start> and with, about with, with it|them, it|them with
  `,
};
