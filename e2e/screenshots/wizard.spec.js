import { createStepChain, createTestBundle } from '../../test/helpers/bundles';
import { getControl, openApp, openScreen, tapControl } from '../helpers/app';
import { captureScreen } from '../helpers/captureScreen';
import { expect, test } from '../helpers/fixtures';

const KEYBOARD_SHARE = 0.42;
const OUTLINE =
  '• Marketing\n\t◦ Press release\n\t◦ Trade fair\n\t\t▪ Book the stand\n• Sales\n\t◦ Train the team\n• Support';

async function openWizard(page, diagram, afterId) {
  await openApp(page, { bundles: [createTestBundle({ diagrams: [diagram] })] });
  await openScreen(page, 'Editor', { diagramId: 'diagram' });
  await openScreen(page, 'Wizard', { diagramId: 'diagram', afterId });
  await expect(page.getByRole('textbox')).toBeVisible();
}

function captureAboveKeyboard(page, name) {
  return captureScreen(page, name, () => {
    const { width, height } = page.viewportSize();
    return page.setViewportSize({
      width,
      height: Math.round(height * (1 - KEYBOARD_SHARE)),
    });
  });
}

test('capturing steps', async ({ page, t }) => {
  await openWizard(
    page,
    createStepChain(['Parcel arrives', 'Close the case']),
    'Parcel arrives',
  );
  await captureScreen(page, 'wizard-empty');
  await tapControl(page, t('wizard.entry.add'));
  await captureAboveKeyboard(page, 'wizard-error');
  await page.keyboard.type(
    'Inspect the returned item\nUnused?\nPut back in stock\n\nOffer a repair\n',
  );
  await captureScreen(page, 'wizard-branch');
  await captureAboveKeyboard(page, 'wizard-keyboard');
  await tapControl(page, t('wizard.branches.goBack'));
  await captureScreen(page, 'wizard-go-back');
  await tapControl(page, /^Inspect the returned item/);
  await tapControl(page, /^Offer a repair/);
  await captureScreen(page, 'wizard-edit');
  await tapControl(page, t('common.close'));
  await captureScreen(page, 'wizard-discard');
});

test('roles and nested branches', async ({ page, t }) => {
  await openWizard(page, { type: 'bpmnCollaboration' });
  await tapControl(page, t('wizard.who.new'));
  await page.keyboard.type(
    'Sales\nCheck the order against the framework agreement and the credit limit\nApproved?\n',
  );
  await tapControl(page, t('wizard.kinds.parallel'));
  await page.keyboard.type('\nSend the invoice\n\n');
  await tapControl(page, t('wizard.who.new'));
  await captureScreen(page, 'wizard-who');
  await page.keyboard.type('Warehouse\nPack the goods\n');
  await captureScreen(page, 'wizard-nested');
  await tapControl(page, t('wizard.finish'));
  await captureScreen(page, 'wizard-result');
});

test('participants of a choreography', async ({ page, t }) => {
  await openWizard(page, { type: 'bpmnChoreography' });
  await page.keyboard.type('Place the order\n');
  await tapControl(page, t('wizard.who.swap'));
  await page.keyboard.type('Confirm the order\n');
  await captureScreen(page, 'wizard-participants');
});

test('pasting an outline', async ({ page, t }) => {
  const objects = [{ id: 'root', objectType: 'mindNode', label: 'Launch' }];
  await openWizard(page, { type: 'mindMap', objects });
  await captureScreen(page, 'wizard-outline-empty');
  await getControl(page, t('wizard.outline.label'), 'textbox').fill(OUTLINE);
  await captureScreen(page, 'wizard-outline');
  await captureAboveKeyboard(page, 'wizard-outline-keyboard');
});
