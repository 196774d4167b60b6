import { useTranslation } from 'react-i18next';
import licenses from '../../assets/licenses/licenses.generated.json';
import { SectionedList } from '../../components/cards/SectionedList';
import { Header } from '../../components/common/Header';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { Sheet } from '../../components/modals/Sheet';
import { useOverlays } from '../../context/OverlayContext';
import { AppSummary } from './components/AppSummary';

function LicenseRow({ entry: { name, license, source, paragraphIndices } }) {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const paragraphs = [
    t('settings.about.license', { license }),
    source && t('settings.about.source', { source }),
    ...paragraphIndices.map(index => licenses.paragraphs[index]),
  ];
  const showLicense = () =>
    showOverlay(close => (
      <Sheet title={name} onClose={close}>
        <Text variant="secondary" selectable>
          {paragraphs.filter(Boolean).join('\n\n')}
        </Text>
      </Sheet>
    ));
  return (
    <ListRow
      aria-label={name}
      accessibilityHint={license}
      title={name}
      subtitle={license}
      hasChevron
      onPress={showLicense}
    />
  );
}

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const rows = [
    { title: t('settings.about.assets'), entries: licenses.assets },
    { title: t('settings.about.packages'), entries: licenses.packages },
  ].flatMap(section =>
    section.entries.map(entry => ({ key: entry.name, section, entry })),
  );
  return (
    <Screen
      header={
        <Header title={t('settings.about.title')} onBack={navigation.goBack} />
      }
    >
      <SectionedList
        rows={rows}
        renderRow={({ entry }) => <LicenseRow entry={entry} />}
        ListHeaderComponent={<AppSummary version={licenses.appVersion} />}
      />
    </Screen>
  );
}
