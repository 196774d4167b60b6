import { createStepChain, createTestBundle } from './bundles';

/** Text that would break a document or a path if it were not escaped. */
export const MARKUP_LABELS = [
  '<b>&"\'',
  ']]>',
  '../a:b',
  '</svg>',
  '&amp;',
  'Go 🚀',
];

/** A project with markup in every name, label, description and attribute. */
export function createMarkupBundle() {
  const { objects, edges } = createStepChain([...MARKUP_LABELS, 'Bell\u0007']);
  return createTestBundle({
    name: '</title><script>a()</script>',
    attributeDefinitions: [
      {
        id: 'note',
        objectType: 'flowStep',
        name: { en: '<i>' },
        dataType: 'text',
      },
    ],
    diagrams: [
      {
        name: '../a:b <b>&"\' 🚀',
        objects: objects.map(object => ({
          ...object,
          description: '<img src="x">',
          attributes: { note: '<!-- ]]>' },
        })),
        edges,
      },
    ],
  });
}
