import { listObjects } from '../../diagram/model/queries';

const IMAGE_HINT_KEYS = {
  diagram: 'exports.hints.image',
  project: 'exports.hints.zip',
};
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH'];

/** A format's `value` is also its file extension. `hintKeys` describes it for each scope. */
const FORMATS = [
  {
    value: 'pdf',
    labelKey: 'exports.formats.pdf',
    hintKeys: {
      diagram: 'exports.hints.pdf',
      project: 'exports.hints.handbook',
    },
  },
  {
    value: 'png',
    labelKey: 'exports.formats.png',
    hintKeys: IMAGE_HINT_KEYS,
    isBitmap: true,
  },
  {
    value: 'jpg',
    labelKey: 'exports.formats.jpg',
    hintKeys: IMAGE_HINT_KEYS,
    isBitmap: true,
  },
  {
    value: 'svg',
    labelKey: 'exports.formats.svg',
    hintKeys: { ...IMAGE_HINT_KEYS, diagram: 'exports.hints.svg' },
  },
  {
    value: 'xhtml',
    labelKey: 'exports.formats.xhtml',
    hintKeys: {
      diagram: 'exports.hints.xhtml',
      project: 'exports.hints.xhtml',
    },
  },
  {
    value: 'bpmn',
    labelKey: 'exports.formats.bpmn',
    hintKeys: {
      diagram: 'exports.hints.bpmn',
      project: 'exports.hints.bpmnProject',
    },
    diagramType: 'bpmnCollaboration',
  },
  {
    value: 'laneway',
    labelKey: 'exports.formats.laneway',
    hintKeys: {
      diagram: 'exports.hints.laneway',
      project: 'exports.hints.laneway',
    },
  },
];

const FITTED_PAGE_SIZE = { value: 'fit', labelKey: 'exports.pageSizes.fit' };
const PAPER_SIZES = [
  { value: 'a4', labelKey: 'exports.pageSizes.a4' },
  { value: 'letter', labelKey: 'exports.pageSizes.letter' },
];

export const DESTINATIONS = [
  { value: 'share', icon: 'ios-share', labelKey: 'exports.destinations.share' },
  { value: 'mail', icon: 'mail', labelKey: 'exports.destinations.mail' },
  {
    value: 'sharedFiles',
    icon: 'folder',
    labelKey: 'exports.destinations.sharedFiles',
  },
  {
    value: 'cloudDrive',
    icon: 'cloud',
    labelKey: 'exports.destinations.cloudDrive',
  },
  {
    value: 'cloudService',
    icon: 'cloud-upload',
    labelKey: 'exports.destinations.cloudService',
  },
];

/** Returns the models that have something to show: that of `diagramId`, or all when it is null. */
export function listDrawableModels({ models }, diagramId) {
  return models.filter(
    model =>
      (diagramId === null || model.diagram.id === diagramId) &&
      listObjects(model).length > 0,
  );
}

export function listSupportedModels({ diagramType }, models) {
  return models.filter(
    ({ diagram }) => !diagramType || diagram.type === diagramType,
  );
}

export function listFormats(models) {
  return FORMATS.filter(
    format =>
      !format.diagramType || listSupportedModels(format, models).length > 0,
  );
}

/** A handbook needs one size for all its pages. The paper that is usual in `locale` precedes the other. */
export function listPageSizes(scope, locale) {
  const usesLetter = locale
    .split('-')
    .some(subtag => LETTER_REGIONS.includes(subtag));
  const paperSizes = usesLetter ? [...PAPER_SIZES].reverse() : PAPER_SIZES;
  return scope === 'diagram' ? [FITTED_PAGE_SIZE, ...paperSizes] : paperSizes;
}
