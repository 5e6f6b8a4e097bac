import { importCsvText } from '../../../test/csvFiles';
import { createTestDependencies } from '../../../test/testDependencies';
import { matchHeaders } from '../../domain/csv/columnMapping';
import { CSV_FIELDS } from '../../domain/csv/csvFormat';
import { toKeyword } from '../../domain/csv/vocabulary';
import { DIRECTIONS } from '../../domain/item';
import { LANGUAGES } from '../../domain/language';
import { getTranslator } from '../../i18n';
import { buildVocabulary } from './buildVocabulary';

const HAND_KEPT_SHEETS = {
  German: [
    'Was;Verliehen an;Kategorie;Verliehen am;Rückgabe bis;Zurück?;Bemerkung',
    'Bosch;Sam;Werkzeug;14.02.2027;20. März 2027;nein;18 V',
    'Catan;Maya;Spiele;15.01.2027;;ja;',
  ],
  Arabic: [
    'الغرض,المستعير,الفئة,تاريخ الاعارة,موعد الارجاع,تم الإرجاع؟,ملاحظات',
    'Bosch,Sam,أدوات,١٤/٠٢/٢٠٢٧,٢٠ مارس ٢٠٢٧,لا,18 V',
    'Catan,Maya,العاب,١٥/٠١/٢٠٢٧,,نعم,',
  ],
  French: [
    'Objet;Prêté à;Catégorie;Date de prêt;Retour prévu;Rendu ?;Remarques',
    'Bosch;Sam;Outils;14/02/2027;20 mars 2027;non;18 V',
    'Catan;Maya;Jeux;15/01/2027;;oui;',
  ],
  Spanish: [
    'Objeto;Nombre;Categoría;Fecha;Fecha límite;¿Devuelto?;Observaciones',
    'Bosch;Sam;Herramientas;14/02/2027;20 de marzo de 2027;no;18 V',
    'Catan;Maya;Juegos;15/01/2027;;sí;',
  ],
};

test.each(Object.entries(HAND_KEPT_SHEETS))(
  'imports a hand-kept %s sheet',
  async (_language, lines) => {
    const dependencies = await createTestDependencies();

    expect(await importCsvText(dependencies, lines.join('\n'))).toMatchObject([
      {
        direction: 'lent',
        title: 'Bosch',
        personName: 'Sam',
        categoryId: 'tools',
        loanDate: '2027-02-14',
        dueDate: '2027-03-20',
        returnedAt: null,
        note: '18 V',
      },
      { title: 'Catan', categoryId: 'games', returnedAt: expect.any(String) },
    ]);
  },
);

test.each([
  'Gegenstand;Geliehen von',
  'الغرض;المعير',
  'Objet;Emprunté à',
  'Objeto;Prestado por',
])('imports the rows under "%s" as borrowed', async headerLine => {
  const dependencies = await createTestDependencies();

  expect(
    await importCsvText(dependencies, `${headerLine}\nCatan;Sam`),
  ).toMatchObject([{ direction: 'borrowed' }]);
});

describe('the vocabulary of all languages', () => {
  const vocabulary = buildVocabulary();

  test('has no word that means both returned and active', () => {
    const { returnedWords, activeWords } = vocabulary;

    expect(returnedWords.filter(word => activeWords.includes(word))).toEqual(
      [],
    );
  });

  test.each(DIRECTIONS)(
    'maps every word for %s to that direction',
    direction => {
      const directions = LANGUAGES.map(getTranslator)
        .flatMap(t => t(`csv:keywords.${direction}`).split(/[,،]/))
        .map(word => vocabulary.directionByWord.get(toKeyword(word)));

      expect(new Set(directions)).toEqual(new Set([direction]));
    },
  );

  test.each(LANGUAGES)('maps each field name in %s to its field', language => {
    const t = getTranslator(language);

    for (const field of CSV_FIELDS) {
      expect(matchHeaders([t(`csv:fields.${field}`)], vocabulary)).toEqual({
        [field]: 0,
      });
    }
  });
});

test.each([
  ['returnedAt', ['Status', 'Zurückgegeben am']],
  ['returnedAt', ['Status', 'Date returned']],
  ['returnedAt', ['Returned', 'Returned on']],
  ['category', ['Type', 'Catégorie']],
  ['category', ['Type', 'Category']],
])('takes %s from the more specific header of %j', (field, headers) => {
  expect(matchHeaders(headers, buildVocabulary())).toMatchObject({
    [field]: 1,
  });
});
