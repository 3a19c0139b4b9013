import { splitWords } from './rule';

/** Correctly spelled words that resemble a vocabulary word and must not be corrected to it. */
export const COMMON_WORDS = splitWords(`
  ability acting alike ambiance ambience ambient anvil aspiring aware baking balls banking baseball
  battle beach bear bleeding block boarding boots boring bowling brand bread bride bring brother
  butter cards case cash chair champ chance charge chase cheat checking cheeks chemistry chess
  chill chose clean closer coal composer concept concern concert confession convention convert
  creaking creation creative creature deaf dedication diabetic diner dive donation dressing exciting
  exit express fairness faithful flood flow form garage grand healing hear heard hell homeless
  horse humanity hypnosis hypnotist impression interest launch least liver location lovely loving
  lyrics magnetism marrying master math meat mediation message metal model monkey neurotic
  overcome overdoing overdone overjoyed overused overweight paint part path paying peace piles
  pilot plain planet plant plate pleasure pocket polls present print pull purse rented reset sacred
  satin scattered seat seen selling shake shape shirt shoes shop sing situation smart snow sort
  spain spare spending spoke spot stain standing star state static station status steak stick store
  strange strike swear sweet tank tend thin threat tied trail treating unison widow wire within
  women wound brought sent smell speaking stuck ticket older storm waited desert patients spit
  visiting creating whizzing taker american grace grave
`);
