export interface SampleBook {
  readonly format: 'epub' | 'pdf' | 'mobi' | 'azw3' | 'fb2' | 'docx' | 'odt' | 'rtf' | 'txt' | 'cbz';
  readonly title: string;
  readonly author: string;
  readonly language: string;
  readonly chapters: readonly { readonly title: string; readonly paragraphs: readonly string[] }[];
}

function createChapter(title: string, ...paragraphs: string[]) {
  return { title, paragraphs };
}

/** Model-written for this project. */
export const SAMPLE_BOOKS: readonly SampleBook[] = [
  {
    format: 'epub',
    title: 'The Last Ferry to Saltmere',
    author: 'Imogen Vale',
    language: 'en',
    chapters: [
      createChapter(
        'The Timetable',
        'The ferry to Saltmere had left at ten past six every evening for forty years, and for thirty-one of them Mrs. Orchard had sold the tickets. She knew who would run for it, who would miss it, and who missed it on purpose.',
        'On the evening the bridge opened, nobody came at all. She squared the roll of tickets, wiped the little window, and listened to a brass band playing two miles up the river. At nine minutes past six she heard a bicycle bell.',
        '“One, please,” said the boy. He had a wooden crate tied to the handlebars, and the crate was humming. “They won’t go over the bridge. I’ve tried twice.”',
      ),
      createChapter(
        'The Crossing',
        'The captain had carried sheep, a church organ and, once, a bishop, but never bees. He looked through the regulations for them, found nothing, and decided that they were hand luggage.',
        'Halfway over he cut the engine, as he always did when the tide would do the work. The humming sank to a murmur. Mrs. Orchard, who had locked the office and come aboard for the first time in her life, said she had not known the town had so many chimneys.',
      ),
      createChapter(
        'The Return',
        'The boy had sixty hives, it turned out, and the clover was on one bank in June and the heather on the other in August. He also had an aunt with a nervous horse.',
        'By autumn there was a new sign over the little window. It said that the bridge took four minutes and the ferry took thirty, and that there was no extra charge for the other twenty-six.',
      ),
    ],
  },
  {
    format: 'epub',
    title: 'Mbe na Ite Mmiri',
    author: 'Ọlụchi Nwosu',
    language: 'ig',
    chapters: [
      createChapter(
        'Ọkọchị',
        'Otu afọ, mmiri ezoghị n’obodo ụmụ anụmanụ. Iyi niile takọrọ. Naanị Mbe nwere otu ite mmiri, o wee zoo ya n’okpuru ala.',
        'Mgbe Nnụnụ bịara rịọ ya mmiri, Mbe sịrị na o nweghị ihe ọ bụla.',
      ),
      createChapter(
        'Osisi Ụdara',
        'Ma ite ahụ gbawara agbawa. Mmiri ya ji nwayọọ baa n’ala, osisi ụdara wee pulite ebe ahụ.',
        'Taa, onye ọ bụla na-eri ụdara ahụ. Mbe na-agwa ha na ọ bụ ya kpachaara anya kụọ ya.',
      ),
    ],
  },
  {
    format: 'pdf',
    title: 'A Field Guide to Puddles',
    author: 'Tobias Wren',
    language: 'en',
    chapters: [
      createChapter(
        'Where to Look',
        'A puddle is a map of a mistake. It shows exactly where the builder believed the ground was level. Begin at gateways and bus stops, an hour after rain.',
        'Approach with the sun behind you to see the bottom, or facing it to see the sky.',
      ),
      createChapter(
        'Judging Depth',
        'Drop a small stone. A tick means that shoes will do. A plop calls for boots. If you hear nothing, go home by another road.',
        'Children use a quicker method, which is accurate but cannot be undone.',
      ),
    ],
  },
  {
    format: 'pdf',
    title: 'Bread in Four Steps',
    author: 'Marta Lind',
    language: 'en',
    chapters: [
      createChapter(
        'Mix and Wait',
        'Stir 500 grams of flour, 375 of water, 10 of salt and a pinch of yeast until nothing is dry. Cover the bowl and go to bed.',
      ),
      createChapter(
        'Fold and Bake',
        'In the morning, fold the dough into a ball and let it rise for two hours. Bake it in a hot covered pot for thirty minutes, and uncovered for fifteen more.',
      ),
    ],
  },
  {
    format: 'mobi',
    title: 'The Clockmaker’s Holiday',
    author: 'Edwin Marsh',
    language: 'en',
    chapters: [
      createChapter(
        'Monday',
        'Mr. Pell wound every clock in the town, and in twenty years he had never been away. When his sister sent a train ticket, he left eleven pages of instructions with the baker, who used them to line a tin.',
      ),
      createChapter(
        'Some Time Later',
        'He came back to find every clock stopped. People had been eating when they were hungry. They were very glad to see him, they said, and there was no hurry at all.',
      ),
    ],
  },
  {
    format: 'azw3',
    title: 'Signals from Low Orbit',
    author: 'Priya Anand',
    language: 'en',
    chapters: [
      createChapter(
        'First Pass',
        'The school satellite had been silent for nine years when Noor heard it again: six seconds of chirping, just before dawn. It reported its temperature and the names of the twelve children who had built it.',
      ),
      createChapter(
        'Last Pass',
        'She found eleven of them by Friday. They stood on the football field in their work clothes and watched it come down, a short bright scratch above the goalposts. The twelfth was already holding the aerial.',
      ),
    ],
  },
  {
    format: 'fb2',
    title: 'Été à la gare',
    author: 'Élodie Marchand',
    language: 'fr',
    chapters: [
      createChapter(
        'La valise',
        'Quelqu’un avait oublié une valise sur le quai numéro deux. Le chef de gare attendit trois semaines avant de l’ouvrir : elle était pleine de sachets de graines.',
      ),
      createChapter(
        'Le quai',
        'En août, l’express ralentissait sans raison. Une dame en descendit, regarda longtemps les tournesols, et dit qu’elle venait seulement chercher la valise.',
      ),
    ],
  },
  {
    format: 'docx',
    title: 'El cartero de las nubes',
    author: 'Íñigo Robles',
    language: 'es',
    chapters: [
      createChapter(
        'La subida',
        'La última casa del reparto quedaba por encima de la niebla. Cada martes, Anselmo subía dos horas para entregar un catálogo de herramientas que nadie había pedido.',
      ),
      createChapter(
        'El remitente',
        'Cuando se jubiló, los catálogos dejaron de llegar. El martes siguiente doña Pilar bajó al pueblo, llamó a su puerta y le dijo que podía subir sin ellos.',
      ),
    ],
  },
  {
    format: 'odt',
    title: 'O farol de dentro',
    author: 'Conceição Prado',
    language: 'pt',
    chapters: [
      createChapter(
        'O engano',
        'Por um erro no mapa, construíram o farol a trezentos quilômetros do mar. O faroleiro, homem cumpridor, acendia a luz todas as noites.',
      ),
      createChapter(
        'O relatório',
        'Em quarenta anos, guiou de volta nove vacas, dois noivos e um circo. No relatório final escreveu apenas: nenhum naufrágio.',
      ),
    ],
  },
  {
    format: 'rtf',
    title: 'Letters to a Pear Tree',
    author: 'Agnes Thorne',
    language: 'en',
    chapters: [
      createChapter(
        'March',
        'Dear Sir, you have now occupied the best corner of my garden for seven years without producing a pear. I have borrowed a saw. I mention it only as news.',
      ),
      createChapter(
        'September',
        'Dear Sir, thank you, that is enough. The neighbours no longer answer the door. I have returned the saw, with a basket.',
      ),
    ],
  },
  {
    format: 'txt',
    title: '修伞的人',
    author: '林晚',
    language: 'zh',
    chapters: [
      createChapter(
        '第一章 晴天',
        '巷口的老周只在晴天修伞。他说，下雨天送来的伞，主人等不及；晴天还记得送来的，才是舍不得扔的。',
      ),
      createChapter(
        '第二章 雨天',
        '下雨的时候，他就把没人来取的伞挂在门外，谁要谁拿。第二天，门外的伞总会多出一两把。',
      ),
    ],
  },
  {
    format: 'cbz',
    title: 'The Sun Sleeps In',
    author: 'Kit Okafor',
    language: 'en',
    chapters: [
      createChapter('Six o’clock. Nothing.'),
      createChapter('“Five more minutes.”'),
      createChapter('“Is that the time?”'),
      createChapter('Nobody mentioned it.'),
    ],
  },
];
