import { act, renderHook } from '@testing-library/react-native';
import { useScene } from '../../../src/components/canvas/useScene';
import { computeLayout } from '../../../src/diagram/layout/computeLayout';
import { flushPromises } from '../../helpers/renderApp';
import { createChainModel } from './renderCanvas';

jest.mock('../../../src/diagram/layout/computeLayout', () => ({
  computeLayout: jest.fn(
    jest.requireActual('../../../src/diagram/layout/computeLayout')
      .computeLayout,
  ),
}));

async function renderScene(initialModel) {
  const hook = renderHook(model => useScene(model, ['en']), {
    initialProps: initialModel,
  });
  await flushPromises();
  return hook;
}

test('has no scene while there is no model', async () => {
  const { result } = await renderScene(null);
  expect(result.current).toMatchObject({ scene: null, isComputing: false });
});

test('keeps the previous scene while the next one is computed', async () => {
  const { result, rerender } = await renderScene(createChainModel(1));
  const { scene } = result.current;
  rerender(createChainModel(2));
  expect(result.current.scene).toBe(scene);
  expect(result.current.isComputing).toBe(true);
  await flushPromises();
  expect(result.current.scene.items).toHaveLength(3);
  expect(result.current.isComputing).toBe(false);
});

test('discards the layout of an edit that was undone meanwhile', async () => {
  const model = createChainModel(1);
  const { result, rerender } = await renderScene(model);
  rerender(createChainModel(2));
  rerender(model);
  await flushPromises();
  expect(result.current.scene.items).toHaveLength(1);
});

test('reports a failed layout, and recovers through reloadScene', async () => {
  const error = new Error('Layout failed');
  computeLayout.mockRejectedValueOnce(error);
  const { result } = await renderScene(createChainModel(1));
  expect(result.current).toMatchObject({ error, isComputing: false });
  await act(async () => result.current.reloadScene());
  expect(result.current.error).toBeNull();
  expect(result.current.scene.items).toHaveLength(1);
});
