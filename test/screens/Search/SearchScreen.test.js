import { screen } from '@testing-library/react-native';
import { createStepChain, createTestBundle } from '../../helpers/bundles';
import { openScreen, renderApp, typeText } from '../../helpers/renderApp';

async function searchProject(projectFields, query) {
  await renderApp({ bundles: [createTestBundle(projectFields)] });
  await openScreen('Search', { projectId: 'project' });
  await typeText('Search this project', query);
}

function createStepDiagram(fields) {
  return {
    objects: [
      { id: 'step', objectType: 'flowStep', label: 'Check order', ...fields },
    ],
  };
}

test.each([
  ['strasse', 'Haupt-Straße 1', 'Straße'],
  ['lodz', 'Ship to Łódź today', 'Łódź'],
  [' RESUME ', 'Read résumé', 'résumé'],
  ["customer's", 'The customer’s order', 'customer’s'],
  ['x', 'Pay tax', 'x'],
])('finds and highlights "%s" in "%s"', async (query, label, expectedMatch) => {
  await searchProject({ diagrams: [createStepChain([label])] }, query);

  expect(screen.getByText(expectedMatch)).toBeOnTheScreen();
});

test('names the attribute that matches', async () => {
  await searchProject(
    {
      attributeDefinitions: [
        {
          id: 'system',
          objectType: 'flowStep',
          name: { en: 'System' },
          dataType: 'text',
        },
      ],
      diagrams: [
        createStepDiagram({ attributes: { system: 'Invoice portal' } }),
      ],
    },
    'invoice',
  );

  expect(screen.getByText('Step · System: Invoice portal')).toBeOnTheScreen();
});

test('shortens a long description around the match', async () => {
  const description = `${'a'.repeat(100)} invoice ${'b'.repeat(100)}`;

  await searchProject(
    { diagrams: [createStepDiagram({ description })] },
    'invoice',
  );

  expect(
    screen.getByText(/^Step · Description: …a{31} invoice b{31}…$/),
  ).toBeOnTheScreen();
});

test('ignores a translation that is not shown', async () => {
  const label = { en: 'Invoice', de: 'Rechnung' };

  await searchProject(
    { languages: ['en', 'de'], diagrams: [createStepDiagram({ label })] },
    'rechnung',
  );

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('finds a label that is shown as a fallback', async () => {
  await searchProject(
    {
      languages: ['en', 'de'],
      diagrams: [createStepDiagram({ label: { de: 'Rechnung' } })],
    },
    'rechnung',
  );

  expect(screen.getByText('1 result in 1 diagram')).toBeOnTheScreen();
});
