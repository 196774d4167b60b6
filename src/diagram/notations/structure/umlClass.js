import { createPalette } from '../createPalette';
import { defineNotation } from '../defineNotation';
import {
  classShape,
  enumerationShape,
  interfaceShape,
} from './shapes/classShapes';
import { packageShape } from './shapes/frameShapes';
import { drawClassPicture } from './structurePictures';
import {
  listClassWarnings,
  validateClassParent,
  validateClassRelation,
} from './umlClassRules';
import {
  createConnectionValidator,
  noteLinkType,
  noteType,
  UML_DASH,
} from './umlRules';

const DEFAULT_VALUES = { text: '', lines: [], boolean: false };

function createField(type, key, nameKey) {
  return { key, nameKey, type, defaultValue: DEFAULT_VALUES[type] };
}

const operationsField = createField(
  'lines',
  'operations',
  'structures.umlClass.operations',
);

const objectTypes = {
  umlClass: {
    nameKey: 'structures.umlClass.class',
    getNameKey: ({ builtIn }) =>
      builtIn.isAbstract
        ? 'structures.umlClass.abstractClass'
        : 'structures.umlClass.class',
    shape: classShape,
    color: 'teal',
    fields: [
      createField('lines', 'attributes', 'structures.umlClass.attributes'),
      operationsField,
      createField('text', 'stereotype', 'structures.umlClass.stereotype'),
      createField('boolean', 'isAbstract', 'structures.umlClass.isAbstract'),
    ],
  },
  umlInterface: {
    nameKey: 'structures.umlClass.interface',
    shape: interfaceShape,
    color: 'violet',
    fields: [operationsField],
  },
  umlEnumeration: {
    nameKey: 'structures.umlClass.enumeration',
    shape: enumerationShape,
    color: 'green',
    fields: [createField('lines', 'literals', 'structures.umlClass.literals')],
  },
  umlPackage: {
    nameKey: 'structures.umlClass.package',
    role: 'container',
    shape: packageShape,
    color: 'teal',
  },
  umlClassNote: noteType,
};

/** The source of an aggregation or a composition is the whole, and carries `sourceMarker`. */
function defineAssociation(nameKey, sourceMarker) {
  return {
    nameKey,
    getStyle: ({ builtIn }) => ({
      sourceMarker,
      targetMarker: builtIn.isDirected ? 'open' : 'none',
    }),
    getEndLabels: ({ builtIn }) => [
      [builtIn.sourceRole, builtIn.sourceMultiplicity]
        .filter(Boolean)
        .join('\n'),
      [builtIn.targetRole, builtIn.targetMultiplicity]
        .filter(Boolean)
        .join('\n'),
    ],
    fields: [
      createField(
        'text',
        'sourceMultiplicity',
        'structures.umlClass.sourceMultiplicity',
      ),
      createField(
        'text',
        'targetMultiplicity',
        'structures.umlClass.targetMultiplicity',
      ),
      createField('text', 'sourceRole', 'structures.umlClass.sourceRole'),
      createField('text', 'targetRole', 'structures.umlClass.targetRole'),
      createField('boolean', 'isDirected', 'structures.umlClass.isDirected'),
    ],
  };
}

const edgeTypes = {
  association: defineAssociation('structures.uml.association', 'none'),
  inheritance: {
    nameKey: 'structures.umlClass.inheritance',
    isReversed: true,
    style: { targetMarker: 'triangle' },
  },
  realization: {
    nameKey: 'structures.umlClass.realization',
    isReversed: true,
    style: { dash: UML_DASH, targetMarker: 'triangle' },
  },
  aggregation: defineAssociation(
    'structures.umlClass.aggregation',
    'hollowDiamond',
  ),
  composition: defineAssociation('structures.umlClass.composition', 'diamond'),
  dependency: {
    nameKey: 'structures.umlClass.dependency',
    style: { dash: UML_DASH, targetMarker: 'open' },
  },
  noteLink: noteLinkType,
};

const abstractClassItem = {
  id: 'umlAbstractClass',
  nameKey: 'structures.umlClass.abstractClass',
  fields: { objectType: 'umlClass', builtIn: { isAbstract: true } },
};

export const umlClass = defineNotation({
  type: 'umlClass',
  group: 'uml',
  icon: 'table-rows',
  nameKey: 'structures.umlClass.name',
  shortNameKey: 'structures.umlClass.class',
  purposeKey: 'structures.umlClass.purpose',
  drawPicture: drawClassPicture,
  layoutKind: 'layered',
  layoutOptions: { layerSpacing: 44 },
  defaultDirection: 'down',
  objectTypes,
  edgeTypes,
  palette: createPalette(objectTypes, {
    commonIds: Object.keys(objectTypes),
    groups: [
      {
        groupKey: 'structures.umlClass.name',
        items: [...Object.keys(objectTypes), abstractClassItem],
      },
    ],
  }),
  validateConnection: createConnectionValidator(
    'umlClassNote',
    validateClassRelation,
  ),
  validateParent: validateClassParent,
  listWarnings: listClassWarnings,
});
