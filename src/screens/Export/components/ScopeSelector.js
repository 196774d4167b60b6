import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/cards/Card';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { useOverlays } from '../../../context/OverlayContext';
import { getText } from '../../../diagram/model/localizedText';
import { getNotation } from '../../../diagram/notations/registry';
import { listDrawableModels } from '../../../features/exports/exportOptions';
import { SegmentedControl } from '../../../components/common/SegmentedControl';

/** Chooses between one diagram and the project and, unless `isDiagramFixed`, which diagram. */
export function ScopeSelector({
  choices: { request, updateChoices },
  isDiagramFixed,
}) {
  const { t } = useTranslation();
  const { showMenu } = useOverlays();
  const anchorRef = useRef(null);
  const options = [
    {
      value: 'diagram',
      label: isDiagramFixed
        ? t('exports.scopes.thisDiagram')
        : t('exports.scopes.oneDiagram'),
    },
    { value: 'project', label: t('exports.scopes.project') },
  ];
  const chooseDiagram = () =>
    showMenu({
      anchorRef,
      title: t('exports.chooseDiagram'),
      items: listDrawableModels(request.bundle, null).map(({ diagram }) => ({
        label: getText(diagram.name, request.languageOrder),
        subtitle: t(getNotation(diagram.type).nameKey),
        icon: getNotation(diagram.type).icon,
        isSelected: diagram.id === request.diagramId,
        onPress: () => updateChoices({ diagramId: diagram.id }),
      })),
    });
  return (
    <>
      <SegmentedControl
        label={t('exports.scope')}
        options={options}
        value={request.scope}
        onChange={scope => updateChoices({ scope })}
      />
      {request.scope === 'diagram' && !isDiagramFixed && (
        <Card>
          <ListRow
            ref={anchorRef}
            aria-label={t('exports.chooseDiagram')}
            accessibilityHint={request.title}
            icon={getNotation(request.models[0].diagram.type).icon}
            title={request.title}
            trailing={<Icon name="unfold-more" color="textMuted" />}
            onPress={chooseDiagram}
          />
        </Card>
      )}
    </>
  );
}
