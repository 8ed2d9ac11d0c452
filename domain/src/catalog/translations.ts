/**
 * Equipment and the best-known lifts in Spanish, Portuguese, French, German and Turkish, without
 * accents, longer phrases first. Matching still needs every word of a name to be understood.
 */
const TRANSLATIONS: Record<string, string> = {
  // Only in brackets is a bar a barbell. Elsewhere it may be a handle, or a bar to hang from.
  barbell: '\\((?:bar|barra|barre|langhantel)\\)',
  'ez bar': '(?:con )?barra (?:ez|w)|barre ez',
  dumbbell: 'mancuernas?|halteres?|kurzhanteln?|dambil',
  machine: 'maquina|maschine|makine',
  cable: '(?:con )?polea|con cable|cabo|polia|poulie|kabelzug|kablo',
  weighted: 'con peso anadido|com peso|leste|agirlikli',
  assisted: 'asistid[ao]|assistid[ao]|assistee?',
  'close grip': 'agarre cerrado|prise serree|dar tutus',
  underhand: 'ters tutus',
  seated: 'sentado|assis|sitzend|oturarak',
  standing: 'de pie|em pe|debout|stehend|ayakta',
  lying: 'acostado|deitado|allonge|liegend',
  'incline bench press':
    'press de banca inclinado|supino inclinado|developpe couche incline|schragbankdrucken',
  'decline bench press': 'press de banca en declive|supino declinado|developpe couche decline',
  'bench press': 'press de banca|supino|developpe couche|bankdrucken',
  'shoulder press': 'press de hombros|desenvolvimento|developpe militaire|schulterdrucken',
  'romanian deadlift':
    'peso muerto r[ou]mano|levantamento terra romeno|souleve de terre roumain|rumanisches kreuzheben',
  deadlift: 'peso muerto|levantamento terra|souleve de terre|kreuzheben',
  'bulgarian split squat': 'sentadilla bulgara|agachamento bulgaro',
  squat: 'sentadilla|agachamento|kniebeugen?',
  'leg press': 'press de piernas|presse a cuisses|beinpresse',
  'leg extension': 'extension de piernas?|cadeira extensora|extension jambes|beinstrecker',
  'leg curl': 'curls? de piernas?|beinbeuger',
  'hip thrust': 'empuje de caderas?|elevacao pelvica',
  'calf raise': 'elevacion de gemelos|elevacao de panturrilha|wadenheben',
  'bent over row': 'remo inclinado|remada curvada',
  row: 'remo|remada|rudern',
  pulldown: 'jalon al pecho|puxada alta|tirage poitrine|latzug',
  'pull-up': 'dominadas?|barra fixa|tractions?|klimmzuge?|barfiks',
  'push-up': 'flexiones|pompes|liegestutze?|sinav',
  'face pull': 'tiron a la cara',
  fly: 'aperturas|crucifixo|fliegende',
  'lateral raise':
    'elevacion(?:es)? lateral(?:es)?|elevacao lateral|elevations? laterales?|seitheben',
  'hammer curl': 'curl martillo|rosca martelo|curl marteau',
  curl: 'curl de biceps|rosca direta|bizepscurls?',
};

const PHRASES = Object.entries(TRANSLATIONS).map(
  ([english, foreign]) =>
    [new RegExp(`(^|\\W)(?:${foreign})(?!\\w)`, 'g'), `$1 ${english} `] as const,
);

const withoutAccents = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i');

export const toEnglish = (name: string) =>
  PHRASES.reduce(
    (text, [foreign, english]) => text.replace(foreign, english),
    withoutAccents(name.toLowerCase()),
  );
