import { selectLanguage } from './language';

test.each([
  [['de-AT', 'en-GB'], 'de'],
  [['pl-PL', 'fr'], 'fr'],
  [['ja-JP'], 'en'],
])('for the tags %j selects %s', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});
