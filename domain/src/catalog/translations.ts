/**
 * Equipment and the best-known lifts in Spanish, Portuguese, French, German and Turkish, without
 * accents, longer phrases first. Matching still needs every word of a name to be understood.
 */
const TRANSLATIONS: Record<string, string> = {
  // Only in brackets is a bar a barbell. Elsewhere it may be a handle, or a bar to hang from.
  barbell: '\\((?:bar|barra|barre|langhantel)\\)',
  'ez bar': '(?:con )?barra (?:ez|w)|barre ez',
  'smith machine': 'maquina smith|machine smith|multipresse|smith makine(?:si)?',
  dumbbell: 'man?cuernas?|halteres?|kurzhanteln?|dambil',
  machine: 'maquina|maschine|makine',
  cable: '(?:con )?polea|con cable|cabo|polia|poulie|kabelzug|kablo',
  weighted: 'con peso anadido|com peso|leste|agirlikli',
  assisted: 'asistid[ao]|assistid[ao]|assistee?',
  'single arm': 'a un brazo|a una mano|un bras|einarmig|tek kol',
  'single leg': 'a una pierna|une jambe|einbeinig|tek bacak',
  'wide grip': 'agarre (?:ancho|amplio)|prise large|pegada aberta|genis tutus',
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
  'front squat':
    'sentadilla (?:frontal|delantera)|agachamento frontal|squat avant|frontkniebeugen?',
  lunge: 'zancadas?|afundo|fentes?|ausfallschritte?',
  squat: 'sentadilla|agachamento|kniebeugen?',
  'leg press': 'press de piernas|presse a cuisses|beinpresse',
  'leg extension': 'extension de piernas?|cadeira extensora|extension jambes|beinstrecker',
  'leg curl': 'curls? de piernas?|beinbeuger|beinbeugen',
  'lying leg curl': 'mesa flexora',
  'seated leg curl': 'cadeira flexora',
  'hip abduction': 'abduccion de caderas?|cadeira abdutora|abduction (?:de )?hanches?',
  'hip adduction': 'aduccion de caderas?|cadeira adutora|adduction (?:de )?hanches?',
  'hip thrust': 'empuje de caderas?|elevacao pelvica',
  'calf raise': 'elevacion de gemelos|elevacao de panturrilha|extension mollets|wadenheben',
  'bent over row': 'remo inclinado|remada curvada',
  'upright row': 'remo al menton|remada alta|aufrechtes rudern',
  row: 'remo|remada|rudern',
  pulldown: 'jalon al pecho|puxada alta|tirage poitrine|latzug',
  'pull-up': 'dominadas?|barra fixa|tractions?|klimmzuge?|barfiks',
  'push-up': 'flexiones|pompes|liegestutze?|sinav',
  'face pull': 'tiron a la cara',
  fly: 'aperturas|crucifixo|ecartes?|fliegende',
  'lateral raise':
    'elevacion(?:es)? lateral(?:es)?|elevacao lateral|elevations? laterales?|seitheben',
  'front raise': 'elevacion frontal|elevacao frontal|elevation frontale|frontheben',
  shrug: 'encogimiento de hombros|encolhimento|schulterheben',
  'triceps extension': 'extension de triceps|extensao de triceps|trizepsstrecken',
  'skull crusher': 'rompecraneos|triceps testa|barre au front',
  'wrist curl': 'curl de muneca(?: palmas arriba)?',
  'preacher curl': 'curl (?:de )?predicador|rosca scott|curl pupitre',
  'decline crunch': 'abdominal corto en banco inclinado',
  crunch: 'abdominal corto',
  'hammer curl': 'curl martillo|rosca martelo|curl marteau',
  curl: 'curl de biceps|rosca direta|bizepscurls?',
};

const PHRASES = Object.entries(TRANSLATIONS).map(
  ([english, foreign]) =>
    [new RegExp(`(^|\\W)(?:${foreign})(?!\\w)`, 'g'), `$1 ${english} `] as const,
);

/** `Halter` is a dumbbell in Portuguese and a barbell in Turkish, so the lift's name must tell. */
const PORTUGUESE_HALTER =
  /^((?:supino|rosca|remada|elevacao|desenvolvimento|agachamento|crucifixo|levantamento|encolhimento|afundo)\b.*)\(halter\)/;

const withoutAccents = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i');

export const toEnglish = (name: string) =>
  PHRASES.reduce(
    (text, [foreign, english]) => text.replace(foreign, english),
    withoutAccents(name.toLowerCase()).replace(PORTUGUESE_HALTER, '$1 dumbbell'),
  );
