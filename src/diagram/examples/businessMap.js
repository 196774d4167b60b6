import { getSwatchColor } from '../shapes/paints';

/** `tiles` is [[iconId, label]]; the icon's id is also the tile's. */
function createGroup(id, label, swatchName, tiles) {
  return [
    {
      id,
      objectType: 'businessGroup',
      label,
      color: getSwatchColor(swatchName),
    },
    ...tiles.map(([iconId, tileLabel]) => ({
      id: iconId,
      objectType: 'businessTile',
      parentId: id,
      label: tileLabel,
      iconId,
    })),
  ];
}

export const businessMapExample = {
  id: 'businessMap',
  type: 'businessMap',
  name: 'Fernway SWOT',
  layoutDirection: 'right',
  builtIn: { templateId: 'swot' },
  objects: [
    ...createGroup('strengths', 'Strengths', 'green', [
      ['accountHeart', 'Loyal customers'],
      ['truckFast', 'Next-day delivery'],
      ['sprout', 'Own plant nursery'],
    ]),
    ...createGroup('weaknesses', 'Weaknesses', 'orange', [
      ['warehouse', 'Only one warehouse'],
      ['cellphone', 'Slow mobile checkout'],
      ['weatherSunny', 'Seasonal sales'],
    ]),
    ...createGroup('opportunities', 'Opportunities', 'blue', [
      ['earth', 'Neighboring markets'],
      ['homeCity', 'Urban gardening'],
      ['calendarSync', 'Plant subscriptions'],
    ]),
    ...createGroup('threats', 'Threats', 'red', [
      ['store', 'Large marketplaces'],
      ['trendingUp', 'Rising freight costs'],
      ['weatherLightning', 'Extreme weather'],
    ]),
  ],
  edges: [
    {
      id: 'enables',
      edgeType: 'relation',
      sourceId: 'sprout',
      targetId: 'calendarSync',
      label: 'enables',
    },
    {
      id: 'worsens',
      edgeType: 'relation',
      sourceId: 'weatherLightning',
      targetId: 'weatherSunny',
      label: 'worsens',
    },
  ],
};
