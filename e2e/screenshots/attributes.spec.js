import { getObjectTypeName } from '../../src/features/attributes/objectTypes';
import { createAttributeBundle } from '../../test/helpers/attributeBundle';
import { createTestBundle } from '../../test/helpers/bundles';
import {
  getControl,
  loadApp,
  openApp,
  openScreen,
  tapControl,
} from '../helpers/app';
import { captureScreen } from '../helpers/captureScreen';
import { expect, test } from '../helpers/fixtures';

const BUNDLE = createAttributeBundle({
  languages: ['en', 'de'],
  requiredIds: ['owner'],
  values: {
    Inspect: { owner: 'Anna Berg', duration: 15, risk: 'Low', audit: true },
    Ship: { owner: 'Tomasz Nowak', review: '2027-03-01', risk: 'High' },
  },
  attributeDefinitions: [
    {
      id: 'costCenter',
      objectType: 'orgPosition',
      name: { en: 'Cost center' },
      dataType: 'text',
    },
  ],
});

async function openAttributes(page, bundle = BUNDLE) {
  await openApp(page, { bundles: [bundle] });
  await openScreen(page, 'Attributes', { projectId: 'project' });
}

test('first attribute', async ({ page, t }) => {
  await openAttributes(page, createTestBundle());
  await captureScreen(page, 'attributes-empty');

  await tapControl(page, t('attributes.new'));
  await tapControl(page, t('common.save'));
  await expect(page.getByText(t('common.nameRequired'))).toBeVisible();
  await captureScreen(page, 'attributes-new');

  await tapControl(page, t('attributes.objectType'));
  await captureScreen(page, 'attributes-object-types');
});

test('attribute definitions', async ({ page, t }) => {
  await openAttributes(page);
  await captureScreen(page, 'attributes');

  const name = getObjectTypeName(t, 'flowStep');
  await tapControl(page, t('attributes.reorder.open', { name }));
  await captureScreen(page, 'attributes-reorder');
  await tapControl(page, t('common.done'));

  await tapControl(page, /^Risk/);
  await captureScreen(page, 'attributes-edit');

  await tapControl(page, t('attributes.deletion.action'));
  await expect(getControl(page, t('common.delete'))).toBeVisible();
  await captureScreen(page, 'attributes-delete');
});

test('fill in', async ({ page, t }) => {
  const getInput = name =>
    page.getByLabel(t('attributes.fillIn.valueOf', { name, object: 'Repair' }));
  const preparations = {
    costCenter: () =>
      page.getByText(t('attributes.fillIn.emptyTitle')).waitFor(),
    owner: () => getInput('Owner').tap(),
    audit: () => getInput('Audit relevant').last().tap(),
    review: () => getInput('Next review').waitFor(),
    duration: () => getInput('Duration (min)').fill('20 min'),
  };
  await openApp(page, { bundles: [BUNDLE] });
  for (const [definitionId, prepareList] of Object.entries(preparations)) {
    await loadApp(page);
    await openScreen(page, 'FillIn', { projectId: 'project', definitionId });
    await prepareList();
    await captureScreen(page, `fill-in-${definitionId}`);
  }
});
