import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { createTestDependencies } from '../../test/testDependencies';

test.each([
  ['ar-EG', 'لم تُعِر شيئًا بعد', 'rtl'],
  ['fr-CA', 'Aucun prêt pour l’instant', 'ltr'],
  ['de-AT', 'Noch nichts verliehen', 'ltr'],
  ['es-MX', 'Aún no has prestado nada', 'ltr'],
  // Hebrew is unsupported, so neither its language nor its direction applies.
  ['he-IL', 'Nothing lent yet', 'ltr'],
] as const)(
  'a phone set to %s shows "%s" in direction %s',
  async (languageTag, expectedText, writingDirection) => {
    const dependencies = await createTestDependencies({
      locale: { languageTags: [languageTag] },
    });

    await renderApp(dependencies);

    expect(screen.getByText(expectedText)).toHaveStyle({ writingDirection });
  },
);
