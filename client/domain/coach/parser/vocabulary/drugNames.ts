import { joinAlternatives } from './rule';

/** Forms of medicine, drug classes, generic names, brands, supplements and recreational drugs. */
export const DRUG = joinAlternatives(`
  medication medicine meds pill pills capsule caplet gummy gummies drug supplement supps vitamin
  multivitamin prescription sedative tranquilizer tranquiliser hypnotic antidepressant antibiotic
  antihistamine antipsychotic painkiller benzo benzos benzodiazepine ssri ssris snri opioid opiate
  steroid decongestant diuretic inhaler tincture otc hrt nootropic contraceptive
  ambien zolpidem stilnox edluar zopiclone zimovane imovane lunesta eszopiclone sonata zaleplon
  belsomra suvorexant dayvigo lemborexant quviviq daridorexant rozerem ramelteon silenor doxepin
  restoril temazepam halcion xanax alprazolam valium diazepam ativan lorazepam klonopin clonazepam
  trazodone mirtazapine remeron amitriptyline elavil seroquel quetiapine olanzapine zyprexa abilify
  gabapentin neurontin pregabalin lyrica clonidine prazosin hydroxyzine atarax vistaril buspar
  buspirone benadryl diphenhydramine doxylamine unisom nytol sominex zzzquil zzquil nyquil dayquil
  phenergan promethazine piriton zyrtec cetirizine claritin loratadine allegra dramamine sudafed
  zoloft sertraline prozac fluoxetine lexapro escitalopram citalopram celexa paxil effexor cymbalta
  venlafaxine wellbutrin bupropion lithium lamictal lamotrigine adderall ritalin concerta vyvanse
  elvanse methylphenidate modafinil provigil nuvigil xyrem xywav sunosi wakix strattera
  tylenol paracetamol acetaminophen panadol advil ibuprofen nurofen motrin aleve naproxen aspirin
  excedrin codeine codamol tramadol oxy oxycodone oxycontin percocet vicodin morphine fentanyl
  methadone suboxone flexeril baclofen propranolol metformin insulin ozempic wegovy mounjaro
  zepbound prednisone prednisolone levothyroxine synthroid statin warfarin viagra flonase
  melatonin circadin magnesium glycinate valerian ashwagandha theanine glycine gaba tryptophan htp
  kava kratom zinc zma ferritin apigenin inositol taurine creatine passionflower kalms natrol
  cbd cbn thc cannabis marijuana weed edibles cocaine ketamine mdma
`);

/** The endings of generic drug names, which identify a drug that `DRUG` does not list. */
export const DRUG_SUFFIXES = joinAlternatives(`
  azepam azolam opram oxetine faxine triptyline ipramine apine promazine idone odone orexant
  olol opril ipril sartan statin dipine prazole cillin mycin cycline profen adine afinil hydramine
  glutide asone isone caine semide thiazide triptan pentin nirole pexole barbital
`);
