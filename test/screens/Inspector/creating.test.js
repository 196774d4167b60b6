import { screen } from '@testing-library/react-native';
import { createStepChain, createTestBundle } from '../../helpers/bundles';
import { openInspector } from '../../helpers/inspector';
import { pressControl, typeText } from '../../helpers/renderApp';

const BUNDLE = createTestBundle({
  diagrams: [createStepChain(['Inspect', 'Repair'])],
});

let context;

beforeEach(async () => {
  context = await openInspector(BUNDLE, 'Repair');
});

describe('a new linked diagram', () => {
  beforeEach(async () => {
    await typeText('Label', 'Repair\nthe bike');
    await pressControl('New Diagram');
  });

  test('opens with the label as its name', async () => {
    await pressControl('Create');

    expect(
      await screen.findByRole('heading', { name: 'Repair the bike' }),
    ).toBeOnTheScreen();
  });

  test('becomes the link of the object', async () => {
    await pressControl('Create');

    const { models } = await context.database.readBundle('project');
    expect((await context.readElement()).linkedDiagramId).toBe(
      models[1].diagram.id,
    );
  });

  test('leaves no link when the type picker is closed', async () => {
    await pressControl('Close');

    expect((await context.readElement()).linkedDiagramId).toBeNull();
  });
});

test('a new attribute appears in the inspector of its object type', async () => {
  await pressControl('New Attribute');
  await typeText('Name', 'Owner');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Details');

  expect(await screen.findByLabelText('Owner')).toBeOnTheScreen();
});
