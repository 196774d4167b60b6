import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import {
  getLanguageOrder,
  getText,
} from '../../../diagram/model/localizedText';
import { getNotation } from '../../../diagram/notations/registry';
import { joinDetails } from '../../../diagram/text/joinDetails';
import { formatCounts } from '../../../features/library/formatCounts';
import {
  countContents,
  countRemainingDays,
} from '../../../features/library/libraryItems';

function describeItem(t, library, item) {
  const entity = library[item.table][item.id];
  if (item.table === 'diagrams') {
    const project = library.projects[entity.projectId];
    return {
      icon: getNotation(entity.type).icon,
      name: getText(entity.name, getLanguageOrder(project)),
      summary: project.name,
    };
  }
  return {
    icon: item.table === 'folders' ? 'folder' : 'account-tree',
    name: entity.name,
    summary: formatCounts(t, countContents(library, item)),
  };
}

export function DeletedRow({ library, item, onShowMenu }) {
  const { t } = useTranslation();
  const { icon, name, summary } = describeItem(t, library, item);
  const anchorRef = useRef(null);
  // An expired item is listed until the next purge.
  const dayCount = Math.max(1, countRemainingDays(item));
  const details = joinDetails([
    t('settings.deleted.daysLeft', { count: dayCount }),
    summary,
  ]);
  return (
    <ListRow
      ref={anchorRef}
      aria-label={name}
      accessibilityHint={details}
      leading={<IconTile icon={icon} />}
      title={name}
      subtitle={details}
      trailing={<Icon name="more-vert" color="textMuted" />}
      onPress={() => onShowMenu(item, name, anchorRef)}
    />
  );
}
