import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { OverlayProvider } from '../../../src/components/modals/OverlayProvider';
import { ServicesContext } from '../../../src/context/ServicesContext';
import { groupItems } from '../../../src/diagram/collections';
import { createExampleBundle } from '../../../src/diagram/examples/createExampleBundle';
import {
  findElement,
  listEdges,
  listObjects,
} from '../../../src/diagram/model/queries';
import { openDiagram } from '../../../src/features/editor/editorThunks';
import { i18n } from '../../../src/i18n';
import { InspectorSheet } from '../../../src/screens/Inspector/InspectorSheet';
import { createTestStore } from '../../helpers/createTestServices';
import { pressControl, typeText } from '../../helpers/renderApp';

const BUNDLE = createExampleBundle();

function renderSheet({ services, store }, diagramId, elementId) {
  render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <Provider store={store}>
            <OverlayProvider>
              <InspectorSheet
                diagramId={diagramId}
                elementId={elementId}
                onClose={() => {}}
              />
            </OverlayProvider>
          </Provider>
        </I18nextProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
}

test.each(BUNDLE.models)(
  'renaming each type of element in $diagram.type changes nothing else',
  async model => {
    const context = await createTestStore({ bundles: [BUNDLE] });
    const diagramId = model.diagram.id;
    await context.store.dispatch(openDiagram(diagramId));
    const elementsByType = groupItems(
      [...listObjects(model), ...listEdges(model)],
      element => element.objectType ?? element.edgeType,
    );

    for (const [element] of elementsByType.values()) {
      renderSheet(context, diagramId, element.id);
      await typeText('Label', 'Renamed');
      await pressControl('Save');
      screen.unmount();

      const storedModel = await context.database.readModel(diagramId);
      expect(findElement(storedModel, element.id)).toEqual({
        ...element,
        label: { en: 'Renamed' },
      });
    }
  },
);
