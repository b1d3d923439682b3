// The words that headers and cells use, in English, Spanish, French and German. Every pattern
// applies to the result of `normalizeWords`.
import { MEASURES, type Measure } from '../growth/types';
import { findUnit, type Unit } from './units';

/** Reduces `text` to lowercase words without accents: "Größe_CM" becomes "grosse cm". */
export function normalizeWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('%', ' percent ')
    .replace(/(weight|height|length|head|circumference)(?=kg|lb|cm|in$|circ|size|unit)/g, '$1 ')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** Matches any of the `|`-separated `alternatives` as whole words. */
function createPattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(${alternatives.join('|')})\\b`);
}

const MEASURE_PATTERNS: Record<Measure, RegExp> = {
  weight: createPattern('weights?|weigh|wt|mass|peso|poids|(ko?e?rper)?gewicht'),
  height: createPattern(
    'heights?|lengths?|stature|ht|len|talla|altura|estatura|longitud|taille|longueur',
    '(ko?e?rper)?(groe?sse|lae?nge)',
  ),
  head: createPattern(
    'head(?! ache)|hc|ofc|^circumference|cabeza|cefalic[oa]|craneal|pc|tete|cranien|kopf(umfang)?|ku',
  ),
};

export const PATTERNS = {
  /** Figures that look like a measure of the baby, and are not. */
  notMeasure: createPattern(
    // Derived figures
    'per[cz]ent[a-z]*|centiles?|pctl?|ile|z|zscore|score|sds?|p\\d\\d?|standard|bmi|imc|index|indice|ratio',
    'gain[a-z]*|loss|lost|change|increase|diff?[a-z]*|delta|velocity|rate|per|since|for age',
    'ganancia|aumento|prise|perte|[a-z]*(zu|ab)nahme',
    // Targets and references
    'median|average|avg|mean|max|target|goal|ideal|expected|predicted|previous|prev|objetivo|objectif|ziel[a-z]*',
    // Other body parts and other people
    'fat|bone|muscle|lean|arm|leg|waist|chest|foot length|tour de taille|mum|mom|mother|dad|father',
    // Other activities
    'diaper|nappy|sleep|nap|feed|feeding|nursing|bottle|pump|mins?|minutes|hours',
  ),
  /** Headers of details that belong to the baby or the file, and not to the row's date. */
  metadata: createPattern(
    'birth[a-z]*|dob|d o b|born|due|nacimiento|naissance|geburt[a-z]*|geboren',
    'sex[eo]?|gender|geschlecht|id|by$|care[a-z]+er|epoch|zone|corrected|adjusted|gestation[a-z]*',
  ),
  date: createPattern('date|datetime|fecha|[a-z]*datum'),
  /** Dates that are not the day of the measurement, if the file has any other. */
  secondaryDate: createPattern(
    '(creat|updat|modif|export|sync)[a-z]*|entered|added|end(date)?|next|utc',
    'fin|proxim[ao]|prochaine?|ende|erstellt|nachste[rs]?',
  ),
  age: createPattern('age|old|edad|alter'),
  note: createPattern(
    'notes?|comments?|remarks?|memo|notas?|comentarios?|observaciones|remarques?|commentaires?',
    'notiz(en)?|(be|an)merkung(en)?|kommentare?',
  ),
  unit: createPattern('units?|uom|unidad(es)?|unites?|einheit'),
  value: createPattern(
    'value|amount|reading|result|quantity|measure(ment)?|valor|medida|valeur|mesure|(mess)?wert',
  ),
  type: createPattern('type|kind|category|activity|tipo|typ|art'),
  baby: createPattern(
    'child|baby|kid|twin|patient|person|nin[oa]|bebe|enfant|^kind$',
    '^((first|last|full|profile) )?name$|^(nombre|nom|prenom|vorname)$',
  ),
  babyId: createPattern('(child|baby|kid|patient) id'),
  /** A header that may stand over the babies or over those who measured them. */
  who: createPattern('^(who|quien|qui|wer)$'),
  caregiver: createPattern(
    'mum|mom|mummy|mommy|mother|dad|daddy|father|me|midwife|nurse|doctor|dr|gp|hv|visitor|pa?ediatr[a-z]*',
    'clinic|hospital|home|mama|maman|papa|matrona|enfermera|sage femme|medecin|hebamme|[a-z]*arzt(in)?',
  ),
  summary: createPattern(
    '^((grand |sub)?totals?|sum|average|mean|promedio|moyenne|summe|gesamt|durchschnitt)$',
  ),
  growthRow: createPattern('growth'),
};

/** Words that do not change what a measure's label means. */
const FILLER_PATTERN = createPattern(
  'baby|child|s|body|growth|birth|size|circ[a-z]*|lying|standing|recumbent|value|total|decimal|of|or|and',
  'perimetro|perimetre|tour|umfang|de|del|du|la|en',
  // Apple Health's "HKQuantityTypeIdentifierBodyMass"
  'hkquantity|type|identifier',
);

/** A layout whose headers do not say what its columns hold, and which other activities share. */
export const HUCKLEBERRY_MEASURES = new Map<string, Measure>([
  ['start condition', 'weight'],
  ['start location', 'height'],
  ['end condition', 'head'],
]);

/** Returns the measure that `label` names. A label that names two is a ratio. */
export function findMeasure(label: string): Measure | undefined {
  const measures = MEASURES.filter((measure) => MEASURE_PATTERNS[measure].test(label));
  return measures.length === 1 && !PATTERNS.notMeasure.test(label) ? measures[0] : undefined;
}

/** Lists the units that `label` names: those of `measure`, or of any measure. */
export function listNamedUnits(label: string, measure?: Measure): Unit[] {
  // Before another word, as in "height in cm", "in" is a preposition.
  return label
    .replace(/\bin /g, '')
    .split(' ')
    .flatMap((word) => findUnit(word, measure) ?? []);
}

export function isUnitLabel(label: string): boolean {
  return label.split(' ').every((word) => findUnit(word) !== undefined);
}

/** Returns what `label` says besides a measure and a unit: "ava" for "ava s weight kg". */
export function getQualifier(label: string): string {
  return label
    .split(' ')
    .filter((word) => !findMeasure(word) && !findUnit(word) && !FILLER_PATTERN.test(word))
    .join(' ');
}
